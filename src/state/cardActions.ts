import { type AccessRequest, isAllowed } from '../domain/access';
import { createCardDocument, getFirstOrder, updateCard, updateCardDetails, validateCardDetails } from '../domain/card';
import { hasErrors } from '../domain/record';
import { isLive, markDeleted } from '../domain/tombstone';
import type { CardDetails, CardDocument, CardStyle, Timestamp } from '../domain/types';
import type { SystemService } from '../services/core';
import { selectDefaultTheme } from './appState';
import type { CoreStore } from './coreStore';

/** Every result but `applied` means that nothing changed. */
export type ActionResult = 'applied' | 'needsPro' | 'notFound' | 'invalid';

export type CreateCardResult = { status: 'applied'; cardId: string } | { status: 'needsPro' | 'invalid' };

export type DocumentEdit = (document: CardDocument, now: Timestamp) => CardDocument;

export interface CardActions {
    createCard(details: CardDetails): CreateCardResult;
    /** Applies a pure edit to a card that exists and that the plan allows editing. */
    editDocument(cardId: string, edit: DocumentEdit): ActionResult;
    updateDetails(cardId: string, details: CardDetails): ActionResult;
    updateStyle(cardId: string, changes: Partial<CardStyle>): ActionResult;
    deleteCard(cardId: string): void;
    setDefaultTheme(themeId: string): ActionResult;
}

export function createCardActions(store: CoreStore, system: SystemService): CardActions {
    const isRefused = (request: AccessRequest): boolean => !isAllowed(request, store.state.getState());
    const isInvalid = (details: CardDetails): boolean => hasErrors(validateCardDetails(details));

    function editDocument(cardId: string, edit: DocumentEdit): ActionResult {
        const document = store.getDocument(cardId);
        if (!isLive(document)) return 'notFound';
        if (isRefused({ type: 'editCard', cardId })) return 'needsPro';
        const editedDocument = edit(document, system.getTime());
        if (editedDocument !== document) void store.saveDocuments([editedDocument]);
        return 'applied';
    }

    return {
        editDocument,
        createCard(details) {
            if (isRefused({ type: 'createCard' })) return { status: 'needsPro' };
            if (isInvalid(details)) return { status: 'invalid' };
            const state = store.state.getState();
            const document = createCardDocument(details, {
                themeId: selectDefaultTheme(state).id,
                order: getFirstOrder(state.cards),
                now: system.getTime(),
                createId: system.createId,
            });
            void store.saveDocuments([document]);
            return { status: 'applied', cardId: document.card.id };
        },
        updateDetails(cardId, details) {
            if (isInvalid(details)) return 'invalid';
            return editDocument(cardId, (document, now) => updateCardDetails(document, details, now));
        },
        updateStyle(cardId, changes) {
            if (changes.themeId && isRefused({ type: 'useTheme', themeId: changes.themeId })) return 'needsPro';
            if (changes.photoUri && isRefused({ type: 'usePhoto' })) return 'needsPro';
            return editDocument(cardId, (document, now) => updateCard(document, changes, now));
        },
        deleteCard(cardId) {
            const document = store.getDocument(cardId);
            if (isLive(document)) void store.saveDocuments([markDeleted(document, system.getTime())]);
        },
        setDefaultTheme(themeId) {
            if (isRefused({ type: 'useTheme', themeId })) return 'needsPro';
            void store.updateSettings({ defaultThemeId: themeId });
            return 'applied';
        },
    };
}
