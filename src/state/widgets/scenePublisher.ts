import type { CardDocument } from '../../domain/types';
import type { AutomationFiles } from '../../services/widgets';
import { getSceneFileName, parseSceneFileName } from '../../storage/widgetFileNames';
import type { WriteQueue } from '../../storage/writeQueue';
import { selectEffectiveStyle } from '../appState';
import type { ControllerContext } from '../controllerContext';
import { getCardScene } from '../images/getCardScene';
import { findLiveDocument } from './findLiveDocument';
import { encodeNativeFile, type SceneFile } from './nativeFormats';
import { getWallpaperRevision } from './wallpaperRevision';

const REVISION_KEY_PREFIX = 'sceneRevision.';

export interface ScenePublisher {
    /** Writes the scene of each card in turn, or removes it when the card is deleted. A failure is logged. */
    publishScenes(cardIds: readonly string[]): Promise<void>;
    /** Publishes only the scenes that are missing, out of date or left over. */
    publishStaleScenes(): Promise<void>;
}

/**
 * Keeps one wallpaper scene per card. `installationStorage` holds the revision of each scene file. It is removed before
 * a write and stored after it, so a failure or a crash leaves the scene marked as stale.
 */
export function createScenePublisher(
    { services, store }: ControllerContext,
    files: AutomationFiles,
    writeQueue: WriteQueue,
): ScenePublisher {
    const { system, installationStorage } = services;

    function getRevision(cardId: string): string | undefined {
        const document = findLiveDocument(store, cardId);
        if (!document) return undefined;
        const state = store.state.getState();
        const lapsedThemeId = selectEffectiveStyle({ ...state, isPro: false }, document.card).theme.id;
        const wallpaperRevision = getWallpaperRevision(state, document, system.getScreenMetrics());
        return [files.appVersion, lapsedThemeId, wallpaperRevision].join();
    }

    function buildSceneFile(document: CardDocument): SceneFile {
        const state = store.state.getState();
        const lapsedState = { ...state, isPro: false };
        const { theme, photo } = selectEffectiveStyle(state, document.card);
        const screen = system.getScreenMetrics();
        return {
            scene: getCardScene(state, document, { type: 'wallpaper', screen }),
            lapsedScene: theme.pro || photo ? getCardScene(lapsedState, document, { type: 'wallpaper', screen }) : null,
        };
    }

    async function publishScene(cardId: string): Promise<void> {
        const revisionKey = REVISION_KEY_PREFIX + cardId;
        const fileName = getSceneFileName(cardId);
        const document = findLiveDocument(store, cardId);
        const revision = getRevision(cardId);
        const text = document && encodeNativeFile(buildSceneFile(document));
        // MMKV removes the revision synchronously, so the file write starts after the removal.
        await Promise.all([
            installationStorage.remove(revisionKey),
            text ? writeQueue.write(fileName, text) : writeQueue.remove(fileName),
        ]);
        if (revision && revision === getRevision(cardId)) await installationStorage.write(revisionKey, revision);
    }

    async function publishScenes(cardIds: readonly string[]): Promise<void> {
        // Each write yields to the event loop, so many cards never block a frame together.
        for (const cardId of cardIds) {
            await publishScene(cardId).catch((error: unknown) =>
                system.logError(`Publishing the scene of cardId=${cardId} failed`, error),
            );
        }
    }

    async function publishStaleScenes(): Promise<void> {
        const publishedIds = new Set((await files.listFiles()).flatMap((name) => parseSceneFileName(name) ?? []));
        const { cards, settings } = store.state.getState();
        const isStale = (cardId: string): boolean =>
            !publishedIds.has(cardId) || installationStorage.read(REVISION_KEY_PREFIX + cardId) !== getRevision(cardId);
        const staleIds = cards.map((card) => card.id).filter(isStale);
        await publishScenes([
            ...staleIds.filter((cardId) => cardId === settings.widgetCardId),
            ...staleIds.filter((cardId) => cardId !== settings.widgetCardId),
            ...[...publishedIds].filter((cardId) => !findLiveDocument(store, cardId)),
        ]);
    }

    return { publishScenes, publishStaleScenes };
}
