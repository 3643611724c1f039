import { expect, type Page, test } from '@playwright/test';

import { getContrastRatio } from '../../src/domain/color';
import { THEMES } from '../../src/domain/themes';
import { buildDocument } from '../buildDocument';
import { MIN_TEXT_CONTRAST } from '../contrast';
import { SAMPLE_GOALS } from '../sampleGoals';
import { clickButton, openFirstCard } from '../scenarios/scenario';
import { createPhoto, pickPhoto } from './photos';
import { downloadPng, measureImage, openCard, readPixels } from './renderedImages';

const PRO_QUERY = 'plan=lifetime';
const SAVE = 'Save to Photos';

const buildCard = (options = {}) =>
    buildDocument({ size: 5, goals: SAMPLE_GOALS, doneIndexes: [0, 1, 2, 3, 4], ...options });

async function openWallpaper(page: Page, options = {}, query = PRO_QUERY) {
    await openCard(page, buildCard(options), query);
    await clickButton(page, 'Wallpaper');
}

async function addPhoto(page: Page, ...photoOptions: [string, { width: number; height: number }?]) {
    await pickPhoto(page, await createPhoto(page, ...photoOptions));
    await page.getByRole('slider').waitFor();
}

async function getLowestContrast(page: Page, buttonName: string) {
    const { texts } = await measureImage(page, buttonName);
    expect(texts.length).toBeGreaterThan(25);
    const ratios = texts.flatMap(({ color, backgroundColors }) =>
        backgroundColors.map((background) => getContrastRatio(color, background)),
    );
    return Math.min(...ratios);
}

test('the saved wallpaper is a 1179 x 2556 PNG', async ({ page }) => {
    await openWallpaper(page, {}, '');
    const { bytes, width, height } = await downloadPng(page, SAVE);
    expect([bytes.toString('latin1', 1, 4), width, height]).toEqual(['PNG', 1179, 2556]);
});

test('the shared image is a 1440 x 1800 PNG named after the card', async ({ page }) => {
    await openCard(page, buildCard());
    await clickButton(page, 'Share');
    expect(await downloadPng(page, 'Share image')).toMatchObject({
        fileName: 'January reset.png',
        width: 1440,
        height: 1800,
    });
});

test('an 8000 x 6000 photo and the grid are both in the image', async ({ page }) => {
    await openWallpaper(page, { photoOpacity: 100 });
    await addPhoto(page, 'black', { width: 8000, height: 6000 });
    const { bytes } = await downloadPng(page, SAVE);
    const [clockAreaPixel, doneSquarePixel] = await readPixels(page, bytes, [
        [590, 300],
        [150, 1110],
    ]);
    expect({ clockAreaPixel, doneSquarePixel }).toEqual({
        clockAreaPixel: [0, 0, 0],
        doneSquarePixel: [0xff, 0x7a, 0x9c],
    });
});

test('the photo is still there after a restart', async ({ page }) => {
    await openWallpaper(page, { photoOpacity: 100 });
    await addPhoto(page, 'white');
    await page.reload();
    await openFirstCard(page);
    await clickButton(page, 'Wallpaper');
    const { bytes } = await downloadPng(page, SAVE);
    expect(await readPixels(page, bytes, [[590, 300]])).toEqual([[255, 255, 255]]);
});

for (const { id: themeId, name } of THEMES) {
    test(`text on the ${name} wallpaper has enough contrast`, async ({ page }) => {
        await openWallpaper(page, { themeId });
        expect(await getLowestContrast(page, SAVE)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    test(`text on the ${name} shared image has enough contrast`, async ({ page }) => {
        await openCard(page, buildCard({ themeId }), PRO_QUERY);
        await clickButton(page, 'Share');
        expect(await getLowestContrast(page, 'Share image')).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
}

for (const [fill, themeId] of [
    ['white', 'ink'],
    ['black', 'paper'],
    ['busy', 'dusk'],
]) {
    test(`text has enough contrast over a ${fill} photo`, async ({ page }) => {
        await openWallpaper(page, { themeId, photoOpacity: 100 });
        await addPhoto(page, fill);
        expect(await getLowestContrast(page, SAVE)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
}
