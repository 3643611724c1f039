import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useColors } from '../../theme/ThemeScope';
import { radii, spacing } from '../../theme/tokens';

type PanelProps = PropsWithChildren<{ style?: StyleProp<ViewStyle> }>;

/** A padded surface for free content. */
export function Panel({ children, style }: PanelProps): ReactElement {
    const colors = useColors();
    return (
        <View style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.border }, style]}>
            {children}
        </View>
    );
}

/** A surface for rows. Each row draws a divider above itself, and the group clips the first one. */
export function RowGroup({ children, style }: PanelProps): ReactElement {
    return (
        <Panel style={[styles.group, style]}>
            <View style={styles.rows}>{children}</View>
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { borderRadius: radii.panel, borderWidth: 1, padding: spacing.lg, gap: spacing.md },
    group: { padding: 0, overflow: 'hidden' },
    rows: { marginTop: -1 },
});
