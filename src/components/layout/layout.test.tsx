import { act, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';

import { advanceTime, pressButton, renderApp } from '../../../test/renderApp';

it('keeps the status bar light while a sheet covers a dark screen', async () => {
    await renderApp();
    await pressButton('Already use Daubly?');
    expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
});

it('dismisses a toast on time when another screen opens meanwhile', async () => {
    const { store } = await renderApp();
    act(() => store.showToast({ message: 'Card deleted' }));
    await advanceTime(5000);
    await pressButton('Settings');
    await advanceTime(1000);
    expect(screen.queryByText('Card deleted')).toBeNull();
});
