import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '../../theme/ThemeScope';
import { radii, sizes } from '../../theme/tokens';
import { ScalePressable } from '../atoms/ScalePressable';

interface CircleButtonProps {
    icon: LucideIcon;
    /** The accessibility label. */
    label: string;
    onPress(): void;
    variant?: 'primary' | 'secondary' | 'plain';
    isDisabled?: boolean;
}

export function CircleButton(props: CircleButtonProps): ReactElement {
    const { icon: Icon, label, onPress, variant = 'secondary', isDisabled = false } = props;
    const colors = useColors();
    return (
        <ScalePressable
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={[
                styles.button,
                variant === 'primary' && { backgroundColor: colors.accent },
                variant === 'secondary' && {
                    backgroundColor: colors.surface,
                    borderColor: colors.border,
                    borderWidth: 1,
                },
                isDisabled && styles.disabled,
            ]}
        >
            <Icon size={22} color={variant === 'primary' ? colors.onAccent : colors.text} />
        </ScalePressable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        borderRadius: radii.pill,
        alignItems: 'center',
        justifyContent: 'center',
    },
    disabled: { opacity: 0.4 },
});
