import type { Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import { clickButton, type Scenario } from './scenario';

/** Opens Upgrade from Settings, clicks `buttonNames` in order and waits for `expectedText`. */
function createUpgradeScenario(name: string, query: string, buttonNames: string[], expectedText: string): Scenario {
    return {
        name: `pro-${name}`,
        query,
        async open(page: Page) {
            await clickButton(page, 'Settings');
            await clickButton(page, query.includes('plan=') ? /^Daubly Pro, (?!More)/ : /^Daubly Pro,/);
            for (const buttonName of buttonNames) await clickButton(page, buttonName);
            await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
        },
    };
}

export const proScenarios: Scenario[] = [
    createUpgradeScenario('offer', '', [], 'Start free trial'),
    createUpgradeScenario('loading', 'billingMode=pricesHang', [], 'Loading prices…'),
    createUpgradeScenario('offline', 'billingMode=offline', [], 'Prices unavailable, try again.'),
    createUpgradeScenario('purchasing', 'billingMode=purchaseHangs', ['Start free trial'], 'Waiting for the store…'),
    createUpgradeScenario('pending', 'billingMode=pending', ['Start free trial'], 'Pro turns on by itself'),
    createUpgradeScenario('failed', 'billingMode=declined', ['Start free trial'], 'didn’t go through'),
    createUpgradeScenario('purchased', '', ['Start free trial'], 'Welcome to Daubly Pro'),
    createUpgradeScenario('nothing-to-restore', '', ['Restore Purchase'], 'Nothing to restore'),
    createUpgradeScenario('restore-failed', 'billingMode=offline', ['Restore Purchase'], 'Couldn’t reach the store'),
    createUpgradeScenario('expired', 'plan=expired', [], 'Subscribe yearly'),
    createUpgradeScenario('subscribed', 'plan=yearly', [], 'You have Pro'),
    createUpgradeScenario('grace', 'plan=grace', [], 'a problem with your payment'),
    createUpgradeScenario('lifetime', 'plan=lifetime', [], 'You have Pro'),
    createUpgradeScenario('terms', '', ['Terms'], 'Your cards are yours'),
    createUpgradeScenario('privacy', '', ['Privacy'], 'On your device'),
    {
        name: 'pro-needs-connection',
        query: 'plan=yearly',
        async open(page) {
            await clickButton(page, 'Settings');
            await page.getByText(/^Yearly/).waitFor();
            await page.clock.setSystemTime(addDays(Date.now(), 8));
            await page.goto(`${page.url()}&billingMode=offline`);
            await clickButton(page, 'Settings');
            await clickButton(page, /^Daubly Pro,/);
            await page.getByText('no need to buy again').waitFor();
        },
    },
];
