import { useSyncExternalStore } from 'react';

import type { Card } from '../../domain/types';
import { useAppStore } from '../../hooks/appContext';
import { type MenuAction, useActionMenu } from '../../hooks/useActionMenu';
import { useIsAllowed } from '../../hooks/usePlanAccess';
import { translate } from '../../i18n/translate';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Returns the actions of a card's menu that apply to it under the current plan. */
export function useCardMenuActions(card: Card): MenuAction[] {
    const { id: cardId, title } = card;
    const navigation = useAppNavigation();
    const showMenu = useActionMenu();
    const { cardActions, subscribeToDocuments, getDocument } = useAppStore();
    const hasGoals = useSyncExternalStore(subscribeToDocuments, () =>
        getDocument(cardId)?.squares.some((square) => square.text !== ''),
    );
    const isEditable = useIsAllowed({ type: 'editCard', cardId });

    function confirmDeletion(): void {
        showMenu({
            title: translate('card.delete.title', { title }),
            message: translate('card.delete.message'),
            actions: [
                {
                    label: translate('card.delete.confirm'),
                    isDestructive: true,
                    onPress: () => cardActions.deleteCard(cardId),
                },
            ],
        });
    }

    const editAction = {
        label: translate('card.menu.edit'),
        onPress: () => navigation.navigate('CardForm', { cardId }),
    };
    const rearrangeAction = {
        label: translate('card.menu.rearrange'),
        onPress: () => navigation.navigate('Rearrange', { cardId }),
    };
    const deleteAction = { label: translate('card.menu.delete'), isDestructive: true, onPress: confirmDeletion };

    if (!isEditable) return [deleteAction];
    return hasGoals ? [editAction, rearrangeAction, deleteAction] : [editAction, deleteAction];
}
