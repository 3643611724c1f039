import { addAlpha } from '../../src/domain/color';
import type { Fill, Shape, TextShape } from '../../src/scene/types';

const TEXT_ALIGNMENTS = { start: 'left', middle: 'center', end: 'right' } as const;

export function getCssFont({ font, fontSize }: Pick<TextShape, 'font' | 'fontSize'>): string {
    return `${fontSize}px "${font}", sans-serif`;
}

export function drawShape(context: CanvasRenderingContext2D, shape: Shape): void {
    if (shape.type === 'text') {
        context.font = getCssFont(shape);
        context.textAlign = TEXT_ALIGNMENTS[shape.anchor];
        context.fillStyle = shape.color;
        context.fillText(shape.text, shape.x, shape.y);
        return;
    }

    const { fill, stroke } = shape;
    const path = createPath(shape);
    if (fill) {
        context.fillStyle = createFillStyle(context, fill);
        context.fill(path);
    }
    if (stroke) {
        context.strokeStyle = addAlpha(stroke.color, stroke.opacity);
        context.lineWidth = stroke.width;
        context.lineCap = 'round';
        context.lineJoin = 'round';
        context.setLineDash(stroke.dash ?? []);
        context.stroke(path);
    }
}

function createPath(shape: Exclude<Shape, TextShape>): Path2D {
    const path = new Path2D();
    switch (shape.type) {
        case 'rectangle':
            path.roundRect(shape.x, shape.y, shape.width, shape.height, shape.cornerRadius);
            break;
        case 'ellipse':
            path.ellipse(shape.center.x, shape.center.y, shape.radiusX, shape.radiusY, 0, 0, 2 * Math.PI);
            break;
        case 'path':
            shape.points.forEach(({ x, y }) => path.lineTo(x, y));
            if (shape.isClosed) path.closePath();
            break;
    }
    return path;
}

function createFillStyle(context: CanvasRenderingContext2D, fill: Fill): string | CanvasGradient {
    if (fill.type === 'solid') return addAlpha(fill.color, fill.opacity);
    const gradient =
        fill.type === 'linear'
            ? context.createLinearGradient(fill.start.x, fill.start.y, fill.end.x, fill.end.y)
            : context.createRadialGradient(fill.center.x, fill.center.y, 0, fill.center.x, fill.center.y, fill.radius);
    fill.stops.forEach(({ offset, color, opacity }) => gradient.addColorStop(offset, addAlpha(color, opacity)));
    return gradient;
}
