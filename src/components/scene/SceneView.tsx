import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Scene, Shape } from '../../scene/types';
import { ShapeList } from './ShapeList';

interface SceneViewProps {
    scene: Scene;
    /** The display width in points. The height follows from the scene's aspect ratio. */
    width: number;
    /** The resolved URI of `scene.photo`. Without it the scene is drawn with no photo. */
    photoUri?: string | null;
    onPhotoLoad?: () => void;
    onPhotoError?: () => void;
}

interface ShapeLayerProps {
    shapes: readonly Shape[];
    viewBox: string;
}

const ShapeLayer = memo(function ShapeLayer({ shapes, viewBox }: ShapeLayerProps): ReactElement {
    return (
        <Svg style={StyleSheet.absoluteFill} width='100%' height='100%' viewBox={viewBox} preserveAspectRatio='none'>
            <ShapeList shapes={shapes} />
        </Svg>
    );
});

/** The photo is a React Native image between two SVG layers: an SVG image reports no load event on Android. */
export function SceneView({ scene, width, photoUri, onPhotoLoad, onPhotoError }: SceneViewProps): ReactElement {
    const viewBox = `0 0 ${scene.width} ${scene.height}`;
    return (
        <View aria-hidden style={{ width, height: (width * scene.height) / scene.width }}>
            <ShapeLayer shapes={scene.backdrop} viewBox={viewBox} />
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
            <ShapeLayer shapes={scene.shapes} viewBox={viewBox} />
        </View>
    );
}
