import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { isDarkPalette } from '../../domain/color';
import { usePalette } from '../../theme/ThemeScope';

/** Matches the status bar to the theme while it is mounted. */
export function ThemedStatusBar(): ReactElement {
    return <StatusBar style={isDarkPalette(usePalette()) ? 'light' : 'dark'} />;
}
