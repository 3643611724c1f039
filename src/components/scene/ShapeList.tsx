import { type ReactElement, useId } from 'react';
import { Defs, Ellipse, LinearGradient, Polygon, Polyline, RadialGradient, Rect, Stop } from 'react-native-svg';
import type { FillProps, StrokeProps } from 'react-native-svg';

import type { Fill, Paint, Shape, TextShape } from '../../scene/types';

type VectorShape = Exclude<Shape, TextShape>;

interface ShapeListProps {
    shapes: readonly VectorShape[];
}

/** Draws `shapes` in order. Render it inside an `Svg`. */
export function ShapeList({ shapes }: ShapeListProps): ReactElement {
    // In a browser, ids are shared by every SVG of the page.
    const instanceId = useId().replace(/\W/g, '');
    const getGradientId = (index: number): string => `gradient${instanceId}-${index}`;
    const gradients = shapes.flatMap((shape, index) =>
        shape.fill && shape.fill.type !== 'solid' ? renderGradient(shape.fill, getGradientId(index)) : [],
    );
    return (
        <>
            {gradients.length > 0 && <Defs>{gradients}</Defs>}
            {shapes.map((shape, index) => renderShape(shape, index, getGradientId(index)))}
        </>
    );
}

function renderGradient(fill: Exclude<Fill, { type: 'solid' }>, id: string): ReactElement {
    const stops = fill.stops.map(({ offset, color, opacity }, index) => (
        <Stop key={index} offset={offset} stopColor={color} stopOpacity={opacity} />
    ));
    if (fill.type === 'linear') {
        const { start, end } = fill;
        return (
            <LinearGradient
                key={id}
                id={id}
                gradientUnits='userSpaceOnUse'
                x1={start.x}
                y1={start.y}
                x2={end.x}
                y2={end.y}
            >
                {stops}
            </LinearGradient>
        );
    }
    const { center, radius } = fill;
    return (
        <RadialGradient
            key={id}
            id={id}
            gradientUnits='userSpaceOnUse'
            cx={center.x}
            cy={center.y}
            fx={center.x}
            fy={center.y}
            r={radius}
        >
            {stops}
        </RadialGradient>
    );
}

function getFillProps(fill: Fill | undefined, gradientId: string): FillProps {
    if (!fill) return { fill: 'none' };
    return fill.type === 'solid' ? { fill: fill.color, fillOpacity: fill.opacity } : { fill: `url(#${gradientId})` };
}

function getPaintProps({ fill, stroke }: Paint, gradientId: string): FillProps & StrokeProps {
    const fillProps = getFillProps(fill, gradientId);
    if (!stroke) return fillProps;
    return {
        ...fillProps,
        stroke: stroke.color,
        strokeOpacity: stroke.opacity,
        strokeWidth: stroke.width,
        strokeDasharray: stroke.dash,
        strokeLinecap: 'round',
        strokeLinejoin: 'round',
    };
}

function renderShape(shape: VectorShape, key: number, gradientId: string): ReactElement {
    switch (shape.type) {
        case 'rectangle': {
            const { x, y, width, height, cornerRadius } = shape;
            const paintProps = getPaintProps(shape, gradientId);
            return <Rect key={key} x={x} y={y} width={width} height={height} rx={cornerRadius} {...paintProps} />;
        }
        case 'ellipse': {
            const { center, radiusX, radiusY } = shape;
            const paintProps = getPaintProps(shape, gradientId);
            return <Ellipse key={key} cx={center.x} cy={center.y} rx={radiusX} ry={radiusY} {...paintProps} />;
        }
        case 'path': {
            const PathElement = shape.isClosed ? Polygon : Polyline;
            const points = shape.points.map(({ x, y }) => `${x.toFixed(2)},${y.toFixed(2)}`).join(' ');
            return <PathElement key={key} points={points} {...getPaintProps(shape, gradientId)} />;
        }
    }
}
