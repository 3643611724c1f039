import type { CardDocument } from '../../domain/types';
import type { ScreenMetrics } from '../../services/core';
import { type AppState, selectEffectiveStyle } from '../appState';

/** Returns a short value that changes whenever the card's wallpaper can change, without laying it out. */
export function getWallpaperRevision(state: AppState, { card, squares }: CardDocument, screen: ScreenMetrics): string {
    // No edit or merge lowers a timestamp, so a newer record always raises the sum.
    const timestampSum = squares.reduce((sum, square) => sum + square.updatedAt + square.progressUpdatedAt, 0);
    const { theme, photo } = selectEffectiveStyle(state, card);
    // A wallpaper is the same in both orientations.
    const screenValues = [Math.min(screen.width, screen.height), Math.max(screen.width, screen.height), screen.scale];
    return [card.updatedAt, timestampSum, theme.id, photo?.fileName, state.locale, ...screenValues].join();
}

/** Returns whether a change of the app state can change the revision of any card. */
export function affectsWallpapers(state: AppState, previous: AppState): boolean {
    return (
        state.isPro !== previous.isPro ||
        state.locale !== previous.locale ||
        state.settings.defaultThemeId !== previous.settings.defaultThemeId
    );
}
