import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Image, PixelRatio, StyleSheet } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { ViewShotRasterizer } from './ViewShotRasterizer';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const SCENE = { width: 393, height: 852, scale: 3, backdrop: [], photo: null, shapes: [] };
const PHOTO_PROPS = { scene: { ...SCENE, photo: { fileName: 'a.jpg', opacity: 1 } }, photoUri: 'file:///a.jpg' };

const getView = () => screen.getByTestId('scene-rasterizer');
const runFrames = () => act(() => jest.advanceTimersByTimeAsync(100));

function renderRasterizer(props = {}) {
    const callbacks = { onCapture: jest.fn(), onPhotoError: jest.fn(), onError: jest.fn() };
    render(<ViewShotRasterizer scene={SCENE} photoUri={null} {...callbacks} {...props} />);
    return callbacks;
}

async function finishLayout() {
    fireEvent(getView(), 'layout');
    await runFrames();
}

beforeEach(() => {
    jest.useFakeTimers();
    AppState.currentState = 'active';
    captureRef.mockReset().mockResolvedValue('/tmp/capture.png');
});

describe('ViewShotRasterizer', () => {
    it.each([
        [{ width: 390, height: 844, scale: 3 }, 3, [1170, 2532]],
        [{ width: 411.43, height: 914.29, scale: 2.625 }, 2.625, [1080, 2400]],
        [{ width: 480, height: 600, scale: 3 }, 2, [1440, 1800]],
    ])('sizes the view for %j on a %dx display to exactly %j pixels', (size, pixelRatio, expected) => {
        jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
        renderRasterizer({ scene: { ...SCENE, ...size } });
        const { width, height } = StyleSheet.flatten(getView().props.style);
        expect([width * pixelRatio, height * pixelRatio]).toEqual(expected.map((pixels) => expect.closeTo(pixels, 6)));
    });

    it('captures a PNG once, without the size options whose unit differs by platform', async () => {
        renderRasterizer();
        await finishLayout();
        const expectedOptions = { format: 'png', result: 'tmpfile', useRenderInContext: true };
        expect(captureRef.mock.calls.map(([, options]) => options)).toEqual([expectedOptions]);
    });

    it.each(['/tmp/capture.png', 'file:///tmp/capture.png'])('reports %s as a file URI', async (path) => {
        captureRef.mockResolvedValue(path);
        const { onCapture } = renderRasterizer();
        await finishLayout();
        expect(onCapture).toHaveBeenCalledWith('file:///tmp/capture.png');
    });

    it('deletes a capture once four newer ones exist', async () => {
        for (const number of [1, 2, 3, 4, 5]) {
            captureRef.mockResolvedValue(`/tmp/${number}.png`);
            renderRasterizer();
            await finishLayout();
        }
        expect(releaseCapture).toHaveBeenLastCalledWith('/tmp/1.png');
    });

    it('waits for layout', async () => {
        renderRasterizer();
        await runFrames();
        expect(captureRef).not.toHaveBeenCalled();
    });

    it('waits for the photo to load', async () => {
        renderRasterizer(PHOTO_PROPS);
        await finishLayout();
        expect(captureRef).not.toHaveBeenCalled();
        fireEvent(screen.UNSAFE_getByType(Image), 'load');
        await runFrames();
        expect(captureRef).toHaveBeenCalledTimes(1);
    });

    it('waits for the foreground', async () => {
        AppState.currentState = 'background';
        renderRasterizer();
        await finishLayout();
        expect(captureRef).not.toHaveBeenCalled();
        AppState.currentState = 'active';
        act(() => AppState.addEventListener.mock.lastCall[1]('active'));
        await runFrames();
        expect(captureRef).toHaveBeenCalledTimes(1);
    });

    it('reports a photo that cannot be decoded', () => {
        const { onPhotoError } = renderRasterizer(PHOTO_PROPS);
        fireEvent(screen.UNSAFE_getByType(Image), 'error');
        expect(onPhotoError).toHaveBeenCalledTimes(1);
    });

    it('reports a failed capture', async () => {
        const error = new Error('Failed to snapshot view');
        captureRef.mockRejectedValue(error);
        const { onError } = renderRasterizer();
        await finishLayout();
        expect(onError).toHaveBeenCalledWith(error);
    });
});
