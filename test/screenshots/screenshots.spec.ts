import { test } from '@playwright/test';

import { loadScenarios, openScenario } from '../scenarios/runScenario';

for (const scenario of loadScenarios()) {
    test(scenario.name, async ({ page }, { project }) => {
        await openScenario(page, scenario, project.metadata.themeId);
        await page.screenshot({ path: `output/screenshots/${project.name}/${scenario.name}.png` });
    });
}
