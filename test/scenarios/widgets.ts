import type { Page } from '@playwright/test';

import { clickButton, openFirstCard, type Scenario } from './scenario';

const DEMO = 'fixture=demo&plan=yearly';
const ANDROID = 'os=android&osVersion=35';

async function openSettingsRow(page: Page, name: RegExp) {
    await clickButton(page, 'Settings');
    await clickButton(page, name);
}

const openGuide = (page: Page) => openSettingsRow(page, /^Set up automatic updates/);
const openWidgetCard = (page: Page) => openSettingsRow(page, /^Widget card/);
const openAddWidget = (page: Page) => openSettingsRow(page, /^Add a widget/);

function scrollToStep(page: Page, number: number) {
    const heading = page.getByRole('heading', { name: `Step ${number}:` });
    return heading.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

function createStepScenario(name: string, osVersion: number, stepNumber: number): Scenario {
    return {
        name: `widgets-guide-${name}`,
        query: `${DEMO}&osVersion=${osVersion}`,
        open: (page) => openGuide(page).then(() => scrollToStep(page, stepNumber)),
    };
}

async function openLockWidgets(page: Page) {
    await openAddWidget(page);
    await page.getByRole('radio', { name: 'Lock Screen' }).click();
}

export const widgetsScenarios: Scenario[] = [
    { name: 'widgets-card-choice', query: DEMO, open: openWidgetCard },
    { name: 'widgets-card-choice-empty', open: openWidgetCard },
    { name: 'widgets-add-home', query: DEMO, open: openAddWidget },
    { name: 'widgets-add-long-title', query: 'fixture=longText&osVersion=17', open: openAddWidget },
    { name: 'widgets-add-no-card', open: openAddWidget },
    { name: 'widgets-add-lock', query: DEMO, open: openLockWidgets },
    {
        name: 'widgets-add-android',
        query: `${DEMO}&${ANDROID}`,
        open: (page) => openAddWidget(page).then(() => clickButton(page, 'Add small')),
    },
    { name: 'widgets-guide', query: DEMO, open: openGuide },
    { name: 'widgets-guide-ran', query: `${DEMO}&lastRun=rendered`, open: openGuide },
    { name: 'widgets-guide-no-card', query: 'lastRun=noCard', open: openGuide },
    createStepScenario('shortcut', 26, 2),
    createStepScenario('ios-16', 16, 5),
    createStepScenario('ios-26', 26, 5),
    createStepScenario('ios-27', 27, 5),
    {
        name: 'widgets-guide-test-missed',
        query: DEMO,
        async open(page) {
            await openGuide(page);
            await clickButton(page, 'Run a test');
            await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
            await page.getByText('The action didn’t run').waitFor();
            await scrollToStep(page, 4);
        },
    },
    {
        name: 'widgets-guide-help',
        query: DEMO,
        async open(page) {
            await openGuide(page);
            await clickButton(page, 'It shows the wrong card');
        },
    },
    {
        name: 'widgets-lock-screen',
        query: `${DEMO}&${ANDROID}`,
        async open(page) {
            await openGuide(page);
            await page.getByRole('switch', { name: /^Keep it updated/ }).click();
            await page.getByText('Your Lock Screen is set').waitFor();
        },
    },
    {
        name: 'widgets-lock-screen-forbidden',
        query: `${DEMO}&${ANDROID}&lockScreen=forbidden`,
        async open(page) {
            await openGuide(page);
            await clickButton(page, 'Set as Lock Screen');
            await page.getByText('Couldn’t set your Lock Screen').waitFor();
        },
    },
    { name: 'widgets-lock-screen-no-card', query: ANDROID, open: openGuide },
    {
        name: 'widgets-wallpaper-android',
        query: `${DEMO}&${ANDROID}`,
        async open(page) {
            await openFirstCard(page);
            await clickButton(page, 'Wallpaper');
            await page.getByRole('button', { name: /^Widget card/ }).scrollIntoViewIfNeeded();
        },
    },
    {
        name: 'widgets-link-not-found',
        query: `${DEMO}&url=daubly://card/unknown`,
        open: (page) => page.getByText('That card is no longer here.').waitFor(),
    },
];
