import { fireEvent, screen } from '@testing-library/react-native';

import { getTheme } from '../../src/domain/themes';
import { buildDocument } from '../buildDocument';
import { createFakeServices } from '../fakes/createFakeServices';
import { createProServices } from '../fakes/createProServices';
import { createTestId, TEST_TIME } from '../fakes/FakeSystem';
import { advanceTime, chooseAction, pressButton, pressByRole, renderApp, renderCard } from '../renderApp';

const SAVE = 'Save to Photos';
const PHOTO = `${createTestId()}.jpg`;

async function openWallpaper(services = createFakeServices(), cardFields = {}) {
    const document = buildDocument(cardFields);
    const { store } = await renderCard(document, services);
    await pressButton('Wallpaper');
    return { services, getCard: () => store.getDocument(document.card.id).card };
}

function openWallpaperWithPhoto(services = createProServices()) {
    services.backgroundPhotos.files.set(PHOTO, Uint8Array.of(1));
    return openWallpaper(services, { photoUri: PHOTO });
}

async function buyPro() {
    await pressButton('Start free trial');
    await advanceTime(1000);
}

const getSlider = () => screen.getByTestId('opacity-slider', { includeHiddenElements: true });
const getSavedScene = (services) => services.rasterizer.captures.at(-1).scene;
const hasSquaresOf = (scene, themeId) =>
    scene.shapes.some((shape) => shape.fill?.color === getTheme(themeId).palette.square);

describe('Save to Photos', () => {
    it("saves an image of the screen's size", async () => {
        const { services } = await openWallpaper();
        await pressButton(SAVE);
        expect(services.rasterizer.captures).toMatchObject([
            { uri: services.photoLibrary.savedUris[0], scene: { width: 393, height: 852, scale: 3 } },
        ]);
    });

    it.each([
        ['ios', 'Tap Share, then Use as Wallpaper'],
        ['android', 'Choose Lock screen'],
    ])('then shows how to set it on %s', async (platform, expectedStep) => {
        const services = createFakeServices();
        services.system.platform = platform;
        await openWallpaper(services);
        await pressButton(SAVE);
        expect(screen.getByText(expectedStep)).toBeOnTheScreen();
    });

    it('acceptance check 8: denied permission shows a message with a link to Settings', async () => {
        const { services } = await openWallpaper();
        services.photoLibrary.isPermissionGranted = false;
        await pressButton(SAVE);
        expect(screen.getByText('Daubly can’t add to Photos')).toBeOnTheScreen();
        await pressButton('Open Settings');
        expect(services.links.openSettingsCount).toBe(1);
    });

    it('saves without a restart once permission is granted', async () => {
        const { services } = await openWallpaper();
        services.photoLibrary.isPermissionGranted = false;
        await pressButton(SAVE);
        services.photoLibrary.isPermissionGranted = true;
        await pressButton(SAVE);
        expect(services.photoLibrary.savedUris).toHaveLength(1);
    });

    it('saves once on a double tap', async () => {
        const { services } = await openWallpaper();
        fireEvent.press(screen.getByRole('button', { name: SAVE }));
        await pressButton(SAVE);
        expect(services.photoLibrary.savedUris).toHaveLength(1);
    });

    it.each(['rasterizer', 'photoLibrary'])('shows a message when the %s fails', async (serviceName) => {
        const { services } = await openWallpaper();
        services[serviceName].error = new Error('No space left on device');
        await pressButton(SAVE);
        expect(screen.getByText('The wallpaper wasn’t saved')).toBeOnTheScreen();
    });
});

