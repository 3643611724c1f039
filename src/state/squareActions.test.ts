import { buildDocument, getSquareAt } from '../../test/buildDocument';
import { createTestStore } from '../../test/createTestStore';
import { TEST_TIME } from '../../test/fakes/FakeSystem';

function openCard(options) {
    const document = buildDocument(options);
    const cardId = document.card.id;
    const { store, services } = createTestStore([document]);
    services.system.time += 60_000;
    const readSquare = (index) => getSquareAt(store.getDocument(cardId), index);
    return {
        store,
        services,
        cardId,
        readSquare,
        toggleSquare: (index) => store.squareActions.toggleSquare(cardId, readSquare(index).id),
        clearSquare: (index) => store.squareActions.clearSquare(cardId, readSquare(index).id),
        pressUndo: () => store.state.getState().toast.action.onPress(),
        getCelebration: () => store.state.getState().celebration,
    };
}

describe('toggleSquare', () => {
    it('refuses an empty square', () => {
        expect(openCard({ goals: [] }).toggleSquare(0)).toBe('invalid');
    });

    it('refuses the free centre', () => {
        expect(openCard({ size: 5, freeCentre: true }).toggleSquare(12)).toBe('notFound');
    });

    it('plays the tick haptic', () => {
        const { services, toggleSquare } = openCard();
        toggleSquare(0);
        expect(services.haptics.playedEffects).toEqual(['tick']);
    });
});

describe('Undo', () => {
    it('restores the original doneAt after an untick', () => {
        const { toggleSquare, pressUndo, readSquare } = openCard({ doneIndexes: [0] });
        toggleSquare(0);
        pressUndo();
        expect(readSquare(0)).toMatchObject({ done: true, doneAt: TEST_TIME });
    });

    it('restores a cleared square with its original doneAt', () => {
        const { clearSquare, pressUndo, readSquare } = openCard({ doneIndexes: [0] });
        clearSquare(0);
        pressUndo();
        expect(readSquare(0)).toMatchObject({ text: 'Goal 1', done: true, doneAt: TEST_TIME });
    });

    it('does not overwrite a goal written since the square was cleared', () => {
        const { store, cardId, clearSquare, pressUndo, readSquare } = openCard();
        clearSquare(0);
        store.squareActions.saveSquare(cardId, readSquare(0).id, { text: 'Swim' });
        pressUndo();
        expect(readSquare(0).text).toBe('Swim');
    });

    it('restores the order after a shuffle', () => {
        const { store, cardId, pressUndo } = openCard();
        const { squareIds } = store.getDocument(cardId).card;
        store.squareActions.shuffleSquares(cardId);
        pressUndo();
        expect(store.getDocument(cardId).card.squareIds).toEqual(squareIds);
    });
});

describe('the celebration', () => {
    it('is a blackout for the tick that fills the card', () => {
        const { toggleSquare, getCelebration } = openCard({ doneIndexes: [0, 1, 2, 3, 4, 5, 6, 7] });
        toggleSquare(8);
        expect(getCelebration()).toMatchObject({ isBlackout: true });
    });

    it('does not follow a tick that completes no further line', () => {
        const { toggleSquare, getCelebration } = openCard({ doneIndexes: [0, 1, 2] });
        toggleSquare(3);
        expect(getCelebration()).toBeNull();
    });

    it('does not follow an Undo that completes a line again', () => {
        const { toggleSquare, pressUndo, getCelebration } = openCard({ doneIndexes: [0, 1, 2] });
        toggleSquare(2);
        pressUndo();
        expect(getCelebration()).toBeNull();
    });

    it('does not follow a swap that completes a line', () => {
        const { store, cardId, getCelebration } = openCard({ doneIndexes: [0, 1, 5] });
        store.squareActions.swapSquares(cardId, 2, 5);
        expect(getCelebration()).toBeNull();
    });

    it('does not follow a resize that completes a line', () => {
        const { store, cardId, getCelebration } = openCard({ size: 4, doneIndexes: [0, 1, 2] });
        store.cardActions.updateDetails(cardId, { ...store.getDocument(cardId).card, size: 3 });
        expect(getCelebration()).toBeNull();
    });
});
