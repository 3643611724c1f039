import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { CardTitle } from '../../components/atoms/CardTitle';
import { MiniGrid } from '../../components/atoms/MiniGrid';
import { Notice } from '../../components/molecules/Notice';
import { RowGroup } from '../../components/molecules/Panel';
import { Section } from '../../components/molecules/Section';
import { getGridCells } from '../../domain/grid';
import { getProgress } from '../../domain/progress';
import { findOnlyEditableCard, type RestoreStep } from '../../domain/restorePlan';
import { useAppState } from '../../hooks/appContext';
import { useCardTheme } from '../../hooks/usePlanAccess';
import { formatPeriod } from '../../i18n/formatDate';
import { formatFraction } from '../../i18n/formatProgress';
import { translate } from '../../i18n/translate';
import type { RestorePreview } from '../../state/backup/restoreBackup';
import { useColors } from '../../theme/ThemeScope';
import { spacing } from '../../theme/tokens';

const MAX_LISTED_CARDS = 30;
const MINI_GRID_WIDTH = 48;

/** What a restore will do. `date` is the formatted date of the backup. */
export function RestoreSummary({ preview, date }: { preview: RestorePreview; date: string }): ReactElement {
    const { steps, missingPhotos } = preview;
    const editableCard = useAppState(({ isPro, cards, today }) =>
        isPro ? null : findOnlyEditableCard(steps, cards, today),
    );
    const changedSteps = steps.filter(({ change }) => change !== 'unchanged');
    const unchangedSteps = steps.filter(({ change }) => change === 'unchanged');
    const listedSteps = [...changedSteps, ...unchangedSteps].slice(0, MAX_LISTED_CARDS);
    const unlistedCount = steps.length - listedSteps.length;

    return (
        <>
            <View style={styles.introduction}>
                <AppText role='heading' variant='heading'>
                    {changedSteps.length > 0
                        ? translate('backup.restore.heading', { count: changedSteps.length })
                        : translate('backup.restore.photosHeading', { count: missingPhotos.length })}
                </AppText>
                <AppText variant='small' color='textSecondary'>
                    {translate('backup.restore.source', { date })}
                </AppText>
            </View>
            {editableCard && (
                <Notice
                    icon={Lock}
                    title={translate('backup.restore.freeTitle')}
                    message={translate('backup.restore.freeMessage', { title: editableCard.title })}
                />
            )}
            <Section title={translate('backup.restore.cards')}>
                <RowGroup>
                    {listedSteps.map((step) => (
                        <StepRow key={step.document.card.id} step={step} />
                    ))}
                </RowGroup>
                {unlistedCount > 0 && (
                    <Footnote text={translate('backup.restore.moreCards', { count: unlistedCount })} />
                )}
                {missingPhotos.length > 0 && (
                    <Footnote text={translate('backup.restore.photos', { count: missingPhotos.length })} />
                )}
            </Section>
        </>
    );
}

function StepRow({ step: { change, document } }: { step: RestoreStep }): ReactElement {
    const { card } = document;
    const colors = useColors();
    const { palette } = useCardTheme(card);
    const locale = useAppState((state) => state.locale);
    const doneIndexes = getGridCells(document).flatMap(({ isDone, index }) => (isDone ? [index] : []));
    return (
        <View accessible style={[styles.row, { borderTopColor: colors.border }]}>
            <View style={[styles.thumbnail, { backgroundColor: palette.bg }]}>
                <MiniGrid size={card.size} width={MINI_GRID_WIDTH} doneIndexes={doneIndexes} palette={palette} />
            </View>
            <View style={styles.text}>
                <CardTitle title={card.title} variant='button' />
                <AppText variant='caption' color='textSecondary'>
                    {`${formatPeriod(card, locale)} · ${formatFraction(getProgress(document))}`}
                </AppText>
                <AppText variant='captionStrong' color={change === 'unchanged' ? 'textSecondary' : 'highlight'}>
                    {translate(`backup.restore.changes.${change}`)}
                </AppText>
            </View>
        </View>
    );
}

function Footnote({ text }: { text: string }): ReactElement {
    return (
        <AppText variant='caption' color='textSecondary' isCentered>
            {text}
        </AppText>
    );
}

const styles = StyleSheet.create({
    introduction: { gap: spacing.xs, marginHorizontal: spacing.xs },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md, borderTopWidth: 1 },
    thumbnail: { padding: spacing.sm, borderRadius: spacing.md },
    text: { flex: 1, gap: 1 },
});
