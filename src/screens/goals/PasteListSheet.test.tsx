import { fireEvent, screen } from '@testing-library/react-native';

import { buildDocument } from '../../../test/buildDocument';
import { getActionSheet, pressButton, pressByRole, renderCard } from '../../../test/renderApp';

const LONG_GOAL = 'a'.repeat(61);

async function pasteList(text, goals = []) {
    await renderCard(buildDocument({ goals }));
    await pressButton('Paste a list');
    fireEvent.changeText(screen.getByLabelText('Goals'), text);
}

const getCheckbox = (name) => screen.getByRole('checkbox', { name });

it('adds a ticked item as done', async () => {
    await pasteList('- [ ] Run\n- [x] Swim');
    await pressButton('Add goals');
    expect(getCheckbox('Row 1, column 2: Swim')).toBeChecked();
});

it('removes the goals on Undo', async () => {
    await pasteList('Run\nSwim');
    await pressButton('Add goals');
    await pressButton('Undo');
    expect(screen.getByRole('button', { name: 'Row 1, column 1: empty' })).toBeOnTheScreen();
});

it('shows what is skipped and what does not fit', async () => {
    await pasteList('Plans:\nRun\nSwim', Array(8).fill('Kept'));
    expect(getCheckbox('Plans:, Skipped: heading')).not.toBeChecked();
    expect(getCheckbox('Swim, No square left')).toBeOnTheScreen();
    expect(screen.getByText('1 goal to add · 1 won’t fit · 1 skipped')).toBeOnTheScreen();
});

it('adds a skipped line that the user includes', async () => {
    await pasteList('Big plans\n- Run');
    await pressByRole('checkbox', /^Big plans/);
    await pressButton('Add goals');
    expect(getCheckbox('Row 1, column 1: Big plans')).toBeOnTheScreen();
});

it('cannot add while a goal is too long', async () => {
    await pasteList(`Run\n${LONG_GOAL}`);
    expect(screen.getByRole('button', { name: 'Add goals' })).toBeDisabled();
});

it('adds a long goal that the user empties and types again', async () => {
    await pasteList(LONG_GOAL);
    fireEvent.changeText(screen.getByLabelText('Shorten this goal'), '');
    fireEvent.changeText(screen.getByLabelText('Shorten this goal'), 'Short');
    await pressButton('Add goals');
    expect(getCheckbox('Row 1, column 1: Short')).toBeOnTheScreen();
});

it('adds the other goals once a long one is left out', async () => {
    await pasteList(`${LONG_GOAL}\nRun`);
    await pressButton('Leave it out');
    await pressButton('Add goals');
    expect(getCheckbox('Row 1, column 1: Run')).toBeOnTheScreen();
});

it('splits one line at its commas on request', async () => {
    await pasteList('Run, Save $5,000');
    await pressButton('Split at commas');
    expect(getCheckbox('Save $5,000')).toBeChecked();
});

it('refuses more than 20,000 characters', async () => {
    await pasteList('a'.repeat(20_001));
    expect(screen.getByRole('alert')).toHaveTextContent(/more than 20,000 characters/);
});

it('asks before closing with a list in the field', async () => {
    await pasteList('Run');
    await pressButton('Close');
    expect(getActionSheet().title).toBe('Discard your changes?');
});
