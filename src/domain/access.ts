import { DEFAULT_THEME, getTheme, type Theme } from './themes';
import type { Card, CardStyle } from './types';

const FREE_CARD_LIMIT = 1;

export interface AccessContext {
    isPro: boolean;
    /** Every card that is not deleted. */
    cards: readonly Card[];
    mostRecentCardId: string | null;
}

export type AccessRequest =
    | { type: 'createCard' }
    | { type: 'editCard'; cardId: string }
    | { type: 'useTheme'; themeId: string }
    | { type: 'usePhoto' }
    | { type: 'sync' };

/** What is drawn for a card under the current plan. */
export interface EffectiveStyle {
    theme: Theme;
    photo: { fileName: string; opacity: number } | null;
}

/** The free-tier and lapse rules. */
export function isAllowed(request: AccessRequest, context: AccessContext): boolean {
    if (context.isPro) return true;
    switch (request.type) {
        case 'createCard':
            return context.cards.length < FREE_CARD_LIMIT;
        case 'editCard':
            return request.cardId === context.mostRecentCardId;
        case 'useTheme':
            return !getTheme(request.themeId).pro;
        case 'usePhoto':
        case 'sync':
            return false;
    }
}

/** Returns the first of `themeIds` that the plan allows, or the bundled default. */
export function getEffectiveTheme(themeIds: readonly string[], context: AccessContext): Theme {
    return getTheme(themeIds.find((themeId) => isAllowed({ type: 'useTheme', themeId }, context)) ?? DEFAULT_THEME.id);
}

export function getEffectiveStyle(style: CardStyle, defaultThemeId: string, context: AccessContext): EffectiveStyle {
    const { themeId, photoUri, photoOpacity } = style;
    const hasPhoto = photoUri !== null && isAllowed({ type: 'usePhoto' }, context);
    return {
        theme: getEffectiveTheme([themeId, defaultThemeId], context),
        photo: hasPhoto ? { fileName: photoUri, opacity: photoOpacity } : null,
    };
}
