import { expect, type Page } from '@playwright/test';

/** One screen or state of the app, and how to reach it from a fresh browser profile by role and label. */
export interface Scenario {
    /** Kebab case, starting with the feature: the name of its screenshots. */
    name: string;
    /** The dev entry's query string, without `?`. */
    query?: string;
    /** Resolves once the state is on screen. */
    open(page: Page): Promise<unknown>;
}

export function clickButton(page: Page, name: string | RegExp) {
    return page.getByRole('button', { name, exact: true }).click();
}

/** Opens the first card of the list. */
export function openFirstCard(page: Page) {
    return page
        .getByRole('button', { name: / · \d×\d · / })
        .first()
        .click();
}

/** Chooses an action of the open menu. The menu ignores a click until its opening animation has ended. */
export async function chooseMenuAction(page: Page, name: string | RegExp) {
    const button = await page.getByRole('dialog').last().getByRole('button', { name, exact: true }).elementHandle();
    await expect(async () => {
        if (await button.isVisible()) await button.click({ timeout: 2000 });
        await button.waitForElementState('hidden', { timeout: 2000 });
    }).toPass();
}
