import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';

import { App } from '../App';
import { labelActionSheets } from '../desktop/dom/labelActionSheets';
import { createAppStore } from '../src/state/appStore';
import { FONT_FILES } from '../src/theme/fonts';
import { createBrowserServices } from './createBrowserServices';
import { addPhoneFrame } from './fakeScreen';
import { loadFixture } from './fixtures';

export function startInBrowser(): void {
    const parameters = new URLSearchParams(location.search);
    const services = createBrowserServices(parameters);
    loadFixture(parameters, services);
    const store = createAppStore(services);
    store.start();
    addPhoneFrame();
    labelActionSheets();

    registerRootComponent(function BrowserRoot(): ReactElement | null {
        const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
        if (fontError) throw fontError;
        return areFontsLoaded ? <App services={services} store={store} /> : null;
    });
}
