import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { spacing } from '../../theme/tokens';
import { ToastHost } from './ToastHost';

export interface PageBodyProps {
    children: ReactNode;
    /** Actions pinned below the content. */
    footer?: ReactNode;
    /** False when the children scroll or fill the space themselves; they then get no padding. */
    isScrollable?: boolean;
}

/** The content, toast and footer of a screen or sheet. */
export function PageBody({ children, footer, isScrollable = true }: PageBodyProps): ReactElement {
    const insets = useSafeAreaInsets();
    const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
    return (
        <>
            {isScrollable ? (
                <ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={styles.content}>
                    {children}
                </ScrollView>
            ) : (
                <View style={styles.fill}>{children}</View>
            )}
            <ToastHost />
            <View style={[footer ? styles.footer : null, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
                {footer}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    fill: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
    footer: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
