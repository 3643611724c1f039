import { fireEvent, screen } from '@testing-library/react-native';

import { buildDocument } from '../../../test/buildDocument';
import { chooseAction, getActionSheet, pressButton, pressByRole, renderApp, renderCard } from '../../../test/renderApp';

async function openNewCardForm() {
    const app = await renderApp();
    await pressButton('Make your first card');
    return app;
}

async function openEditForm(document) {
    const { store } = await renderCard(document);
    await pressButton('Card actions');
    await chooseAction('Edit card');
    return () => store.getDocument(document.card.id).card;
}

describe('a new card', () => {
    it('has a title from its period', async () => {
        await openNewCardForm();
        await pressByRole('radio', 'Year');
        await pressButton('Next year');
        expect(screen.getByLabelText('Title')).toHaveDisplayValue('My 2028');
    });

    it('keeps a typed title when the period changes', async () => {
        await openNewCardForm();
        fireEvent.changeText(screen.getByLabelText('Title'), 'Fresh start');
        await pressByRole('radio', 'Year');
        expect(screen.getByLabelText('Title')).toHaveDisplayValue('Fresh start');
    });

    it('offers the free centre only on 5x5', async () => {
        await openNewCardForm();
        expect(screen.queryByRole('switch', { name: /Free centre/ })).toBeNull();
        await pressByRole('radio', '5×5');
        expect(screen.getByRole('switch', { name: /Free centre/ })).toBeOnTheScreen();
    });

    it('refuses a title of 41 characters with a message', async () => {
        const { store } = await openNewCardForm();
        fireEvent.changeText(screen.getByLabelText('Title'), 'x'.repeat(41));
        await pressButton('Save');
        expect(screen.getByText('A title can have up to 40 characters')).toBeOnTheScreen();
        expect(store.state.getState().cards).toEqual([]);
    });

    it('asks before it discards an edit', async () => {
        await openNewCardForm();
        await pressByRole('radio', '4×4');
        await pressButton('Cancel');
        expect(getActionSheet().title).toBe('Discard your changes?');
    });

    it('opens the card after an edited form is saved', async () => {
        await openNewCardForm();
        await pressByRole('radio', '4×4');
        await pressButton('Save');
        expect(screen.getByText('0/16 done · 4 to bingo')).toBeOnTheScreen();
    });
});

describe('an existing card', () => {
    it('keeps the dates of a past period', async () => {
        const readCard = await openEditForm(buildDocument({ startDate: '2026-11-01', endDate: '2026-11-30' }));
        fireEvent.changeText(screen.getByLabelText('Title'), 'Renamed');
        await pressButton('Save');
        expect(readCard()).toMatchObject({ title: 'Renamed', startDate: '2026-11-01', endDate: '2026-11-30' });
    });

    it.each([
        ['Remove and save', 3],
        ['Cancel', 4],
    ])('asks before shrinking drops goals, and after "%s" has size %i', async (choice, expectedSize) => {
        const readCard = await openEditForm(buildDocument({ size: 4 }));
        await pressByRole('radio', '3×3');
        await pressButton('Save');
        await chooseAction(choice);
        expect(readCard().size).toBe(expectedSize);
    });

    it('shrinks without asking when no goal is dropped', async () => {
        const readCard = await openEditForm(buildDocument({ size: 4, goals: ['Swim'] }));
        await pressByRole('radio', '3×3');
        await pressButton('Save');
        expect(readCard().size).toBe(3);
    });

    it('asks before the free centre covers a goal', async () => {
        await openEditForm(buildDocument({ size: 5 }));
        await pressByRole('switch', /Free centre/);
        await pressButton('Save');
        expect(getActionSheet().message).toBe('The new grid has no room for “Goal 13”.');
    });
});
