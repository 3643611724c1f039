import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Shape, Size } from '../../scene/types';
import { ShapeList } from './ShapeList';
import { TextLine } from './TextLine';

/** `width` and `height` are in the coordinates of `shapes`. */
interface ShapeLayerProps extends Size {
    shapes: readonly Shape[];
    /** Display points per scene point. */
    zoom?: number;
}

/**
 * Draws `shapes` over its parent, from the parent's top left. Text is drawn above the other shapes, by the platform:
 * react-native-svg places glyphs one at a time, which breaks Arabic joining and emoji sequences on a phone.
 */
export const ShapeLayer = memo(function ShapeLayer({ shapes, width, height, zoom = 1 }: ShapeLayerProps): ReactElement {
    const vectorShapes = shapes.filter((shape) => shape.type !== 'text');
    const textShapes = shapes.filter((shape) => shape.type === 'text');
    const displaySize = { width: width * zoom, height: height * zoom };
    return (
        <View aria-hidden style={[styles.layer, displaySize]}>
            {vectorShapes.length > 0 && (
                <Svg {...displaySize} viewBox={`0 0 ${width} ${height}`}>
                    <ShapeList shapes={vectorShapes} />
                </Svg>
            )}
            {textShapes.map((shape, index) => (
                <TextLine key={index} {...shape} zoom={zoom} />
            ))}
        </View>
    );
});

const styles = StyleSheet.create({
    layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
