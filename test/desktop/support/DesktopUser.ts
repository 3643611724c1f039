import assert from 'node:assert/strict';

import type { DesktopApp } from './DesktopApp';
import { waitUntil } from './waitUntil';

const POPOVER_TITLE = '^Daubly$';

/** Defines `findControl(name)`: the control of the top screen whose accessible name starts with the words `name`. */
const FIND_CONTROL = `
    const hasName = (element, name) => {
        const label = element.getAttribute('aria-label') ?? element.textContent;
        return label.startsWith(name) && !/[a-z]/.test(label.charAt(name.length));
    };
    const findControl = (name) => {
        const control = [...document.querySelectorAll('[aria-label], [role=button], [role=radio]')].findLast(
            (element) =>
                hasName(element, name) &&
                element.matches('[tabindex], button, input, textarea') &&
                element.getClientRects().length > 0 &&
                !element.closest('[aria-hidden=true]'),
        );
        if (!control) throw new Error('No control is named ' + name);
        return control;
    };`;

/** Resolves to the centre of a control once it has stopped moving and nothing covers it. */
const LOCATE_CONTROL = `${FIND_CONTROL}
    const control = findControl(arguments[0]);
    control.scrollIntoView({ block: 'nearest' });
    const getCenter = () => {
        const { x, y, width, height } = control.getBoundingClientRect();
        return [Math.round(x + width / 2), Math.round(y + height / 2)];
    };
    const previousCenter = getCenter();
    const waitForFrame = () => new Promise(requestAnimationFrame);
    return waitForFrame().then(waitForFrame).then(waitForFrame).then(() => {
        const center = getCenter();
        const isReady = String(center) === String(previousCenter) && control.contains(document.elementFromPoint(...center));
        if (!isReady) throw new Error(arguments[0] + ' is moving or covered');
        return center;
    });`;

/** Reads the page through WebDriver, and sends real X11 mouse and key events. */
export class DesktopUser {
    constructor(private readonly app: DesktopApp) {}

    /** Returns the ids of the app's visible windows whose titles match, ignoring case. */
    findWindows(titlePattern = POPOVER_TITLE) {
        const filters = ['--all', '--onlyvisible', '--pid', String(this.app.processId), '--name', titlePattern];
        try {
            return this.app.runProgram('xdotool', 'search', ...filters).split('\n');
        } catch (error) {
            if (error.status === 1) return [];
            throw error;
        }
    }

    waitForFocusedWindow(titlePattern = POPOVER_TITLE) {
        return waitUntil(() => {
            const windowId = this.app.runProgram('xdotool', 'getactivewindow');
            if (!this.findWindows(titlePattern).includes(windowId))
                throw new Error(`No focused window matches ${titlePattern}`);
            return windowId;
        });
    }

    async click(name: string, button: 'left' | 'right' = 'left') {
        const windowId = await this.waitForFocusedWindow();
        const [x, y] = await waitUntil(() => this.app.session.executeScript(LOCATE_CONTROL, name));
        const buttonNumber = button === 'left' ? '1' : '3';
        this.app.runProgram('xdotool', 'mousemove', '--window', windowId, `${x}`, `${y}`, 'click', buttonNumber);
    }

    pressKeys(...keys: string[]) {
        this.app.runProgram('xdotool', 'key', '--delay', '80', ...keys);
    }

    /** Presses Tab until the control has the focus. */
    async tabTo(name: string) {
        await this.waitForControl(name);
        await waitUntil(async () => {
            const focusedName = await this.getFocusedName();
            if (focusedName.startsWith(name)) return;
            this.pressKeys('Tab');
            await waitUntil(async () => assert.notEqual(await this.getFocusedName(), focusedName));
            throw new Error(`Tab does not reach ${name}`);
        });
    }

    typeText(text: string) {
        this.app.runProgram('xdotool', 'type', '--delay', '30', '--', text);
    }

    /** Enters `filePath` in the GTK file dialog whose title matches. */
    async choosePath(titlePattern: string, filePath: string) {
        await this.waitForFocusedWindow(titlePattern);
        // The dialog's loading and its completion can alter the typed text, so it is read back through the selection.
        await waitUntil(() => {
            this.pressKeys('ctrl+l', 'ctrl+a');
            this.typeText(filePath);
            this.pressKeys('ctrl+a');
            assert.equal(this.app.runProgram('xclip', '-out', '-selection', 'primary').replace(/\/$/, ''), filePath);
        });
        await waitUntil(() => {
            if (this.findWindows(titlePattern).length === 0) return;
            this.pressKeys('Return');
            throw new Error(`The dialog ${titlePattern} is still open`);
        });
    }

    getText(): Promise<string> {
        return this.app.session.executeScript('return document.body.innerText');
    }

    async waitForText(text: string) {
        await waitUntil(async () => {
            const pageText = await this.getText();
            if (!pageText.includes(text)) throw new Error(`Expected "${text}" in:\n${pageText}`);
        });
    }

    async waitForControl(name: string) {
        await waitUntil(() => this.app.session.executeScript(`${FIND_CONTROL} findControl(arguments[0]);`, name));
    }

    async waitForFocus(name: string) {
        await waitUntil(async () => assert.equal((await this.getFocusedName()).slice(0, name.length), name));
    }

    private getFocusedName(): Promise<string> {
        return this.app.session.executeScript("return document.activeElement.getAttribute('aria-label') ?? ''");
    }
}
