import { useIsAllowed } from '../../hooks/usePlanAccess';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Returns a function that opens New Card, or Upgrade when the plan allows no further card. */
export function useNewCardAction(): () => void {
    const navigation = useAppNavigation();
    const canCreateCard = useIsAllowed({ type: 'createCard' });
    return () =>
        canCreateCard
            ? navigation.navigate('CardForm')
            : navigation.navigate('Upgrade', { intent: { type: 'createCard' } });
}
