import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../App';
import { createDeviceServices } from '../src/services/device/createDeviceServices';
import { defineBackgroundSyncTask } from '../src/services/device/sync/backgroundSync';
import { createAppStore } from '../src/state/appStore';
import { createBrowserBillingServices } from './billing/createBrowserBillingServices';

/** Starts the app with the device's own services, except for the store. */
export function startOnPhone(): void {
    const services = { ...createDeviceServices(), ...createBrowserBillingServices(new URLSearchParams()) };
    const store = createAppStore(services);
    defineBackgroundSyncTask(store);
    store.start();
    registerRootComponent(() => createElement(App, { services, store }));
}
