import { expect, type Page, test } from '@playwright/test';

import { chooseMenuAction, clickButton, openFirstCard } from '../scenarios/scenario';

const SMALL_PHONE = { width: 320, height: 568 };
const SMALL_PHONE_ABOVE_KEYBOARD = { width: 320, height: 315 };

test.use({ viewport: SMALL_PHONE, deviceScaleFactor: 1 });

async function openEmptySquare(page: Page) {
    await page.goto('/');
    await clickButton(page, 'Make your first card');
    await clickButton(page, 'Save');
    await clickButton(page, 'Row 1, column 1: empty');
}

test('the focused field stays visible when the keyboard takes half of the screen', async ({ page }) => {
    await openEmptySquare(page);
    await page.getByLabel('Note').focus();
    await page.setViewportSize(SMALL_PHONE_ABOVE_KEYBOARD);
    await expect(page.getByLabel('Note')).toBeInViewport({ ratio: 1 });
});

test('Save scrolls back to an error that is out of sight', async ({ page }) => {
    await openEmptySquare(page);
    await page.getByLabel('Goal', { exact: true }).fill('x'.repeat(61));
    await page.getByRole('switch', { name: 'Private' }).click();
    await page.setViewportSize(SMALL_PHONE_ABOVE_KEYBOARD);
    await page.getByRole('switch', { name: 'Counter' }).scrollIntoViewIfNeeded();
    await expect(page.getByRole('alert')).not.toBeInViewport();
    await clickButton(page, 'Save');
    await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('a confirmation opens from a menu', async ({ page }) => {
    await page.goto('/?fixture=longText');
    await openFirstCard(page);
    await clickButton(page, 'Card actions');
    await chooseMenuAction(page, 'Delete card');
    await chooseMenuAction(page, 'Delete');
    await expect(page.getByRole('button', { name: 'Make your first card' })).toBeVisible();
});

test('a tap on the message of a toast reaches the square under it', async ({ page }) => {
    await page.goto('/?fixture=demo');
    await openFirstCard(page);
    await page.getByRole('checkbox', { name: 'Row 1, column 1:' }).click();
    const message = await page.getByText('Marked as not done').boundingBox();
    const square = page.getByRole('checkbox', { name: 'Row 5, column 3:' });
    const { x, width } = await square.boundingBox();
    await page.mouse.click(x + width / 2, message.y);
    await expect(square).toBeChecked();
});
