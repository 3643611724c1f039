import { getSquareAt } from '../buildDocument';
import { buildCurrentDocument, launchDesktop } from './support/launchDesktop';
import { waitUntil } from './support/waitUntil';

describe('the popover', () => {
    it('keeps a tick when the process is killed and started again', async () => {
        const document = buildCurrentDocument();
        const { app, user } = await launchDesktop(document);
        await user.click('Row 1, column 1');
        await waitUntil(() => expect(getSquareAt(app.readDocument(document.card.id), 0).done).toBe(true));

        await app.kill();
        await app.launch();

        await user.waitForText('1/9 done');
        expect(app.readErrorLog()).toBe('');
    });

    it('shows BINGO when a tick completes a line', async () => {
        const { user } = await launchDesktop(buildCurrentDocument({ doneIndexes: [0, 1] }));
        await user.click('Row 1, column 3');
        await user.waitForText('BINGO');
    });

    it('opens the Square Editor on a right click without ticking', async () => {
        const { user } = await launchDesktop(buildCurrentDocument());
        await user.click('Row 2, column 2', 'right');
        await user.waitForText('Edit square');
        expect(await user.getText()).toContain('0/9 done');
    });

    it('creates a first card and fills it from a list', async () => {
        const { app, user } = await launchDesktop();
        await user.click('Make your first card');
        await user.click('Save');
        await user.click('Paste a list');
        await user.click('Goals');
        user.typeText('Swim\rRead\r');
        await user.waitForText('2 goals to add');
        await user.click('Add goals');
        await user.waitForControl('Row 1, column 2: Read');
        expect(app.readErrorLog()).toBe('');
    });

    it('shows the card that is chosen in the switcher', async () => {
        const first = buildCurrentDocument({ title: 'First', createdAt: 2 });
        const second = buildCurrentDocument({ title: 'Second', createdAt: 1 });
        const { user } = await launchDesktop(first, second);
        await user.click('First, switch card');
        await user.click('Second,');
        await user.waitForControl('Second, switch card');
    });
});

describe('the keyboard', () => {
    it('moves over the free centre with the arrow keys and ticks with Space', async () => {
        const document = buildCurrentDocument({ size: 5, freeCentre: true });
        const { app, user } = await launchDesktop(document);
        await user.waitForText('0/24');
        user.pressKeys('Down', 'Down', 'Down', 'Right', 'Right', 'space');
        await waitUntil(() => expect(getSquareAt(app.readDocument(document.card.id), 13).done).toBe(true));
    });

    it('returns the focus to the square when Escape closes its editor', async () => {
        const { user } = await launchDesktop(buildCurrentDocument());
        await user.waitForText('0/9');
        user.pressKeys('Down', 'Right', 'e');
        await user.waitForText('Edit square');
        user.pressKeys('Tab', 'Escape');
        await user.waitForFocus('Row 1, column 2');
    });

    it('keeps Tab inside an open sheet', async () => {
        const { user } = await launchDesktop(buildCurrentDocument());
        await user.click('This year, switch card');
        await user.waitForText('Your cards');
        user.pressKeys('Tab', 'shift+Tab');
        await user.waitForFocus('New card');
    });

    it('asks before Escape discards typed text', async () => {
        const { user } = await launchDesktop(buildCurrentDocument({ goals: [] }));
        await user.click('Row 1, column 1');
        await user.waitForFocus('Goal');
        user.typeText('Swim');
        await user.waitForText('4/60');
        user.pressKeys('Escape');
        await user.waitForText('Discard your changes?');
    });

    it('swaps two squares in Rearrange with Space', async () => {
        const { user } = await launchDesktop(buildCurrentDocument());
        await user.click('Card actions');
        await user.click('Rearrange');
        await user.tabTo('Row 1, column 1');
        user.pressKeys('space', 'Tab', 'space');
        await user.waitForControl('Row 1, column 1: Goal 2');
    });
});
