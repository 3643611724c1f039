import type { Page } from '@playwright/test';

import { buildDocument } from '../buildDocument';
import { encodeDocuments, restoreBackupFile } from './backup';
import { clickButton, openFirstCard, type Scenario } from './scenario';

const GOALS = [
    'Walk 100 km',
    'Finish a novel',
    'Cook 5 new meals',
    'No phone after 10',
    'Book the dentist',
    'Coffee with an old friend',
    'Go ice skating',
    'Fix the bike',
    'One no-spend week',
];
const LONG_GOAL = 'Finally sort every photograph from the last twelve years into proper albums';
const ENDED_FIELDS = { title: 'December goals', startDate: '2025-12-01', endDate: '2025-12-31', goals: GOALS };

async function openCard(page: Page, options: Parameters<typeof buildDocument>[0]) {
    await restoreBackupFile(page, encodeDocuments([buildDocument(options)]));
    await openFirstCard(page);
}

async function openFillSheet(page: Page, buttonName: string, themeId = 'ink') {
    await openCard(page, { themeId, startDate: '2099-01-01', endDate: '2099-01-31', goals: ['Swim 4 times'] });
    await clickButton(page, buttonName);
}

function createPasteScenario(name: string, text: string, themeId?: string): Scenario {
    return {
        name,
        async open(page) {
            await openFillSheet(page, 'Paste a list', themeId);
            await page.getByRole('textbox', { name: 'Goals' }).fill(text);
        },
    };
}

async function openNextPeriod(page: Page, themeId = 'ink') {
    await openCard(page, { ...ENDED_FIELDS, themeId, doneIndexes: [0, 1, 2, 4] });
    await clickButton(page, 'Start again');
}

const MIXED_LIST = ['My goals', '- [x] Save $5,000', '- Swim 4 times', ...GOALS.map((goal) => `- ${goal}`)].join('\n');

export const goalsScenarios: Scenario[] = [
    createPasteScenario('goals-paste-empty', ''),
    createPasteScenario('goals-paste-preview', MIXED_LIST),
    createPasteScenario('goals-paste-preview-light', MIXED_LIST, 'paper'),
    createPasteScenario('goals-paste-too-long', `Run a 10K\n${LONG_GOAL}`),
    createPasteScenario('goals-paste-table', 'Goal\tDone\tArea\nRun a 10K\tTRUE\tHealth\nVisit Lisbon\tFALSE\tTravel'),
    createPasteScenario('goals-paste-commas', 'Run a 10K, save $5,000, visit Lisbon', 'paper'),
    createPasteScenario('goals-paste-too-large', 'Run a 10K\n'.repeat(2001)),
    {
        name: 'goals-ideas',
        async open(page) {
            await openFillSheet(page, 'Get ideas');
            await page.getByRole('checkbox', { name: /^Work out 12 times/ }).click();
        },
    },
    {
        name: 'goals-ideas-category-light',
        async open(page) {
            await openFillSheet(page, 'Get ideas', 'paper');
            await page.getByRole('radio', { name: 'People' }).click();
        },
    },
    {
        name: 'goals-ideas-card-full',
        async open(page) {
            await openCard(page, { startDate: '2099-01-01', endDate: '2099-01-31', goals: GOALS.slice(1) });
            await clickButton(page, 'Get ideas');
            await page.getByRole('checkbox', { name: /^Work out 12 times/ }).click();
        },
    },
    {
        name: 'goals-ideas-filled',
        async open(page) {
            await openFillSheet(page, 'Get ideas');
            await clickButton(page, 'Fill all 8 squares');
            await page.getByText('8 goals added').waitFor();
        },
    },
    { name: 'goals-recap', open: (page) => openCard(page, { ...ENDED_FIELDS, doneIndexes: [0, 1, 2, 4] }) },
    { name: 'goals-recap-no-bingo-light', open: (page) => openCard(page, { ...ENDED_FIELDS, themeId: 'paper' }) },
    { name: 'goals-next-period', open: (page) => openNextPeriod(page) },
    { name: 'goals-next-period-pro-light', query: 'plan=lifetime', open: (page) => openNextPeriod(page, 'paper') },
    {
        name: 'goals-next-period-confirmation',
        async open(page) {
            await openNextPeriod(page);
            await clickButton(page, 'Start new card');
            await page.getByText('Replace card').waitFor();
        },
    },
];
