import { type EffectiveStyle, getEffectiveStyle, getEffectiveTheme } from '../domain/access';
import type { Line } from '../domain/progress';
import type { Theme } from '../domain/themes';
import type { CalendarDate, Card, CardStyle, Settings } from '../domain/types';
import type { UnreadableValue } from '../storage/userDataRepository';

export interface Toast {
    message: string;
    action?: { label: string; onPress: () => void };
}

/** Lines that a local action has just completed. */
export interface Celebration {
    cardId: string;
    newLines: Line[];
    isBlackout: boolean;
}

/** Squares are not part of this state, so a tick copies nothing that grows with the number of cards. */
export interface AppState {
    /** Cards that are not deleted, in list order. */
    cards: readonly Card[];
    mostRecentCardId: string | null;
    settings: Settings;
    isPro: boolean;
    today: CalendarDate;
    locale: string;
    unreadableValues: readonly UnreadableValue[];
    hasSaveFailure: boolean;
    toast: Toast | null;
    celebration: Celebration | null;
}

/** Returns the theme of the screens that belong to no card. */
export function selectDefaultTheme(state: AppState): Theme {
    return getEffectiveTheme([state.settings.defaultThemeId], state);
}

export function selectEffectiveStyle(state: AppState, style: CardStyle): EffectiveStyle {
    return getEffectiveStyle(style, state.settings.defaultThemeId, state);
}
