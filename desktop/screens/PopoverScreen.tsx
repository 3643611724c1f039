import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/atoms/AppText';
import { ProgressPills } from '../../src/components/atoms/ProgressPills';
import { BingoBanner } from '../../src/components/grid/BingoBanner';
import { Screen } from '../../src/components/layout/Screen';
import { hasEnded } from '../../src/domain/period';
import { getProgress } from '../../src/domain/progress';
import type { CardDocument } from '../../src/domain/types';
import { useAppState } from '../../src/hooks/appContext';
import { useCardDocument } from '../../src/hooks/useCardDocument';
import { useCardTheme, useIsAllowed } from '../../src/hooks/usePlanAccess';
import { formatTimeLeft } from '../../src/i18n/formatDate';
import { useContentLayout } from '../../src/responsive/useContentLayout';
import { CardBoard } from '../../src/screens/card/CardBoard';
import { ProgressLine } from '../../src/screens/card/ProgressLine';
import { ReadOnlyNotice } from '../../src/screens/card/ReadOnlyNotice';
import { CardsScreen } from '../../src/screens/cards/CardsScreen';
import { UnreadableDataNotices } from '../../src/screens/cards/UnreadableDataNotices';
import { EndedRecap } from '../../src/screens/goals/EndedRecap';
import { ThemeScope } from '../../src/theme/ThemeScope';
import { spacing } from '../../src/theme/tokens';
import { PopoverFooter } from './PopoverFooter';
import { PopoverHeader } from './PopoverHeader';

/** Shows the selected card, or the phone's welcome screen while there is no card. */
export function PopoverScreen(): ReactElement {
    const document = useCardDocument(useAppState((state) => state.settings.widgetCardId) ?? '');
    if (document?.card.deletedAt !== null) return <CardsScreen />;
    return <SelectedCard key={document.card.id} document={document} />;
}

function SelectedCard({ document }: { document: CardDocument }): ReactElement {
    const { card } = document;
    const { contentWidth } = useContentLayout();
    const today = useAppState((state) => state.today);
    const isEditable = useIsAllowed({ type: 'editCard', cardId: card.id });
    const progress = getProgress(document);

    return (
        <ThemeScope theme={useCardTheme(card)}>
            <Screen
                header={<PopoverHeader document={document} />}
                footer={<PopoverFooter document={document} />}
                overlay={<BingoBanner card={card} />}
            >
                <UnreadableDataNotices />
                {!isEditable && <ReadOnlyNotice />}
                {hasEnded(card, today) && <EndedRecap document={document} />}
                <View style={styles.progress}>
                    <View style={styles.progressText}>
                        <ProgressLine progress={progress} />
                        <AppText variant='caption' color='textSecondary'>
                            {formatTimeLeft(card, today)}
                        </AppText>
                    </View>
                    <ProgressPills doneCount={progress.doneCount} totalCount={progress.totalCount} height={6} />
                </View>
                <CardBoard document={document} width={contentWidth} />
            </Screen>
        </ThemeScope>
    );
}

const styles = StyleSheet.create({
    progress: { gap: spacing.sm },
    progressText: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
});
