import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme/tokens';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** Returns the padding that keeps the end of a page clear of the home indicator, or of the keyboard that covers it. */
export function useBottomPadding(): number {
    const { bottom } = useSafeAreaInsets();
    return useIsKeyboardVisible() ? spacing.sm : Math.max(bottom, spacing.md);
}
