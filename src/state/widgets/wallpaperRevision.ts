import { sumTimestamps } from '../../domain/record';
import type { CardDocument } from '../../domain/types';
import type { ScreenMetrics } from '../../services/core';
import { type AppState, selectEffectiveStyle } from '../appState';

/** Returns a short value that changes whenever the card's wallpaper can change, without laying it out. */
export function getWallpaperRevision(state: AppState, document: CardDocument, screen: ScreenMetrics): string {
    const { theme, photo } = selectEffectiveStyle(state, document.card);
    // A wallpaper is the same in both orientations.
    const screenValues = [Math.min(screen.width, screen.height), Math.max(screen.width, screen.height), screen.scale];
    return [sumTimestamps(document), theme.id, photo?.fileName, state.locale, ...screenValues].join();
}

/** Returns whether a change of the app state can change the revision of any card. */
export function affectsWallpapers(state: AppState, previous: AppState): boolean {
    return (
        state.isPro !== previous.isPro ||
        state.locale !== previous.locale ||
        state.settings.defaultThemeId !== previous.settings.defaultThemeId
    );
}
