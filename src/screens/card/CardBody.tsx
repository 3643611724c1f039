import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { ProgressPills } from '../../components/atoms/ProgressPills';
import { Panel } from '../../components/molecules/Panel';
import { getGridCells } from '../../domain/grid';
import { hasEnded } from '../../domain/period';
import { getProgress } from '../../domain/progress';
import { isPurged } from '../../domain/tombstone';
import { useAppState } from '../../hooks/appContext';
import { useCardDocument } from '../../hooks/useCardDocument';
import { useIsAllowed } from '../../hooks/usePlanAccess';
import { translate } from '../../i18n/translate';
import { useContentLayout } from '../../responsive/useContentLayout';
import { spacing } from '../../theme/tokens';
import { EndedRecap } from '../goals/EndedRecap';
import { FillShortcuts } from '../goals/FillShortcuts';
import { CardBoard } from './CardBoard';
import { ProgressLine } from './ProgressLine';
import { ReadOnlyNotice } from './ReadOnlyNotice';

/** The height that the header, heading, progress panel, hint and footer take on a tablet. */
const RESERVED_HEIGHT = 400;

/** The parts of the Card screen that depend on its squares. */
export function CardBody({ cardId }: { cardId: string }): ReactElement | null {
    const document = useCardDocument(cardId);
    const { contentWidth, windowHeight, isCompact, isTablet } = useContentLayout();
    const isEditable = useIsAllowed({ type: 'editCard', cardId });
    const today = useAppState((state) => state.today);
    if (!document || isPurged(document)) return null;

    const gridWidth = isTablet ? Math.min(contentWidth, windowHeight - RESERVED_HEIGHT) : contentWidth;
    const progress = getProgress(document);
    const hasEmptyCells = getGridCells(document).some((cell) => cell.isEmpty);
    // On a small screen they go above the grid, which would push them out of sight.
    const shortcuts = isEditable && hasEmptyCells && <FillShortcuts document={document} />;
    return (
        <>
            {!isEditable && <ReadOnlyNotice />}
            {hasEnded(document.card, today) && <EndedRecap document={document} />}
            <Panel style={isCompact && styles.compactPanel}>
                <ProgressLine progress={progress} />
                <ProgressPills doneCount={progress.doneCount} totalCount={progress.totalCount} />
            </Panel>
            {isCompact && shortcuts}
            <CardBoard document={document} width={gridWidth} />
            {!isCompact && shortcuts}
            {isEditable && !hasEmptyCells && (
                <AppText variant='caption' color='textSecondary' isCentered>
                    {translate('card.hint')}
                </AppText>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    compactPanel: { paddingVertical: 10, gap: spacing.sm },
});
