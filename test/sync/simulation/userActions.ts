import { updateCard } from '../../../src/domain/card';
import { getGridCells } from '../../../src/domain/grid';
import { clearSquare, updateSquare } from '../../../src/domain/square';
import { GRID_SIZES } from '../../../src/domain/types';
import { JANUARY_DETAILS } from '../../buildDocument';
import { createTestId } from '../../fakes/FakeSystem';
import { createJpegBytes } from '../syncDevices';
import type { Random } from './Random';
import type { SimulatedDevice } from './SimulatedDevice';

/** Acts on the card `cardId` of a running device. */
type UserAction = (device: SimulatedDevice, cardId: string, random: Random) => void;

/** Favours the diagonal, so that devices often edit the same square, the centre and squares that a resize drops. */
function pickSquare(document, random) {
    const cells = getGridCells(document).filter((cell) => !cell.isFree);
    return random.pickItem(random.nextBoolean(70) ? cells.filter((cell) => cell.row === cell.column) : cells).square;
}

function createSquareAction(edit): UserAction {
    return ({ process }, cardId, random) =>
        process.cardActions.editDocument(cardId, (document, now) =>
            edit(document, pickSquare(document, random), now, random),
        );
}

const editText = createSquareAction((document, { id }, now, random) =>
    updateSquare(document, id, { text: `Goal ${random.nextInteger(1e6)}` }, now),
);
const toggleDone = createSquareAction((document, { id, done }, now) =>
    updateSquare(document, id, { done: !done }, now),
);
const clearText = createSquareAction((document, { id }, now) => clearSquare(document, id, now));

const swapSquares = createSquareAction((document, first, now, random) => {
    const second = pickSquare(document, random);
    const replacements = { [first.id]: second.id, [second.id]: first.id };
    return updateCard(document, { squareIds: document.card.squareIds.map((id) => replacements[id] ?? id) }, now);
});

const resizeCard: UserAction = ({ process }, cardId, random) => {
    const shape = { size: random.pickItem(GRID_SIZES), freeCentre: random.nextBoolean() };
    process.cardActions.updateDetails(cardId, { ...process.store.getDocument(cardId).card, ...shape });
};

const setPhoto: UserAction = ({ process, services }, cardId, random) => {
    const photoUri = `${createTestId()}.jpg`;
    services.backgroundPhotos.files.set(photoUri, createJpegBytes(random.nextInteger(256)));
    process.cardActions.updateStyle(cardId, { photoUri });
};

const deleteCard: UserAction = ({ process }, cardId) => process.cardActions.deleteCard(cardId);

export const createCard: UserAction = ({ process }, _cardId, random) => {
    process.cardActions.createCard({ ...JANUARY_DETAILS, size: random.pickItem(GRID_SIZES) });
};

/** An action appears as many times as its weight. */
export const USER_ACTIONS: UserAction[] = [
    ...Array(8).fill(editText),
    ...Array(6).fill(toggleDone),
    ...Array(3).fill(resizeCard),
    ...Array(2).fill(swapSquares),
    clearText,
    setPhoto,
    deleteCard,
    createCard,
];
