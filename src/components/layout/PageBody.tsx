import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import { spacing } from '../../theme/tokens';
import { PinnedBar } from './PinnedBar';
import { ScrollBody } from './ScrollBody';
import { ToastHost } from './ToastHost';

export interface PageBodyProps {
    children: ReactNode;
    /** Actions pinned below the content. Without them, the content reaches the bottom edge of the screen. */
    footer?: ReactNode;
    /** False when the children scroll or fill the space themselves; they then get no padding. */
    isScrollable?: boolean;
    /** How often the page's form has been submitted. Each submission scrolls to a `FieldError`. */
    submitCount?: number;
}

/** The content, toast and footer of a screen or sheet. */
export function PageBody({ children, footer, isScrollable = true, submitCount = 0 }: PageBodyProps): ReactElement {
    const bottomPadding = useBottomPadding();
    const hasFooter = Boolean(footer);
    const contentPadding = hasFooter ? spacing.sm : bottomPadding + spacing.sm;
    return (
        <>
            {isScrollable ? (
                <ScrollBody submitCount={submitCount} paddingBottom={contentPadding} hasFooter={hasFooter}>
                    {children}
                </ScrollBody>
            ) : (
                <View style={styles.fill}>{children}</View>
            )}
            <ToastHost paddingBottom={contentPadding} />
            {hasFooter && <PinnedBar style={[styles.footer, { paddingBottom: bottomPadding }]}>{footer}</PinnedBar>}
        </>
    );
}

const styles = StyleSheet.create({
    fill: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
    footer: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
