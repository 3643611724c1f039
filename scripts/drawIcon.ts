// Draws the Daubly mark as SVG: a tilted bingo card whose diagonal is three daubs of ink that have run together.

export const CANVAS_SIZE = 1024;

const SQUARE_SIZE = 200;
const SQUARE_PITCH = 238;
const TILT_DEGREES = -6;
const CENTER_DAUB_RADIUS = 172;
const CORNER_DAUB_RADIUS = 116;
const CORNER_DAUB_DISTANCE = SQUARE_PITCH * Math.SQRT2;
/** The radius of the concave arcs that join two daubs. */
const FILLET_RADIUS = 62;
const TICK_PATH = 'M-74 6 L-21 58 L77 -52';
const TICK_WIDTH = 54;

/** SVG paint values. The tick is cut out of the centre daub, so it shows the background. */
export interface MarkColors {
    square: string;
    squareOpacity: number;
    inkStart: string;
    inkEnd: string;
}

/** Returns the outline of the three daubs, laid along the x-axis with the centre daub at the origin. */
function getInkPath(): string {
    // A fillet's circle touches both daubs, so its centre is the intersection of two circles around them.
    const distanceToCenter = CENTER_DAUB_RADIUS + FILLET_RADIUS;
    const distanceToCorner = CORNER_DAUB_RADIUS + FILLET_RADIUS;
    const filletX =
        (distanceToCenter ** 2 - distanceToCorner ** 2 + CORNER_DAUB_DISTANCE ** 2) / (2 * CORNER_DAUB_DISTANCE);
    const filletY = Math.sqrt(distanceToCenter ** 2 - filletX ** 2);

    const innerX = (filletX * CENTER_DAUB_RADIUS) / distanceToCenter;
    const innerY = (filletY * CENTER_DAUB_RADIUS) / distanceToCenter;
    const outerX = CORNER_DAUB_DISTANCE - ((CORNER_DAUB_DISTANCE - filletX) * CORNER_DAUB_RADIUS) / distanceToCorner;
    const outerY = (filletY * CORNER_DAUB_RADIUS) / distanceToCorner;

    const halves = [1, -1].map(
        (sign) => `
            A${FILLET_RADIUS} ${FILLET_RADIUS} 0 0 0 ${sign * outerX} ${-sign * outerY}
            A${CORNER_DAUB_RADIUS} ${CORNER_DAUB_RADIUS} 0 1 1 ${sign * outerX} ${sign * outerY}
            A${FILLET_RADIUS} ${FILLET_RADIUS} 0 0 0 ${sign * innerX} ${sign * innerY}
            A${CENTER_DAUB_RADIUS} ${CENTER_DAUB_RADIUS} 0 0 1 ${-sign * innerX} ${sign * innerY}`,
    );
    return `M${innerX} ${-innerY} ${halves.join('')} Z`;
}

function drawUndoneSquares(): string {
    const offsets = [-SQUARE_PITCH, 0, SQUARE_PITCH];
    const shape = `width="${SQUARE_SIZE}" height="${SQUARE_SIZE}" rx="${SQUARE_SIZE / 4}"`;
    return offsets
        .flatMap((y) => offsets.filter((x) => x !== -y).map((x) => ({ x, y })))
        .map(({ x, y }) => `<rect x="${x - SQUARE_SIZE / 2}" y="${y - SQUARE_SIZE / 2}" ${shape}/>`)
        .join('');
}

/** Returns the mark, centred on the canvas. At `scale` 1 it fills an iOS icon. */
export function drawMark(colors: MarkColors, scale: number): string {
    return `
        <linearGradient id="ink">
            <stop offset="0.3" stop-color="${colors.inkStart}"/><stop offset="0.92" stop-color="${colors.inkEnd}"/>
        </linearGradient>
        <mask id="tick">
            <circle r="${CANVAS_SIZE}" fill="white"/>
            <path d="${TICK_PATH}" transform="rotate(${-TILT_DEGREES})" fill="none" stroke="black"
                stroke-width="${TICK_WIDTH}" stroke-linecap="round" stroke-linejoin="round"/>
        </mask>
        <g transform="translate(${CANVAS_SIZE / 2} ${CANVAS_SIZE / 2}) scale(${scale}) rotate(${TILT_DEGREES})">
            <g fill="${colors.square}" opacity="${colors.squareOpacity}">${drawUndoneSquares()}</g>
            <g mask="url(#tick)"><path d="${getInkPath()}" transform="rotate(-45)" fill="url(#ink)"/></g>
        </g>`;
}

/** Returns a full-canvas background with a glow of `glowColor` from the top left. */
export function drawBackground(color: string, glowColor: string, cornerRadius = 0): string {
    return `
        <radialGradient id="glow" cx="0.15" cy="0" r="1.1">
            <stop stop-color="${glowColor}"/><stop offset="1" stop-color="${color}"/>
        </radialGradient>
        <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" rx="${cornerRadius}" fill="url(#glow)"/>`;
}
