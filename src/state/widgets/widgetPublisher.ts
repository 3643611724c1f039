import type { StoreApi } from 'zustand/vanilla';

import { type Entitlement, getLapseTime } from '../../domain/entitlement';
import type { Timestamp } from '../../domain/types';
import { formatPeriod } from '../../i18n/formatDate';
import type { Unsubscribe } from '../../services/core';
import type { WidgetHost } from '../../services/widgets';
import { CARD_INDEX_FILE_NAME, SNAPSHOT_FILE_NAME } from '../../storage/widgetFileNames';
import { createWriteQueue, type WriteQueue } from '../../storage/writeQueue';
import type { AppState } from '../appState';
import type { ControllerContext } from '../controllerContext';
import { findLiveDocument } from './findLiveDocument';
import { encodeNativeFile } from './nativeFormats';
import { createScenePublisher } from './scenePublisher';
import { affectsWallpapers } from './wallpaperRevision';
import { buildWidgetSnapshot } from './widgetSnapshot';

export interface WidgetPublisher {
    /** Resolves once the published files match the store. Never rejects, and works without `start`. */
    flush(): Promise<void>;
    start(): Unsubscribe;
}

type EntitlementStore = Pick<StoreApi<{ entitlement: Entitlement }>, 'getState' | 'subscribe'>;

function createSnapshotQueue(host: WidgetHost): WriteQueue {
    return createWriteQueue({
        async write(_, text) {
            await host.writeSnapshot(text);
            await host.reloadWidgets();
        },
        remove: (key) => Promise.reject(new Error(`The snapshot is never removed: key=${key}`)),
    });
}

/** Writes the files that the widgets and the automation action read while the app is closed. */
export function createWidgetPublisher(context: ControllerContext, entitlementStore: EntitlementStore): WidgetPublisher {
    const { store, services } = context;
    const { system, widgetHost, automationFiles } = services;
    const snapshotQueue = widgetHost && createSnapshotQueue(widgetHost);
    const automationQueue = automationFiles && createWriteQueue(automationFiles);
    const scenes =
        automationFiles && automationQueue && createScenePublisher(context, automationFiles, automationQueue);
    const pendingTasks = new Set<Promise<void>>();
    let isStarted = false;

    const getLapsesAt = (): Timestamp | null => getLapseTime(entitlementStore.getState().entitlement);

    /** A failure never reaches the change that caused the task. The next change or foreground retries it. */
    function runTask(task: () => Promise<void>): void {
        const pendingTask: Promise<void> = task()
            .catch((error: unknown) => system.logError('Publishing a widget file failed', error))
            .finally(() => pendingTasks.delete(pendingTask));
        pendingTasks.add(pendingTask);
    }

    async function publishSnapshot(): Promise<void> {
        if (!snapshotQueue) return;
        const state = store.state.getState();
        const document = findLiveDocument(store, state.settings.widgetCardId);
        const snapshot = buildWidgetSnapshot({ state, document, lapsesAt: getLapsesAt(), now: system.getTime() });
        await snapshotQueue.write(SNAPSHOT_FILE_NAME, encodeNativeFile(snapshot));
    }

    async function publishCardIndex(): Promise<void> {
        if (!automationQueue) return;
        const { cards, settings, locale } = store.state.getState();
        const text = encodeNativeFile({
            widgetCardId: settings.widgetCardId,
            lapsesAt: getLapsesAt(),
            cards: cards.map((card) => ({ id: card.id, title: card.title, period: formatPeriod(card, locale) })),
        });
        await automationQueue.write(CARD_INDEX_FILE_NAME, text);
    }

    function publishEverything(): void {
        runTask(publishSnapshot);
        runTask(publishCardIndex);
        if (scenes) runTask(scenes.publishStaleScenes);
    }

    function handleStateChange(state: AppState, previous: AppState): void {
        if (affectsWallpapers(state, previous)) return publishEverything();
        const isWidgetCardChanged = state.settings.widgetCardId !== previous.settings.widgetCardId;
        if (isWidgetCardChanged) runTask(publishSnapshot);
        if (isWidgetCardChanged || state.cards !== previous.cards) runTask(publishCardIndex);
    }

    function start(): Unsubscribe {
        const subscriptions = [
            store.subscribeToDocuments((changes) => {
                runTask(publishSnapshot);
                if (scenes) runTask(() => scenes.publishScenes(changes.map(({ document }) => document.card.id)));
            }),
            store.state.subscribe(handleStateChange),
            entitlementStore.subscribe(({ entitlement }, previous) => {
                if (getLapseTime(entitlement) !== getLapseTime(previous.entitlement)) publishEverything();
            }),
            system.subscribeToForeground((isForeground) => {
                if (isForeground) publishEverything();
            }),
        ];
        isStarted = true;
        publishEverything();
        return () => {
            isStarted = false;
            subscriptions.forEach((unsubscribe) => unsubscribe());
        };
    }

    async function flush(): Promise<void> {
        if (!isStarted) publishEverything();
        while (pendingTasks.size > 0) await Promise.all(pendingTasks);
    }

    return { flush, start };
}
