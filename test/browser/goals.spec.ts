import { readFileSync } from 'node:fs';

import { expect, type Locator, test } from '@playwright/test';

import { restoreBackupFile } from '../scenarios/backup';
import { clickButton, openFirstCard } from '../scenarios/scenario';

const GOALS = ['Save $5,000', '10,000 steps a day', '3.5 hours of piano'].concat(
    Array.from({ length: 22 }, (_, index) => `Visit ${index + 2} new places`),
);

/** On a phone, pasting is a long press on the field and a tap on Paste. */
const PASTE_TAP_COUNT = 2;

test('a fresh install saves the wallpaper of a pasted 5x5 card in at most 10 taps', async ({ page, context }) => {
    let tapCount = 0;
    async function tapElement(element: Locator) {
        tapCount += 1;
        await element.tap();
    }
    const tapButton = (name: string) => tapElement(page.getByRole('button', { name, exact: true }));

    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await page.goto('/');
    const list = ['My goals', '', ...GOALS.map((goal, index) => `${index + 1}. ${goal}`)].join('\r\n');
    await page.evaluate((text) => navigator.clipboard.writeText(text), list);

    await tapButton('Make your first card');
    await tapElement(page.getByRole('radio', { name: '5×5' }));
    await tapButton('Save');
    await tapButton('Paste a list');
    await expect(page.getByRole('textbox', { name: 'Goals' })).toBeFocused();
    await page.keyboard.press('ControlOrMeta+V');
    tapCount += PASTE_TAP_COUNT;
    await tapButton('Add goals');

    const squares = page.getByRole('checkbox', { name: /^Row \d/ });
    await expect(squares).toHaveCount(25);
    const labels = await squares.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
    expect(labels.map((label) => label.split(': ')[1])).toEqual(GOALS);

    await tapButton('Wallpaper');
    const download = page.waitForEvent('download');
    await tapButton('Save to Photos');
    const png = readFileSync(await (await download).path());
    expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1179, 2556]);
    expect(tapCount).toBeLessThanOrEqual(10);
});

test('an exported backup restores its cards on a fresh install', async ({ page, browser }) => {
    await page.goto('/?fixture=demo');
    await clickButton(page, 'Settings');
    const download = page.waitForEvent('download');
    await clickButton(page, /^Export a backup/);
    const text = readFileSync(await (await download).path(), 'utf8');

    const freshPage = await browser.newPage();
    await freshPage.goto('/');
    await restoreBackupFile(freshPage, text);
    await expect(freshPage.getByText('4 cards restored')).toBeVisible();
    await openFirstCard(freshPage);
    await expect(freshPage.getByText('8/24 · bingo')).toBeVisible();
});
