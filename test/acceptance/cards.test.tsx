import { fireEvent, screen } from '@testing-library/react-native';

import { BANNER_DURATION_MS } from '../../src/animations/durations';
import { buildDocument } from '../buildDocument';
import { advanceTime, pressButton, pressByRole, renderApp, renderCard } from '../renderApp';

const queryTopRowStroke = () => screen.queryByTestId('line-row-0', { includeHiddenElements: true });

it('acceptance check 1: a fresh install shows the empty state', async () => {
    await renderApp();
    expect(screen.getByRole('button', { name: 'Make your first card' })).toBeOnTheScreen();
});

it('acceptance check 2: a new 3x3 monthly card shows nine empty squares and this month', async () => {
    await renderApp();
    await pressButton('Make your first card');
    await pressButton('Save');

    expect(screen.getAllByRole('button', { name: /: empty$/ })).toHaveLength(9);
    expect(screen.getByText('0/9 done · 3 to bingo')).toBeOnTheScreen();
    expect(screen.getByText(/^Jan 1 – Jan 31, 2027/)).toBeOnTheScreen();
});

it('acceptance check 3: completing the top row highlights it and shows BINGO', async () => {
    await renderCard(buildDocument({ doneIndexes: [0, 1] }));
    await pressByRole('checkbox', 'Row 1, column 3: Goal 3');

    expect(queryTopRowStroke()).toBeOnTheScreen();
    expect(screen.getByText('BINGO')).toBeOnTheScreen();
    expect(screen.getByText('3/9 · bingo')).toBeOnTheScreen();
});

it('acceptance check 4: undoing a square of the row clears the highlight without a banner', async () => {
    await renderCard(buildDocument({ doneIndexes: [0, 1] }));
    await pressByRole('checkbox', 'Row 1, column 3: Goal 3');
    await advanceTime(BANNER_DURATION_MS);
    await pressByRole('checkbox', 'Row 1, column 3: Goal 3');

    expect(queryTopRowStroke()).toBeNull();
    expect(screen.queryByText('BINGO')).toBeNull();
});

it('acceptance check 5: an empty square opens the editor and cannot be marked done', async () => {
    await renderCard(buildDocument({ goals: [] }));
    await pressButton('Row 1, column 1: empty');

    expect(screen.getByLabelText('Goal')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /^Done/ })).toBeDisabled();
});

it('acceptance check 6: a 5x5 card with a free centre shows 0/24 and a done centre', async () => {
    await renderCard(buildDocument({ size: 5, freeCentre: true }));

    expect(screen.getByText('0/24 done · 4 to bingo')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Row 3, column 3: free square' })).toBeChecked();
});

it('acceptance check 12: a custom period that ends before it starts is refused', async () => {
    const { services } = await renderApp();
    await pressButton('Make your first card');
    await pressByRole('radio', 'Custom');
    fireEvent.changeText(screen.getByLabelText('End date'), '2027-01-09');
    await pressButton('Save');

    expect(screen.getByText('End date must be on or after start')).toBeOnTheScreen();
    expect(services.userStorage.getKeys().filter((key) => key.startsWith('card.'))).toEqual([]);
});
