import { act, renderHook } from '@testing-library/react-native';

import { createFakeImageServices } from '../../../test/fakes/createFakeImageServices';
import { SceneCaptureProvider, useSceneCapture } from './SceneCaptureProvider';

const SCENE = { width: 393, height: 852, scale: 3, backdrop: [], photo: null, shapes: [] };
const PHOTO_SCENE = { ...SCENE, photo: { fileName: 'a.jpg', opacity: 1 } };

/** Requests every scene at once and resolves to the settled results. */
async function captureScenes(services, scenes) {
    const wrapper = ({ children }) => <SceneCaptureProvider services={services}>{children}</SceneCaptureProvider>;
    const { result } = renderHook(useSceneCapture, { wrapper });
    let results;
    await act(async () => {
        results = Promise.allSettled(scenes.map(result.current));
    });
    return (await results).map(({ value, reason }) => value ?? reason);
}

describe('useSceneCapture', () => {
    it('captures simultaneous requests in order', async () => {
        const services = createFakeImageServices();
        const scenes = [SCENE, { ...SCENE, width: 440 }];
        await captureScenes(services, scenes);
        expect(services.rasterizer.captures.map(({ scene }) => scene)).toEqual(scenes);
    });

    it("passes the photo's current URI to the rasterizer", async () => {
        const services = createFakeImageServices();
        await services.backgroundPhotos.writePhoto('a.jpg', Uint8Array.of(1));
        await captureScenes(services, [PHOTO_SCENE]);
        expect(services.rasterizer.captures).toMatchObject([{ photoUri: 'file:///photos/a.jpg' }]);
    });

    it('draws the scene without a missing photo', async () => {
        expect(await captureScenes(createFakeImageServices(), [PHOTO_SCENE])).toMatchObject([{ isPhotoOmitted: true }]);
    });

    it('draws the scene without a photo that cannot be decoded', async () => {
        const services = createFakeImageServices();
        await services.backgroundPhotos.writePhoto('a.jpg', Uint8Array.of(1));
        services.rasterizer.canDecodePhotos = false;
        expect(await captureScenes(services, [PHOTO_SCENE])).toMatchObject([{ isPhotoOmitted: true }]);
    });

    it('rejects a failed request and goes on to the next', async () => {
        const services = createFakeImageServices();
        const error = new Error('Out of memory');
        services.rasterizer.error = error;
        expect(await captureScenes(services, [SCENE, SCENE])).toEqual([error, error]);
    });
});
