import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactElement } from 'react';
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

interface CardListItemProps {
    card: Card;
    onOpen(cardId: string): void;
}

/** A card's row, in the card's own theme. */
export const CardListItem = memo(function CardListItem({ card, onOpen }: CardListItemProps): ReactElement {
    const document = useCardDocument(card.id);
    return (
        <ThemeScope theme={useCardTheme(card)}>
            {document?.card.deletedAt === null && <CardSummary document={document} onPress={() => onOpen(card.id)} />}
        </ThemeScope>
    );
});

function formatDetails(card: Card, today: CalendarDate, locale: string): string {
    const timeLeft = hasEnded(card, today)
        ? translate('card.period.endedOn', { date: formatDate(card.endDate, 'monthDay', locale) })
        : formatTimeLeft(card, today);
    return [translate(`card.period.types.${card.periodType}`), `${card.size}×${card.size}`, timeLeft].join(' · ');
}

function CardSummary({ document, onPress }: { document: CardDocument; onPress(): void }): ReactElement {
    const { card } = document;
    const colors = useColors();
    const palette = usePalette();
    const { isCompact } = useContentLayout();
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
            onPress={onPress}
            style={[
                styles.item,
                {
                    backgroundColor: colors.background,
                    borderColor: addAlpha(colors.accent, 0.55),
                    boxShadow: `0 4px 16px ${addAlpha(colors.accent, 0.13)}`,
                },
            ]}
        >
            <MiniGrid size={card.size} width={isCompact ? 64 : 84} doneIndexes={doneIndexes} palette={palette} />
            <View style={styles.summary}>
                <View style={styles.row}>
                    <CardTitle title={card.title} variant='subheading' numberOfLines={2} style={styles.title} />
                    {!isEditable && <Lock size={16} color={colors.textSecondary} style={styles.lock} />}
                </View>
                <AppText variant='caption' color='textSecondary'>
                    {details}
                </AppText>
                <ProgressPills doneCount={progress.doneCount} totalCount={progress.totalCount} height={6} />
                <View style={styles.row}>
                    <AppText variant='captionStrong'>{formatFraction(progress)}</AppText>
                    <AppText variant='captionStrong' color='highlight'>
                        {formatBingoStatus(progress)}
                    </AppText>
                </View>
            </View>
        </ScalePressable>
    );
}

const styles = StyleSheet.create({
    item: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.lg,
        padding: spacing.lg,
        borderRadius: radii.card,
        borderWidth: 1,
    },
    summary: { flex: 1, gap: 5 },
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
    title: { flexShrink: 1 },
    lock: { flexShrink: 0 },
});
