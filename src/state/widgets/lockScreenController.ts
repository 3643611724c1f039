import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CardDocument } from '../../domain/types';
import { translate } from '../../i18n/translate';
import type { Scene } from '../../scene/types';
import type { Unsubscribe } from '../../services/core';
import type { CapturedImage } from '../../services/images';
import type { LockScreenService } from '../../services/widgets';
import { readValueIfValid } from '../../storage/keyValueStore';
import { idSchema } from '../../storage/schemas';
import { createVersionedFormat } from '../../storage/versionedFormat';
import type { ControllerContext } from '../controllerContext';
import { getCardScene } from '../images/getCardScene';
import { createSerialQueue } from '../serialQueue';
import { findLiveDocument } from './findLiveDocument';
import { affectsWallpapers, getWallpaperRevision } from './wallpaperRevision';

const SUBSCRIPTION_KEY = 'lockScreen';
/** Lets the tick animation finish, and makes one update of several quick ticks. */
export const UPDATE_DELAY_MS = 600;

const subscriptionSchema = v.object({ cardId: idSchema, wallpaperId: v.number(), revision: v.string() });

/** The card that the Lock Screen follows, with the system's id and the revision of the wallpaper last set. */
type LockScreenSubscription = v.InferOutput<typeof subscriptionSchema>;

export const lockScreenFormat = createVersionedFormat<LockScreenSubscription>(1, subscriptionSchema);

export type LockScreenResult = 'set' | 'notAllowed' | 'failed';
type CaptureScene = (scene: Scene) => Promise<CapturedImage>;

export interface LockScreenState {
    /** Null while "Keep it updated" is off. */
    subscription: LockScreenSubscription | null;
}

export interface LockScreenController {
    state: StoreApi<LockScreenState>;
    /** Sets the card as the Lock Screen now. Afterwards it follows this card if `keepsUpdated`, and otherwise none. */
    setCard(cardId: string, options: { keepsUpdated: boolean }): Promise<LockScreenResult>;
    stopUpdates(): void;
    /** Starts the automatic updates. A mounted component calls this, because a capture needs a view. */
    connectCapture(captureScene: CaptureScene): Unsubscribe;
}

export function createLockScreenController(
    { services, store }: ControllerContext,
    lockScreen: LockScreenService,
): LockScreenController {
    const { system, installationStorage } = services;
    const stored = readValueIfValid(installationStorage, SUBSCRIPTION_KEY, lockScreenFormat);
    const state = createStore<LockScreenState>(() => ({ subscription: stored ?? null }));
    const enqueueTask = createSerialQueue();
    let captureScene: CaptureScene | null = null;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function saveSubscription(subscription: LockScreenSubscription | null): void {
        state.setState({ subscription });
        const write = subscription
            ? installationStorage.write(SUBSCRIPTION_KEY, lockScreenFormat.encode(subscription))
            : installationStorage.remove(SUBSCRIPTION_KEY);
        write.catch((error: unknown) => system.logError('Saving the Lock Screen subscription failed', error));
    }

    /** Runs one operation at a time, so an older image never replaces a newer one. */
    function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result | 'failed'> {
        return enqueueTask(operation).catch((error: unknown) => {
            system.logError('Setting the Lock Screen failed', error);
            return 'failed' as const;
        });
    }

    function getRevision(document: CardDocument): string {
        return getWallpaperRevision(store.state.getState(), document, system.getScreenMetrics());
    }

    /** An image without its photo matches no revision, so it is replaced once a sync brings the photo. */
    async function captureCard(document: CardDocument): Promise<{ uri: string; revision: string }> {
        if (!captureScene) throw new Error('connectCapture has not been called');
        const revision = getRevision(document);
        const target = { type: 'wallpaper', screen: system.getScreenMetrics() } as const;
        const { uri, isPhotoOmitted } = await captureScene(getCardScene(store.state.getState(), document, target));
        return { uri, revision: isPhotoOmitted ? '' : revision };
    }

    async function setCard(cardId: string, keepsUpdated: boolean): Promise<LockScreenResult> {
        const document = findLiveDocument(store, cardId);
        if (!document) throw new Error(`No card has cardId=${cardId}`);
        const { uri, revision } = await captureCard(document);
        if (!(await lockScreen.setWallpaper(uri))) return 'notAllowed';
        saveSubscription(keepsUpdated ? { cardId, revision, wallpaperId: await lockScreen.getWallpaperId() } : null);
        // The card can change during the capture.
        scheduleUpdate();
        return 'set';
    }

    async function updateWallpaper(): Promise<void> {
        const { subscription } = state.getState();
        if (!subscription || !system.isForeground()) return;
        const document = findLiveDocument(store, subscription.cardId);
        if (!document) return saveSubscription(null);
        if ((await lockScreen.getWallpaperId()) !== subscription.wallpaperId) {
            saveSubscription(null);
            return store.showToast({ message: translate('widgets.lockScreen.replaced') });
        }
        if (getRevision(document) === subscription.revision) return;

        const isStillSubscribed = (): boolean => state.getState().subscription === subscription;
        const { uri, revision } = await captureCard(document);
        // A capture that ends in the background can be blank. The next foreground repeats it.
        if (!system.isForeground() || !isStillSubscribed()) return;
        if (!(await lockScreen.setWallpaper(uri))) throw new Error('A device policy forbids the change');
        const wallpaperId = await lockScreen.getWallpaperId();
        if (isStillSubscribed()) saveSubscription({ ...subscription, revision, wallpaperId });
    }

    async function runUpdate(): Promise<void> {
        const isFailed = (await enqueueOperation(updateWallpaper)) === 'failed';
        if (isFailed && system.isForeground())
            store.showToast({ message: translate('widgets.lockScreen.updateFailed') });
    }

    function scheduleUpdate(): void {
        clearTimeout(timer);
        if (state.getState().subscription) timer = setTimeout(() => void runUpdate(), UPDATE_DELAY_MS);
    }

    function connectCapture(capture: CaptureScene): Unsubscribe {
        captureScene = capture;
        const subscriptions = [
            store.subscribeToDocuments(scheduleUpdate),
            system.subscribeToForeground(scheduleUpdate),
            store.state.subscribe((appState, previous) => {
                if (affectsWallpapers(appState, previous)) scheduleUpdate();
            }),
        ];
        scheduleUpdate();
        return () => {
            captureScene = null;
            clearTimeout(timer);
            subscriptions.forEach((unsubscribe) => unsubscribe());
        };
    }

    return {
        state,
        setCard: (cardId, { keepsUpdated }) => enqueueOperation(() => setCard(cardId, keepsUpdated)),
        stopUpdates: () => saveSubscription(null),
        connectCapture,
    };
}
