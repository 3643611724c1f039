import { buildDocument } from '../../test/buildDocument';
import { TEST_TIME } from '../../test/fakes/FakeSystem';
import { cardFormat } from '../storage/schemas';
import { mergeIncomingDocuments, restoreDocument, recreateDocument } from './mergeIncoming';
import { createPurgedDocument, markDeleted } from './tombstone';

const DELETION_TIME = TEST_TIME + 1000;
const RESTORE_TIME = TEST_TIME + 2000;

const createLookup =
    (...documents) =>
    (cardId) =>
        documents.find(({ card }) => card.id === cardId);
const listStates = (documents) =>
    Object.fromEntries(documents.map(({ card }) => [card.id, card.deletedAt === null ? 'live' : 'deleted']));

const backup = buildDocument();
const tombstone = markDeleted(backup, DELETION_TIME);
const recreated = recreateDocument(backup);
const restored = restoreDocument(backup, createLookup(), RESTORE_TIME);

describe('recreateDocument', () => {
    it('returns a valid live card with a new id', () => {
        const document = recreateDocument(tombstone);

        expect(document.card.id).not.toBe(backup.card.id);
        expect(document.card.deletedAt).toBeNull();
        expect(cardFormat.decode(cardFormat.encode(document)).status).toBe('ok');
    });

    it('wraps the highest id around', () => {
        const document = buildDocument({ id: 'ffffffff-1111-4111-8111-111111111111' });

        expect(recreateDocument(document).card.id).toBe('00000000-1111-4111-8111-111111111111');
    });
});

describe('restoreDocument', () => {
    it('recreates a card that is deleted on this device', () => {
        expect(restoreDocument(backup, createLookup(tombstone), RESTORE_TIME).card.id).toBe(recreated.card.id);
    });

    it('recreates again when the recreated card is deleted too', () => {
        const lookup = createLookup(tombstone, markDeleted(recreated, DELETION_TIME));

        expect(restoreDocument(backup, lookup, RESTORE_TIME).card.id).toBe(recreateDocument(recreated).card.id);
    });

    it('returns the stored document itself for a second restore', () => {
        expect(restoreDocument(backup, createLookup(restored), RESTORE_TIME + 1)).toBe(restored);
    });
});

describe('mergeIncomingDocuments', () => {
    const recreatedAndDeleted = { [recreated.card.id]: 'live', [backup.card.id]: 'deleted' };

    it('returns nothing when the incoming documents are already merged', () => {
        expect(mergeIncomingDocuments([backup], createLookup(backup))).toEqual([]);
    });

    it('recreates a restored card when an older tombstone arrives', () => {
        expect(listStates(mergeIncomingDocuments([tombstone], createLookup(restored)))).toEqual(recreatedAndDeleted);
    });

    it('recreates a restored card when an older purged tombstone arrives', () => {
        const purged = createPurgedDocument(backup.card.id, DELETION_TIME);

        expect(listStates(mergeIncomingDocuments([purged], createLookup(restored)))).toEqual(recreatedAndDeleted);
    });

    it('recreates a restored card that arrives after its older tombstone', () => {
        expect(listStates(mergeIncomingDocuments([tombstone, restored], createLookup()))).toEqual(recreatedAndDeleted);
    });

    it('deletes a restored card that a device with a slow clock deleted afterwards', () => {
        const changedDocuments = mergeIncomingDocuments([markDeleted(restored, TEST_TIME)], createLookup(restored));

        expect(listStates(changedDocuments)).toEqual({ [backup.card.id]: 'deleted' });
    });

    it('does not recreate a card again after its recreated copy is deleted', () => {
        const lookup = createLookup(tombstone, markDeleted(recreateDocument(restored), RESTORE_TIME + 1));

        expect(mergeIncomingDocuments([restored], lookup).filter(({ card }) => card.deletedAt === null)).toEqual([]);
    });
});
