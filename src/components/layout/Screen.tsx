import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContentLayout } from '../../responsive/useContentLayout';
import { useColors } from '../../theme/ThemeScope';
import { radii, sizes, spacing } from '../../theme/tokens';
import { GlowBackground } from '../atoms/GlowBackground';
import { ThemedStatusBar } from '../atoms/ThemedStatusBar';
import { PageBody, type PageBodyProps } from './PageBody';
import { PinnedBar } from './PinnedBar';
import { SaveFailureNotice } from './SaveFailureNotice';

const MAX_DIALOG_HEIGHT = 740;

interface ScreenProps extends PageBodyProps {
    header: ReactNode;
    /** Drawn over everything else. */
    overlay?: ReactNode;
    /** A short form or message, which a tablet shows in a centred panel. */
    isDialog?: boolean;
}

/** A full screen: background, safe areas, a header, scrolling content and pinned actions above the keyboard. */
export function Screen({ header, overlay, isDialog = false, ...bodyProps }: ScreenProps): ReactElement {
    const insets = useSafeAreaInsets();
    const isFocused = useIsFocused();
    const colors = useColors();
    const { columnWidth, isTablet } = useContentLayout();
    const paddingTop = Math.max(insets.top + spacing.xs, spacing.md);
    const columnStyle =
        isDialog && isTablet
            ? [styles.dialog, { backgroundColor: colors.sheet, borderColor: colors.border }]
            : { maxWidth: columnWidth };
    return (
        <View style={styles.screen}>
            {isFocused && <ThemedStatusBar />}
            <GlowBackground />
            <KeyboardAvoidingView behavior='padding' enabled={isFocused} style={[styles.frame, { paddingTop }]}>
                <View style={[styles.column, columnStyle]}>
                    <PinnedBar style={styles.header}>{header}</PinnedBar>
                    <SaveFailureNotice />
                    <PageBody {...bodyProps} />
                </View>
            </KeyboardAvoidingView>
            {overlay}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    column: { flex: 1, width: '100%' },
    dialog: {
        maxWidth: sizes.maxContentWidth,
        maxHeight: MAX_DIALOG_HEIGHT,
        marginBottom: spacing.xl,
        paddingTop: spacing.lg,
        paddingHorizontal: spacing.sm,
        borderRadius: radii.sheet,
        borderWidth: 1,
        boxShadow: '0 16px 48px #00000029',
    },
    header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
