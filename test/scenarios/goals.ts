import type { Page } from '@playwright/test';

import { getPeriodContaining, toCalendarDate } from '../../src/domain/period';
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

/** Opens a card of the current month, unless `options` say otherwise, in the theme of the page. */
async function openCard(page: Page, options: Parameters<typeof buildDocument>[0]) {
    const themeId = new URL(page.url()).searchParams.get('theme') ?? 'ink';
    const period = getPeriodContaining('month', toCalendarDate(Date.now()));
    await restoreBackupFile(
        page,
        encodeDocuments([buildDocument({ title: 'Monthly reset', themeId, ...period, ...options })]),
    );
    // The reload removes the toast of the restore.
    await page.reload();
    await openFirstCard(page);
}

async function openFillSheet(page: Page, buttonName: string) {
    await openCard(page, { goals: ['Swim 4 times'] });
    await clickButton(page, buttonName);
}

function createPasteScenario(name: string, text: string): Scenario {
    return {
        name,
        async open(page) {
            await openFillSheet(page, 'Paste a list');
            await page.getByRole('textbox', { name: 'Goals' }).fill(text);
        },
    };
}

async function openNextPeriod(page: Page) {
    await openCard(page, { ...ENDED_FIELDS, doneIndexes: [0, 1, 2, 4] });
    await clickButton(page, 'Start again');
}

const MIXED_LIST = ['My goals', '- [x] Save $5,000', '- Swim 4 times', ...GOALS.map((goal) => `- ${goal}`)].join('\n');

export const goalsScenarios: Scenario[] = [
    createPasteScenario('goals-paste-empty', ''),
    createPasteScenario('goals-paste-preview', MIXED_LIST),
    createPasteScenario('goals-paste-too-long', `Run a 10K\n${LONG_GOAL}`),
    createPasteScenario('goals-paste-table', 'Goal\tDone\tArea\nRun a 10K\tTRUE\tHealth\nVisit Lisbon\tFALSE\tTravel'),
    createPasteScenario('goals-paste-commas', 'Run a 10K, save $5,000, visit Lisbon'),
    createPasteScenario('goals-paste-too-large', 'Run a 10K. '.repeat(2000)),
    {
        name: 'goals-ideas',
        async open(page) {
            await openFillSheet(page, 'Get ideas');
            await page.getByRole('checkbox', { name: /^Work out 12 times/ }).click();
        },
    },
    {
        name: 'goals-ideas-category',
        async open(page) {
            await openFillSheet(page, 'Get ideas');
            await page.getByRole('radio', { name: 'People' }).click();
        },
    },
    {
        name: 'goals-ideas-card-full',
        async open(page) {
            await openCard(page, { goals: GOALS.slice(1) });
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
    { name: 'goals-recap-no-bingo', open: (page) => openCard(page, ENDED_FIELDS) },
    { name: 'goals-next-period', open: openNextPeriod },
    { name: 'goals-next-period-pro', query: 'plan=lifetime', open: openNextPeriod },
    {
        name: 'goals-next-period-confirmation',
        async open(page) {
            await openNextPeriod(page);
            await clickButton(page, 'Start new card');
            await page.getByText('Replace card').waitFor();
        },
    },
];
