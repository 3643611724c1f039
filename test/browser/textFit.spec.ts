import { expect, test } from '@playwright/test';

import { GRID_SIZES } from '../../src/domain/types';
import { buildDocument } from '../buildDocument';
import { LONG_GOALS, SAMPLE_GOALS, UNUSUAL_GOALS } from '../sampleGoals';
import { clickButton } from '../scenarios/scenario';
import { type Bounds, measureImage, openCard } from './renderedImages';

const VIEWPORTS = [
    { width: 320, height: 568 },
    { width: 393, height: 852 },
    { width: 440, height: 956 },
];
const GOALS = [...UNUSUAL_GOALS, ...LONG_GOALS];

/** The ring of a complete line is this fraction of a square's side. */
const RING_RATIO = 0.032;

function isInsideRing(text: Bounds, square: Bounds) {
    const inset = (square.right - square.left) * RING_RATIO;
    const isInsideHorizontally = text.left >= square.left + inset && text.right <= square.right - inset;
    return isInsideHorizontally && text.top >= square.top + inset && text.bottom <= square.bottom - inset;
}

/** Returns each drawn line of text with its square. The ink bounds come from the line's font and baseline. */
function measureScreenText(squares: Element[]) {
    const context = document.createElement('canvas').getContext('2d');
    return squares.flatMap((square) =>
        [...square.querySelectorAll('[dir]')].map((line) => {
            const range = document.createRange();
            range.selectNodeContents(line);
            const { left, right, top } = range.getBoundingClientRect();
            const { fontSize, fontFamily } = getComputedStyle(line);
            context.font = `${fontSize} ${fontFamily}`;
            const metrics = context.measureText(line.textContent);
            const baseline = top + metrics.fontBoundingBoxAscent;
            return {
                text: line.textContent,
                left,
                right,
                top: baseline - metrics.actualBoundingBoxAscent,
                bottom: baseline + metrics.actualBoundingBoxDescent,
                square: square.getBoundingClientRect().toJSON(),
            };
        }),
    );
}

for (const viewport of VIEWPORTS) {
    test.describe(`at ${viewport.width} x ${viewport.height}`, () => {
        test.use({ viewport });

        for (const size of GRID_SIZES) {
            test(`text stays inside its square on a ${size} x ${size} card`, async ({ page }) => {
                await openCard(page, buildDocument({ size, goals: GOALS }));
                await expect(page.getByRole('checkbox')).toHaveCount(size * size);
                const lines = await page.getByRole('checkbox').evaluateAll(measureScreenText);
                expect(lines.length).toBeGreaterThanOrEqual(size * size);
                expect(lines.filter((line) => !isInsideRing(line, line.square))).toEqual([]);
            });

            test(`text stays inside its square on a ${size} x ${size} wallpaper`, async ({ page }) => {
                await openCard(page, buildDocument({ size, goals: GOALS }));
                await clickButton(page, 'Wallpaper');
                const { squares, texts } = await measureImage(page, 'Save to Photos');
                const lines = texts.filter((text) => text.isGoal);
                expect(squares).toHaveLength(size * size);
                expect(lines.length).toBeGreaterThanOrEqual(size * size);
                expect(lines.filter((line) => !squares.some((square) => isInsideRing(line, square)))).toEqual([]);
            });
        }
    });
}

test.describe('an ordinary 44-character goal on a 5 x 5 card at 393 x 852', () => {
    const goal = 'Take the night train to the mountains in May';

    test.beforeEach(({ page }) => openCard(page, buildDocument({ size: 5, goals: SAMPLE_GOALS })));

    test('is whole on screen', async ({ page }) => {
        const lines = page.getByRole('checkbox', { name: goal }).locator('[dir]');
        await lines.first().waitFor();
        expect((await lines.allTextContents()).join(' ')).toBe(goal);
    });

    test('is whole in the image', async ({ page }) => {
        await clickButton(page, 'Wallpaper');
        const { texts } = await measureImage(page, 'Save to Photos');
        expect(texts.map(({ text }) => text).join(' ')).toContain(goal);
    });
});

test('markup in a goal is shown as text', async ({ page }) => {
    await openCard(page, buildDocument({ goals: ['<b>Tom & "Jo"</b>'] }));
    await expect(page.getByRole('checkbox')).toHaveText(/^<b>Tom ?& ?"Jo"<\/b>$/);
});
