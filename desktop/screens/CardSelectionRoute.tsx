import { useEffect } from 'react';

import { useAppStore } from '../../src/hooks/appContext';
import type { ScreenProps } from '../../src/navigation/types';
import { useAppNavigation } from '../../src/navigation/useAppNavigation';
import { selectCard } from '../selectedCard';

/** Where the phone opens a card, the desktop selects it and returns to the first screen, which shows it. */
export function CardSelectionRoute({ route }: ScreenProps<'Card'>): null {
    const store = useAppStore();
    const navigation = useAppNavigation();
    const { cardId } = route.params;
    useEffect(() => {
        selectCard(store, cardId);
        navigation.popToTop();
    }, [store, navigation, cardId]);
    return null;
}
