import { type PropsWithChildren, type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ScrollBodyContext } from '../../hooks/scrollBodyContext';
import { getRevealOffset } from '../../responsive/getRevealOffset';
import { useColors } from '../../theme/ThemeScope';
import { spacing } from '../../theme/tokens';

interface ScrollBodyProps extends PropsWithChildren {
    submitCount: number;
    paddingBottom: number;
    /** Draws a divider above the footer while the content overflows. */
    hasFooter: boolean;
}

/** The scrolling content of a page. Fields use its context to stay clear of the keyboard and to show their errors. */
export function ScrollBody({ submitCount, paddingBottom, hasFooter, children }: ScrollBodyProps): ReactElement {
    const colors = useColors();
    const scrollViewRef = useRef<ScrollView>(null);
    const contentRef = useRef<View>(null);
    const scrollOffset = useRef(0);
    const [viewportHeight, setViewportHeight] = useState(0);
    const [contentHeight, setContentHeight] = useState(0);
    const [isScrolled, setScrolled] = useState(false);
    const isOverflowing = viewportHeight > 0 && contentHeight > viewportHeight + spacing.sm;

    const revealView = useCallback(
        (view: View | null, marginTop: number = spacing.xs) => {
            if (!contentRef.current || viewportHeight === 0) return;
            view?.measureLayout(contentRef.current, (_left, top, _width, height) => {
                const target = { top: top - marginTop, height: marginTop + height + spacing.xs };
                const y = getRevealOffset(target, { top: scrollOffset.current, height: viewportHeight });
                if (y !== scrollOffset.current) scrollViewRef.current?.scrollTo({ y, animated: false });
            });
        },
        [viewportHeight],
    );
    const context = useMemo(() => ({ revealView, submitCount }), [revealView, submitCount]);
    const divider = <View style={[styles.divider, { backgroundColor: colors.border }]} />;

    function trackScroll(offset: number): void {
        scrollOffset.current = offset;
        setScrolled(offset > spacing.sm);
    }

    return (
        <>
            {isScrolled && divider}
            <ScrollView
                ref={scrollViewRef}
                // Lets the desktop's arrow keys scroll content that has no control in it.
                tabIndex={isOverflowing ? 0 : undefined}
                keyboardShouldPersistTaps='handled'
                scrollEventThrottle={16}
                onScroll={({ nativeEvent }) => trackScroll(nativeEvent.contentOffset.y)}
                onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
                onContentSizeChange={(_width, height) => setContentHeight(height)}
                contentContainerStyle={styles.container}
            >
                <View ref={contentRef} collapsable={false} style={[styles.content, { paddingBottom }]}>
                    <ScrollBodyContext value={context}>{children}</ScrollBodyContext>
                </View>
            </ScrollView>
            {hasFooter && isOverflowing && divider}
        </>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1 },
    content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
    divider: { height: 1, marginTop: -1 },
});
