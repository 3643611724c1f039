import { addCalendarDays, toLocalDate } from '../domain/period';
import { createPurgedDocument, isDueForPurge } from '../domain/tombstone';
import type { SystemService, Unsubscribe } from '../services/core';
import type { CoreStore } from './coreStore';

export const SAVE_RETRY_INTERVAL_MS = 5000;

/** The longest wait between date checks. Timers do not follow a change of clock or time zone, or a computer's sleep. */
const MAX_CALENDAR_DELAY_MS = 15 * 60 * 1000;

/** Purges old tombstones, follows the date and retries failed saves. */
export function startMaintenance(store: CoreStore, system: SystemService): Unsubscribe {
    purgeTombstones(store, system);
    const stopFunctions = [followCalendar(store, system), retryFailedSaves(store, system)];
    return () => stopFunctions.forEach((stop) => stop());
}

function purgeTombstones(store: CoreStore, system: SystemService): void {
    const now = system.getTime();
    const purgedDocuments = store
        .getDocuments()
        .filter((document) => isDueForPurge(document, now))
        .map(({ card }) => createPurgedDocument(card.id, card.deletedAt ?? now));
    if (purgedDocuments.length > 0) void store.saveDocuments(purgedDocuments);
}

function followCalendar(store: CoreStore, system: SystemService): Unsubscribe {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function refreshAndSchedule(): void {
        clearTimeout(timer);
        store.refreshCalendar();
        const midnight = toLocalDate(addCalendarDays(store.state.getState().today, 1)).getTime();
        timer = setTimeout(refreshAndSchedule, Math.min(midnight - system.getTime(), MAX_CALENDAR_DELAY_MS));
    }

    refreshAndSchedule();
    const unsubscribe = system.subscribeToForeground(refreshAndSchedule);
    return () => {
        clearTimeout(timer);
        unsubscribe();
    };
}

function retryFailedSaves(store: CoreStore, system: SystemService): Unsubscribe {
    let timer: ReturnType<typeof setInterval> | undefined;
    const retrySave = (): void => void store.retrySave();

    const unsubscribeFromState = store.state.subscribe(({ hasSaveFailure }, previous) => {
        if (hasSaveFailure === previous.hasSaveFailure) return;
        clearInterval(timer);
        if (hasSaveFailure) timer = setInterval(retrySave, SAVE_RETRY_INTERVAL_MS);
    });
    // Leaving the foreground can be the last chance to save.
    const unsubscribeFromForeground = system.subscribeToForeground(retrySave);
    return () => {
        clearInterval(timer);
        unsubscribeFromState();
        unsubscribeFromForeground();
    };
}
