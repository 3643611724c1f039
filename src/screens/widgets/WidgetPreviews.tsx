import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText, type AppTextProps } from '../../components/atoms/AppText';
import { CardTitle } from '../../components/atoms/CardTitle';
import { MiniGrid } from '../../components/atoms/MiniGrid';
import { ProgressPills } from '../../components/atoms/ProgressPills';
import type { WidgetSnapshot } from '../../state/widgets/widgetSnapshot';
import { useColors } from '../../theme/ThemeScope';
import { radii, spacing } from '../../theme/tokens';

const WIDGET_HEIGHT = 132;
const WIDGET_PADDING = 14;
const RING_SIZE = 60;
const RING_WIDTH = 5;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

interface PreviewProps {
    snapshot: WidgetSnapshot;
}

/** A preview is a picture of fixed size, so its text ignores the system font scale. */
function PreviewText(props: AppTextProps): ReactElement {
    return <AppText allowFontScaling={false} numberOfLines={1} {...props} />;
}

function PreviewGrid({ snapshot, width }: PreviewProps & { width: number }): ReactElement {
    const doneIndexes = [...snapshot.doneMask].flatMap((bit, index) => (bit === '1' ? [index] : []));
    return <MiniGrid size={snapshot.size} width={width} doneIndexes={doneIndexes} palette={snapshot.palette} />;
}

function PreviewTitle({ snapshot }: PreviewProps): ReactElement {
    return <CardTitle title={snapshot.title} allowFontScaling={false} numberOfLines={2} style={styles.title} />;
}

function PreviewFraction({ snapshot }: PreviewProps): ReactElement {
    return (
        <PreviewText variant='title'>
            {snapshot.labels.count}
            <PreviewText variant='subheading' color='textSecondary'>
                {snapshot.labels.total}
            </PreviewText>
        </PreviewText>
    );
}

function HomeWidget({
    snapshot,
    isMedium,
    children,
}: PropsWithChildren<PreviewProps & { isMedium: boolean }>): ReactElement {
    const colors = useColors();
    const surface = { backgroundColor: colors.background, borderColor: colors.border };
    return (
        <View
            accessible
            role='img'
            aria-label={snapshot.labels.accessibility}
            style={[styles.widget, isMedium ? styles.medium : styles.small, surface]}
        >
            {children}
        </View>
    );
}

export function SmallWidgetPreview({ snapshot }: PreviewProps): ReactElement {
    return (
        <HomeWidget snapshot={snapshot} isMedium={false}>
            <PreviewTitle snapshot={snapshot} />
            <View>
                {snapshot.cardId === null ? (
                    <PreviewGrid snapshot={snapshot} width={48} />
                ) : (
                    <PreviewFraction snapshot={snapshot} />
                )}
                <ProgressPills doneCount={snapshot.doneCount} totalCount={snapshot.totalCount} height={5} />
                <PreviewText variant='captionStrong' color='highlight' style={styles.smallStatus}>
                    {snapshot.labels.status}
                </PreviewText>
            </View>
        </HomeWidget>
    );
}

export function MediumWidgetPreview({ snapshot }: PreviewProps): ReactElement {
    return (
        <HomeWidget snapshot={snapshot} isMedium>
            <PreviewGrid snapshot={snapshot} width={WIDGET_HEIGHT - 2 * WIDGET_PADDING} />
            <View style={styles.column}>
                <PreviewTitle snapshot={snapshot} />
                {snapshot.cardId !== null && <PreviewFraction snapshot={snapshot} />}
                <PreviewText variant='captionStrong' color='highlight'>
                    {snapshot.labels.detail}
                </PreviewText>
            </View>
        </HomeWidget>
    );
}

/** The circular and the rectangular widget, side by side. */
export function LockWidgetsPreview({ snapshot }: PreviewProps): ReactElement {
    const colors = useColors();
    const { cardId, doneCount, totalCount, labels, title } = snapshot;
    const center = RING_SIZE / 2;
    const ring = { cx: center, cy: center, r: RING_RADIUS, strokeWidth: RING_WIDTH, fill: 'none' };
    return (
        <View accessible role='img' aria-label={labels.accessibility} style={styles.lockWidgets}>
            <View style={styles.ring}>
                <Svg width={RING_SIZE} height={RING_SIZE} style={styles.ringStroke}>
                    <Circle {...ring} stroke={colors.track} />
                    {doneCount > 0 && (
                        <Circle
                            {...ring}
                            stroke={colors.text}
                            strokeLinecap='round'
                            strokeDasharray={[(RING_LENGTH * doneCount) / totalCount, RING_LENGTH]}
                        />
                    )}
                </Svg>
                {cardId === null ? (
                    <Plus color={colors.text} />
                ) : (
                    <PreviewText variant='captionStrong'>{labels.fraction}</PreviewText>
                )}
            </View>
            <View style={styles.summary}>
                <PreviewText variant='smallStrong'>{title}</PreviewText>
                {cardId !== null && <PreviewText variant='small'>{labels.fractionDone}</PreviewText>}
                <PreviewText variant='small'>{labels.detail}</PreviewText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    widget: {
        height: WIDGET_HEIGHT,
        paddingHorizontal: WIDGET_PADDING,
        borderRadius: radii.card,
        borderWidth: 1,
        boxShadow: '0 8px 20px #00000033',
    },
    small: { width: WIDGET_HEIGHT, paddingVertical: spacing.md, justifyContent: 'space-between' },
    medium: { width: '100%', maxWidth: 284, flexDirection: 'row', alignItems: 'center', gap: WIDGET_PADDING },
    column: { flex: 1 },
    title: { fontSize: 15, lineHeight: 18 },
    smallStatus: { marginTop: spacing.xs, fontSize: 12 },
    lockWidgets: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
    ringStroke: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
    summary: { flexShrink: 1 },
});
