import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/ThemeScope';
import { radii } from '../../theme/tokens';

interface ProgressPillsProps {
    doneCount: number;
    totalCount: number;
    height?: number;
}

/** Decorative: the text beside it states the count. */
export function ProgressPills({ doneCount, totalCount, height = 8 }: ProgressPillsProps): ReactElement {
    const colors = useColors();
    return (
        <View aria-hidden style={[styles.row, { height, gap: totalCount > 16 ? 2 : 4 }]}>
            {Array.from({ length: totalCount }, (_, index) => (
                <Pill key={index} color={index < doneCount ? colors.accent : colors.track} />
            ))}
        </View>
    );
}

const Pill = memo(function Pill({ color }: { color: string }): ReactElement {
    return <View style={[styles.pill, { backgroundColor: color }]} />;
});

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    pill: { flex: 1, borderRadius: radii.pill },
});
