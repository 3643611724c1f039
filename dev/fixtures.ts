import * as v from 'valibot';

import { createCardDocument } from '../src/domain/card';
import { getGridCells } from '../src/domain/grid';
import { addCalendarDays, getPeriodContaining, toCalendarDate } from '../src/domain/period';
import { type SquareChanges, updateSquare } from '../src/domain/square';
import type { CalendarDate, CardDetails, CardDocument, Period, Timestamp } from '../src/domain/types';
import type { CoreServices } from '../src/services/core';
import { createUserDataRepository } from '../src/storage/userDataRepository';

interface CardFixture extends CardDetails {
    themeId?: string;
    /** By grid index. */
    goals: (string | SquareChanges)[];
    doneIndexes: number[];
}

function createCustomPeriod(today: CalendarDate, startOffset: number, endOffset: number): Period {
    return {
        periodType: 'custom',
        startDate: addCalendarDays(today, startOffset),
        endDate: addCalendarDays(today, endOffset),
    };
}

function createDemoCards(today: CalendarDate): CardFixture[] {
    return [
        {
            ...getPeriodContaining('year', today),
            title: `My ${today.slice(0, 4)}`,
            size: 5,
            freeCentre: true,
            goals: [
                'Run a 10K',
                { text: 'Read 12 books', target: 12, count: 5 },
                'Visit Lisbon',
                { text: 'Learn to make ramen', note: 'Broth from scratch. Took all Sunday.' },
                'Host a dinner party',
                'Swim in the sea',
                'Save $3,000',
                'Go to a concert',
                'Call home every week',
                'Try pottery',
                'Camp under the stars',
                '30 days of yoga',
                '',
                'Plant a herb garden',
                'Give blood',
                'Print my photos',
                'See a sunrise',
                'Bike to work for a month',
                'Learn a song on guitar',
                'Take a solo trip',
                'Clear out the closet',
                'Bake sourdough',
                'Volunteer',
                'Climb a mountain',
                'Write 10 letters',
            ],
            doneIndexes: [0, 3, 6, 7, 10, 18, 21, 24],
        },
        {
            ...getPeriodContaining('month', today),
            title: 'Monthly reset',
            size: 3,
            freeCentre: false,
            themeId: 'mint',
            goals: [
                'Walk 100 km',
                'Finish a novel',
                'Cook 5 new meals',
                'No phone after 10',
                { text: 'Book the dentist', isPrivate: true },
                'Coffee with an old friend',
                'Go ice skating',
                'Fix the bike',
                'One no-spend week',
            ],
            doneIndexes: [0, 1, 5, 6],
        },
        {
            ...createCustomPeriod(today, -20, 49),
            title: 'Winter list',
            size: 4,
            freeCentre: false,
            themeId: 'tide',
            goals: [
                'Build a snowman',
                'Make hot chocolate',
                'Knit a scarf',
                'Visit a museum',
                'Board game night',
                'Cook a big stew',
                'Try a sauna',
                'Feed the birds',
                'Finish a puzzle',
                'Take a night walk',
                'Watch a classic film',
                'Donate a coat',
            ],
            doneIndexes: [1, 6, 11],
        },
        {
            ...createCustomPeriod(today, -21, -7),
            title: 'Holiday break',
            size: 3,
            freeCentre: false,
            themeId: 'gilt',
            goals: [
                'Sleep in',
                'Bake cookies',
                'See the lights',
                'Call a cousin',
                'Long walk',
                'Read by the fire',
                'Write cards',
                'Film marathon',
                'Plan the year',
            ],
            doneIndexes: [0, 1, 2, 3, 4, 5, 6, 7, 8],
        },
    ];
}

/** One card with the longest title, goals and note that the app accepts, in several scripts. */
function createLongTextCards(today: CalendarDate): CardFixture[] {
    const goals = [
        {
            text: 'Finally organise every photograph from the last twelve years',
            note: 'A long note about this goal. '.repeat(7).slice(0, 200).trim(),
            target: 999_999,
            count: 123_456,
        },
        'Take the night train to the mountains in May',
        'W'.repeat(60),
        '每天读书三十分钟',
        'تعلم السباحة',
        '<b>Tom & "Jo"</b>',
        `${'a'.repeat(59)}👨‍👩‍👧`,
        'Przeczytać dwanaście książek',
    ];
    return [
        {
            ...createCustomPeriod(today, -400, 1000),
            title: 'Everything I would love to do eventually',
            size: 5,
            freeCentre: false,
            goals: Array.from({ length: 25 }, (_, index) => goals[index % goals.length] ?? ''),
            doneIndexes: [0, 1, 2, 3, 4, 7, 12],
        },
    ];
}

const FIXTURES = { demo: createDemoCards, longText: createLongTextCards };

function buildDocument(
    fixture: Required<CardFixture>,
    order: number,
    loadTime: Timestamp,
    createId: () => string,
): CardDocument {
    // The first card is the last created, which makes it the widget card and keeps it editable without Pro.
    const now = loadTime - order;
    let document = createCardDocument(fixture, { themeId: fixture.themeId, order, now, createId });
    for (const { index, square } of getGridCells(document)) {
        const goal = fixture.goals[index] ?? '';
        const content = typeof goal === 'string' ? { text: goal } : goal;
        document = updateSquare(document, square.id, { ...content, done: fixture.doneIndexes.includes(index) }, now);
    }
    return document;
}

/**
 * Applies the `fixture` and `theme` parameters, unless the browser already holds a card.
 * `theme` sets the default theme, which the fixture's first card takes too.
 */
export function loadFixture(parameters: URLSearchParams, { system, userStorage }: CoreServices): void {
    const fixtureName = v.parse(v.nullable(v.picklist(['demo', 'longText'])), parameters.get('fixture'));
    const themeId = parameters.get('theme');
    if (fixtureName === null && themeId === null) return;
    const repository = createUserDataRepository(userStorage);
    const { documents, settings } = repository.load();
    if (documents.length > 0) return;

    const defaultThemeId = themeId ?? settings.defaultThemeId;
    void repository.saveSettings({ ...settings, defaultThemeId });
    const now = system.getTime();
    const fixtures = fixtureName === null ? [] : FIXTURES[fixtureName](toCalendarDate(now));
    fixtures.forEach((fixture, order) => {
        void repository.saveDocument(
            buildDocument({ themeId: defaultThemeId, ...fixture }, order, now, system.createId),
        );
    });
}
