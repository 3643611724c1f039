import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { isDarkPalette } from '../../domain/color';
import { usePalette } from '../../theme/ThemeScope';

/** Matches the status bar to the theme while its route is on top. */
export function FocusedStatusBar(): ReactElement | null {
    const palette = usePalette();
    return useIsFocused() ? <StatusBar style={isDarkPalette(palette) ? 'light' : 'dark'} /> : null;
}
