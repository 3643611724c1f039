import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildDocument, getSquareAt } from '../../../test/buildDocument';
import { advanceTime, chooseAction, pressButton, pressByRole, renderCard } from '../../../test/renderApp';
import { updateSquare } from '../../domain/square';

async function openEditor(options = {}) {
    const document = buildDocument(options);
    const { store, services } = await renderCard(document);
    fireEvent(screen.getByLabelText(/^Row 1, column 1:/), 'accessibilityAction', {
        nativeEvent: { actionName: 'edit' },
    });
    await advanceTime(0);
    const readDocument = () => store.getDocument(document.card.id);
    return {
        readSquare: (index = 0) => getSquareAt(readDocument(), index),
        applyRemoteChange: (changes) =>
            act(() =>
                store.saveDocuments([
                    updateSquare(readDocument(), getSquareAt(document, 0).id, changes, services.system.time),
                ]),
            ),
    };
}

const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function submitGoal(text) {
    typeText('Goal', text);
    fireEvent(screen.getByLabelText('Goal'), 'submitEditing', { nativeEvent: { text } });
    await advanceTime(0);
}

describe('saving', () => {
    it('stores the trimmed goal and note', async () => {
        const { readSquare } = await openEditor({ goals: [] });
        typeText('Goal', '  Run a  10K ');
        typeText('Note', 'In May\n');
        await pressButton('Save');
        expect(readSquare()).toMatchObject({ text: 'Run a 10K', note: 'In May' });
    });

    it('stores 59 letters and a family emoji intact', async () => {
        const { readSquare } = await openEditor();
        const text = `${'a'.repeat(59)}👨‍👩‍👧`;
        typeText('Goal', text);
        await pressButton('Save');
        expect(readSquare().text).toBe(text);
    });

    it.each([
        ['Goal', ' ', 'Write a goal first'],
        ['Goal', 'x'.repeat(61), 'A goal can have up to 60 characters'],
        ['Note', 'x'.repeat(201), 'A note can have up to 200 characters'],
    ])('refuses an invalid %s (%#) with a message', async (label, text, message) => {
        const { readSquare } = await openEditor();
        typeText(label, text);
        await pressButton('Save');
        expect(screen.getByRole('alert')).toHaveTextContent(message);
        expect(readSquare()).toMatchObject({ text: 'Goal 1', note: '' });
    });

    it('shows BINGO when marking done completes a line', async () => {
        await openEditor({ doneIndexes: [1, 2] });
        await pressByRole('switch', 'Done');
        await pressButton('Save');
        expect(screen.getByText('BINGO')).toBeOnTheScreen();
    });

    it('stores the private switch', async () => {
        const { readSquare } = await openEditor();
        await pressByRole('switch', /^Private/);
        await pressButton('Save');
        expect(readSquare().isPrivate).toBe(true);
    });
});

describe('the Next key', () => {
    it('saves and moves to the next empty square', async () => {
        const { readSquare } = await openEditor({ goals: ['', 'Taken'] });
        await submitGoal('First');
        await submitGoal('Second');
        expect([0, 1, 2].map((index) => readSquare(index).text)).toEqual(['First', 'Taken', 'Second']);
    });

    it('saves an autocorrection that arrives with the key press', async () => {
        const { readSquare } = await openEditor({ goals: [] });
        typeText('Goal', 'Visit Lisbin');
        fireEvent(screen.getByLabelText('Goal'), 'submitEditing', { nativeEvent: { text: 'Visit Lisbon' } });
        await advanceTime(0);
        expect(readSquare().text).toBe('Visit Lisbon');
    });

    it('announces the next square', async () => {
        await openEditor({ goals: [] });
        await submitGoal('First');
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Row 1, column 2');
    });

    it('skips a square that is left empty', async () => {
        await openEditor({ goals: [] });
        await submitGoal('');
        expect(screen.getByText('Row 1, column 2')).toBeOnTheScreen();
    });

    it('closes the sheet after the last empty square', async () => {
        await openEditor({ goals: ['', ...'bcdefghi'] });
        await submitGoal('Last');
        expect(screen.queryByLabelText('Goal')).toBeNull();
    });
});

describe('the counter', () => {
    async function openCounter() {
        const editor = await openEditor({ goals: ['Read 12 books'] });
        await pressByRole('switch', /^Counter/);
        return editor;
    }

    it('takes its target from the goal', async () => {
        await openCounter();
        expect(screen.getByLabelText('Target')).toHaveDisplayValue('12');
    });

    it('shows on the square', async () => {
        await openCounter();
        typeText('So far', '5');
        await pressButton('Save');
        expect(screen.getByRole('checkbox', { name: /Read 12 books, 5 of 12$/ })).not.toBeChecked();
    });

    it('marks the square done when a step reaches the target', async () => {
        const { readSquare } = await openCounter();
        typeText('So far', '11');
        await pressButton('Add one');
        await pressButton('Save');
        expect(readSquare()).toMatchObject({ count: 12, done: true });
    });

    it('refuses a target that is not a whole number', async () => {
        await openCounter();
        typeText('Target', '2.5');
        expect(screen.getByRole('alert')).toHaveTextContent(/target must be a whole number/);
    });
});

describe('a change that arrives while typing', () => {
    it('does not replace the typed text', async () => {
        const { applyRemoteChange } = await openEditor();
        typeText('Goal', 'Typed here');
        await applyRemoteChange({ text: 'Typed elsewhere' });
        expect(screen.getByLabelText('Goal')).toHaveDisplayValue('Typed here');
    });

    it('survives the save when it is in another field', async () => {
        const { applyRemoteChange, readSquare } = await openEditor();
        typeText('Goal', 'Typed here');
        await applyRemoteChange({ done: true });
        await pressButton('Save');
        expect(readSquare()).toMatchObject({ text: 'Typed here', done: true });
    });
});

it('keeps the typed text when the user chooses to keep editing', async () => {
    await openEditor();
    typeText('Goal', 'Unsaved');
    await pressButton('Close');
    await chooseAction('Keep editing');
    expect(screen.getByLabelText('Goal')).toHaveDisplayValue('Unsaved');
});

it('empties the square on Clear square', async () => {
    await openEditor();
    await pressButton('Clear square');
    expect(screen.getByRole('button', { name: 'Row 1, column 1: empty' })).toBeOnTheScreen();
});
