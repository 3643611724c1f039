import { millisecondsInDay } from 'date-fns/constants';

import { updateSquare } from '../../src/domain/square';
import { type AppStore, createAppStore } from '../../src/state/appStore';
import { buildDocument, getSquareAt } from '../buildDocument';
import type { FakeServices } from '../fakes/createFakeServices';
import { createProServices } from '../fakes/createProServices';
import { FakeCloud, FakeCloudDirectory } from '../fakes/FakeCloudDirectory';

export type Device = AppStore & { services: FakeServices };

/** Builds a store over `services`, as a launch does, without starting its timers. */
export function launchDevice(services: FakeServices): Device {
    return { ...createAppStore(services), services };
}

/** Returns a Pro device on `cloud` with sync off. */
export function createDevice(cloud: FakeCloud) {
    return launchDevice({ ...createProServices('lifetime'), cloudDirectory: new FakeCloudDirectory(cloud) });
}

export async function enableSync(device: Device) {
    await device.sync.setEnabled(true);
    await device.sync.syncNow();
    return device;
}

export async function syncInOrder(...devices: Device[]) {
    for (const device of devices) await device.sync.syncNow();
}

export function editSquare(device: AppStore, cardId: string, index: number, changes) {
    device.cardActions.editDocument(cardId, (document, now) =>
        updateSquare(document, getSquareAt(document, index).id, changes, now),
    );
}

export function getSquareOn(device: AppStore, cardId: string, index: number) {
    return getSquareAt(device.getDocument(cardId), index);
}

export function getSettings(device: AppStore) {
    return device.state.getState().settings;
}

export function listCloudNames(cloud: FakeCloud, prefix: 'card' | 'photo' | 'entitlement') {
    return [...cloud.files.keys()].filter((name) => name.startsWith(prefix));
}

/** Returns eight bytes that start and end as a JPEG does. */
export function createJpegBytes(fillByte = 0) {
    return Uint8Array.of(0xff, 0xd8, 0xff, fillByte, fillByte, fillByte, 0xff, 0xd9);
}

/** Returns a phone and a second device that have synced one card, built from `options`, through `cloud`. */
export async function createSyncedPair(options = {}) {
    const cloud = new FakeCloud();
    const document = buildDocument(options);
    const phone = createDevice(cloud);
    await phone.saveDocuments([document]);
    await enableSync(phone);
    const other = await enableSync(createDevice(cloud));
    return { cloud, phone, other, document, cardId: document.card.id };
}

export function advanceDays(dayCount: number, ...devices: Device[]) {
    for (const { services } of devices) services.system.time += dayCount * millisecondsInDay;
}

export async function exportBackupText({ backup, services }: Device) {
    await backup.exportBackup();
    return services.backupFiles.exportedFiles[0].text;
}

export async function restoreBackupText({ backup, services }: Device, text: string) {
    services.backupFiles.setPickedText(text);
    await backup.chooseFile();
    await backup.restoreChosenFile();
}
