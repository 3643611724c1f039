import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { RecoveryBoundary } from './src/components/layout/RecoveryBoundary';
import { SceneCaptureProvider } from './src/components/scene/SceneCaptureProvider';
import { AppContext, type AppDependencies } from './src/hooks/appContext';
import { AppNavigator } from './src/navigation/AppNavigator';
import { phoneRoutes } from './src/navigation/phoneRoutes';
import type { RouteTable } from './src/navigation/routeTable';
import type { RouteParams } from './src/navigation/types';
import { WidgetEffects } from './src/screens/widgets/WidgetEffects';
import { selectDefaultTheme } from './src/state/appState';
import { ThemeScope } from './src/theme/ThemeScope';

interface AppProps extends AppDependencies, PropsWithChildren {
    routes?: RouteTable<RouteParams>;
}

/** The entry point creates and starts `store`. `children` mount beside the screens, for an entry's own effects. */
export function App({ services, store, routes = phoneRoutes, children }: AppProps): ReactElement {
    const { SafeAreaProvider, system } = services;
    const dependencies = useMemo(() => ({ services, store }), [services, store]);
    const theme = useStore(store.state, selectDefaultTheme);
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <ThemeScope theme={theme}>
                    <RecoveryBoundary onError={(error) => system.logError('Rendering failed', error)}>
                        <AppContext value={dependencies}>
                            <SceneCaptureProvider services={services}>
                                <ActionSheetProvider>
                                    <AppNavigator routes={routes}>
                                        <WidgetEffects />
                                        {children}
                                    </AppNavigator>
                                </ActionSheetProvider>
                            </SceneCaptureProvider>
                        </AppContext>
                    </RecoveryBoundary>
                </ThemeScope>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
