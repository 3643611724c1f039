import { getGridCells } from '../../src/domain/grid';
import { getNextPeriod } from '../../src/domain/nextPeriod';
import { getPeriodContaining } from '../../src/domain/period';
import { THEMES } from '../../src/domain/themes';
import { GRID_SIZES } from '../../src/domain/types';
import type { AppStore } from '../../src/state/appStore';
import type { FakeServices } from '../fakes/createFakeServices';

const MAX_CARD_COUNT = 5;
const HOUR_MS = 3_600_000;
const GOALS = [
    'Run a 10K',
    'Read 12 books',
    '每天读书三十分钟',
    '<b>Tom & "Jo"</b>',
    '👨‍👩‍👧 trip',
    'W'.repeat(60),
    'W'.repeat(61),
    '',
];

export interface ActionContext {
    store: AppStore;
    services: FakeServices;
    pick<Item>(items: readonly Item[]): Item;
}

function pickDetails({ store, pick }: ActionContext) {
    const period = getPeriodContaining(pick(['day', 'month', 'year']), store.state.getState().today);
    return { ...period, title: pick(GOALS), size: pick(GRID_SIZES), freeCentre: pick([true, false]) };
}

/** Wraps an action that needs a card and one of its cells. */
function onCell(action) {
    return (context: ActionContext) => {
        const card = context.pick(context.store.state.getState().cards);
        if (card) return action(context, card, context.pick(getGridCells(context.store.getDocument(card.id))));
    };
}

/** Each entry is a relative weight and an action that a user or the device can take, valid or not. */
const WEIGHTED_ACTIONS: [number, (context: ActionContext) => unknown][] = [
    [
        4,
        (context) =>
            context.store.state.getState().cards.length < MAX_CARD_COUNT &&
            context.store.cardActions.createCard(pickDetails(context)),
    ],
    [30, onCell(({ store }, card, cell) => store.squareActions.toggleSquare(card.id, cell.square.id))],
    [
        15,
        onCell(({ store, pick }, card, cell) =>
            store.squareActions.saveSquare(card.id, cell.square.id, {
                text: pick(GOALS),
                target: pick([null, 1, 12]),
                count: pick([0, 12, -1]),
                isPrivate: pick([true, false]),
            }),
        ),
    ],
    [4, onCell(({ store }, card, cell) => store.squareActions.clearSquare(card.id, cell.square.id))],
    [3, onCell(({ store }, card, cell) => store.squareActions.swapSquares(card.id, cell.index, 0))],
    [1, onCell(({ store }, card) => store.squareActions.shuffleSquares(card.id))],
    [
        3,
        onCell(({ store }, card) =>
            store.goals.addGoalsWithUndo(
                card.id,
                GOALS.slice(0, 5).map((text) => ({ text })),
            ),
        ),
    ],
    [4, onCell((context, card) => context.store.cardActions.updateDetails(card.id, pickDetails(context)))],
    [2, onCell(({ store, pick }, card) => store.cardActions.updateStyle(card.id, { themeId: pick(THEMES).id }))],
    [1, onCell(({ store }, card) => store.cardActions.deleteCard(card.id))],
    [
        1,
        onCell(({ store, pick }, card) => {
            const { cards, today } = store.state.getState();
            const options = {
                title: card.title,
                period: getNextPeriod(card, today),
                carryOver: pick(['all', 'unfinished']),
            };
            return cards.length < MAX_CARD_COUNT && store.goals.startNextPeriod(card.id, options);
        }),
    ],
    [1, onCell(({ store }, card) => store.widgets.setWidgetCard(card.id))],
    [6, ({ store }) => store.state.getState().toast?.action?.onPress()],
    [1, ({ services, pick }) => services.billing.setPlan(pick(['lifetime', 'lifetime', 'expired']))],
    [
        3,
        ({ services, pick }) => {
            services.system.time += pick([-2, 1, 30, 24 * 12]) * HOUR_MS;
            services.system.setForeground(true);
        },
    ],
];

export const ACTIONS = WEIGHTED_ACTIONS.flatMap(([weight, action]) => new Array(weight).fill(action));
