import { type Browser, expect, test } from '@playwright/test';

import { clickButton, openFirstCard } from '../scenarios/scenario';

async function openApp(browser: Browser, timezoneId: string, time: string, storageState = undefined) {
    const context = await browser.newContext({ timezoneId, locale: 'en-US', storageState });
    const page = await context.newPage();
    await page.clock.install({ time });
    await page.goto('/');
    return page;
}

async function createCard(page, periodName: string) {
    await clickButton(page, 'Make your first card');
    await page.getByRole('radio', { name: periodName }).click();
    await clickButton(page, 'Save');
}

test('a year card made in Los Angeles on the evening of 31 December covers that year', async ({ browser }) => {
    const page = await openApp(browser, 'America/Los_Angeles', '2026-12-31T20:00:00-08:00');
    await createCard(page, 'Year');
    await expect(page.getByText('Jan 1 – Dec 31, 2026 · Last day')).toBeVisible();
});

test('a day card made in London keeps its date in Los Angeles', async ({ browser }) => {
    const londonPage = await openApp(browser, 'Europe/London', '2027-07-29T08:00:00+01:00');
    await createCard(londonPage, 'Day');
    const storageState = await londonPage.context().storageState();

    const page = await openApp(browser, 'America/Los_Angeles', '2027-07-29T20:00:00-07:00', storageState);
    await openFirstCard(page);
    await expect(page.getByText('Jul 29, 2027 · Today')).toBeVisible();
});

test('a Berlin day card ends at midnight on the day the clocks change, with the app open', async ({ browser }) => {
    const page = await openApp(browser, 'Europe/Berlin', '2027-03-28T00:30:00+01:00');
    await createCard(page, 'Day');

    await page.clock.fastForward('22:00:00');
    await expect(page.getByText('Mar 28, 2027 · Today')).toBeVisible();
    await page.clock.fastForward('01:00:00');
    await expect(page.getByText('Mar 28, 2027 · Ended')).toBeVisible();
});
