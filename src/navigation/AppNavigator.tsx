import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { type ComponentType, type PropsWithChildren, type ReactElement, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { translate } from '../i18n/translate';
import { useColors } from '../theme/ThemeScope';
import type { RouteTable } from './routeTable';
import type { RouteParams } from './types';

const Stack = createNativeStackNavigator();

const PRESENTATION_OPTIONS = {
    // Only a swipe from the edge goes back: iOS 26's full-screen swipe would compete with sliders and horizontal lists.
    push: { fullScreenGestureEnabled: false },
    // An ordinary push with another animation, so that it can open further screens and keeps the full safe area.
    modal: { animation: 'slide_from_bottom', animationDuration: 300, gestureEnabled: false },
    sheet: {
        presentation: 'transparentModal',
        animation: 'fade',
        animationDuration: 180,
        contentStyle: { backgroundColor: 'transparent' },
    },
} satisfies Record<string, NativeStackNavigationOptions>;

/** `children` mount once the navigator is ready, outside any screen, and can call `useNavigation`. */
export function AppNavigator({
    routes,
    children,
}: PropsWithChildren<{ routes: RouteTable<RouteParams> }>): ReactElement {
    const { background } = useColors();
    const theme = useMemo(() => ({ ...DarkTheme, colors: { ...DarkTheme.colors, background } }), [background]);
    const motionOptions = useReducedMotion() && ({ animation: 'fade' } as const);
    const [isReady, setReady] = useState(false);
    return (
        <NavigationContainer
            theme={theme}
            documentTitle={{ formatter: () => translate('common.appName') }}
            onReady={() => setReady(true)}
        >
            <Stack.Navigator initialRouteName='Cards' screenOptions={{ headerShown: false }}>
                {Object.entries(routes).map(([name, { component, presentation = 'push' }]) => (
                    <Stack.Screen
                        key={name}
                        name={name}
                        component={component as ComponentType}
                        options={{ ...PRESENTATION_OPTIONS[presentation], ...motionOptions }}
                    />
                ))}
            </Stack.Navigator>
            {isReady && children}
        </NavigationContainer>
    );
}
