import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { Page } from '@playwright/test';

import type { Scenario } from './scenario';

/** Longer than any transition, and shorter than the BINGO banner. */
const ANIMATION_DURATION_MS = 700;

/** Returns the scenarios of every `…Scenarios` export in this directory. */
export function loadScenarios(): Scenario[] {
    const loadModule = createRequire(__filename);
    return readdirSync(__dirname)
        .flatMap((fileName) => Object.entries(loadModule(`./${fileName}`)))
        .flatMap(([name, value]) => (name.endsWith('Scenarios') && Array.isArray(value) ? value : []));
}

export async function openScenario(page: Page, scenario: Scenario, themeId: string) {
    await page.goto(`/?frame=none&theme=${themeId}&${scenario.query ?? ''}`);
    await page.getByRole('button').first().waitFor();
    await scenario.open(page);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
}
