import { type AccessRequest, isAllowed } from '../domain/access';
import type { Theme } from '../domain/themes';
import type { CardStyle } from '../domain/types';
import { selectEffectiveStyle } from '../state/appState';
import { useAppState } from './appContext';

export function useIsAllowed(request: AccessRequest): boolean {
    return useAppState((state) => isAllowed(request, state));
}

/** Returns the theme that the card is drawn in under the current plan. */
export function useCardTheme(style: CardStyle): Theme {
    return useAppState((state) => selectEffectiveStyle(state, style).theme);
}
