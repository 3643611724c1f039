import type { PropsWithChildren, ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

/** With the initial metrics, the first frame renders without waiting for a native measurement. */
export function DeviceSafeAreaProvider({ children }: PropsWithChildren): ReactElement {
    return <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>;
}
