import { type ReactElement, useState } from 'react';

import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { RowGroup } from '../../components/molecules/Panel';
import { useAppState } from '../../hooks/appContext';
import { translate } from '../../i18n/translate';
import type { LockScreenController } from '../../state/widgets/lockScreenController';
import { GuideIntro } from './GuideIntro';
import { HelpSection } from './HelpSection';
import { LockScreenRows } from './LockScreenRows';
import { NoCardMessage } from './NoCardMessage';

const HELP_TOPICS = ['unchanged', 'late', 'stopped'] as const;

interface LockScreenGuideProps {
    lockScreen: LockScreenController;
    /** By default, the card that the Lock Screen follows, or else the widget card. */
    cardId: string | undefined;
}

export function LockScreenGuide({ lockScreen, cardId }: LockScreenGuideProps): ReactElement {
    // Read once, so that turning the switch off does not change the card under it.
    const [chosenId] = useState(cardId ?? lockScreen.state.getState().subscription?.cardId);
    const card = useAppState(({ cards, settings }) =>
        cards.find(({ id }) => id === (chosenId ?? settings.widgetCardId)),
    );
    const header = <ScreenHeader title={translate('widgets.guide.title')} />;
    if (!card) {
        return (
            <Screen isDialog header={header}>
                <NoCardMessage />
            </Screen>
        );
    }
    return (
        <Screen isDialog header={header}>
            <GuideIntro message={translate('widgets.lockScreen.intro', { title: card.title })} />
            <RowGroup>
                <LockScreenRows lockScreen={lockScreen} cardId={card.id} />
            </RowGroup>
            <HelpSection
                topics={HELP_TOPICS.map((topic) => ({
                    title: translate(`widgets.lockScreen.help.${topic}.title`),
                    body: translate(`widgets.lockScreen.help.${topic}.body`),
                }))}
            />
        </Screen>
    );
}
