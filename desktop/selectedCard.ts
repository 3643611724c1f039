import type { CardDocument } from '../src/domain/types';
import type { Unsubscribe } from '../src/services/core';
import type { CoreStore } from '../src/state/coreStore';

/** The menu bar, the popover and the wallpaper all show the card that the phone calls its widget card. */
export function getSelectedDocument(store: CoreStore): CardDocument | undefined {
    const { widgetCardId } = store.state.getState().settings;
    return widgetCardId === null ? undefined : store.getDocument(widgetCardId);
}

export function selectCard(store: CoreStore, cardId: string): void {
    void store.updateSettings({ widgetCardId: cardId });
}

/** Calls `listener` whenever the selected card, or the way it is drawn, may have changed. */
export function subscribeToSelectedCard(store: CoreStore, listener: () => void): Unsubscribe {
    const stopFunctions = [store.state.subscribe(listener), store.subscribeToDocuments(listener)];
    return () => stopFunctions.forEach((stop) => stop());
}