describe('themes', () => {
    it('stores a free theme on the card', async () => {
        const { getCard } = await openWallpaper();
        await pressByRole('radio', 'Mint');
        expect(getCard().themeId).toBe('mint');
    });

    it('previews a Pro theme for a free user without storing it', async () => {
        const { getCard } = await openWallpaper();
        await pressByRole('radio', 'Dusk, Pro');
        expect(screen.getByRole('button', { name: 'Lock Screen preview in the Dusk theme' })).toBeOnTheScreen();
        expect(getCard().themeId).toBe('ink');
    });

    it('saves nothing when the user leaves Upgrade without buying', async () => {
        const { services } = await openWallpaper();
        await pressByRole('radio', 'Dusk, Pro');
        await pressButton(SAVE);
        await pressButton('Close');
        await advanceTime(1000);
        expect(services.photoLibrary.savedUris).toEqual([]);
    });

    it('saves in the previewed theme after a purchase', async () => {
        const { services } = await openWallpaper();
        await pressByRole('radio', 'Dusk, Pro');
        await pressButton(SAVE);
        await buyPro();
        expect(services.photoLibrary.savedUris).toHaveLength(1);
        expect(hasSquaresOf(getSavedScene(services), 'dusk')).toBe(true);
    });

    it('says that changing the theme of a read-only card needs Pro', async () => {
        const documents = [buildDocument({ title: 'Older', createdAt: TEST_TIME - 1 }), buildDocument()];
        await renderApp({ documents });
        await pressButton(/^Older,/);
        await pressButton('Wallpaper');
        await pressByRole('radio', 'Mint');
        expect(screen.getByText('Changing this card’s theme needs Pro.')).toBeOnTheScreen();
    });
});

describe('background photo', () => {
    it('is blended into the saved image', async () => {
        const { services, getCard } = await openWallpaper(createProServices());
        await pressButton('Background photo');
        await pressButton(SAVE);
        expect(getSavedScene(services).photo).toEqual({ fileName: getCard().photoUri, opacity: 0.6 });
    });

    it('opens the picker after a free user buys Pro for it', async () => {
        const { getCard } = await openWallpaper();
        await pressButton(/^Background photo/);
        await buyPro();
        expect(getCard().photoUri).toMatch(/\.jpg$/);
    });

    it('can be replaced', async () => {
        const { getCard } = await openWallpaperWithPhoto();
        await pressButton(/^Background photo/);
        await chooseAction('Replace photo');
        expect([null, PHOTO]).not.toContain(getCard().photoUri);
    });

    it('can be removed', async () => {
        const { getCard } = await openWallpaperWithPhoto();
        await pressButton(/^Background photo/);
        await chooseAction('Remove photo');
        expect(getCard().photoUri).toBeNull();
    });

    it('follows the slider without writing the card at each step', async () => {
        const { getCard } = await openWallpaperWithPhoto();
        fireEvent(getSlider(), 'valueChange', 25);
        expect(screen.getByLabelText('Photo opacity')).toHaveAccessibilityValue({ now: 25 });
        expect(getCard().photoOpacity).toBe(60);
    });

    it('stores the opacity when the drag ends', async () => {
        const { getCard } = await openWallpaperWithPhoto();
        fireEvent(getSlider(), 'slidingComplete', 25);
        expect(getCard().photoOpacity).toBe(25);
    });

    it('stores the opacity when a drag reports no end', async () => {
        const { getCard } = await openWallpaperWithPhoto();
        fireEvent(getSlider(), 'valueChange', 70);
        await advanceTime(1000);
        expect(getCard().photoOpacity).toBe(70);
    });

    it.each([
        ['increment', 70],
        ['decrement', 50],
    ])("follows a screen reader's %s action", async (actionName, expected) => {
        const { getCard } = await openWallpaperWithPhoto();
        const slider = screen.getByRole('adjustable', { name: 'Photo opacity' });
        fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
        expect(getCard().photoOpacity).toBe(expected);
    });

    it('opens no picker over a screen that the user went to straight after the purchase', async () => {
        const { getCard } = await openWallpaper();
        await pressButton(/^Background photo/);
        await pressButton('Start free trial');
        await pressButton('Set up automatic updates');
        await advanceTime(1000);
        expect(getCard().photoUri).toBeNull();
    });

    it('shows a message when the picked file cannot be opened', async () => {
        const { services } = await openWallpaper(createProServices());
        services.backgroundPhotos.pickResult = 'unreadable';
        await pressButton('Background photo');
        expect(screen.getByText('That photo couldn’t be opened. Try another one.')).toBeOnTheScreen();
    });

    it('shows a message when its file is missing', async () => {
        await openWallpaper(createProServices(), { photoUri: PHOTO });
        expect(screen.getByText('Your background photo can’t be opened')).toBeOnTheScreen();
    });

    it('is kept but left out of the image after Pro lapses', async () => {
        const { services, getCard } = await openWallpaperWithPhoto(createFakeServices());
        await pressButton(SAVE);
        expect([getSavedScene(services).photo, getCard().photoUri]).toEqual([null, PHOTO]);
    });
});
