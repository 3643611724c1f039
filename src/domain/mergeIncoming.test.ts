import { buildDocument } from '../../test/buildDocument';
import { TEST_TIME } from '../../test/fakes/FakeSystem';
import { cardFormat } from '../storage/schemas';
import { mergeIncomingDocuments, restoreDocument, reviveDocument } from './mergeIncoming';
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
const revived = reviveDocument(backup);
const restored = restoreDocument(backup, createLookup(), RESTORE_TIME);

describe('reviveDocument', () => {
    it('returns a valid live card with a new id', () => {
        const document = reviveDocument(tombstone);

        expect(document.card.id).not.toBe(backup.card.id);
        expect(document.card.deletedAt).toBeNull();
        expect(cardFormat.decode(cardFormat.encode(document)).status).toBe('ok');
    });

    it('wraps the highest id around', () => {
        const document = buildDocument({ id: 'ffffffff-1111-4111-8111-111111111111' });

        expect(reviveDocument(document).card.id).toBe('00000000-1111-4111-8111-111111111111');
    });
});

describe('restoreDocument', () => {
    it('revives a card that is deleted on this device', () => {
        expect(restoreDocument(backup, createLookup(tombstone), RESTORE_TIME).card.id).toBe(revived.card.id);
    });

    it('revives again when the revived card is deleted too', () => {
        const lookup = createLookup(tombstone, markDeleted(revived, DELETION_TIME));

        expect(restoreDocument(backup, lookup, RESTORE_TIME).card.id).toBe(reviveDocument(revived).card.id);
    });

    it('returns the stored document itself for a second restore', () => {
        expect(restoreDocument(backup, createLookup(restored), RESTORE_TIME + 1)).toBe(restored);
    });
});

describe('mergeIncomingDocuments', () => {
    const revivedAndDeleted = { [revived.card.id]: 'live', [backup.card.id]: 'deleted' };

    it('returns nothing when the incoming documents are already merged', () => {
        expect(mergeIncomingDocuments([backup], createLookup(backup))).toEqual([]);
    });

    it('revives a restored card when an older tombstone arrives', () => {
        expect(listStates(mergeIncomingDocuments([tombstone], createLookup(restored)))).toEqual(revivedAndDeleted);
    });

    it('revives a restored card when an older purged tombstone arrives', () => {
        const purged = createPurgedDocument(backup.card.id, DELETION_TIME);

        expect(listStates(mergeIncomingDocuments([purged], createLookup(restored)))).toEqual(revivedAndDeleted);
    });

    it('revives a restored card that arrives after its older tombstone', () => {
        expect(listStates(mergeIncomingDocuments([tombstone, restored], createLookup()))).toEqual(revivedAndDeleted);
    });

    it('deletes a restored card that a device with a slow clock deleted afterwards', () => {
        const changedDocuments = mergeIncomingDocuments([markDeleted(restored, TEST_TIME)], createLookup(restored));

        expect(listStates(changedDocuments)).toEqual({ [backup.card.id]: 'deleted' });
    });

    it('does not revive a card again after its revived copy is deleted', () => {
        const lookup = createLookup(tombstone, markDeleted(reviveDocument(restored), RESTORE_TIME + 1));

        expect(mergeIncomingDocuments([restored], lookup).filter(({ card }) => card.deletedAt === null)).toEqual([]);
    });
});
