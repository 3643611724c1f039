import { useEffect } from 'react';

import { useAppStore } from '../../src/hooks/appContext';
import type { AppNavigation } from '../../src/navigation/types';
import { useAppNavigation } from '../../src/navigation/useAppNavigation';
import type { AppStore } from '../../src/state/appStore';
import { useDesktopShell } from '../desktopContext';
import { getSelectedDocument } from '../selectedCard';
import type { PopoverWindow } from '../shell/popoverWindow';
import { createFocusHistory, isActionSheetOpen, moveFocus } from './focus';
import { ARROW_DIRECTIONS, findSquareElement, focusAdjacentSquare, focusFirstSquare, getSquareId } from './squares';
import { scrollRowWithWheel } from './wheel';

/** react-native-web presses these with Enter only. */
const TOGGLE_SELECTOR = '[role="switch"], [role="radio"], [role="checkbox"], [role="tab"]';

function addInputListeners(store: AppStore, navigation: AppNavigation, popover: PopoverWindow): () => void {
    function editSquare(element: HTMLElement): void {
        const cardId = getSelectedDocument(store)?.card.id;
        if (cardId) navigation.navigate('SquareEditor', { cardId, squareId: getSquareId(element) });
    }

    /** Returns the action of a key press, or undefined to leave it to the focused control. */
    function findKeyAction({ key, code, shiftKey, target }: KeyboardEvent): (() => void) | undefined {
        if (key === 'Escape') return navigation.canGoBack() ? navigation.goBack : popover.close;
        // WebKitGTK reports no key value for Shift+Tab.
        if (code === 'Tab') return () => moveFocus(shiftKey ? -1 : 1);
        const square = findSquareElement(target);
        const direction = ARROW_DIRECTIONS[key];
        if (square && direction) return () => focusAdjacentSquare(square, direction);
        if (square) return key.toLowerCase() === 'e' ? () => editSquare(square) : undefined;
        if (direction && target === document.body && !navigation.canGoBack()) return focusFirstSquare;
        if (key === ' ' && target instanceof HTMLElement && target.matches(TOGGLE_SELECTOR))
            return () => target.click();
        return undefined;
    }

    function handleKeyDown(event: KeyboardEvent): void {
        if (event.isComposing || event.metaKey || event.ctrlKey || event.altKey || isActionSheetOpen()) return;
        const action = findKeyAction(event);
        if (!action) return;
        event.preventDefault();
        event.stopPropagation();
        action();
    }

    function handleContextMenu(event: MouseEvent): void {
        // Text fields keep the webview's Cut, Copy and Paste. Elsewhere its menu would offer Reload.
        if (event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement) {
            popover.expectPopup();
            return;
        }
        event.preventDefault();
        const square = findSquareElement(event.target);
        if (square) editSquare(square);
    }

    /** On macOS a Control-click is a right click, but arrives as the left button and would tick the square too. */
    function handlePointerDown(event: PointerEvent): void {
        if (event.ctrlKey) event.stopPropagation();
    }

    function handleClick({ target }: MouseEvent): void {
        if (target instanceof HTMLInputElement && target.type === 'date') popover.expectPopup();
    }

    const focusHistory = createFocusHistory();
    const abortController = new AbortController();
    // In the capture phase, because text inputs stop the propagation of key events.
    const options = { capture: true, signal: abortController.signal };
    window.addEventListener('keydown', handleKeyDown, options);
    window.addEventListener('contextmenu', handleContextMenu, options);
    window.addEventListener('click', handleClick, options);
    window.addEventListener('pointerdown', handlePointerDown, options);
    window.addEventListener('wheel', scrollRowWithWheel, { ...options, passive: false });
    window.addEventListener('focusin', focusHistory.record, options);
    const unsubscribe = navigation.addListener('state', focusHistory.restore);
    return () => {
        abortController.abort();
        unsubscribe();
    };
}

/** Adds the keyboard and mouse behaviour that the phone's screens lack. */
export function DesktopInput(): null {
    const store = useAppStore();
    const navigation = useAppNavigation();
    const { popover } = useDesktopShell();
    useEffect(() => addInputListeners(store, navigation, popover), [store, navigation, popover]);
    return null;
}
