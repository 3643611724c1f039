import { isValid } from 'date-fns/isValid';
import * as v from 'valibot';

import { MAX_GRID_SIZE, SQUARES_PER_CARD } from '../domain/grid';
import { toLocalDate } from '../domain/period';
import { MAX_COUNT, MIN_TARGET } from '../domain/square';
import { isWithinLength, MAX_GOAL_LENGTH, MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../domain/text';
import { type CardDocument, GRID_SIZES, PERIOD_TYPES, type Settings } from '../domain/types';
import { createVersionedFormat } from './versionedFormat';

/** The end of the year 9999, the last instant that has a `yyyy-MM-dd` date. */
const MAX_TIMESTAMP = 253_402_300_799_999;

const createIntegerSchema = (minimum: number, maximum: number): v.GenericSchema<number> =>
    v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));

const createTextSchema = (maxLength: number): v.GenericSchema<string> =>
    v.pipe(
        v.string(),
        v.check((text) => isWithinLength(text, maxLength)),
    );

export const idSchema = v.pipe(v.string(), v.uuid());
export const timestampSchema = createIntegerSchema(0, MAX_TIMESTAMP);

/** `<uuid>.jpg`: a name that cannot form a path outside the photo directory. */
export const photoFileNameSchema = v.pipe(v.string(), v.regex(/^[\da-f-]{36}\.jpg$/));

const themeIdSchema = createTextSchema(32);

const calendarDateSchema = v.pipe(
    v.string(),
    v.isoDate(),
    v.check((date) => isValid(toLocalDate(date))),
);

const cardSchema = v.object({
    id: idSchema,
    title: createTextSchema(MAX_TITLE_LENGTH),
    size: v.picklist(GRID_SIZES),
    freeCentre: v.boolean(),
    periodType: v.picklist(PERIOD_TYPES),
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
    themeId: themeIdSchema,
    photoUri: v.nullable(photoFileNameSchema),
    photoOpacity: createIntegerSchema(0, 100),
    squareIds: v.array(v.string()),
    order: v.pipe(v.number(), v.safeInteger()),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    deletedAt: v.nullable(timestampSchema),
    restoredAt: v.nullish(timestampSchema, null),
});

const squareSchema = v.object({
    id: idSchema,
    cardId: v.string(),
    text: createTextSchema(MAX_GOAL_LENGTH),
    note: createTextSchema(MAX_NOTE_LENGTH),
    target: v.nullable(createIntegerSchema(MIN_TARGET, MAX_COUNT)),
    isPrivate: v.boolean(),
    done: v.boolean(),
    doneAt: v.nullable(timestampSchema),
    count: createIntegerSchema(0, MAX_COUNT),
    updatedAt: timestampSchema,
    progressUpdatedAt: timestampSchema,
});

function isConsistent({ card, squares }: CardDocument): boolean {
    const isPurged = card.deletedAt !== null && squares.length === 0;
    const expectedCount = isPurged ? 0 : SQUARES_PER_CARD;
    const unmatchedIds = new Set(card.squareIds);
    return (
        card.squareIds.length === expectedCount &&
        squares.length === expectedCount &&
        squares.every((square) => square.cardId === card.id && unmatchedIds.delete(square.id)) &&
        card.startDate <= card.endDate &&
        (!card.freeCentre || card.size === MAX_GRID_SIZE)
    );
}

export const cardDocumentSchema: v.GenericSchema<unknown, CardDocument> = v.pipe(
    v.object({ card: cardSchema, squares: v.array(squareSchema) }),
    v.check((document) => isConsistent(document)),
);

const settingsSchema = v.object({
    syncEnabled: v.boolean(),
    lastSyncAt: v.nullable(timestampSchema),
    syncError: v.nullable(v.string()),
    widgetCardId: v.nullable(idSchema),
    defaultThemeId: themeIdSchema,
});

export const cardFormat = createVersionedFormat<CardDocument>(1, cardDocumentSchema);
export const settingsFormat = createVersionedFormat<Settings>(1, settingsSchema);
