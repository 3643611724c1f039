import fc from 'fast-check';

import { parseGoalList, splitInlineList } from './parseGoalList';

const getGoals = (source) => parseGoalList(source).filter(({ kind }) => kind === 'goal');
const getGoalTexts = (source) => getGoals(source).map(({ text }) => text);
const getDoneTexts = (source) => getGoals(source).flatMap(({ text, done }) => (done ? [text] : []));
const getHeadings = (source) => parseGoalList(source).flatMap(({ kind, text }) => (kind === 'heading' ? [text] : []));

const GOALS = ['Save $5,000', '10,000 steps a day', '3.5 hours of piano'];
const [FIRST, SECOND, THIRD] = GOALS;

describe('lines', () => {
    it.each([
        ['LF', '\n'],
        ['CRLF', '\r\n'],
        ['CR', '\r'],
        ['blank lines', '\r\n \r\n'],
        ['the line separator of Apple Notes', '\u2028'],
        ['the soft break of Word', '\v'],
        ['dividers', '\n---\n'],
    ])('splits at %s', (_, separator) => {
        expect(getGoalTexts(GOALS.join(separator) + separator)).toEqual(GOALS);
    });

    it.each([
        '- ',
        '* ',
        '+ ',
        '•',
        '\t•\t',
        '    ◦ ',
        '– ',
        '> ',
        'o\t',
        '\uF0B7\t',
        '⦁\t',
        '☐ ',
        '◯ ',
        '- [/] ',
        '- [ ] ',
        '[] ',
        '\uFEFF- ',
    ])('removes the marker %j', (marker) => {
        expect(parseGoalList(GOALS.map((goal) => marker + goal).join('\n'))).toEqual(parseGoalList(GOALS.join('\n')));
    });

    it.each(['1. ', '1) ', '(1) ', '1.\t', '1\t', '12. [ ] ', '☐ 1. ', '#1 ', 'a) ', 'iv. ', '1️⃣ ', '①', '1、 '])(
        'removes the numbering %j',
        (numbering) => {
            expect(getGoalTexts(GOALS.map((goal) => numbering + goal).join('\n'))).toEqual(GOALS);
        },
    );

    it.each([
        ...GOALS,
        '5K in May',
        '12 books',
        '7:30 alarm',
        '5 - 10 pull-ups',
        '-5 kg',
        '+1 language',
        '1.5 km swim',
        '"Dune" in one week',
        'Eat, pray, love',
        'X-ray my knee',
        '<b>Tom & "Jo"</b>',
        '每天读书三十分钟',
        'تعلم السباحة',
        '👨‍👩‍👧',
    ])('keeps %j whole', (goal) => {
        expect(getGoalTexts(`${goal}\nSwim`)).toEqual([goal, 'Swim']);
    });

    it.each(['- [x] Swim', '[X] Swim', '✓ Swim', '✔️ Swim', '✅Swim', '☑ Swim', '2. ✓ Swim', 'Swim ✅', '- ~~Swim~~'])(
        'reads %j as done',
        (line) => {
            expect(getDoneTexts(`☐ Run\n${line}`)).toEqual(['Swim']);
        },
    );

    it.each([
        ['1. **Run a 10K** by June', 'Run a 10K by June'],
        ['- Read [Dune](https://example.com/dune) twice', 'Read Dune twice'],
    ])('removes the inline Markdown of %j', (line, expectedText) => {
        expect(getGoalTexts(line)).toEqual([expectedText]);
    });

    it('ignores the code fence around a list', () => {
        expect(getGoalTexts('```text\nRun\nSwim\n```')).toEqual(['Run', 'Swim']);
    });

    it('removes invisible characters and non-breaking spaces', () => {
        expect(getGoalTexts('\u200E-\u00A0Run\u200B  far \uFFFC')).toEqual(['Run far']);
    });

    it('composes decomposed accents', () => {
        expect(getGoalTexts('Visit a cafe\u0301')).toEqual(['Visit a café']);
    });

    it('ignores a marker without text', () => {
        expect(parseGoalList('- Run\n- \n- [ ]\n3.')).toHaveLength(1);
    });
});

describe('headings', () => {
    it.each([
        ['a Markdown heading', 'Big plans', '# Big plans\nRun\nSwim'],
        ['a line that ends with a colon', 'Health:', 'Run\nHealth:\nSwim'],
        ['a bullet that ends with a colon', 'Health:', '- Health:\n  - Run\n  - Swim'],
        ['the label of a single column', 'Task', 'Task\nRun\nSwim'],
        ['a bold line', 'Health', '**Health**\nRun\nSwim'],
        ['a plain line above a marked list', 'Big plans', 'Big plans\n- Run\n- Swim'],
        ['a section name in a marked list', 'Water', '- Run\n\nWater\n- Swim'],
        ['a common title', 'My 2027 goals', 'My 2027 goals\nRun\nSwim'],
        ['a title with an apostrophe', 'New Year’s resolutions', 'New Year’s resolutions\nRun\nSwim'],
        ['a line that a blank line sets apart', 'Big plans', 'Big plans\n\nRun\nSwim\nRow'],
        ['a line above a grid', 'Big plans', 'Big plans\t\nRun\tSwim'],
    ])('reports %s', (_, heading, source) => {
        expect(getHeadings(source)).toEqual([heading]);
    });

    it.each(['Score 10 goals\nSwim', 'Play bingo\nSwim', 'Run\n✓ Swim\n✓ Row', 'Run\n\nSwim\n\nRow\n\nSki'])(
        'finds none in %j',
        (source) => {
            expect(getHeadings(source)).toEqual([]);
        },
    );
});

