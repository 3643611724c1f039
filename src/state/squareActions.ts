import { shuffleSquares, swapSquares } from '../domain/arrangement';
import { updateCard } from '../domain/card';
import { getGridCells, getSquare } from '../domain/grid';
import { getNewLines, getProgress } from '../domain/progress';
import { hasErrors } from '../domain/record';
import {
    clearSquare,
    getSquareContent,
    getSquareProgress,
    type SquareChanges,
    updateSquare,
    validateSquare,
} from '../domain/square';
import { isLive } from '../domain/tombstone';
import type { CardDocument } from '../domain/types';
import { translate } from '../i18n/translate';
import type { Celebration } from './appState';
import type { ActionResult, DocumentEdit } from './cardActions';
import type { ControllerContext } from './controllerContext';

export interface SquareActions {
    /** Ticks or unticks a square that has a goal. Unticking offers Undo. */
    toggleSquare(cardId: string, squareId: string): ActionResult;
    /** Applies only the fields in `changes`, so that other fields keep what a sync has brought meanwhile. */
    saveSquare(cardId: string, squareId: string, changes: SquareChanges): ActionResult;
    /** Offers Undo. */
    clearSquare(cardId: string, squareId: string): ActionResult;
    swapSquares(cardId: string, firstIndex: number, secondIndex: number): ActionResult;
    /** Offers Undo. */
    shuffleSquares(cardId: string): ActionResult;
    /** Does nothing when a later celebration has replaced `celebration`. */
    dismissCelebration(celebration: Celebration): void;
}

export function createSquareActions({ store, cardActions, services }: ControllerContext): SquareActions {
    const { editDocument } = cardActions;

    function offerUndo(cardId: string, message: string, undoEdit: DocumentEdit): void {
        const onPress = (): void => void editDocument(cardId, undoEdit);
        store.showToast({ message, action: { label: translate('common.undo'), onPress } });
    }

    /** Applies `edit`, then passes the documents from before and after it to `onChanged` if they differ. */
    function editAndReport(
        cardId: string,
        edit: DocumentEdit,
        onChanged: (previous: CardDocument, next: CardDocument) => void,
    ): ActionResult {
        const previous = store.getDocument(cardId);
        const result = editDocument(cardId, edit);
        const next = store.getDocument(cardId);
        if (previous && next && previous !== next) onChanged(previous, next);
        return result;
    }

    function celebrateNewLines(previous: CardDocument, next: CardDocument): void {
        const progress = getProgress(next);
        const newLines = getNewLines(getProgress(previous), progress);
        if (newLines.length === 0) return;
        store.state.setState({ celebration: { cardId: next.card.id, newLines, isBlackout: progress.isBlackout } });
    }

    function dismissCelebration(celebration: Celebration): void {
        if (store.state.getState().celebration === celebration) store.state.setState({ celebration: null });
    }

    function saveSquare(cardId: string, squareId: string, changes: SquareChanges): ActionResult {
        const document = store.getDocument(cardId);
        const cell = isLive(document) && getGridCells(document).find(({ square }) => square.id === squareId);
        if (!cell || cell.isFree) return 'notFound';
        if (hasErrors(validateSquare({ ...cell.square, ...changes }))) return 'invalid';

        const edit: DocumentEdit = (current, now) => updateSquare(current, squareId, changes, now);
        return editAndReport(cardId, edit, (previous, next) => {
            const { done } = getSquare(next, squareId);
            if (done && !cell.isDone) {
                services.haptics.playTick();
                store.dismissToast();
                celebrateNewLines(previous, next);
            }
            if (!done && cell.isDone) {
                store.state.setState({ celebration: null });
                const progress = getSquareProgress(cell.square);
                offerUndo(cardId, translate('card.toasts.unticked'), (current, now) =>
                    updateSquare(current, squareId, progress, now),
                );
            }
        });
    }

    return {
        saveSquare,
        dismissCelebration,
        toggleSquare(cardId, squareId) {
            const square = store.getDocument(cardId)?.squares.find(({ id }) => id === squareId);
            return square ? saveSquare(cardId, squareId, { done: !square.done }) : 'notFound';
        },
        clearSquare(cardId, squareId) {
            const edit: DocumentEdit = (document, now) => clearSquare(document, squareId, now);
            return editAndReport(cardId, edit, (previous) => {
                const square = getSquare(previous, squareId);
                const values = { ...getSquareContent(square), ...getSquareProgress(square) };
                offerUndo(cardId, translate('card.toasts.cleared'), (document, now) => {
                    const isStillEmpty = getGridCells(document).some(
                        (cell) => cell.square.id === squareId && cell.isEmpty,
                    );
                    return isStillEmpty ? updateSquare(document, squareId, values, now) : document;
                });
            });
        },
        swapSquares(cardId, firstIndex, secondIndex) {
            const edit: DocumentEdit = (document, now) => swapSquares(document, firstIndex, secondIndex, now);
            return editAndReport(cardId, edit, () => {
                services.haptics.playTick();
                store.dismissToast();
            });
        },
        shuffleSquares(cardId) {
            const edit: DocumentEdit = (document, now) => shuffleSquares(document, Math.random, now);
            return editAndReport(cardId, edit, ({ card: { squareIds } }, next) => {
                offerUndo(cardId, translate('card.toasts.shuffled'), (document, now) =>
                    document.card === next.card ? updateCard(document, { squareIds }, now) : document,
                );
            });
        },
    };
}
