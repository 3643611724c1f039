import { isAllowed } from '../../domain/access';
import {
    applyAssignedGoals,
    isValidGoal,
    type NewGoal,
    type AssignedGoal,
    assignGoals,
    removeAssignedGoals,
} from '../../domain/addGoals';
import { getFirstOrder, validateCardDetails } from '../../domain/card';
import { createNextDocument, type NextCardOptions } from '../../domain/nextPeriod';
import { hasErrors } from '../../domain/record';
import { isLive } from '../../domain/tombstone';
import { translate } from '../../i18n/translate';
import type { ActionResult } from '../cardActions';
import type { ControllerContext } from '../controllerContext';

export type AddGoalsResult = { status: ActionResult; assignedGoals: AssignedGoal[] };

export type NextPeriodResult = { status: 'applied'; cardId: string } | { status: Exclude<ActionResult, 'applied'> };

export interface GoalController {
    /** Fills the empty squares in order and never overwrites one. Adds nothing if any goal is invalid. */
    addGoals(cardId: string, goals: readonly NewGoal[]): AddGoalsResult;
    /** Reverts `addGoals`, except for the squares that have changed since. */
    removeGoals(cardId: string, assignedGoals: readonly AssignedGoal[]): void;
    /** Adds the goals and shows a toast with Undo. */
    addGoalsWithUndo(cardId: string, goals: readonly NewGoal[]): ActionResult;
    /** Creates the card that follows `cardId`. When the plan allows no further card, it replaces `cardId`. */
    startNextPeriod(cardId: string, options: NextCardOptions): NextPeriodResult;
}

export function createGoalController({ services, store, cardActions }: ControllerContext): GoalController {
    const { system } = services;

    function addGoals(cardId: string, goals: readonly NewGoal[]): AddGoalsResult {
        if (!goals.every(isValidGoal)) return { status: 'invalid', assignedGoals: [] };
        let assignedGoals: AssignedGoal[] = [];
        const status = cardActions.editDocument(cardId, (document, now) => {
            assignedGoals = assignGoals(document, goals);
            return applyAssignedGoals(document, assignedGoals, now);
        });
        return { status, assignedGoals };
    }

    function removeGoals(cardId: string, assignedGoals: readonly AssignedGoal[]): void {
        cardActions.editDocument(cardId, (document, now) => removeAssignedGoals(document, assignedGoals, now));
    }

    function addGoalsWithUndo(cardId: string, goals: readonly NewGoal[]): ActionResult {
        const { status, assignedGoals } = addGoals(cardId, goals);
        if (assignedGoals.length > 0) {
            store.showToast({
                message: translate('goals.added', { count: assignedGoals.length }),
                action: { label: translate('common.undo'), onPress: () => removeGoals(cardId, assignedGoals) },
            });
        }
        return status;
    }

    function startNextPeriod(cardId: string, options: NextCardOptions): NextPeriodResult {
        const previous = store.getDocument(cardId);
        if (!isLive(previous)) return { status: 'notFound' };
        const state = store.state.getState();
        if (!isAllowed({ type: 'editCard', cardId }, state)) return { status: 'needsPro' };

        const document = createNextDocument(previous, options, {
            order: getFirstOrder(state.cards),
            now: system.getTime(),
            createId: system.createId,
        });
        if (hasErrors(validateCardDetails(document.card))) return { status: 'invalid' };

        const replacesPrevious = !isAllowed({ type: 'createCard' }, state);
        // The old card is deleted only once the new one is stored, so a failed write cannot lose both.
        void store.saveDocuments([document]).then((isStored) => {
            if (isStored && replacesPrevious) cardActions.deleteCard(cardId);
        });
        if (state.settings.widgetCardId === cardId) void store.updateSettings({ widgetCardId: document.card.id });
        return { status: 'applied', cardId: document.card.id };
    }

    return { addGoals, removeGoals, addGoalsWithUndo, startNextPeriod };
}
