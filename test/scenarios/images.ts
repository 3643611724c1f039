import type { Page } from '@playwright/test';

import { createPhoto, pickPhoto } from '../browser/photos';
import { clickButton, openFirstCard, type Scenario } from './scenario';

const FREE_QUERY = 'fixture=demo';
const PRO_QUERY = 'fixture=demo&plan=yearly';

async function openFromCard(page: Page, buttonName: 'Wallpaper' | 'Share') {
    await openFirstCard(page);
    await clickButton(page, buttonName);
    await page.getByRole('heading', { name: buttonName, exact: true }).waitFor();
}

async function saveWallpaper(page: Page, expectedText: string) {
    await openFromCard(page, 'Wallpaper');
    await clickButton(page, 'Save to Photos');
    await page.getByText(expectedText).waitFor();
}

async function addPhoto(page: Page) {
    await openFromCard(page, 'Wallpaper');
    await pickPhoto(page, await createPhoto(page, 'busy'));
    await page.getByRole('slider').waitFor();
}

async function breakCanvasExport(page: Page) {
    await page.evaluate(() => {
        HTMLCanvasElement.prototype.toDataURL = () => {
            throw new Error('The canvas cannot be encoded');
        };
    });
}

export const imageScenarios: Scenario[] = [
    { name: 'images-wallpaper', query: FREE_QUERY, open: (page) => openFromCard(page, 'Wallpaper') },
    {
        name: 'images-wallpaper-android',
        query: `${PRO_QUERY}&os=android`,
        open: (page) => openFromCard(page, 'Wallpaper'),
    },
    {
        name: 'images-wallpaper-pro-preview',
        query: FREE_QUERY,
        async open(page) {
            await openFromCard(page, 'Wallpaper');
            await page.getByRole('radio', { name: 'Dusk, Pro' }).click();
        },
    },
    {
        name: 'images-wallpaper-full-size',
        query: 'fixture=longText',
        async open(page) {
            await openFromCard(page, 'Wallpaper');
            await clickButton(page, /^Lock Screen preview/);
        },
    },
    { name: 'images-wallpaper-photo', query: PRO_QUERY, open: addPhoto },
    {
        name: 'images-wallpaper-photo-missing',
        query: PRO_QUERY,
        async open(page) {
            await addPhoto(page);
            await page.evaluate(() => void indexedDB.deleteDatabase('daubly-photos'));
            await clickButton(page, 'Back');
            await clickButton(page, 'Wallpaper');
            await page.getByText('Your background photo can’t be opened').waitFor();
        },
    },
    {
        name: 'images-wallpaper-photo-unreadable',
        query: PRO_QUERY,
        async open(page) {
            await openFromCard(page, 'Wallpaper');
            await pickPhoto(page, Buffer.from('This is not an image'));
            await page.getByText('That photo couldn’t be opened').last().waitFor();
        },
    },
    {
        name: 'images-wallpaper-denied',
        query: `${FREE_QUERY}&photoPermission=denied`,
        open: (page) => saveWallpaper(page, 'Daubly can’t add to Photos'),
    },
    {
        name: 'images-wallpaper-failed',
        query: FREE_QUERY,
        async open(page) {
            await breakCanvasExport(page);
            await saveWallpaper(page, 'The wallpaper wasn’t saved');
        },
    },
    { name: 'images-saved', query: FREE_QUERY, open: (page) => saveWallpaper(page, 'Saved to Photos') },
    {
        name: 'images-saved-android',
        query: `${FREE_QUERY}&os=android`,
        open: (page) => saveWallpaper(page, 'Saved to Photos'),
    },
    { name: 'images-share', query: FREE_QUERY, open: (page) => openFromCard(page, 'Share') },
    {
        name: 'images-share-failed',
        query: FREE_QUERY,
        async open(page) {
            await breakCanvasExport(page);
            await openFromCard(page, 'Share');
            await clickButton(page, 'Share image');
            await page.getByText('The image couldn’t be shared').waitFor();
        },
    },
];
