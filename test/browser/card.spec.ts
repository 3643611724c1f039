import { readFileSync } from 'node:fs';

import { expect, type Page, test } from '@playwright/test';

import { chooseMenuAction, clickButton, openFirstCard } from '../scenarios/scenario';

const GOALS = [
    'Run a half marathon',
    'Read 12 books',
    'Take the night train to the mountains in May',
    'Learn to make ramen',
    'Host a dinner party',
    'Swim in the sea',
    'Save $5,000',
    'See a band I’ve never heard of',
    'Call Mum every week',
    'Try pottery',
    'Camp under the stars',
    '30 days of yoga',
    'Plant a herb garden',
    'Give blood twice',
    'Print this year’s photos',
    'Watch a sunrise',
    'Cycle to work for a month',
    'Learn three songs on guitar',
    'Take a solo trip',
    'Clear out the garage',
    'Bake sourdough',
    'Volunteer at the food bank',
    '10,000 steps a day in June',
    'Write 10 letters',
    'Finish the Spanish course',
];

const getSquare = (page: Page, row: number, column: number) =>
    page.getByRole('checkbox', { name: `Row ${row}, column ${column}:` });

async function typeGoalsIntoNewCard(page: Page, { hasFreeCentre }) {
    await page.goto('/');
    await clickButton(page, 'Make your first card');
    await page.getByRole('radio', { name: '5×5' }).click();
    if (hasFreeCentre) await page.getByRole('switch', { name: 'Free centre' }).click();
    await clickButton(page, 'Save');
    await clickButton(page, 'Row 1, column 1: empty');
    await expect(page.getByLabel('Goal', { exact: true })).toBeFocused();
    for (const goal of GOALS.slice(0, hasFreeCentre ? 24 : 25)) {
        await page.keyboard.insertText(goal);
        await page.keyboard.press('Enter');
    }
}

async function openRearrange(page: Page) {
    await page.goto('/?fixture=demo');
    await openFirstCard(page);
    await clickButton(page, 'Card actions');
    await chooseMenuAction(page, 'Rearrange');
    await page.getByRole('button', { name: 'Shuffle' }).waitFor();
}

test('typing all 25 goals needs no tap between squares', async ({ page }) => {
    await typeGoalsIntoNewCard(page, { hasFreeCentre: false });
    await expect(page.getByRole('checkbox')).toHaveCount(25);
    const labels = await page.getByRole('checkbox').evaluateAll((squares) => squares.map((square) => square.ariaLabel));
    expect(labels.map((label) => label.split(': ')[1])).toEqual(GOALS);
});

test('a typed card with a ticked line survives a reload and saves as a 1179x2556 wallpaper', async ({ page }) => {
    await typeGoalsIntoNewCard(page, { hasFreeCentre: true });
    for (const column of [1, 2, 3, 4, 5]) await getSquare(page, 1, column).tap();
    await page.reload();
    await openFirstCard(page);
    await expect(page.getByText('5/24 · bingo')).toBeVisible();

    await clickButton(page, 'Wallpaper');
    const download = page.waitForEvent('download');
    await clickButton(page, 'Save to Photos');
    await (await download).saveAs('output/wallpaper.png');
    const png = readFileSync('output/wallpaper.png');
    expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1179, 2556]);
});

test('the Space key ticks the focused square', async ({ page }) => {
    await page.goto('/?fixture=demo');
    await openFirstCard(page);
    await getSquare(page, 1, 3).press('Space');
    await expect(getSquare(page, 1, 3)).toBeChecked();
});

test('tapping two squares in Rearrange swaps them', async ({ page }) => {
    await openRearrange(page);
    await getSquare(page, 1, 1).click();
    await getSquare(page, 1, 3).click();
    await expect(getSquare(page, 1, 1)).toHaveAccessibleName(/Visit Lisbon/);
});

test('dragging a square onto another in Rearrange swaps them', async ({ page }) => {
    await openRearrange(page);
    await getSquare(page, 1, 1).dragTo(getSquare(page, 2, 5), { steps: 20 });
    await expect(getSquare(page, 2, 5)).toHaveAccessibleName(/Run a 10K/);
});

test('with Reduce Motion, the banner fades in at full size', async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.goto('/?fixture=demo&plan=yearly');
    await clickButton(page, /^Monthly reset/);
    await getSquare(page, 1, 3).click();
    const banner = page.getByRole('alert');
    expect(await banner.getAttribute('style')).toContain('scale(1)');
    await expect(banner).toHaveCSS('opacity', '1');
});
