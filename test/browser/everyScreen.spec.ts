import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { loadScenarios, openScenario } from '../scenarios/runScenario';

test.describe.configure({ mode: 'parallel' });
test.use({ deviceScaleFactor: 1, locale: 'en-US' });

// The checks share one visit per scenario, because reaching the state takes most of the time.
for (const [index, scenario] of loadScenarios().entries()) {
    test(`${scenario.name} is accessible, throws nothing and sends no request off the machine`, async ({
        page,
        baseURL,
    }) => {
        const externalUrls: string[] = [];
        const pageErrors: string[] = [];
        page.on('pageerror', (error) => pageErrors.push(error.message));
        await page.context().route(
            (url) => url.origin !== new URL(baseURL).origin,
            (route) => {
                externalUrls.push(route.request().url());
                return route.abort();
            },
        );

        await openScenario(page, scenario, index % 2 === 0 ? 'ink' : 'paper');
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();

        const seriousViolations = violations
            .filter(({ impact }) => impact === 'serious' || impact === 'critical')
            .map(({ id, nodes }) => ({ id, elements: nodes.map((node) => node.html.slice(0, 200)) }));
        expect({ seriousViolations, pageErrors, externalUrls }).toEqual({
            seriousViolations: [],
            pageErrors: [],
            externalUrls: [],
        });
    });
}
