import { insetRectangle } from './primitives';
import type { Rectangle, Scene, Size } from './types';

/** `screen` is the whole display in points, in either orientation for a wallpaper. */
export type SceneTarget = { type: 'wallpaper' | 'desktop'; screen: Canvas } | { type: 'share' };

export type Canvas = Pick<Scene, 'width' | 'height' | 'scale'>;

export interface CardLayout {
    canvas: Canvas;
    header: Rectangle;
    grid: Rectangle;
    /** Drawn behind the header and grid, for targets where the card does not span the image. */
    panel: Rectangle | null;
    /** Holds the app's name. */
    footer: Rectangle | null;
}

/** The top of the Lock Screen, which holds the clock and widgets. */
const CLOCK_AREA_RATIO = 0.3;
/** The bottom of a phone's Lock Screen, which holds the torch and camera buttons. */
const BUTTON_AREA_RATIO = 0.13;
const SIDE_MARGIN_RATIO = 0.043;
const MIN_TABLET_WIDTH = 600;
const TABLET_HOME_INDICATOR_RATIO = 0.04;

const MENU_BAR_AREA_RATIO = 0.1;
const DOCK_AREA_RATIO = 0.16;
const MAX_DESKTOP_PANEL_WIDTH = 720;

/** 1440 x 1800 pixels: the 4:5 portrait that social apps show uncropped. */
const SHARE_CANVAS: Canvas = { width: 480, height: 600, scale: 3 };
const SHARE_AREA: Rectangle = { x: 28, y: 30, width: 424, height: 512 };

/** Fractions of the grid's width. */
const HEADER_GAP_RATIO = 0.036;
const PANEL_PADDING_RATIO = 0.05;

export function isTabletScreen({ width, height }: Size): boolean {
    return Math.min(width, height) >= MIN_TABLET_WIDTH;
}

/** `headerRatio` is the header's height as a fraction of the grid's width. */
export function getCardLayout(target: SceneTarget, headerRatio: number): CardLayout {
    if (target.type === 'share') {
        const footerTop = SHARE_AREA.y + SHARE_AREA.height;
        const footer = { ...SHARE_AREA, y: footerTop, height: SHARE_CANVAS.height - footerTop };
        return { canvas: SHARE_CANVAS, ...centerCard(SHARE_AREA, headerRatio, PANEL_PADDING_RATIO), footer };
    }
    const { width, height, scale } = target.screen;
    if (target.type === 'desktop') {
        const canvas = { width, height, scale };
        return { canvas, ...centerCard(getDesktopArea(canvas), headerRatio, PANEL_PADDING_RATIO), footer: null };
    }
    const canvas = { width: Math.min(width, height), height: Math.max(width, height), scale };
    const area = isTabletScreen(canvas) ? getTabletArea(canvas) : getPhoneArea(canvas);
    return { canvas, ...centerCard(area, headerRatio, 0), footer: null };
}

function createCenteredArea(canvas: Size, width: number, top: number, bottom: number): Rectangle {
    return { x: (canvas.width - width) / 2, y: top, width, height: bottom - top };
}

function getPhoneArea(canvas: Size): Rectangle {
    const width = canvas.width * (1 - 2 * SIDE_MARGIN_RATIO);
    return createCenteredArea(canvas, width, canvas.height * CLOCK_AREA_RATIO, canvas.height * (1 - BUTTON_AREA_RATIO));
}

/** In landscape a tablet enlarges a portrait image to the screen's width and shows only its middle band. */
function getTabletArea(canvas: Size): Rectangle {
    const bandHeight = canvas.width ** 2 / canvas.height;
    const bandTop = (canvas.height - bandHeight) / 2;
    return createCenteredArea(
        canvas,
        canvas.width * (1 - 2 * SIDE_MARGIN_RATIO),
        bandTop + bandHeight * CLOCK_AREA_RATIO,
        bandTop + bandHeight * (1 - TABLET_HOME_INDICATOR_RATIO),
    );
}

function getDesktopArea(canvas: Size): Rectangle {
    // Half the width also clears a Dock at either side and the icons at the right.
    const width = Math.min(MAX_DESKTOP_PANEL_WIDTH, canvas.width / 2);
    return createCenteredArea(
        canvas,
        width,
        canvas.height * MENU_BAR_AREA_RATIO,
        canvas.height * (1 - DOCK_AREA_RATIO),
    );
}

/** Centres the largest header and grid that fit `area`. A `paddingRatio` of 0 means no panel. */
function centerCard(
    area: Rectangle,
    headerRatio: number,
    paddingRatio: number,
): Pick<CardLayout, 'header' | 'grid' | 'panel'> {
    const heightRatio = headerRatio + HEADER_GAP_RATIO + 1;
    const width = Math.floor(
        Math.min(area.width / (1 + 2 * paddingRatio), area.height / (heightRatio + 2 * paddingRatio)),
    );
    const height = width * heightRatio;
    const x = area.x + (area.width - width) / 2;
    const y = area.y + (area.height - height) / 2;
    return {
        header: { x, y, width, height: width * headerRatio },
        grid: { x, y: y + height - width, width, height: width },
        panel: paddingRatio > 0 ? insetRectangle({ x, y, width, height }, -width * paddingRatio) : null,
    };
}
