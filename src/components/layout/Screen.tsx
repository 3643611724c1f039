import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../theme/tokens';
import { GlowBackground } from '../atoms/GlowBackground';
import { FocusedStatusBar } from './FocusedStatusBar';
import { PageBody, type PageBodyProps } from './PageBody';
import { SaveFailureNotice } from './SaveFailureNotice';

interface ScreenProps extends PageBodyProps {
    header: ReactNode;
    /** Drawn over everything else. */
    overlay?: ReactNode;
}

/** A full screen: background, safe areas, a header, scrolling content and pinned actions above the keyboard. */
export function Screen({ header, overlay, ...bodyProps }: ScreenProps): ReactElement {
    const insets = useSafeAreaInsets();
    return (
        <View style={styles.screen}>
            <FocusedStatusBar />
            <GlowBackground />
            <KeyboardAvoidingView behavior='padding' style={styles.column}>
                <View style={[styles.header, { paddingTop: Math.max(insets.top + spacing.xs, spacing.md) }]}>
                    {header}
                </View>
                <SaveFailureNotice />
                <PageBody {...bodyProps} />
            </KeyboardAvoidingView>
            {overlay}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
    header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
