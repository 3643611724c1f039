import { createContext, type ReactElement, use } from 'react';
import { Text, type TextProps } from 'react-native';

import type { Colors } from '../../theme/colors';
import { useColors } from '../../theme/ThemeScope';
import { MAX_FONT_SCALE, type TextVariant, typography } from '../../theme/tokens';

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

export interface AppTextProps extends TextProps {
    variant?: TextVariant;
    color?: keyof Colors;
    isCentered?: boolean;
}

export function AppText({ variant = 'body', color = 'text', isCentered, style, ...props }: AppTextProps): ReactElement {
    const colors = useColors();
    return (
        <Text
            maxFontSizeMultiplier={use(MaxFontScaleContext)}
            style={[typography[variant], { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
            {...props}
        />
    );
}
