import type { Page } from '@playwright/test';

import { chooseMenuAction, clickButton, type Scenario } from './scenario';

const PRO_QUERY = 'fixture=demo&plan=yearly';

const waitForText = (page: Page, text: string | RegExp) => page.getByText(text).last().waitFor();

async function pressSyncSwitch(page: Page) {
    await clickButton(page, 'Settings');
    await page.getByRole('switch', { name: /^Sync / }).click();
}

async function chooseFolder(page: Page) {
    await pressSyncSwitch(page);
    await chooseMenuAction(page, 'Choose folder');
}

async function openDetails(page: Page, expectedText: string | RegExp) {
    await clickButton(page, /^Sync details/);
    await waitForText(page, expectedText);
}

async function openRemovalConfirmation(page: Page) {
    await clickButton(page, 'Settings');
    await openDetails(page, 'Sync is off');
    await clickButton(page, 'Remove data from iCloud');
    await waitForText(page, 'Remove synced data');
}

function createScenario(name: string, parameters: string, ...steps: ((page: Page) => Promise<unknown>)[]): Scenario {
    return {
        name: `sync-${name}`,
        query: `${PRO_QUERY}&${parameters}`,
        async open(page) {
            for (const step of steps) await step(page);
        },
    };
}

const SETTINGS_STATES = [
    ['synced', 'online', 'Last synced just now'],
    ['syncing', 'slow', 'Syncing…'],
    ['offline', 'offline', 'You’re offline'],
    ['signed-out', 'signedOut', 'Signed out of iCloud'],
    ['storage-full', 'storageFull', 'Your storage is full'],
    ['access-lost', 'accessLost', 'Daubly can’t use iCloud'],
    ['newer-version', 'newerVersion', 'Update Daubly'],
    ['account-changed', 'accountChanged', 'Sync with this iCloud account?'],
    ['failing', 'failing', 'Sync didn’t finish'],
];

const DETAIL_STATES = [
    ['synced', 'online', 'Up to date'],
    ['syncing', 'slow', 'Not synced yet'],
    ['offline', 'offline', 'Not up to date'],
    ['damaged-file', 'damagedFile', /incomplete and was skipped/],
] as const;

export const syncScenarios: Scenario[] = [
    ...SETTINGS_STATES.map(([name, mode, text]) =>
        createScenario(name, `syncMode=${mode}`, pressSyncSwitch, (page) => waitForText(page, text)),
    ),
    ...DETAIL_STATES.map(([name, mode, text]) =>
        createScenario(`details-${name}`, `syncMode=${mode}`, pressSyncSwitch, (page) => openDetails(page, text)),
    ),
    createScenario('pro-ended', 'syncMode=online', pressSyncSwitch, async (page) => {
        await waitForText(page, 'Last synced just now');
        await page.goto(page.url().replace('plan=yearly', 'plan=expired'));
        await clickButton(page, 'Settings');
        await waitForText(page, 'Paused because Pro ended');
    }),
    createScenario('folder-prompt', 'os=android', pressSyncSwitch, (page) => waitForText(page, 'Choose folder')),
    createScenario('folder-details', 'os=android', chooseFolder, (page) => openDetails(page, 'Up to date')),
    createScenario('folder-access-lost', 'os=android&syncMode=accessLost', chooseFolder, (page) =>
        waitForText(page, 'Daubly can’t open the folder'),
    ),
    createScenario('remove-confirmation', 'syncMode=online', openRemovalConfirmation),
    createScenario('remove-failed', 'syncMode=offline', openRemovalConfirmation, async (page) => {
        await chooseMenuAction(page, 'Remove synced data');
        await waitForText(page, /nothing was removed/);
    }),
];
