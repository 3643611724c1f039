import * as Linking from 'expo-linking';

import type { LinkService } from '../userInterface';

export function createDeviceLinks(): LinkService {
    return {
        openSettings: () => Linking.openSettings(),
        openUrl: async (url) => void (await Linking.openURL(url)),
        getInitialUrl: () => Linking.getInitialURL(),
        subscribeToUrls(listener) {
            const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
            return () => subscription.remove();
        },
    };
}
