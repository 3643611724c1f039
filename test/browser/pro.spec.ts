import { expect, type Page, test } from '@playwright/test';

import { clickButton } from '../scenarios/scenario';

async function startTrial(page: Page, query: string) {
    await page.goto(`/?${query}`);
    await clickButton(page, 'Settings');
    await clickButton(page, /^Daubly Pro,/);
    await clickButton(page, 'Start free trial');
}

async function expectTrialAfterReload(page: Page) {
    await page.reload();
    await clickButton(page, 'Settings');
    await expect(page.getByText(/^Yearly · free until/)).toBeVisible();
}

test('a purchase survives a reload', async ({ page }) => {
    await startTrial(page, 'plan=none');
    await page.getByText('Welcome to Daubly Pro').waitFor();
    await expectTrialAfterReload(page);
});

test('a purchase that is approved while the app is closed unlocks Pro at launch', async ({ page }) => {
    await startTrial(page, 'billingMode=pending');
    await page.getByText('Pro turns on by itself').waitFor();
    await expectTrialAfterReload(page);
});
