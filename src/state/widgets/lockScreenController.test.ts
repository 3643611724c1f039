import { readFileSync } from 'node:fs';

import { buildDocument } from '../../../test/buildDocument';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createFakeAndroidWidgetServices } from '../../../test/fakes/createFakeWidgetServices';
import { markSquare, startWidgetStore } from '../../../test/widgetStore';
import { lockScreenFormat, UPDATE_DELAY_MS } from './lockScreenController';

const waitForUpdate = () => jest.advanceTimersByTimeAsync(UPDATE_DELAY_MS);

/** The captured URI is the scene's fraction, such as `1/9`. */
async function launchApp(services, documents = []) {
    const { appStore } = await startWidgetStore(services, documents);
    const capture = jest.fn(async (scene) => ({ uri: /\d\/9/.exec(JSON.stringify(scene))[0], isPhotoOmitted: false }));
    const controller = appStore.widgets.lockScreen;
    return { appStore, controller, capture, disconnect: controller.connectCapture(capture) };
}

async function setUp({ keepsUpdated }) {
    const services = { ...createFakeServices(), ...createFakeAndroidWidgetServices() };
    const document = buildDocument();
    const cardId = document.card.id;
    const app = await launchApp(services, [document]);
    await app.controller.setCard(cardId, { keepsUpdated });
    await waitForUpdate();
    return { ...app, services, cardId, imageUris: services.lockScreen.imageUris };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the Android Lock Screen', () => {
    it('stays as it was set when updates are off', async () => {
        const { appStore, cardId, imageUris } = await setUp({ keepsUpdated: false });

        markSquare(appStore, cardId, 0);
        await waitForUpdate();

        expect(imageUris).toEqual(['0/9']);
    });

    it('is updated once for several quick ticks', async () => {
        const { appStore, cardId, imageUris } = await setUp({ keepsUpdated: true });

        [0, 1].forEach((index) => markSquare(appStore, cardId, index));
        await waitForUpdate();

        expect(imageUris).toEqual(['0/9', '2/9']);
    });

    it('is not set again when another card changes', async () => {
        const { appStore, imageUris } = await setUp({ keepsUpdated: true });

        await appStore.saveDocuments([buildDocument({ doneIndexes: [0] })]);
        await waitForUpdate();

        expect(imageUris).toEqual(['0/9']);
    });

    it('waits for the next foreground when the app leaves first', async () => {
        const { appStore, cardId, services, imageUris } = await setUp({ keepsUpdated: true });
        markSquare(appStore, cardId, 0);
        services.system.setForeground(false);
        await waitForUpdate();
        expect(imageUris).toEqual(['0/9']);

        services.system.setForeground(true);
        await waitForUpdate();

        expect(imageUris).toEqual(['0/9', '1/9']);
    });

    it('catches up at the next launch', async () => {
        const { appStore, cardId, services, imageUris, disconnect } = await setUp({ keepsUpdated: true });
        markSquare(appStore, cardId, 0);
        disconnect();

        await launchApp(services);
        await waitForUpdate();

        expect(imageUris).toEqual(['0/9', '1/9']);
    });

    it.each([
        ['the app leaves', ({ services }) => services.system.setForeground(false)],
        ['updates are turned off', ({ controller }) => controller.stopUpdates()],
    ])('discards a capture during which %s', async (_, interrupt) => {
        const app = await setUp({ keepsUpdated: true });
        app.capture.mockImplementationOnce(async () => {
            interrupt(app);
            return { uri: 'discarded', isPhotoOmitted: false };
        });

        markSquare(app.appStore, app.cardId, 0);
        await waitForUpdate();

        expect(app.imageUris).toEqual(['0/9']);
    });

    it('is set again when a sync brings the photo that it lacked', async () => {
        const { appStore, cardId, capture, imageUris } = await setUp({ keepsUpdated: true });
        capture.mockResolvedValueOnce({ uri: 'without photo', isPhotoOmitted: true });
        markSquare(appStore, cardId, 0);
        await waitForUpdate();

        await appStore.saveDocuments([appStore.getDocument(cardId)]);
        await waitForUpdate();

        expect(imageUris).toEqual(['0/9', 'without photo', '1/9']);
    });

    it('never replaces a wallpaper that the user chose since', async () => {
        const { appStore, cardId, services, imageUris, controller } = await setUp({ keepsUpdated: true });
        services.lockScreen.wallpaperId += 1;

        markSquare(appStore, cardId, 0);
        await waitForUpdate();

        expect(imageUris).toEqual(['0/9']);
        expect(controller.state.getState().subscription).toBeNull();
    });

    it('stops following a deleted card', async () => {
        const { appStore, cardId, controller } = await setUp({ keepsUpdated: true });

        appStore.cardActions.deleteCard(cardId);
        await waitForUpdate();

        expect(controller.state.getState().subscription).toBeNull();
    });

    it('reports a failed update and repeats it on the next foreground', async () => {
        const { appStore, cardId, services, imageUris } = await setUp({ keepsUpdated: true });
        services.lockScreen.error = new Error('setStream returned 0');
        markSquare(appStore, cardId, 0);
        await waitForUpdate();
        expect(appStore.state.getState().toast.message).toMatch('Couldn’t update your Lock Screen');

        services.lockScreen.error = null;
        services.system.setForeground(true);
        await waitForUpdate();

        expect(imageUris).toEqual(['0/9', '1/9']);
    });

    it('leaves updates off when a policy forbids the change', async () => {
        const { cardId, services, controller } = await setUp({ keepsUpdated: false });
        services.lockScreen.isAllowed = false;

        expect(await controller.setCard(cardId, { keepsUpdated: true })).toBe('notAllowed');
        expect(controller.state.getState().subscription).toBeNull();
    });

    it('opens the version 1 fixture', () => {
        const text = readFileSync('test/fixtures/lock-screen-v1.json', 'utf8');

        expect(lockScreenFormat.decode(text)).toMatchObject({ status: 'ok', value: { wallpaperId: 7 } });
    });
});
