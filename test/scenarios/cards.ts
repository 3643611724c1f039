import type { Page } from '@playwright/test';

import { chooseMenuAction, clickButton, openFirstCard, type Scenario } from './scenario';

const DEMO = 'fixture=demo&plan=yearly';
const LONG_TEXT = 'fixture=longText';

function getSquare(page: Page, row: number, column: number) {
    return page.getByRole('checkbox', { name: `Row ${row}, column ${column}:` });
}

async function editSquare(page: Page, row: number, column: number) {
    await getSquare(page, row, column).click({ delay: 600 });
    await page.getByRole('dialog').waitFor();
}

async function chooseCardAction(page: Page, name: string) {
    await openFirstCard(page);
    await clickButton(page, 'Card actions');
    await chooseMenuAction(page, name);
}

async function createEmptyCard(page: Page) {
    await clickButton(page, 'Make your first card');
    await clickButton(page, 'Save');
}

async function reloadWithCardValue(page: Page, value: string) {
    await page.evaluate((text) => localStorage.setItem('user-data\\card.unreadable', text), value);
    await page.reload();
}

export const cardScenarios: Scenario[] = [
    { name: 'cards-empty', open: (page) => page.getByText('Make your first card').waitFor() },
    { name: 'cards-list', query: DEMO, open: (page) => page.getByText('Winter list').waitFor() },
    { name: 'cards-list-long-text', query: LONG_TEXT, open: (page) => page.getByText('7/25').waitFor() },
    {
        name: 'cards-list-new-card',
        async open(page) {
            await createEmptyCard(page);
            await clickButton(page, 'Back');
        },
    },
    { name: 'cards-list-read-only', query: 'fixture=demo', open: (page) => page.getByText('Winter list').waitFor() },
    {
        name: 'cards-damaged-card',
        query: DEMO,
        async open(page) {
            await reloadWithCardValue(page, '{"version":1,');
            await page.getByText('1 card couldn’t be opened').waitFor();
        },
    },
    {
        name: 'cards-newer-version',
        async open(page) {
            await reloadWithCardValue(page, '{"version":99}');
            await page.getByText('Update Daubly to see everything').waitFor();
        },
    },
    { name: 'form-new', open: (page) => clickButton(page, 'Make your first card') },
    { name: 'form-edit-long-text', query: LONG_TEXT, open: (page) => chooseCardAction(page, 'Edit card') },
    {
        name: 'form-errors',
        async open(page) {
            await clickButton(page, 'Make your first card');
            await page.getByRole('radio', { name: 'Custom' }).click();
            await page.getByLabel('Title').fill('');
            await page.getByLabel('End date').fill('2020-01-01');
            await clickButton(page, 'Save');
        },
    },
    {
        name: 'form-shrink-confirmation',
        query: LONG_TEXT,
        async open(page) {
            await chooseCardAction(page, 'Edit card');
            await page.getByRole('radio', { name: '3×3' }).click();
            await clickButton(page, 'Save');
        },
    },
    { name: 'card-empty', open: createEmptyCard },
    { name: 'card-filled', query: DEMO, open: openFirstCard },
    { name: 'card-long-text', query: LONG_TEXT, open: openFirstCard },
    { name: 'card-read-only', query: 'fixture=demo', open: (page) => clickButton(page, /^Monthly reset/) },
    {
        name: 'card-bingo',
        query: DEMO,
        async open(page) {
            await clickButton(page, /^Monthly reset/);
            await getSquare(page, 1, 3).click();
        },
    },
    {
        name: 'card-blackout',
        query: DEMO,
        async open(page) {
            await clickButton(page, /^Holiday break/);
            await getSquare(page, 1, 1).click();
            await getSquare(page, 1, 1).click();
        },
    },
    {
        name: 'card-undo',
        query: DEMO,
        async open(page) {
            await openFirstCard(page);
            await getSquare(page, 1, 1).click();
        },
    },
    {
        name: 'card-save-failure',
        query: DEMO,
        async open(page) {
            await openFirstCard(page);
            await page.evaluate(() => {
                Storage.prototype.setItem = () => {
                    throw new DOMException('The storage is full', 'QuotaExceededError');
                };
            });
            await getSquare(page, 1, 3).click();
            await page.getByRole('button', { name: 'Try again' }).waitFor();
        },
    },
    {
        name: 'card-actions',
        query: DEMO,
        async open(page) {
            await openFirstCard(page);
            await clickButton(page, 'Card actions');
        },
    },
    {
        name: 'card-delete-confirmation',
        query: LONG_TEXT,
        async open(page) {
            await chooseCardAction(page, 'Delete card');
            await page.getByText('This can’t be undone').waitFor();
        },
    },
    {
        name: 'card-recovery',
        async open(page) {
            await createEmptyCard(page);
            await page.evaluate(() => {
                // eslint-disable-next-line no-extend-native -- makes the next screen throw while it renders
                Number.prototype.toLocaleString = () => {
                    throw new RangeError('The locale is invalid');
                };
            });
            await clickButton(page, 'Paste a list');
            await page.getByText('Something went wrong').waitFor();
        },
    },
    {
        name: 'editor-new',
        async open(page) {
            await createEmptyCard(page);
            await clickButton(page, 'Row 1, column 1: empty');
        },
    },
    {
        name: 'editor-long-text',
        query: LONG_TEXT,
        async open(page) {
            await openFirstCard(page);
            await editSquare(page, 1, 1);
        },
    },
    {
        name: 'editor-errors',
        query: DEMO,
        async open(page) {
            await openFirstCard(page);
            await editSquare(page, 1, 2);
            await page.getByLabel('Goal', { exact: true }).fill('Read '.repeat(14));
            await page.getByLabel('Target', { exact: true }).fill('1');
        },
    },
    {
        name: 'editor-discard-confirmation',
        query: DEMO,
        async open(page) {
            await openFirstCard(page);
            await editSquare(page, 1, 4);
            await page.getByLabel('Goal', { exact: true }).fill('Learn to make udon');
            await clickButton(page, 'Close');
        },
    },
    {
        name: 'editor-read-only',
        query: 'fixture=demo',
        async open(page) {
            await clickButton(page, /^Monthly reset/);
            await editSquare(page, 1, 1);
        },
    },
    {
        name: 'rearrange-selected',
        query: DEMO,
        async open(page) {
            await chooseCardAction(page, 'Rearrange');
            await page.getByRole('button', { name: 'Shuffle' }).waitFor();
            await getSquare(page, 2, 4).click();
        },
    },
    { name: 'settings', query: DEMO, open: (page) => clickButton(page, 'Settings') },
    {
        name: 'settings-default-theme',
        async open(page) {
            await clickButton(page, 'Settings');
            await clickButton(page, /^Default theme/);
        },
    },
];
