import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ActionSheetIOS, TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../App';
import type { CardDocument } from '../src/domain/types';
import { createAppStore } from '../src/state/appStore';
import { storeDocuments } from './createTestStore';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';

const stopFunctions: (() => void)[] = [];
const showActionSheet = jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation(() => {});

beforeEach(() => {
    jest.useFakeTimers();
    showActionSheet.mockClear();
});

afterEach(() => {
    stopFunctions.splice(0).forEach((stop) => stop());
});

function FakeDateInput({ label, value, onChange }) {
    return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

/** Renders the real App over fake services. Jest's timers are fake in every file that imports this one. */
export async function renderApp({
    services = createFakeServices(),
    documents = [],
}: { services?: FakeServices; documents?: CardDocument[] } = {}) {
    storeDocuments(services, documents);
    const appServices = { ...services, DateInput: FakeDateInput, SafeAreaProvider };
    const store = createAppStore(appServices);
    stopFunctions.push(store.start());
    const view = render(<App services={appServices} store={store} />);
    await advanceTime(0);
    return { services, store, view };
}

/** Renders the app and opens the card. */
export async function renderCard(document: CardDocument, services = createFakeServices()) {
    const app = await renderApp({ services, documents: [document] });
    await pressButton(new RegExp(`^${document.card.title},`));
    return app;
}

/** Runs the timers that are due within `durationMs`, and the promises that they settle. */
export async function advanceTime(durationMs: number) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressByRole(role: string, name: string | RegExp) {
    fireEvent.press(screen.getByRole(role, { name }));
    await advanceTime(0);
}

export function pressButton(name: string | RegExp) {
    return pressByRole('button', name);
}

/** Delivers two presses before React renders again, as a busy phone does. */
export async function pressButtonTwice(name: string) {
    const button = screen.getByRole('button', { name });
    act(() => {
        fireEvent.press(button);
        fireEvent.press(button);
    });
    await advanceTime(0);
}

/** Returns the options of the last action sheet, or undefined when none was shown. */
export function getActionSheet() {
    return showActionSheet.mock.lastCall?.[0];
}

export async function chooseAction(label: string) {
    const [{ options }, onSelect] = showActionSheet.mock.lastCall;
    expect(options).toContain(label);
    act(() => onSelect(options.indexOf(label)));
    await advanceTime(0);
}
