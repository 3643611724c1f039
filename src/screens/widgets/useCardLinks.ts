import { CommonActions, type NavigationAction, type NavigationState } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppStore, useServices } from '../../hooks/appContext';
import { translate } from '../../i18n/translate';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { parseCardUrl } from '../../state/widgets/cardLink';
import { findLiveDocument } from '../../state/widgets/findLiveDocument';

/** Leaves the list and, above it, the card with `cardId`. A screen that is already open keeps its state. */
function createResetAction({ routes }: NavigationState, cardId: string | null): NavigationAction {
    const listKey = routes.find(({ name }) => name === 'Cards')?.key;
    const cardKey = routes.find(
        ({ name, params }) => name === 'Card' && params && 'cardId' in params && params.cardId === cardId,
    )?.key;
    const cardRoutes = cardId === null ? [] : [{ name: 'Card', key: cardKey, params: { cardId } }];
    return CommonActions.reset({ index: cardRoutes.length, routes: [{ name: 'Cards', key: listKey }, ...cardRoutes] });
}

/** Opens `daubly://card/<id>`, at launch and while the app runs. Other URLs only bring the app forward. */
export function useCardLinks(): void {
    const navigation = useAppNavigation();
    const store = useAppStore();
    const { links, system } = useServices();

    useEffect(() => {
        function openUrl(url: string | null): void {
            const cardId = url === null ? null : parseCardUrl(url);
            if (cardId === null) return;
            const isFound = findLiveDocument(store, cardId) !== undefined;
            navigation.dispatch((state) => createResetAction(state, isFound ? cardId : null));
            if (!isFound) store.showToast({ message: translate('widgets.link.notFound') });
        }

        links
            .getInitialUrl()
            .then(openUrl)
            .catch((error: unknown) => system.logError('Opening the initial URL failed', error));
        return links.subscribeToUrls(openUrl);
    }, [links, navigation, store, system]);
}
