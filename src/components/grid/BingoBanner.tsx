import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
    ReduceMotion,
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
    withDelay,
    withSequence,
    withSpring,
    withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { ConfettiBurst } from '../../animations/ConfettiBurst';
import { BANNER_DURATION_MS, LINE_DURATION_MS } from '../../animations/durations';
import { addAlpha, isDarkPalette, mixColors } from '../../domain/color';
import type { Card } from '../../domain/types';
import { useAppState, useAppStore, useServices } from '../../hooks/appContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatCelebration } from '../../i18n/formatCelebration';
import type { Celebration } from '../../state/appState';
import { useColors, usePalette } from '../../theme/ThemeScope';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../atoms/AppText';

const FADE_DURATION_MS = 180;
const HOLD_DURATION_MS = BANNER_DURATION_MS - LINE_DURATION_MS - 2 * FADE_DURATION_MS;

/** Shows BINGO or Blackout when a local action completes a line of `card`. It lets touches through. */
export function BingoBanner({ card }: { card: Card }): ReactElement | null {
    const celebration = useAppState((state) => state.celebration);
    if (celebration?.cardId !== card.id) return null;
    const key = celebration.newLines.map((line) => line.id).join();
    return <AnimatedBanner key={key} card={card} celebration={celebration} />;
}

function AnimatedBanner({ card, celebration }: { card: Card; celebration: Celebration }): ReactElement {
    const { haptics } = useServices();
    const { squareActions } = useAppStore();
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const isMotionReduced = useReducedMotion();
    const { title, detail } = formatCelebration(celebration, card.size);
    const opacity = useSharedValue(0);
    const scale = useSharedValue(isMotionReduced ? 1 : 0.5);
    useAnnouncement(`${title}. ${detail}`);

    useEffect(() => {
        const { Never } = ReduceMotion;
        const fadeAfter = (delayMs: number, value: number): number =>
            withDelay(delayMs, withTiming(value, { duration: FADE_DURATION_MS, reduceMotion: Never }), Never);
        opacity.set(withSequence(Never, fadeAfter(LINE_DURATION_MS, 1), fadeAfter(HOLD_DURATION_MS, 0)));
        scale.set(withDelay(LINE_DURATION_MS, withSpring(1, { duration: 500, dampingRatio: 0.5 })));
    }, [opacity, scale]);

    useEffect(() => {
        const dismissBanner = (): void => squareActions.dismissCelebration(celebration);
        const timers = [
            setTimeout(haptics.playSuccess, LINE_DURATION_MS),
            setTimeout(dismissBanner, BANNER_DURATION_MS),
        ];
        return () => {
            timers.forEach(clearTimeout);
            // A banner that is left early must not play again when the card is next opened.
            dismissBanner();
        };
    }, [haptics, squareActions, celebration]);

    const bannerStyle = useAnimatedStyle(() => ({
        opacity: opacity.get(),
        transform: [{ scale: scale.get() }, { rotate: '-2deg' }],
    }));

    return (
        <View style={[styles.overlay, { paddingTop: insets.top + spacing.xxl }]}>
            <View style={styles.anchor}>
                {!isMotionReduced && (
                    <ConfettiBurst pieceCount={celebration.isBlackout ? 70 : 36} delayMs={LINE_DURATION_MS} />
                )}
                <Animated.View
                    role='alert'
                    style={[styles.banner, { boxShadow: `0 10px 36px ${addAlpha(colors.accent, 0.5)}` }, bannerStyle]}
                >
                    <BannerGradient />
                    <AppText variant='title' color='onAccent' isCentered allowFontScaling={false} style={styles.title}>
                        {title}
                    </AppText>
                    <AppText variant='smallStrong' color='onAccent' isCentered>
                        {detail}
                    </AppText>
                </Animated.View>
            </View>
        </View>
    );
}

function BannerGradient(): ReactElement {
    const palette = usePalette();
    const startColor = isDarkPalette(palette) ? palette.line : mixColors(palette.done, palette.square, 0.45);
    return (
        <View aria-hidden style={styles.gradient}>
            <Svg width='100%' height='100%'>
                <Defs>
                    <LinearGradient id='banner' x1='0' y1='0' x2='1' y2='0'>
                        <Stop offset={0} stopColor={startColor} />
                        <Stop offset={1} stopColor={palette.done} />
                    </LinearGradient>
                </Defs>
                <Rect width='100%' height='100%' fill='url(#banner)' />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    overlay: {
        position: 'absolute',
        inset: 0,
        alignItems: 'center',
        paddingHorizontal: spacing.lg,
        overflow: 'hidden',
        pointerEvents: 'none',
    },
    anchor: { width: '100%', maxWidth: 440 },
    banner: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg, borderRadius: radii.sheet },
    gradient: { position: 'absolute', inset: 0, borderRadius: radii.sheet, overflow: 'hidden' },
    title: { fontSize: 52, lineHeight: 60, letterSpacing: 2 },
});
