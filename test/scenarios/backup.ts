import type { Page } from '@playwright/test';

import type { CardDocument } from '../../src/domain/types';
import { encodeBackup } from '../../src/storage/backupFormat';
import { buildDocument } from '../buildDocument';
import { TEST_TIME } from '../fakes/FakeSystem';
import { clickButton, type Scenario } from './scenario';

const YEAR_FIELDS = { periodType: 'year', startDate: '2027-01-01', endDate: '2027-12-31', size: 5 } as const;

const BACKUP_TEXT = encodeDocuments([
    buildDocument({ ...YEAR_FIELDS, title: 'My 2027', doneIndexes: [0, 3, 6, 7, 12, 18, 24] }),
    buildDocument({ title: 'January reset', themeId: 'mint', doneIndexes: [0, 1, 5], createdAt: 2 }),
    buildDocument({ title: 'Everything I would love to do eventually', themeId: 'paper', size: 4, createdAt: 1 }),
]);

export function encodeDocuments(documents: CardDocument[]) {
    return encodeBackup({ createdAt: TEST_TIME, documents, photos: [] });
}

/** Presses the visible restore row and answers the file picker with `text`. */
export async function chooseBackupFile(page: Page, text: string) {
    const fileChooser = page.waitForEvent('filechooser');
    await clickButton(page, /^Restore from a backup/);
    await (
        await fileChooser
    ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
    await page.getByRole('heading', { name: 'Restore', exact: true }).waitFor();
}

async function chooseFileAsReturningUser(page: Page, text: string) {
    await clickButton(page, 'Already use Daubly?');
    await chooseBackupFile(page, text);
}

/** Restores `text` from the empty Cards list. */
export async function restoreBackupFile(page: Page, text: string) {
    await chooseFileAsReturningUser(page, text);
    await clickButton(page, 'Restore');
    await page.getByText(/cards? restored/).waitFor();
}

function createFileScenario(name: string, text: string): Scenario {
    return { name, open: (page) => chooseFileAsReturningUser(page, text) };
}

export const backupScenarios: Scenario[] = [
    { name: 'backup-returning-user', open: (page) => clickButton(page, 'Already use Daubly?') },
    {
        name: 'backup-returning-user-no-purchase',
        async open(page) {
            await clickButton(page, 'Already use Daubly?');
            await clickButton(page, /^Restore Purchase/);
            await page.getByRole('dialog').getByRole('status').waitFor();
        },
    },
    createFileScenario('backup-preview', BACKUP_TEXT),
    createFileScenario('backup-wrong-file', 'Run a 10K'),
    createFileScenario('backup-empty-file', ''),
    createFileScenario('backup-damaged', BACKUP_TEXT.slice(0, 900)),
    createFileScenario('backup-newer-version', BACKUP_TEXT.replace('"version":1', '"version":99')),
    {
        name: 'backup-too-large',
        async open(page) {
            await page.evaluate(() => void Object.defineProperty(File.prototype, 'size', { value: 200_000_000 }));
            await chooseFileAsReturningUser(page, BACKUP_TEXT);
        },
    },
    {
        name: 'backup-unreadable',
        async open(page) {
            await page.evaluate(() => {
                File.prototype.text = () => Promise.reject(new Error('The file is offline'));
            });
            await chooseFileAsReturningUser(page, BACKUP_TEXT);
        },
    },
    {
        name: 'backup-restore-failed',
        async open(page) {
            await chooseFileAsReturningUser(page, BACKUP_TEXT);
            await page.evaluate(() => {
                Storage.prototype.setItem = () => {
                    throw new Error('Storage is full');
                };
            });
            await clickButton(page, 'Restore');
            await page.getByRole('button', { name: 'Try again' }).waitFor();
        },
    },
    { name: 'backup-restored', open: (page) => restoreBackupFile(page, BACKUP_TEXT) },
    {
        name: 'backup-up-to-date',
        async open(page) {
            await restoreBackupFile(page, BACKUP_TEXT);
            await clickButton(page, 'Settings');
            await chooseBackupFile(page, BACKUP_TEXT);
        },
    },
    {
        name: 'backup-exported',
        query: 'fixture=demo',
        async open(page) {
            await clickButton(page, 'Settings');
            await clickButton(page, /^Export a backup/);
            await page.getByText('Backup saved').waitFor();
        },
    },
];
