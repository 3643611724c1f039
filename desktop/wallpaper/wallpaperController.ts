import { createStore, type StoreApi } from 'zustand/vanilla';

import { translate } from '../../src/i18n/translate';
import type { Unsubscribe } from '../../src/services/core';
import type { Services } from '../../src/services/services';
import type { CoreStore } from '../../src/state/coreStore';
import { getCardScene } from '../../src/state/images/getCardScene';
import { createSerialQueue } from '../../src/state/serialQueue';
import { readValueIfValid } from '../../src/storage/keyValueStore';
import { getSelectedDocument, subscribeToSelectedCard } from '../selectedCard';
import { WallpaperError, type WallpaperErrorCode, type WallpaperService } from './wallpaperService';
import { WALLPAPER_SETTINGS_KEY, wallpaperSettingsFormat } from './wallpaperSettings';

/** Several ticks in a row produce one wallpaper. */
export const AUTO_UPDATE_DELAY_MS = 1500;

export interface WallpaperState {
    isAutoUpdateEnabled: boolean;
    /** True while a request of the user is in progress. */
    isBusy: boolean;
    /** What went wrong in the last attempt, automatic or not. */
    problem: WallpaperErrorCode | 'photoOmitted' | null;
}

export interface WallpaperController {
    state: StoreApi<WallpaperState>;
    /** Sets the selected card as the wallpaper. Never rejects: a failure becomes `problem`. */
    setWallpaper(): Promise<void>;
    setAutoUpdateEnabled(isEnabled: boolean): Promise<void>;
    dismissProblem(): void;
    start(): Unsubscribe;
}

export function createWallpaperController(
    { system, installationStorage, backgroundPhotos }: Services,
    store: CoreStore,
    service: WallpaperService,
): WallpaperController {
    const settings = readValueIfValid(installationStorage, WALLPAPER_SETTINGS_KEY, wallpaperSettingsFormat);
    const state = createStore<WallpaperState>(() => ({
        isAutoUpdateEnabled: settings?.isAutoUpdateEnabled ?? false,
        isBusy: false,
        problem: null,
    }));
    /** Identifies the content of the last attempt, so that an unchanged or failing image is not set repeatedly. */
    let lastContentKey: string | null = null;
    const enqueueTask = createSerialQueue();
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function updateWallpaper(isForced: boolean): Promise<void> {
        const screen = await service.getDisplayMetrics();
        const document = getSelectedDocument(store);
        if (!document) return;
        const scene = getCardScene(store.state.getState(), document, { type: 'desktop', screen });
        // Sync can deliver a photo after its card.
        const photoUri = scene.photo && (await backgroundPhotos.getPhotoUri(scene.photo.fileName));
        const contentKey = JSON.stringify([scene, photoUri !== null]);
        if (contentKey === lastContentKey && !isForced) return;
        lastContentKey = contentKey;
        const { isPhotoOmitted } = await service.setWallpaper(scene, photoUri);
        state.setState({ problem: isPhotoOmitted ? 'photoOmitted' : null });
    }

    function enqueueUpdate(isForced: boolean): Promise<void> {
        return enqueueTask(() => updateWallpaper(isForced)).catch((error: unknown) => {
            system.logError('Updating the wallpaper failed', error);
            state.setState({ problem: error instanceof WallpaperError ? error.code : 'failed' });
        });
    }

    function scheduleUpdate(): void {
        clearTimeout(timer);
        if (!state.getState().isAutoUpdateEnabled) return;
        timer = setTimeout(() => void enqueueUpdate(false), AUTO_UPDATE_DELAY_MS);
    }

    async function setWallpaper(): Promise<void> {
        state.setState({ isBusy: true });
        await enqueueUpdate(true);
        state.setState({ isBusy: false });
    }

    async function setAutoUpdateEnabled(isAutoUpdateEnabled: boolean): Promise<void> {
        state.setState({ isAutoUpdateEnabled });
        clearTimeout(timer);
        await installationStorage
            .write(WALLPAPER_SETTINGS_KEY, wallpaperSettingsFormat.encode({ isAutoUpdateEnabled }))
            .catch((error: unknown) => {
                system.logError('Writing the wallpaper settings failed', error);
                store.showToast({ message: translate('desktop.settings.saveFailed') });
            });
        if (state.getState().isAutoUpdateEnabled) await setWallpaper();
    }

    function start(): Unsubscribe {
        scheduleUpdate();
        // Opening the popover picks up a change of display.
        const stopFunctions = [
            subscribeToSelectedCard(store, scheduleUpdate),
            system.subscribeToForeground(scheduleUpdate),
        ];
        return () => {
            clearTimeout(timer);
            stopFunctions.forEach((stop) => stop());
        };
    }

    return {
        state,
        setWallpaper,
        setAutoUpdateEnabled,
        dismissProblem: () => state.setState({ problem: null }),
        start,
    };
}
