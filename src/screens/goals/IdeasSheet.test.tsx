import { screen } from '@testing-library/react-native';

import { buildDocument } from '../../../test/buildDocument';
import { pressButton, pressByRole, renderCard } from '../../../test/renderApp';

/** Opens the ideas of a month card and returns a function that reads its filled squares. */
async function openIdeas(options) {
    const document = buildDocument(options);
    const { store } = await renderCard(document);
    await pressButton('Get ideas');
    return () => store.getDocument(document.card.id).squares.filter(({ text }) => text !== '');
}

it('adds a countable idea with its counter', async () => {
    const getGoals = await openIdeas({ goals: [] });
    await pressByRole('checkbox', /^Read 2 books/);
    expect(getGoals()).toMatchObject([{ text: 'Read 2 books', target: 2 }]);
});

it('removes an idea on a second tap', async () => {
    const getGoals = await openIdeas({ goals: [] });
    await pressByRole('checkbox', 'Have a picnic');
    await pressByRole('checkbox', 'Have a picnic');
    expect(getGoals()).toEqual([]);
});

it('cannot remove a goal that the card already had', async () => {
    await openIdeas({ goals: ['Have a picnic'] });
    expect(screen.getByRole('checkbox', { name: 'Have a picnic, On your card' })).toBeDisabled();
});

it('fills every empty square with a different goal', async () => {
    const getGoals = await openIdeas({ size: 5, goals: ['Have a picnic'] });
    await pressButton('Fill all 24 squares');
    expect(new Set(getGoals().map(({ text }) => text)).size).toBe(25);
});

it('undoes a fill and keeps the earlier goals', async () => {
    const getGoals = await openIdeas({ goals: ['Kept'] });
    await pressButton('Fill all 8 squares');
    await pressButton('Undo');
    expect(getGoals()).toMatchObject([{ text: 'Kept' }]);
});

it('shows the ideas of the chosen scale and category', async () => {
    await openIdeas({ goals: [] });
    await pressByRole('radio', 'Learning');
    await pressByRole('radio', 'Year');
    expect(screen.getByRole('checkbox', { name: /^Read 12 books/ })).toBeOnTheScreen();
    expect(screen.queryByText('Take a solo trip')).toBeNull();
});
