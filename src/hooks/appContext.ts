import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Services } from '../services/services';
import type { AppState } from '../state/appState';
import type { AppStore } from '../state/appStore';

export interface AppDependencies {
    services: Services;
    store: AppStore;
}

export const AppContext = createContext<AppDependencies | null>(null);

function useAppDependencies(): AppDependencies {
    const dependencies = use(AppContext);
    if (!dependencies) throw new Error('AppContext has no provider; render this component inside App');
    return dependencies;
}

export function useServices(): Services {
    return useAppDependencies().services;
}

export function useAppStore(): AppStore {
    return useAppDependencies().store;
}

/** `selector` must return the same reference while the state is unchanged. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
    return useStore(useAppStore().state, selector);
}
