import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { CardTitle } from '../../components/atoms/CardTitle';
import { MiniGrid } from '../../components/atoms/MiniGrid';
import { ProgressPills } from '../../components/atoms/ProgressPills';
import { ScalePressable } from '../../components/atoms/ScalePressable';
import { addAlpha } from '../../domain/color';
import { getGridCells } from '../../domain/grid';
import { hasEnded } from '../../domain/period';
import { getProgress } from '../../domain/progress';
import type { CalendarDate, Card, CardDocument } from '../../domain/types';
import { useAppState } from '../../hooks/appContext';
import { useCardDocument } from '../../hooks/useCardDocument';
import { useCardTheme, useIsAllowed } from '../../hooks/usePlanAccess';
import { formatDate, formatTimeLeft } from '../../i18n/formatDate';
import { formatBingoStatus, formatFraction } from '../../i18n/formatProgress';
import { translate } from '../../i18n/translate';
import { useContentLayout } from '../../responsive/useContentLayout';
import { ThemeScope, useColors, usePalette } from '../../theme/ThemeScope';
import { radii, spacing } from '../../theme/tokens';
import { getItemMetrics } from './getItemMetrics';

interface CardListItemProps {
    card: Card;
    /** The list's only card, which is drawn large where the screen has the height. */
    isOnlyCard: boolean;
    onOpen(cardId: string): void;
}

/** A card's row, in the card's own theme. */
export const CardListItem = memo(function CardListItem({ card, ...summaryProps }: CardListItemProps): ReactElement {
    // Deferred, so that the row under an open card renders after the frame of a tick.
    const document = useDeferredValue(useCardDocument(card.id));
    return (
        <ThemeScope theme={useCardTheme(card)}>
            {document?.card.deletedAt === null && <CardSummary document={document} {...summaryProps} />}
        </ThemeScope>
    );
});

function formatDetails(card: Card, today: CalendarDate, locale: string): string {
    const timeLeft = hasEnded(card, today)
        ? translate('card.period.endedOn', { date: formatDate(card.endDate, 'monthDay', locale) })
        : formatTimeLeft(card, today);
    return [translate(`card.period.types.${card.periodType}`), `${card.size}×${card.size}`, timeLeft].join(' · ');
}

interface CardSummaryProps extends Omit<CardListItemProps, 'card'> {
    document: CardDocument;
}

const CardSummary = memo(function CardSummary({ document, isOnlyCard, onOpen }: CardSummaryProps): ReactElement {
    const { card } = document;
    const colors = useColors();
    const palette = usePalette();
    const layout = useContentLayout();
    const isFeatured = isOnlyCard && !layout.isCompact;
    const metrics = getItemMetrics(layout, isFeatured);
    const today = useAppState((state) => state.today);
    const locale = useAppState((state) => state.locale);
    const isEditable = useIsAllowed({ type: 'editCard', cardId: card.id });
    const progress = getProgress(document);
    const doneIndexes = getGridCells(document).flatMap((cell) => (cell.isDone ? [cell.index] : []));
    const details = formatDetails(card, today, locale);
    const labelParts = [card.title, details, formatFraction(progress), formatBingoStatus(progress)];
    if (!isEditable) labelParts.push(translate('card.readOnly.label'));

    return (
        <ScalePressable
            aria-label={labelParts.join(', ')}
            onPress={() => onOpen(card.id)}
            style={[
                styles.item,
                isFeatured && styles.featuredItem,
                {
                    gap: metrics.padding,
                    padding: metrics.padding,
                    backgroundColor: colors.background,
                    borderColor: addAlpha(colors.accent, 0.55),
                    boxShadow: `0 4px 16px ${addAlpha(colors.accent, 0.13)}`,
                },
            ]}
        >
            <MiniGrid size={card.size} width={metrics.gridWidth} doneIndexes={doneIndexes} palette={palette} />
            <View style={[styles.summary, { gap: metrics.lineGap }]}>
                <View style={styles.row}>
                    <CardTitle title={card.title} variant={metrics.title} numberOfLines={2} style={styles.title} />
                    {!isEditable && <Lock size={16} color={colors.textSecondary} style={styles.lock} />}
                </View>
                <AppText variant={metrics.details} color='textSecondary'>
                    {details}
                </AppText>
                <ProgressPills
                    doneCount={progress.doneCount}
                    totalCount={progress.totalCount}
                    height={metrics.pillHeight}
                />
                <View style={styles.row}>
                    <AppText variant={metrics.progress}>{formatFraction(progress)}</AppText>
                    <AppText variant={metrics.progress} color='highlight'>
                        {formatBingoStatus(progress)}
                    </AppText>
                </View>
            </View>
        </ScalePressable>
    );
});

const styles = StyleSheet.create({
    item: {
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: radii.card,
        borderWidth: 1,
    },
    featuredItem: { flexDirection: 'column' },
    summary: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch', justifyContent: 'center' },
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
    title: { flexShrink: 1 },
    lock: { flexShrink: 0 },
});
