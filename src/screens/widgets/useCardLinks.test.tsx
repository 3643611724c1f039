import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildDocument } from '../../../test/buildDocument';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { advanceTime, getActionSheet, pressButton, renderApp, renderCard } from '../../../test/renderApp';
import { getCardUrl } from '../../state/widgets/cardLink';

const document = buildDocument({ goals: ['Linked goal'] });
const cardUrl = getCardUrl(document.card.id);

const querySquare = () => screen.queryByRole('checkbox', { name: /Linked goal/ });
const queryList = () => screen.queryByRole('button', { name: 'New card' });

async function emitUrl(services, url) {
    act(() => services.links.emitUrl(url));
    await advanceTime(0);
}

describe('a card link', () => {
    it('opens the card at launch, with Back leading to the list', async () => {
        const services = createFakeServices();
        services.links.initialUrl = cardUrl;
        await renderApp({ services, documents: [document] });
        expect(querySquare()).toBeOnTheScreen();

        await pressButton('Back');

        expect(queryList()).toBeOnTheScreen();
    });

    it('is not opened again after recovery from a render error', async () => {
        const services = createFakeServices();
        services.links.initialUrl = cardUrl;
        await renderApp({ services, documents: [document] });
        const logToConsole = jest.spyOn(console, 'error').mockImplementation(() => {});
        services.system.getScreenMetrics = () => {
            throw new Error('The screen is unavailable');
        };
        await pressButton('Wallpaper');
        logToConsole.mockRestore();

        await pressButton('Back to my cards');

        expect(queryList()).toBeOnTheScreen();
    });

    it('replaces the open screens, with Back leading to the list', async () => {
        const { services } = await renderApp({ documents: [document] });
        await pressButton('Settings');
        await emitUrl(services, cardUrl);
        expect(querySquare()).toBeOnTheScreen();

        await pressButton('Back');

        expect(queryList()).toBeOnTheScreen();
    });

    it('does not stack a card that is already open', async () => {
        const { services } = await renderCard(document);
        await emitUrl(services, cardUrl);

        await pressButton('Back');

        expect(queryList()).toBeOnTheScreen();
    });

    it('asks before it discards unsaved text', async () => {
        const { services } = await renderCard(document);
        await pressButton('Row 1, column 2: empty');
        fireEvent.changeText(screen.getByLabelText('Goal'), 'Unsaved');

        await emitUrl(services, cardUrl);

        expect(getActionSheet()).toBeDefined();
        expect(screen.getByDisplayValue('Unsaved')).toBeOnTheScreen();
    });

    it('opens the list with a message for an unknown id', async () => {
        const { services } = await renderCard(document);

        await emitUrl(services, getCardUrl('unknown'));

        expect(queryList()).toBeOnTheScreen();
        expect(screen.getByText('That card is no longer here.')).toBeOnTheScreen();
    });

    it('opens the list with a message for a deleted card', async () => {
        const { services, store } = await renderApp({ documents: [document] });
        act(() => store.cardActions.deleteCard(document.card.id));

        await emitUrl(services, cardUrl);

        expect(screen.getByText('That card is no longer here.')).toBeOnTheScreen();
    });

    it('leaves the open screen alone for another URL', async () => {
        const { services } = await renderCard(document);

        await emitUrl(services, 'daubly://shortcut-finished?result=');

        expect(querySquare()).toBeOnTheScreen();
    });
});
