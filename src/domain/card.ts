import { getHiddenGoals, MAX_GRID_SIZE, SQUARES_PER_CARD } from './grid';
import { hasEnded, type PeriodError, validatePeriod } from './period';
import { getNextTimestamp, hasChanges } from './record';
import { clearSquare, EMPTY_CONTENT, EMPTY_PROGRESS } from './square';
import { isWithinLength, MAX_TITLE_LENGTH, normalizeLine } from './text';
import type { CalendarDate, Card, CardDetails, CardDocument, Square, Timestamp } from './types';

const DEFAULT_PHOTO_OPACITY = 60;

export interface CardErrors {
    title?: 'titleRequired' | 'titleTooLong';
    period?: PeriodError;
}

export interface NewCardContext {
    themeId: string;
    order: number;
    now: Timestamp;
    createId: () => string;
}

export type CardChanges = Partial<Omit<Card, 'id' | 'createdAt' | 'updatedAt'>>;

/** Returns only the form's fields, with the title normalized and the free centre off below 5x5. */
export function normalizeCardDetails(details: CardDetails): CardDetails {
    const { title, size, freeCentre, periodType, startDate, endDate } = details;
    return {
        title: normalizeLine(title),
        size,
        freeCentre: freeCentre && size === MAX_GRID_SIZE,
        periodType,
        startDate,
        endDate,
    };
}

export function validateCardDetails(details: CardDetails): CardErrors {
    const errors: CardErrors = {};
    const title = normalizeLine(details.title);
    if (title === '') errors.title = 'titleRequired';
    if (!isWithinLength(title, MAX_TITLE_LENGTH)) errors.title = 'titleTooLong';
    const periodError = validatePeriod(details);
    if (periodError) errors.period = periodError;
    return errors;
}

export function createCardDocument(details: CardDetails, context: NewCardContext): CardDocument {
    const { themeId, order, now, createId } = context;
    const cardId = createId();
    const squares = Array.from({ length: SQUARES_PER_CARD }, (): Square => ({
        id: createId(),
        cardId,
        ...EMPTY_CONTENT,
        ...EMPTY_PROGRESS,
        updatedAt: now,
        progressUpdatedAt: now,
    }));
    const card: Card = {
        id: cardId,
        ...normalizeCardDetails(details),
        themeId,
        photoUri: null,
        photoOpacity: DEFAULT_PHOTO_OPACITY,
        squareIds: squares.map((square) => square.id),
        order,
        createdAt: now,
        updatedAt: now,
        deletedAt: null,
        restoredAt: null,
    };
    return { card, squares };
}

/** Applies `changes` to the card record. Returns `document` itself when nothing differs. */
export function updateCard(document: CardDocument, changes: CardChanges, now: Timestamp): CardDocument {
    const { card } = document;
    if (!hasChanges<Card>(card, changes)) return document;
    return { ...document, card: { ...card, ...changes, updatedAt: getNextTimestamp(card.updatedAt, now) } };
}

/** Applies the form's fields and clears the goals that the new grid no longer shows. */
export function updateCardDetails(document: CardDocument, details: CardDetails, now: Timestamp): CardDocument {
    const normalizedDetails = normalizeCardDetails(details);
    let updatedDocument = updateCard(document, normalizedDetails, now);
    for (const square of getHiddenGoals(document, normalizedDetails)) {
        updatedDocument = clearSquare(updatedDocument, square.id, now);
    }
    return updatedDocument;
}

/** Returns the `order` that puts a new card first. */
export function getFirstOrder(cards: readonly Card[]): number {
    return cards.reduce((minimum, card) => Math.min(minimum, card.order), 1) - 1;
}

export function compareCardOrder(first: Card, second: Card): number {
    return first.order - second.order || second.createdAt - first.createdAt || (first.id < second.id ? -1 : 1);
}

/** Returns the last created card that has not ended, or the last created of all. The earlier in `cards` wins a tie. */
export function findMostRecentCard(cards: readonly Card[], today: CalendarDate): Card | undefined {
    const currentCards = cards.filter((card) => !hasEnded(card, today));
    const candidates = currentCards.length > 0 ? currentCards : cards;
    return candidates.reduce<Card | undefined>(
        (latest, card) => (latest && latest.createdAt >= card.createdAt ? latest : card),
        undefined,
    );
}