describe('spreadsheet cells', () => {
    it('reads a grid row by row', () => {
        expect(getGoalTexts(`${FIRST}\t${SECOND}\r\n\t${THIRD}\r\n`)).toEqual(GOALS);
    });

    it.each([
        ['commas', `"${FIRST}","${SECOND}",${THIRD}\r\nRun,,Swim\r\n`],
        ['semicolons', `${FIRST};${SECOND};${THIRD}\r\nRun;;Swim\r\n`],
    ])('reads a grid saved with %s', (_, source) => {
        expect(getGoalTexts(source)).toEqual([...GOALS, 'Run', 'Swim']);
    });

    it.each(['Eat, pray, love\nSwim, bike, run', 'Save $1,000,000\nTake 3,650,000 steps'])(
        'does not read %j as a grid',
        (source) => {
            expect(getGoalTexts(source)).toEqual(source.split('\n'));
        },
    );

    it('reads a bold cell of a grid as a goal', () => {
        expect(getGoalTexts('**Run**\tSwim')).toEqual(['Run', 'Swim']);
    });

    it('reads a quoted cell with a line break and quotes as one goal', () => {
        expect(getGoalTexts('"Read\r\n""Dune"""\tSwim')).toEqual(['Read "Dune"', 'Swim']);
    });

    it('reports the letters and the free space of a bingo sheet', () => {
        const kinds = parseGoalList('B\tI\tN\tG\tO\nRun\tSwim\tFREE SPACE\tRow\tSki').map(({ kind }) => kind);
        expect(kinds).toEqual(['heading', 'goal', 'goal', 'freeSpace', 'goal', 'goal']);
    });

    it('reads a checkbox column without a header row', () => {
        expect(getGoals('FALSE\tRun\nTRUE\tSwim\nFALSE\t')).toMatchObject([
            { text: 'Run', done: false },
            { text: 'Swim', done: true },
        ]);
    });

    it.each([
        ['tabs', 'Goal\tDone\tNotes\r\nSave $5,000\tFALSE\tMonthly\r\nSwim\tTRUE\t\r\n'],
        ['commas', 'Goal,Done,Notes\n"Save $5,000",no,Monthly\nSwim,yes,'],
        ['semicolons and a title', 'Plans;;\n;;\nGoal;Done;Notes\nSave $5,000;;Monthly\nSwim;x;'],
        ['Markdown', '| Notes | Goal | Done |\n|---|:--|---|\n| Monthly | Save $5,000 | ☐ |\n| | Swim | ✓ |'],
    ])('reads the goal and status columns of a table with %s', (_, source) => {
        expect(getGoals(source)).toMatchObject([
            { text: FIRST, done: false, otherCells: ['Monthly'] },
            { text: 'Swim', done: true, otherCells: [] },
        ]);
    });

    it('reads a status column without a header row', () => {
        expect(getGoals('Run\tTo do\nSwim\tCompleted\nRow\tPending')).toMatchObject([
            { text: 'Run', done: false },
            { text: 'Swim', done: true },
            { text: 'Row', done: false },
        ]);
    });

    it.each(['2027-03-14', '14 Mar 2027', '14-Mar-27', 'March 14, 2027', 'Mar 2027'])(
        'leaves out the date %j beside a goal',
        (date) => {
            expect(getGoals(`Run\t${date}`)).toMatchObject([{ text: 'Run', otherCells: [date] }]);
        },
    );

    it('keeps a goal that starts with a month and a number', () => {
        expect(getGoalTexts('Run\tMarch 10 miles')).toEqual(['Run', 'March 10 miles']);
    });

    it('does not read a later row of a grid as a header row', () => {
        expect(getGoalTexts('Run\tSwim\nChallenge\tRow\nSki\tBox')).toHaveLength(6);
    });

    it('reads a table with a blank row after its header row', () => {
        expect(getGoalTexts('Goal,Done\n\nRun,yes\nSwim,no')).toEqual(['Run', 'Swim']);
    });

    it('ignores the delimiter line of an Excel file', () => {
        expect(getGoalTexts('sep=;\nRun;Swim;Row\nSki;Box;Hike')).toHaveLength(6);
    });

    it('does not read a title with a comma as a header row', () => {
        expect(getGoalTexts('Goals, 2027\n- Run\n- Swim')).toEqual(['Run', 'Swim']);
    });
});

it('reports every word of any list', () => {
    const word = fc.stringMatching(/^Z[a-w]{3,8}$/);
    const separator = fc.constantFrom('\n', '\r\n', '\t', '\n\n', ' ', ', ', '\n- ', '\n1. ', '\n# ', ':\n', '"', '|');
    fc.assert(
        fc.property(fc.array(fc.tuple(word, separator), { maxLength: 30 }), (pairs) => {
            const reportedText = JSON.stringify(parseGoalList(pairs.flat().join('')));
            return pairs.every(([text]) => reportedText.includes(text));
        }),
        { seed: 7, numRuns: 300 },
    );
});

describe('splitInlineList', () => {
    it('splits one line at its commas and keeps numbers whole', () => {
        expect(splitInlineList(`${FIRST}, ${SECOND};${THIRD}`)).toBe(GOALS.join('\n'));
    });

    it.each([FIRST, 'Run, far\nSwim'])('does not apply to %j', (source) => {
        expect(splitInlineList(source)).toBeNull();
    });
});
