import { SQUARE_VIEW_ID_PREFIX } from '../../src/components/grid/SquareButton';

const SQUARE_SELECTOR = `[id^="${SQUARE_VIEW_ID_PREFIX}"]`;

export const ARROW_DIRECTIONS: Partial<Record<string, { x: number; y: number }>> = {
    ArrowLeft: { x: -1, y: 0 },
    ArrowRight: { x: 1, y: 0 },
    ArrowUp: { x: 0, y: -1 },
    ArrowDown: { x: 0, y: 1 },
};

export function findSquareElement(target: EventTarget | null): HTMLElement | null {
    return target instanceof Element ? target.closest<HTMLElement>(SQUARE_SELECTOR) : null;
}

export function getSquareId(element: HTMLElement): string {
    return element.id.slice(SQUARE_VIEW_ID_PREFIX.length);
}

export function focusFirstSquare(): void {
    document.querySelector<HTMLElement>(SQUARE_SELECTOR)?.focus();
}

/** Focuses the next square of the same row or column. The free centre is not a control, so it is skipped. */
export function focusAdjacentSquare(element: HTMLElement, direction: { x: number; y: number }): void {
    const squares = [...document.querySelectorAll<HTMLElement>(SQUARE_SELECTOR)].filter((square) =>
        direction.x === 0 ? square.offsetLeft === element.offsetLeft : square.offsetTop === element.offsetTop,
    );
    squares[squares.indexOf(element) + direction.x + direction.y]?.focus();
}
