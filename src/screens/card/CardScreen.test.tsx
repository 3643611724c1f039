import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildDocument } from '../../../test/buildDocument';
import { advanceTime, chooseAction, pressButton, pressByRole, renderCard } from '../../../test/renderApp';
import { BANNER_DURATION_MS, LINE_DURATION_MS } from '../../animations/durations';
import * as squareShapes from '../../scene/squareShapes';

async function performGesture(testId) {
    act(() =>
        fireGestureHandler(getByGestureTestId(testId), [
            { state: State.BEGAN },
            { state: State.ACTIVE },
            { state: State.END },
        ]),
    );
    await advanceTime(0);
}

describe('gestures', () => {
    it('marks a square done on a tap', async () => {
        await renderCard(buildDocument());
        await performGesture('tap-4');
        expect(screen.getByRole('checkbox', { name: /Goal 5/ })).toBeChecked();
    });

    it('opens the editor on a long press', async () => {
        await renderCard(buildDocument());
        await performGesture('long-press-4');
        expect(screen.getByLabelText('Goal')).toHaveDisplayValue('Goal 5');
    });
});

describe('rendering after a tick', () => {
    async function getRenderedGoalsAfterTick(doneIndexes) {
        await renderCard(buildDocument({ doneIndexes }));
        const buildContent = jest.spyOn(squareShapes, 'buildSquareContent');
        await pressByRole('checkbox', /Goal 3/);
        const screenCalls = buildContent.mock.calls.filter(([, , , options]) => !options.isImage);
        buildContent.mockRestore();
        return [...new Set(screenCalls.map(([, , cell]) => cell.square.text))];
    }

    it('renders only the ticked square', async () => {
        expect(await getRenderedGoalsAfterTick([4])).toEqual(['Goal 3']);
    });

    it('renders only the squares of a line that completes', async () => {
        expect(await getRenderedGoalsAfterTick([0, 1, 4])).toEqual(['Goal 1', 'Goal 2', 'Goal 3']);
    });
});

describe('the banner', () => {
    async function completeTopRow() {
        const app = await renderCard(buildDocument({ doneIndexes: [0, 1] }));
        await pressByRole('checkbox', /Goal 3/);
        return app;
    }

    it('plays the success haptic once the line is drawn', async () => {
        const { services } = await completeTopRow();
        await advanceTime(LINE_DURATION_MS);
        expect(services.haptics.playedEffects).toEqual(['tick', 'success']);
    });

    it('is announced to screen readers', async () => {
        await completeTopRow();
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('BINGO. Top row complete');
    });

    it('leaves by itself', async () => {
        await completeTopRow();
        await advanceTime(BANNER_DURATION_MS);
        expect(screen.queryByText('BINGO')).toBeNull();
    });

    it('does not show again when the card is reopened', async () => {
        await completeTopRow();
        await pressButton('Back');
        await pressButton(/^January reset/);
        expect(screen.queryByText('BINGO')).toBeNull();
    });
});

it('shows Blackout on a full card', async () => {
    await renderCard(buildDocument({ doneIndexes: [0, 1, 2, 3, 4, 5, 6, 7, 8] }));
    expect(screen.getByText('9/9 · Blackout')).toBeOnTheScreen();
});

it('ticks a square again on Undo', async () => {
    await renderCard(buildDocument({ doneIndexes: [0] }));
    await pressByRole('checkbox', /Goal 1/);
    await pressButton('Undo');
    expect(screen.getByRole('checkbox', { name: /Goal 1/ })).toBeChecked();
});

it('keeps an ended card editable', async () => {
    await renderCard(buildDocument({ startDate: '2026-12-01', endDate: '2026-12-31' }));
    await pressByRole('checkbox', /Goal 1/);
    expect(screen.getByRole('checkbox', { name: /Goal 1/ })).toBeChecked();
});

it('shows the tick in the list after going back', async () => {
    await renderCard(buildDocument());
    await pressByRole('checkbox', /Goal 1/);
    await pressButton('Back');
    expect(screen.getByRole('button', { name: /^January reset, .*1\/9/ })).toBeOnTheScreen();
});

describe('deleting', () => {
    async function confirmDeletion(label) {
        const app = await renderCard(buildDocument());
        await pressButton('Card actions');
        await chooseAction('Delete card');
        await chooseAction(label);
        return app;
    }

    it('returns to the empty list after the confirmation', async () => {
        await confirmDeletion('Delete');
        expect(screen.getByRole('button', { name: 'Make your first card' })).toBeOnTheScreen();
    });

    it('keeps the card when the confirmation is cancelled', async () => {
        const { store } = await confirmDeletion('Cancel');
        expect(store.state.getState().cards).toHaveLength(1);
    });
});

describe('a failed save', () => {
    async function tickWithFullStorage() {
        const app = await renderCard(buildDocument());
        app.services.userStorage.writeError = new Error('ENOSPC');
        await pressByRole('checkbox', /Goal 1/);
        return app;
    }

    it('is shown', async () => {
        await tickWithFullStorage();
        expect(screen.getByText('Your latest changes aren’t saved yet')).toBeOnTheScreen();
    });

    it('is no longer shown after a retry succeeds', async () => {
        const { services } = await tickWithFullStorage();
        services.userStorage.writeError = null;
        await pressButton('Try again');
        expect(screen.queryByText('Your latest changes aren’t saved yet')).toBeNull();
    });
});
