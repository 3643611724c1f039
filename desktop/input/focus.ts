import { ACTION_SHEET_SELECTOR } from '../dom/labelActionSheets';

const FOCUSABLE_SELECTOR = 'a[href], button, input, textarea, select, [tabindex]';

/** Screens below the top one stay in the DOM, marked `aria-hidden`, and a sheet leaves them displayed. */
function isReachable(element: HTMLElement): boolean {
    return element.getClientRects().length > 0 && element.closest('[aria-hidden="true"]') === null;
}

/** The action sheet is mounted beside the app's root, and handles Tab and Escape itself. */
export function isActionSheetOpen(): boolean {
    return document.querySelector(ACTION_SHEET_SELECTOR) !== null;
}

/** Moves the focus by `offset` among the controls of the top screen, and wraps around. */
export function moveFocus(offset: 1 | -1): void {
    const elements = [...document.querySelectorAll<HTMLElement>(FOCUSABLE_SELECTOR)].filter(
        (element) => element.tabIndex >= 0 && !element.matches(':disabled') && isReachable(element),
    );
    const index = elements.findIndex((element) => element === document.activeElement);
    const entryIndex = offset === 1 ? 0 : -1;
    elements.at(index === -1 ? entryIndex : (index + offset) % elements.length)?.focus();
}

export interface FocusHistory {
    record(event: FocusEvent): void;
    /** Takes the focus off a covered screen, and returns it to the control that the top screen last focused. */
    restore(): void;
}

export function createFocusHistory(): FocusHistory {
    let elements: HTMLElement[] = [];
    return {
        record({ target }) {
            if (!(target instanceof HTMLElement)) return;
            elements = [...elements.filter((element) => element.isConnected && element !== target), target];
        },
        restore() {
            const element = elements.findLast(isReachable);
            if (element) element.focus({ preventScroll: true });
            else elements.at(-1)?.blur();
        },
    };
}
