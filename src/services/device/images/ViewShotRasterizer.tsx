import { type ReactElement, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { AppState, PixelRatio, StyleSheet, View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { SceneView } from '../../../components/scene/SceneView';
import { getPixelSize } from '../../../scene/imageSize';
import type { SceneRasterizerProps } from '../../images';

/** Lock Screen updates capture after every change. The latest files may still be being saved or shared. */
const MAX_KEPT_CAPTURES = 4;
const keptCapturePaths: string[] = [];

function subscribeToAppState(listener: () => void): () => void {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
}

async function captureView(view: View | null): Promise<string> {
    // `width` and `height` are points on iOS and pixels on Android, so the view's own size sets the image's.
    // Without `useRenderInContext`, iOS can return a blank image for a large view.
    const path = await captureRef(view, { format: 'png', result: 'tmpfile', useRenderInContext: true });
    keptCapturePaths.unshift(path);
    keptCapturePaths.splice(MAX_KEPT_CAPTURES).forEach((oldPath) => releaseCapture(oldPath));
    // iOS returns a bare path.
    return path.startsWith('/') ? `file://${path}` : path;
}

export function ViewShotRasterizer({
    scene,
    photoUri,
    onCapture,
    onPhotoError,
    onError,
}: SceneRasterizerProps): ReactElement {
    const viewRef = useRef<View>(null);
    const [hasLayout, setHasLayout] = useState(false);
    const [isPhotoLoaded, setIsPhotoLoaded] = useState(false);
    const isInBackground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'background');
    const isReady = hasLayout && (photoUri === null || isPhotoLoaded) && !isInBackground;

    useEffect(() => {
        if (!isReady) return undefined;
        // The layout event can precede the native views' first draw, which the first frame includes.
        let frameId = requestAnimationFrame(() => {
            frameId = requestAnimationFrame(() => void captureView(viewRef.current).then(onCapture, onError));
        });
        return () => cancelAnimationFrame(frameId);
    }, [isReady, onCapture, onError]);

    const pixelSize = getPixelSize(scene);
    const width = pixelSize.width / PixelRatio.get();
    const height = pixelSize.height / PixelRatio.get();
    return (
        <View
            ref={viewRef}
            testID='scene-rasterizer'
            collapsable={false}
            style={[styles.offscreen, { width, height, left: -2 * width }]}
            onLayout={() => setHasLayout(true)}
        >
            <SceneView
                scene={scene}
                width={width}
                photoUri={photoUri}
                onPhotoLoad={() => setIsPhotoLoaded(true)}
                onPhotoError={onPhotoError}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    offscreen: { position: 'absolute', top: 0, backgroundColor: '#000000', pointerEvents: 'none' },
});
