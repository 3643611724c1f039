import { test } from '@playwright/test';

import { loadScenarios, openScenario } from '../scenarios/runScenario';

/**
 * Imitates the phone's text size setting, which react-native-web lacks. Runs in the page and skips drawings.
 * It ignores `maxFontSizeMultiplier`, so headers and footers are larger than on a phone.
 */
function scaleText(fontScale: number) {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], span, textarea, input')].filter(
        (element) => !element.parentElement.closest('[aria-hidden="true"]'),
    );
    const metrics = elements.map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of metrics) {
        element.style.fontSize = `calc(${fontSize} * ${fontScale})`;
        if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${fontScale})`;
    }
}

for (const scenario of loadScenarios()) {
    test(scenario.name, async ({ page }, { project }) => {
        const { themeId, fontScale } = project.metadata;
        await openScenario(page, scenario, themeId);
        if (fontScale !== 1) await page.evaluate(scaleText, fontScale);
        await page.screenshot({ path: `output/screenshots/${project.name}/${scenario.name}.png` });
    });
}
