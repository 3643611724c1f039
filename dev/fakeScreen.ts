import type { EdgeInsets } from 'react-native-safe-area-context';

import type { ScreenMetrics } from '../src/services/core';

const MAX_PHONE_WIDTH = 500;
const FRAMED_SCREEN: ScreenMetrics = { width: 393, height: 852, scale: 3 };

/** The transform makes the body contain fixed-position modals too. */
const FRAME_CSS = `@media (min-width: ${MAX_PHONE_WIDTH + 1}px) {
    html { display: flex; overflow: hidden; background: #E9E8F1; }
    body {
        width: ${FRAMED_SCREEN.width}px; max-height: ${FRAMED_SCREEN.height}px; margin: auto; transform: scale(1);
        border-radius: 48px; box-shadow: 0 0 0 8px #08070F, 0 24px 60px #14122B55;
    }
}`;

/** With `frame=none`, a wide window is a tablet. */
function isFrameEnabled(): boolean {
    return new URLSearchParams(location.search).get('frame') !== 'none';
}

/** Centres the app in a phone-sized frame whenever the window is wider than a phone. */
export function addPhoneFrame(): void {
    if (isFrameEnabled())
        document.head.append(Object.assign(document.createElement('style'), { textContent: FRAME_CSS }));
}

export function getFakeScreenMetrics(): ScreenMetrics {
    if (innerWidth > MAX_PHONE_WIDTH && isFrameEnabled()) return FRAMED_SCREEN;
    return { width: innerWidth, height: innerHeight, scale: innerWidth > MAX_PHONE_WIDTH ? 2 : 3 };
}

/** Returns the insets of the iPhone or iPad that has a screen of this size. */
export function getFakeInsets(width: number, height: number): EdgeInsets {
    if (width > MAX_PHONE_WIDTH) return { top: 24, bottom: 20, left: 0, right: 0 };
    const hasHomeIndicator = height > 2 * width;
    return { top: hasHomeIndicator ? 59 : 20, bottom: hasHomeIndicator ? 34 : 0, left: 0, right: 0 };
}
