import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { translate } from '../../i18n/translate';
import { useGoBack } from '../../navigation/useGoBack';
import { useColors } from '../../theme/ThemeScope';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../atoms/AppText';
import { LiveText } from '../atoms/LiveText';
import { ThemedStatusBar } from '../atoms/ThemedStatusBar';
import { CircleButton } from '../molecules/CircleButton';
import { PageBody, type PageBodyProps } from './PageBody';
import { PinnedBar } from './PinnedBar';

const DRAG_THRESHOLD = 8;
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 900;
const SLIDE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

interface SheetProps extends PageBodyProps {
    title: string;
    subtitle?: string;
    /** Fills the height, for content whose length changes or that is not scrollable. */
    isFullHeight?: boolean;
}

/** The content of a route with `presentation: 'sheet'`. Every way to dismiss it goes through `goBack`. */
export function Sheet({ title, subtitle, isFullHeight = false, ...bodyProps }: SheetProps): ReactElement {
    const dismissSheet = useGoBack();
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const offset = useSharedValue(useSafeAreaFrame().height / 2);
    const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
    useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);

    const drag = Gesture.Pan()
        .activeOffsetY(DRAG_THRESHOLD)
        .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
        .onEnd((event) => {
            // Slides back in every case, because a discard guard can keep the sheet open.
            offset.set(withTiming(0, SLIDE_TIMING));
            if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) scheduleOnRN(dismissSheet);
        });

    return (
        <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.scrim }]}>
            <ThemedStatusBar />
            <Pressable
                accessible={false}
                aria-hidden
                tabIndex={-1}
                onPress={dismissSheet}
                style={StyleSheet.absoluteFill}
            />
            <KeyboardAvoidingView behavior='padding' style={[styles.column, { paddingTop: insets.top + spacing.sm }]}>
                <Animated.View
                    role='dialog'
                    aria-modal
                    aria-label={title}
                    onAccessibilityEscape={dismissSheet}
                    style={[
                        styles.sheet,
                        isFullHeight && styles.fullHeight,
                        { backgroundColor: colors.sheet, borderColor: colors.border },
                        slideStyle,
                    ]}
                >
                    <GestureDetector gesture={drag}>
                        <View collapsable={false}>
                            <View style={[styles.handle, { backgroundColor: colors.track }]} />
                            <PinnedBar style={styles.header}>
                                <View style={styles.titles}>
                                    <AppText role='heading' variant='heading'>
                                        {title}
                                    </AppText>
                                    {subtitle !== undefined && (
                                        <LiveText variant='small' color='textSecondary'>
                                            {subtitle}
                                        </LiveText>
                                    )}
                                </View>
                                <CircleButton icon={X} label={translate('common.close')} onPress={dismissSheet} />
                            </PinnedBar>
                        </View>
                    </GestureDetector>
                    <PageBody {...bodyProps} />
                </Animated.View>
            </KeyboardAvoidingView>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1, overflow: 'hidden' },
    column: {
        flex: 1,
        width: '100%',
        maxWidth: sizes.maxContentWidth,
        alignSelf: 'center',
        justifyContent: 'flex-end',
        pointerEvents: 'box-none',
    },
    sheet: {
        flexShrink: 1,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        borderWidth: 1,
        borderBottomWidth: 0,
    },
    fullHeight: { flexGrow: 1 },
    handle: { width: 40, height: 5, borderRadius: radii.pill, alignSelf: 'center', marginVertical: spacing.sm },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.xs,
    },
    titles: { flex: 1 },
});
