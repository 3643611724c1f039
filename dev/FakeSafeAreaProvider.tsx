import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { getFakeInsets, getFakeScreenMetrics } from './fakeScreen';

export function FakeSafeAreaProvider({ children }: PropsWithChildren): ReactElement {
    const windowHeight = useWindowDimensions().height;
    const { width, height } = getFakeScreenMetrics();
    const frame = useMemo(
        () => ({ x: 0, y: 0, width, height: Math.min(height, windowHeight) }),
        [width, height, windowHeight],
    );
    const insets = useMemo(() => getFakeInsets(width, height), [width, height]);
    return (
        <SafeAreaFrameContext value={frame}>
            <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
        </SafeAreaFrameContext>
    );
}
