import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { defineBackgroundSyncTask } from './src/services/device/sync/backgroundSync';
import { createAppStore } from './src/state/appStore';

const services = createDeviceServices();
const store = createAppStore(services);
// With sync on, `start` registers the task, which must be defined by then.
defineBackgroundSyncTask(store);
store.start();

registerRootComponent(() => createElement(App, { services, store }));
