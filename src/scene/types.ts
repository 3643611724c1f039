export interface Point {
    x: number;
    y: number;
}

export interface Size {
    width: number;
    height: number;
}

export type Rectangle = Point & Size;

/** The PostScript names of the bundled fonts that a scene can use. */
export type SceneFont = 'Inter-SemiBold' | 'Fredoka-Bold';

export interface GradientStop {
    /** From 0 to 1. */
    offset: number;
    color: string;
    opacity: number;
}

/** Colours are `#RRGGBB`. Gradient coordinates are scene coordinates; the end stops extend outwards. */
export type Fill =
    | { type: 'solid'; color: string; opacity: number }
    | { type: 'linear'; start: Point; end: Point; stops: GradientStop[] }
    | { type: 'radial'; center: Point; radius: number; stops: GradientStop[] };

/** Centred on the outline, with round caps and joins. */
export interface Stroke {
    color: string;
    opacity: number;
    width: number;
    /** Alternating lengths of dashes and gaps. */
    dash?: number[];
}

export interface Paint {
    fill?: Fill;
    stroke?: Stroke;
}

export interface RectangleShape extends Rectangle, Paint {
    type: 'rectangle';
    cornerRadius: number;
}

export interface EllipseShape extends Paint {
    type: 'ellipse';
    center: Point;
    radiusX: number;
    radiusY: number;
}

/** A polygon when `isClosed`, otherwise a polyline. */
export interface PathShape extends Paint {
    type: 'path';
    points: Point[];
    isClosed: boolean;
}

/** One line of text. `y` is its baseline; `x` is its left edge, centre or right edge according to `anchor`. */
export interface TextShape extends Point {
    type: 'text';
    text: string;
    font: SceneFont;
    fontSize: number;
    color: string;
    anchor: 'start' | 'middle' | 'end';
}

export type Shape = RectangleShape | EllipseShape | PathShape | TextShape;

/** A background photo, scaled to cover the scene and centred. */
export interface ScenePhoto {
    /** Relative to the app's photo directory. */
    fileName: string;
    /** From 0 to 1. */
    opacity: number;
}

/** A finished layout in points, origin at the top left. Renderers draw `backdrop`, then `photo`, then `shapes`. */
export interface Scene extends Size {
    /** Pixels per point. The image is round(width × scale) by round(height × scale) pixels. */
    scale: number;
    /** Starts with an opaque rectangle that covers the scene. */
    backdrop: Shape[];
    photo: ScenePhoto | null;
    shapes: Shape[];
}
