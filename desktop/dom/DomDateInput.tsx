import type { ReactElement } from 'react';

import { isDarkPalette } from '../../src/domain/color';
import type { DateInputProps } from '../../src/services/userInterface';
import { useColors, usePalette } from '../../src/theme/ThemeScope';
import { sizes, typography } from '../../src/theme/tokens';

export function DomDateInput({ label, value, onChange }: DateInputProps): ReactElement {
    const colors = useColors();
    const palette = usePalette();
    return (
        <input
            type='date'
            required
            min='1970-01-01'
            max='9990-12-31'
            aria-label={label}
            // Uncontrolled, because the element reports no value while a date is half typed.
            defaultValue={value}
            onChange={({ target }) => target.validity.valid && onChange(target.value)}
            onBlur={({ target }) => (target.value = value)}
            style={{
                minHeight: sizes.touchTarget,
                border: 0,
                background: 'transparent',
                color: colors.text,
                colorScheme: isDarkPalette(palette) ? 'dark' : 'light',
                fontFamily: typography.bodyStrong.fontFamily,
                fontSize: typography.bodyStrong.fontSize,
            }}
        />
    );
}
