import { createStore, type StoreApi } from 'zustand/vanilla';

import { compareCardOrder, findMostRecentCard } from '../domain/card';
import { toCalendarDate } from '../domain/period';
import { hasChanges } from '../domain/record';
import type { CardDocument, Settings } from '../domain/types';
import type { CoreServices, Unsubscribe } from '../services/core';
import { createUserDataRepository, getCardKey } from '../storage/userDataRepository';
import type { AppState, Toast } from './appState';

export interface DocumentChange {
    previous: CardDocument | undefined;
    document: CardDocument;
}

export type DocumentListener = (changes: readonly DocumentChange[]) => void;

/** The cards and settings in memory, and the only path by which they change. */
export interface CoreStore {
    state: StoreApi<AppState>;
    /** Returns deleted cards too. */
    getDocument(cardId: string): CardDocument | undefined;
    /** Returns deleted cards too. */
    getDocuments(): CardDocument[];
    /**
     * Replaces the documents in memory at once, notifies subscribers and stores each one. Applies no plan rule.
     * Resolves to false when a write failed; `hasSaveFailure` is then set until `retrySave` succeeds.
     */
    saveDocuments(documents: readonly CardDocument[]): Promise<boolean>;
    /** A listener that throws is logged and affects neither the change nor other listeners. */
    subscribeToDocuments(listener: DocumentListener): Unsubscribe;
    /** Resolves as `saveDocuments` does. */
    updateSettings(changes: Partial<Settings>): Promise<boolean>;
    /** Resolves to true once everything in memory is stored. */
    retrySave(): Promise<boolean>;
    archiveDamagedValues(): Promise<void>;
    /** Reads the date and locale from the system again. */
    refreshCalendar(): void;
    showToast(toast: Toast): void;
    dismissToast(): void;
}

export function createCoreStore({ system, userStorage }: Pick<CoreServices, 'system' | 'userStorage'>): CoreStore {
    const repository = createUserDataRepository(userStorage);
    const userData = repository.load();
    const documents = new Map(userData.documents.map((document) => [document.card.id, document]));
    const listeners = new Set<DocumentListener>();
    const state = createStore<AppState>(() => ({
        cards: [],
        mostRecentCardId: null,
        settings: userData.settings,
        isPro: false,
        today: toCalendarDate(system.getTime()),
        locale: system.getLocale(),
        unreadableValues: userData.unreadableValues,
        hasSaveFailure: false,
        toast: null,
        celebration: null,
    }));

    async function trackWrite(write: Promise<unknown>): Promise<boolean> {
        try {
            await write;
        } catch (error) {
            system.logError('Writing to userStorage failed', error);
            state.setState({ hasSaveFailure: true });
            return false;
        }
        if (state.getState().hasSaveFailure && !repository.hasPendingWrites()) {
            state.setState({ hasSaveFailure: false });
        }
        return true;
    }

    function updateSettings(changes: Partial<Settings>): Promise<boolean> {
        const { settings } = state.getState();
        if (!hasChanges(settings, changes)) return trackWrite(repository.flush());
        const updatedSettings = { ...settings, ...changes };
        const write = trackWrite(repository.saveSettings(updatedSettings));
        state.setState({ settings: updatedSettings });
        return write;
    }

    function refreshCards(): void {
        const { today, settings } = state.getState();
        const cards = [...documents.values()]
            .map(({ card }) => card)
            .filter((card) => card.deletedAt === null)
            .sort(compareCardOrder);
        const mostRecentCardId = findMostRecentCard(cards, today)?.id ?? null;
        state.setState({ cards, mostRecentCardId });

        const { widgetCardId } = settings;
        const hasWidgetCard = cards.some((card) => card.id === widgetCardId);
        if (!hasWidgetCard && widgetCardId !== mostRecentCardId) {
            void updateSettings({ widgetCardId: mostRecentCardId });
        }
    }

    /** A sync or a restore can replace a card whose stored value was damaged. */
    function dismissReplacedCards(): void {
        const { unreadableValues } = state.getState();
        if (unreadableValues.length === 0) return;
        const readableKeys = new Set([...documents.keys()].map(getCardKey));
        state.setState({
            unreadableValues: unreadableValues.filter(
                ({ key, reason }) => reason !== 'damaged' || !readableKeys.has(key),
            ),
        });
    }

    function notifyListeners(changes: readonly DocumentChange[]): void {
        for (const listener of listeners) {
            try {
                listener(changes);
            } catch (error) {
                system.logError('A document listener failed', error);
            }
        }
    }

    function saveDocuments(updatedDocuments: readonly CardDocument[]): Promise<boolean> {
        const changes = updatedDocuments.map((document) => ({ previous: documents.get(document.card.id), document }));
        for (const document of updatedDocuments) documents.set(document.card.id, document);
        const write = trackWrite(Promise.all(updatedDocuments.map(repository.saveDocument)));
        if (changes.some(({ previous }) => previous === undefined)) dismissReplacedCards();
        if (changes.some(({ previous, document }) => previous?.card !== document.card)) refreshCards();
        notifyListeners(changes);
        return write;
    }

    refreshCards();

    return {
        state,
        getDocument: (cardId) => documents.get(cardId),
        getDocuments: () => [...documents.values()],
        saveDocuments,
        subscribeToDocuments(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        updateSettings,
        retrySave: () => trackWrite(repository.flush()),
        async archiveDamagedValues() {
            if (!(await trackWrite(repository.archiveDamagedValues()))) return;
            const { unreadableValues } = state.getState();
            state.setState({ unreadableValues: unreadableValues.filter(({ reason }) => reason !== 'damaged') });
        },
        refreshCalendar() {
            const calendar = { today: toCalendarDate(system.getTime()), locale: system.getLocale() };
            if (!hasChanges<AppState>(state.getState(), calendar)) return;
            state.setState(calendar);
            refreshCards();
        },
        showToast: (toast) => state.setState({ toast }),
        dismissToast: () => state.setState({ toast: null }),
    };
}
