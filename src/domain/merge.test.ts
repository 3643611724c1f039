import fc from 'fast-check';

import { buildDocument, getSquareAt, JANUARY_DETAILS } from '../../test/buildDocument';
import { TEST_TIME } from '../../test/fakes/FakeSystem';
import { updateCard, updateCardDetails } from './card';
import { getGridCells } from './grid';
import { expandGridToFitGoals, mergeDocuments } from './merge';
import { clearSquare, updateSquare } from './square';
import { createPurgedDocument, markDeleted } from './tombstone';
import { GRID_SIZES } from './types';

const LATER = TEST_TIME + 1000;
const LATEST = TEST_TIME + 2000;

const editSquare = (document, index, changes, now) =>
    updateSquare(document, getSquareAt(document, index).id, changes, now);

describe('mergeDocuments', () => {
    const base = buildDocument();

    it('keeps the later text of a square', () => {
        const earlier = editSquare(base, 0, { text: 'Swim' }, LATER);
        const later = editSquare(base, 0, { text: 'Run' }, LATEST);

        expect(getSquareAt(mergeDocuments(later, earlier), 0).text).toBe('Run');
    });

    it('keeps both a text edit and a later tick of the same square', () => {
        const renamed = editSquare(base, 0, { text: 'Swim' }, LATER);
        const ticked = editSquare(base, 0, { done: true }, LATEST);

        expect(getSquareAt(mergeDocuments(renamed, ticked), 0)).toMatchObject({ text: 'Swim', done: true });
    });

    it('keeps a tick on its goal when another device moves the goal', () => {
        const [firstId, secondId, ...otherIds] = base.card.squareIds;
        const swapped = updateCard(base, { squareIds: [secondId, firstId, ...otherIds] }, LATEST);
        const ticked = editSquare(base, 0, { done: true }, LATER);

        expect(getSquareAt(mergeDocuments(swapped, ticked), 1)).toMatchObject({ text: 'Goal 1', done: true });
    });

    it('does not count a square as done when another device cleared it', () => {
        const cleared = clearSquare(base, getSquareAt(base, 0).id, LATER);
        const ticked = editSquare(base, 0, { done: true }, LATEST);

        expect(getGridCells(mergeDocuments(cleared, ticked))[0].isDone).toBe(false);
    });

    it('lets an edit from a slow clock replace the value that it was made on', () => {
        const first = editSquare(base, 0, { text: 'Swim' }, LATEST);
        const second = editSquare(first, 0, { text: 'Run' }, 0);

        expect(getSquareAt(mergeDocuments(first, second), 0).text).toBe('Run');
    });

    it('lets a tombstone beat a later edit of the card', () => {
        const renamed = updateCard(base, { title: 'Renamed' }, LATEST);

        expect(mergeDocuments(renamed, markDeleted(base, LATER)).card.deletedAt).toBe(LATER);
    });

    it('does not bring content back into a purged tombstone', () => {
        const purged = createPurgedDocument(base.card.id, LATER);

        expect(mergeDocuments(purged, markDeleted(base, LATER))).toBe(purged);
    });

    it('returns the local document itself when the incoming one is older', () => {
        const ticked = editSquare(base, 0, { done: true }, LATER);

        expect(mergeDocuments(ticked, base)).toBe(ticked);
    });

    it('ignores a document that has the same card id and other squares', () => {
        expect(mergeDocuments(base, buildDocument({ id: base.card.id, updatedAt: LATER }))).toBe(base);
    });

    it('throws for two different cards', () => {
        expect(() => mergeDocuments(base, buildDocument())).toThrow(`cardId=${base.card.id}`);
    });

    describe('on any versions of a card', () => {
        // Three instants make timestamp ties common.
        const time = fc.constantFrom(TEST_TIME, LATER, LATEST);
        const squareChanges = fc.record(
            {
                text: fc.constantFrom('', 'Run', 'Swim'),
                note: fc.constantFrom('', 'Outdoors'),
                target: fc.constantFrom(null, 5),
                isPrivate: fc.boolean(),
                done: fc.boolean(),
                count: fc.nat(2),
            },
            { requiredKeys: [] },
        );
        const cardChanges = fc.record(
            {
                title: fc.constantFrom('A', 'B'),
                size: fc.constantFrom(...GRID_SIZES),
                themeId: fc.constantFrom('ink', 'mint'),
                photoOpacity: fc.nat(1),
                restoredAt: time,
            },
            { requiredKeys: [] },
        );
        const edit = fc.oneof(
            {
                weight: 8,
                arbitrary: fc
                    .tuple(fc.nat(1), squareChanges, time)
                    .map((values) => (document) => editSquare(document, ...values)),
            },
            {
                weight: 5,
                arbitrary: fc.tuple(cardChanges, time).map((values) => (document) => updateCard(document, ...values)),
            },
            { weight: 1, arbitrary: time.map((now) => (document) => markDeleted(document, now)) },
        );
        const editedVersion = fc
            .array(edit, { maxLength: 5 })
            .map((edits) => edits.reduce((document, applyEdit) => applyEdit(document), base));
        const purgedVersion = time.map((deletedAt) => createPurgedDocument(base.card.id, deletedAt));
        const version = fc.oneof({ weight: 9, arbitrary: editedVersion }, { weight: 1, arbitrary: purgedVersion });
        const checkProperty = (predicate) =>
            fc.assert(fc.property(version, version, version, predicate), { seed: 1, numRuns: 300 });

        it('is commutative', () => {
            checkProperty((first, second) => {
                expect(mergeDocuments(first, second)).toEqual(mergeDocuments(second, first));
            });
        });

        it('is associative', () => {
            checkProperty((first, second, third) => {
                expect(mergeDocuments(mergeDocuments(first, second), third)).toEqual(
                    mergeDocuments(first, mergeDocuments(second, third)),
                );
            });
        });

        it('is idempotent', () => {
            checkProperty((first, second) => {
                const merged = mergeDocuments(first, second);
                expect(mergeDocuments(merged, second)).toBe(merged);
            });
        });
    });
});

describe('expandGridToFitGoals', () => {
    const base = buildDocument({ size: 5, goals: [] });
    const mergeShapeWithGoal = (shape, index) =>
        mergeDocuments(
            updateCardDetails(base, { ...JANUARY_DETAILS, ...shape }, LATEST),
            editSquare(base, index, { text: 'Run' }, LATER),
        );

    it('grows a shrunk grid to the smallest size that holds a goal from another device', () => {
        expect(expandGridToFitGoals(mergeShapeWithGoal({ size: 3 }, 3)).card.size).toBe(4);
    });

    it('turns off a free centre that covers a goal from another device', () => {
        const merged = mergeShapeWithGoal({ size: 5, freeCentre: true }, 12);

        expect(expandGridToFitGoals(merged).card).toMatchObject({ size: 5, freeCentre: false });
    });

    it('returns the document itself when every goal is visible', () => {
        const merged = mergeShapeWithGoal({ size: 3 }, 0);

        expect(expandGridToFitGoals(merged)).toBe(merged);
    });

    it('is not undone by merging the smaller grid again', () => {
        const merged = mergeShapeWithGoal({ size: 3 }, 3);
        const revealed = expandGridToFitGoals(merged);

        expect(mergeDocuments(revealed, merged)).toBe(revealed);
    });
});
