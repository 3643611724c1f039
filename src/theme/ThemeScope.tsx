import { createContext, type PropsWithChildren, type ReactElement, use, useMemo } from 'react';

import { DEFAULT_THEME, type Palette, type Theme } from '../domain/themes';
import { type Colors, createColors } from './colors';

const PaletteContext = createContext(DEFAULT_THEME.palette);
const ColorsContext = createContext(createColors(DEFAULT_THEME.palette));

/** Sets the theme of everything below it. */
export function ThemeScope({ theme, children }: PropsWithChildren<{ theme: Theme }>): ReactElement {
    const colors = useMemo(() => createColors(theme.palette), [theme]);
    return (
        <PaletteContext value={theme.palette}>
            <ColorsContext value={colors}>{children}</ColorsContext>
        </PaletteContext>
    );
}

export function usePalette(): Palette {
    return use(PaletteContext);
}

export function useColors(): Colors {
    return use(ColorsContext);
}
