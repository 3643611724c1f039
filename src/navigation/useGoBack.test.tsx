import { screen } from '@testing-library/react-native';

import { pressButton, pressButtonTwice, renderApp } from '../../test/renderApp';

it('closes only one route on a double tap', async () => {
    await renderApp();
    await pressButton('Settings');
    await pressButton(/^Default theme/);
    await pressButtonTwice('Done');
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
