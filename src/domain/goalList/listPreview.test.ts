import { buildDocument } from '../../../test/buildDocument';
import { buildListPreview } from './listPreview';
import { parseGoalList } from './parseGoalList';

/** A 3x3 card with two empty squares. */
const document = buildDocument({ goals: ['A', 'B', 'C', 'D', 'E', 'F', 'Read'] });

const getStatuses = (source, overrides = {}) =>
    buildListPreview(parseGoalList(source), overrides, document).map(({ status }) => status);

it('marks the goals beyond the empty squares', () => {
    expect(getStatuses('Run\nSwim\nRow')).toEqual(['ready', 'ready', 'noSquare']);
});

it('gives the square of an excluded goal to the next one', () => {
    expect(getStatuses('Run\nSwim\nRow', { '1:Run': { isIncluded: false } })).toEqual(['excluded', 'ready', 'ready']);
});

it('skips a goal that the card has, whatever its case', () => {
    expect(getStatuses('READ\nSwim')).toEqual(['onCard', 'ready']);
});

it('keeps a goal that the list repeats', () => {
    expect(getStatuses('Gym\nGym')).toEqual(['ready', 'ready']);
});

it('includes a heading on request', () => {
    expect(getStatuses('Plans:\nRun', { '1:Plans:': { isIncluded: true } })).toEqual(['ready', 'ready']);
});

it('counts the length in grapheme clusters', () => {
    expect(getStatuses(`${'a'.repeat(59)}👨‍👩‍👧\n${'a'.repeat(61)}`)).toEqual(['ready', 'tooLong']);
});

it('accepts a goal once it is shortened', () => {
    const goal = 'a'.repeat(61);
    expect(getStatuses(goal, { [`1:${goal}`]: { text: 'Short' } })).toEqual(['ready']);
});

it('keeps a correction when a line is inserted above it', () => {
    expect(getStatuses('Row\nRun', { '1:Run': { isIncluded: false } })).toEqual(['ready', 'excluded']);
});
