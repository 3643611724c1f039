import type { ReactElement } from 'react';

interface ThemePickerProps {
    layout: 'row' | 'grid';
    selectedThemeId: string;
    onSelect(themeId: string): void;
}

export function ThemePicker(_: ThemePickerProps): ReactElement | null {
    return null;
}
