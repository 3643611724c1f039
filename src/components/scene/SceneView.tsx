import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { Scene } from '../../scene/types';
import { ShapeLayer } from './ShapeLayer';

interface SceneViewProps {
    scene: Scene;
    /** The display width in points. The height follows from the scene's aspect ratio. */
    width: number;
    /** The resolved URI of `scene.photo`. Without it the scene is drawn with no photo. */
    photoUri?: string | null;
    onPhotoLoad?: () => void;
    onPhotoError?: () => void;
}

/** The photo is a React Native image between two SVG layers: an SVG image reports no cached load on Android. */
export function SceneView({ scene, width, photoUri, onPhotoLoad, onPhotoError }: SceneViewProps): ReactElement {
    const zoom = width / scene.width;
    const layerProps = { width: scene.width, height: scene.height, zoom };
    return (
        <View aria-hidden style={{ width, height: scene.height * zoom }}>
            <ShapeLayer shapes={scene.backdrop} {...layerProps} />
            {scene.photo && photoUri ? (
                <Image
                    source={{ uri: photoUri }}
                    resizeMode='cover'
                    fadeDuration={0}
                    style={[StyleSheet.absoluteFill, { opacity: scene.photo.opacity }]}
                    onLoad={onPhotoLoad}
                    onError={onPhotoError}
                />
            ) : null}
            <ShapeLayer shapes={scene.shapes} {...layerProps} />
        </View>
    );
}
