import { createContext } from 'react';
import type { View } from 'react-native';

export interface ScrollBodyState {
    /** Scrolls until `view` and `marginTop` above it are visible. Its identity changes with the viewport's height. */
    revealView(view: View | null, marginTop?: number): void;
    /** How often the page's form has been submitted. */
    submitCount: number;
}

/** The default applies outside the scrolling content, where a view is always visible. */
export const ScrollBodyContext = createContext<ScrollBodyState>({ revealView: () => undefined, submitCount: 0 });
