import fc from 'fast-check';

import { createPurgedDocument } from '../../src/domain/tombstone';
import { getRevision } from '../../src/sync/revision';
import {
    advanceDays,
    createSyncedPair,
    type Device,
    editSquare,
    exportBackupText,
    restoreBackupText,
    syncInOrder,
} from './syncDevices';

const eventArbitrary = fc.record({
    deviceIndex: fc.nat(1),
    action: fc.constantFrom('edit', 'delete', 'purge', 'restore', 'sync'),
});

const getRevisions = (device: Device) =>
    Object.fromEntries(device.getDocuments().map((document) => [document.card.id, getRevision(document)]));

async function runAction(device: Device, action: string, backupText: string) {
    const [card] = device.state.getState().cards;
    if (action === 'edit' && card) editSquare(device, card.id, 0, { text: `At ${device.services.system.time}` });
    if (action === 'delete' && card) device.cardActions.deleteCard(card.id);
    if (action === 'purge') await purgeTombstones(device);
    if (action === 'restore') await restoreBackupText(device, backupText);
    if (action === 'sync') await device.sync.syncNow();
}

function purgeTombstones(device: Device) {
    const deletedCards = device.getDocuments().flatMap(({ card }) => (card.deletedAt === null ? [] : [card]));
    return device.saveDocuments(deletedCards.map(({ id, deletedAt }) => createPurgedDocument(id, deletedAt)));
}

/** Returns two devices that have run `events`, a day apart, on one card and then synced until idle. */
async function runEvents(events) {
    const { phone, other } = await createSyncedPair();
    const backupText = await exportBackupText(phone);
    for (const { deviceIndex, action } of events) {
        advanceDays(1, phone, other);
        await runAction([phone, other][deviceIndex], action, backupText);
    }
    await syncInOrder(phone, other, phone, other);
    return { phone, other };
}

function assertForAllEvents(checkDevices) {
    const eventsArbitrary = fc.array(eventArbitrary, { maxLength: 20, size: 'max' });
    const property = fc.asyncProperty(eventsArbitrary, async (events) => checkDevices(await runEvents(events)));
    return fc.assert(property, { seed: 7, numRuns: 100 });
}

it('converges after any order of restores, deletions and purges', () =>
    assertForAllEvents(({ phone, other }) => {
        expect(getRevisions(other)).toEqual(getRevisions(phone));
    }));

it('never leaves two live copies of a restored card', () =>
    assertForAllEvents(({ phone }) => {
        expect(phone.state.getState().cards.length).toBeLessThanOrEqual(1);
    }));
