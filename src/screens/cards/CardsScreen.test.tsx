import { screen } from '@testing-library/react-native';

import { buildDocument } from '../../../test/buildDocument';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createProServices } from '../../../test/fakes/createProServices';
import { pressButton, renderApp } from '../../../test/renderApp';
import * as formatProgress from '../../i18n/formatProgress';

it('shows the title, period, size and progress of a card', async () => {
    await renderApp({ documents: [buildDocument({ doneIndexes: [0, 1] })] });
    expect(
        screen.getByRole('button', { name: 'January reset, Month · 3×3 · 22 days left, 2/9, 1 to bingo' }),
    ).toBeOnTheScreen();
});

it('lists ended cards after current ones', async () => {
    const endedCard = buildDocument({ title: 'Old', order: 0, startDate: '2026-12-01', endDate: '2026-12-31' });
    await renderApp({
        services: createProServices(),
        documents: [endedCard, buildDocument({ title: 'New', order: 1 })],
    });
    const texts = screen.getAllByText(/^(Old|New|Ended)$/).map((element) => element.props.children);
    expect(texts).toEqual(['New', 'Ended', 'Old']);
});

it.each([
    ['{', '1 card couldn’t be opened'],
    ['{"version":99}', 'Update Daubly to see everything'],
])('reports the stored value %s', async (text, message) => {
    const services = createFakeServices();
    services.userStorage.values.set('card.unreadable', text);
    await renderApp({ services, documents: [buildDocument()] });
    expect(screen.getByText(message)).toBeOnTheScreen();
});

it('recovers from a render error with the cards intact', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const formatFraction = jest.spyOn(formatProgress, 'formatFraction').mockImplementation(() => {
        throw new Error('Render failure');
    });
    await renderApp({ documents: [buildDocument()] });
    formatFraction.mockRestore();
    consoleError.mockRestore();

    await pressButton('Back to my cards');
    expect(screen.getByRole('button', { name: /^January reset/ })).toBeOnTheScreen();
});
