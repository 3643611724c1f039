import type { EffectiveStyle } from '../domain/access';
import { getGridCells } from '../domain/grid';
import { getProgress } from '../domain/progress';
import type { Palette } from '../domain/themes';
import type { CardDocument } from '../domain/types';
import { getBackdrop } from './backdrops/getBackdrop';
import { getCardLayout, type SceneTarget } from './cardLayout';
import { DISPLAY_FONT, getCenteredBaseline, measureText } from './fonts';
import { getGridGeometry } from './gridGeometry';
import { buildGrid } from './gridShapes';
import { buildHeader, getHeaderRatio } from './headerShapes';
import { buildCheckIcon } from './iconShapes';
import { createCircle, createRectangle, createSolidFill, createStroke } from './primitives';
import { getContentColor } from './squareShapes';
import type { Rectangle, Scene, Shape } from './types';

/** Translated text. */
export interface SceneLabels {
    progress: string;
    /** The title leaves room for this, so that no tick changes the title's fit. */
    longestProgress: string;
    /** Null when the image shows no date. */
    date: string | null;
    appName: string;
}

export interface CardSceneOptions extends EffectiveStyle {
    document: CardDocument;
    labels: SceneLabels;
    target: SceneTarget;
}

/** Lays out a card for a preview, a saved image and the automation action alike. Notes are never part of it. */
export function buildCardScene({ document, theme, photo, labels, target }: CardSceneOptions): Scene {
    const { palette } = theme;
    const { title, size } = document.card;
    const hasPhoto = photo !== null;
    const { canvas, header, grid, panel, footer } = getCardLayout(target, getHeaderRatio(hasPhoto));
    const progress = getProgress(document);
    const headerOptions = {
        title,
        progressLabel: labels.progress,
        longestProgressLabel: labels.longestProgress,
        dateLabel: labels.date,
        progress,
        palette,
    };
    const gridOptions = { cells: getGridCells(document), completeLines: progress.completeLines, palette };
    return {
        ...canvas,
        backdrop: getBackdrop(theme, canvas),
        photo: photo && { fileName: photo.fileName, opacity: photo.opacity / 100 },
        shapes: [
            ...(panel ? [buildPanel(panel, palette, hasPhoto)] : []),
            ...buildHeader(header, { ...headerOptions, hasPlate: hasPhoto }),
            ...buildGrid(getGridGeometry(size, grid.width), grid, gridOptions),
            ...(footer ? buildFooter(footer, labels.appName, palette) : []),
        ],
    };
}

function buildPanel(bounds: Rectangle, palette: Palette, hasPhoto: boolean): Shape {
    return createRectangle(bounds, bounds.width * 0.075, {
        fill: createSolidFill(palette.bg, hasPhoto ? 0.3 : 0.8),
        stroke: createStroke(palette.text, 1, 0.14),
    });
}

/** Returns the app's mark and name on an opaque pill. */
function buildFooter(bounds: Rectangle, appName: string, palette: Palette): Shape[] {
    const fontSize = 14;
    const height = 28;
    const markRadius = 8;
    const textOffset = 27;
    const width = textOffset + measureText(appName, DISPLAY_FONT) * fontSize + 12;
    const x = bounds.x + (bounds.width - width) / 2;
    const centerY = bounds.y + bounds.height / 2;
    const markCenter = { x: x + height / 2, y: centerY };
    const baseline = getCenteredBaseline(centerY, fontSize);
    return [
        createRectangle({ x, y: centerY - height / 2, width, height }, height / 2, {
            fill: createSolidFill(palette.square),
            stroke: createStroke(palette.text, 1, 0.14),
        }),
        createCircle(markCenter, markRadius, { fill: createSolidFill(palette.done) }),
        ...buildCheckIcon({ center: markCenter, radius: markRadius / 2, color: getContentColor(palette, 'done') }),
        {
            type: 'text',
            text: appName,
            x: x + textOffset,
            y: baseline,
            font: DISPLAY_FONT,
            fontSize,
            color: palette.text,
            anchor: 'start',
        },
    ];
}
