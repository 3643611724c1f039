import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { POPOVER_SIZE } from './popoverPosition';

const FRAME = { x: 0, y: 0, ...POPOVER_SIZE };
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** The library's provider measures the page, which has no size until the window is first shown. */
export function PopoverFrameProvider({ children }: PropsWithChildren): ReactElement {
    return (
        <SafeAreaFrameContext value={FRAME}>
            <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
        </SafeAreaFrameContext>
    );
}
