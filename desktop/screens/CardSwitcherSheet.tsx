import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useCallback } from 'react';

import { Sheet } from '../../src/components/layout/Sheet';
import { Button } from '../../src/components/molecules/Button';
import { useAppStore } from '../../src/hooks/appContext';
import { translate } from '../../src/i18n/translate';
import { useAppNavigation } from '../../src/navigation/useAppNavigation';
import { CardList } from '../../src/screens/cards/CardList';
import { useNewCardAction } from '../../src/screens/cards/useNewCardAction';
import { selectCard } from '../selectedCard';

export function CardSwitcherSheet(): ReactElement {
    const store = useAppStore();
    const navigation = useAppNavigation();
    const startNewCard = useNewCardAction();
    const openCard = useCallback(
        (cardId: string) => {
            selectCard(store, cardId);
            navigation.goBack();
        },
        [store, navigation],
    );
    const footer = <Button icon={Plus} label={translate('card.form.newTitle')} onPress={startNewCard} />;
    return (
        <Sheet title={translate('desktop.switcher.title')} isFullHeight isScrollable={false} footer={footer}>
            <CardList onOpen={openCard} />
        </Sheet>
    );
}
