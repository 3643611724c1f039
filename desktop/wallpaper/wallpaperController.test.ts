import { readFileSync } from 'node:fs';

import { createAppStore } from '../../src/state/appStore';
import { buildDocument, getSquareAt } from '../../test/buildDocument';
import { createProServices } from '../../test/fakes/createProServices';
import { selectCard } from '../selectedCard';
import { AUTO_UPDATE_DELAY_MS, createWallpaperController } from './wallpaperController';
import { WallpaperError } from './wallpaperService';
import { WALLPAPER_SETTINGS_KEY } from './wallpaperSettings';

const PHOTO_FILE_NAME = '00000000-0000-4000-8000-00000000aaaa.jpg';

async function startController({ document = buildDocument(), services = createProServices() } = {}) {
    const store = createAppStore(services);
    await store.saveDocuments([document]);
    const setWallpaper = jest.fn(async (scene, photoUri) => ({ isPhotoOmitted: !!scene.photo && !photoUri }));
    const getDisplayMetrics = async () => ({ width: 1440, height: 900, scale: 2 });
    const controller = createWallpaperController(services, store, { getDisplayMetrics, setWallpaper });
    controller.start();
    const tickSquare = (index) => store.squareActions.toggleSquare(document.card.id, getSquareAt(document, index).id);
    return { controller, services, store, setWallpaper, tickSquare };
}

async function startAutoUpdates(options = {}) {
    const context = await startController(options);
    await context.controller.setAutoUpdateEnabled(true);
    context.setWallpaper.mockClear();
    return context;
}

const waitForAutoUpdate = () => jest.advanceTimersByTimeAsync(AUTO_UPDATE_DELAY_MS);
const getTexts = (scene) => scene.shapes.filter(({ type }) => type === 'text').map(({ text }) => text);

beforeEach(() => jest.useFakeTimers());

describe('the wallpaper controller', () => {
    it('leaves the wallpaper alone after a tick by default', async () => {
        const { setWallpaper, tickSquare } = await startController();
        tickSquare(0);
        await waitForAutoUpdate();
        expect(setWallpaper).not.toHaveBeenCalled();
    });

    it('sets one wallpaper for several ticks in a row', async () => {
        const { setWallpaper, tickSquare } = await startAutoUpdates();
        [0, 1, 2].forEach(tickSquare);
        await waitForAutoUpdate();
        expect(setWallpaper).toHaveBeenCalledTimes(1);
        expect(getTexts(setWallpaper.mock.lastCall[0])).toContain('3/9 · bingo');
    });

    it('ignores a change that does not affect the image', async () => {
        const { store, setWallpaper } = await startAutoUpdates();
        await store.updateSettings({ lastSyncAt: 1 });
        await waitForAutoUpdate();
        expect(setWallpaper).not.toHaveBeenCalled();
    });

    it('sets an unchanged image again when the user asks', async () => {
        const { controller, setWallpaper } = await startAutoUpdates();
        await controller.setWallpaper();
        expect(setWallpaper).toHaveBeenCalledTimes(1);
    });

    it('follows the selected card', async () => {
        const { store, setWallpaper } = await startAutoUpdates();
        const otherDocument = buildDocument({ title: 'Other' });
        await store.saveDocuments([otherDocument]);
        selectCard(store, otherDocument.card.id);
        await waitForAutoUpdate();
        expect(getTexts(setWallpaper.mock.lastCall[0])).toContain('Other');
    });

    it('cancels a pending update when updates are turned off', async () => {
        const { controller, setWallpaper, tickSquare } = await startAutoUpdates();
        tickSquare(0);
        await controller.setAutoUpdateEnabled(false);
        await waitForAutoUpdate();
        expect(setWallpaper).not.toHaveBeenCalled();
    });

    it('adds a photo that arrives after its card', async () => {
        const document = buildDocument({ photoUri: PHOTO_FILE_NAME });
        const { controller, services, store } = await startAutoUpdates({ document });
        expect(controller.state.getState().problem).toBe('photoOmitted');
        await services.backgroundPhotos.writePhoto(PHOTO_FILE_NAME, new Uint8Array(1));
        await store.saveDocuments([document]);
        await waitForAutoUpdate();
        expect(controller.state.getState().problem).toBeNull();
    });

    it('reports the failure of an automatic update', async () => {
        const { controller, setWallpaper, tickSquare } = await startAutoUpdates();
        setWallpaper.mockRejectedValue(new WallpaperError('notApplied', 'previous.png'));
        tickSquare(0);
        await waitForAutoUpdate();
        expect(controller.state.getState().problem).toBe('notApplied');
    });

    it('clears the failure when a later attempt succeeds', async () => {
        const { controller, setWallpaper } = await startController();
        setWallpaper.mockRejectedValueOnce(new Error('No space left on device'));
        await controller.setWallpaper();
        await controller.setWallpaper();
        expect(controller.state.getState()).toMatchObject({ problem: null, isBusy: false });
    });

    it('resumes updates from the version 1 settings', async () => {
        const services = createProServices();
        const fixture = readFileSync('test/fixtures/desktop-wallpaper-v1.json', 'utf8');
        await services.installationStorage.write(WALLPAPER_SETTINGS_KEY, fixture);
        const { setWallpaper } = await startController({ services });
        await waitForAutoUpdate();
        expect(setWallpaper).toHaveBeenCalledTimes(1);
    });
});
