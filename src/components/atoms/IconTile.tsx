import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/ThemeScope';

export function IconTile({ icon: Icon, size = 34 }: { icon: LucideIcon; size?: number }): ReactElement {
    const colors = useColors();
    const shape = { width: size, height: size, borderRadius: size * 0.3 };
    return (
        <View aria-hidden style={[styles.tile, shape, { backgroundColor: colors.accentTint }]}>
            <Icon size={Math.round(size * 0.53)} color={colors.accentText} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center' },
});
