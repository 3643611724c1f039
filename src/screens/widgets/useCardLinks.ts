import { CommonActions, type NavigationAction, type NavigationState } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import { AppContext, useAppStore, useServices } from '../../hooks/appContext';
import { translate } from '../../i18n/translate';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { parseCardUrl } from '../../state/widgets/cardLink';
import { findLiveDocument } from '../../state/widgets/findLiveDocument';

/**
 * Holds the context value of each mounted App that has opened its launch URL. Recovery from a render error keeps that
 * value and must not reopen the card that failed. A new Android activity has the same store, but a new value and URL.
 */
const launchedApps = new WeakSet<object>();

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
    const appContext = useContext(AppContext);

    useEffect(() => {
        function openUrl(url: string | null): void {
            const cardId = url === null ? null : parseCardUrl(url);
            if (cardId === null) return;
            const isFound = findLiveDocument(store, cardId) !== undefined;
            navigation.dispatch((state) => createResetAction(state, isFound ? cardId : null));
            if (!isFound) store.showToast({ message: translate('widgets.link.notFound') });
        }

        if (appContext && !launchedApps.has(appContext)) {
            launchedApps.add(appContext);
            links
                .getInitialUrl()
                .then(openUrl)
                .catch((error: unknown) => system.logError('Opening the initial URL failed', error));
        }
        return links.subscribeToUrls(openUrl);
    }, [appContext, links, navigation, store, system]);
}
