import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useAppState, useAppStore } from '../../hooks/appContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Toast } from '../../state/appState';
import { useColors } from '../../theme/ThemeScope';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../atoms/AppText';
import { ScalePressable } from '../atoms/ScalePressable';

const TOAST_DURATION_MS = 6000;
const HOST_HEIGHT = 200;

/** Floats the toast above whatever follows it. Each screen has a host, because iOS modals cover the root view. */
export function ToastHost({ paddingBottom }: { paddingBottom: number }): ReactElement {
    const toast = useAppState((state) => state.toast);
    const isFocused = useIsFocused();
    const { dismissToast } = useAppStore();

    // Also runs without focus, so that opening another screen does not restart the time.
    useEffect(() => {
        if (!toast) return;
        const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
        return () => clearTimeout(timer);
    }, [toast, dismissToast]);

    return <View style={[styles.host, { paddingBottom }]}>{toast && isFocused && <ToastView toast={toast} />}</View>;
}

/** Only the action takes touches, so that the squares under the toast stay usable. */
function ToastView({ toast }: { toast: Toast }): ReactElement {
    const { dismissToast } = useAppStore();
    const colors = useColors();
    const { message, action } = toast;
    useAnnouncement(message);

    function runAction(): void {
        dismissToast();
        action?.onPress();
    }

    return (
        <Animated.View
            entering={FadeIn.duration(160)}
            pointerEvents='box-none'
            style={[styles.toast, { backgroundColor: colors.text }]}
        >
            <View style={styles.message}>
                <AppText role='status' variant='smallStrong' color='background'>
                    {message}
                </AppText>
            </View>
            {action && (
                <ScalePressable onPress={runAction} style={styles.action}>
                    <AppText variant='smallStrong' color='background' style={styles.actionLabel}>
                        {action.label}
                    </AppText>
                </ScalePressable>
            )}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    // The host covers the space that the toast can take, because Android delivers no touch outside a view's bounds.
    host: {
        height: HOST_HEIGHT,
        marginTop: -HOST_HEIGHT,
        alignItems: 'center',
        justifyContent: 'flex-end',
        paddingHorizontal: spacing.lg,
        pointerEvents: 'box-none',
    },
    toast: {
        flexDirection: 'row',
        alignItems: 'center',
        maxWidth: '100%',
        borderRadius: radii.input,
        boxShadow: '0 6px 20px #00000040',
    },
    message: { flexShrink: 1, pointerEvents: 'none', paddingHorizontal: spacing.lg, paddingVertical: 14 },
    action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.lg },
    actionLabel: { fontFamily: 'Inter-Bold', textDecorationLine: 'underline' },
});
