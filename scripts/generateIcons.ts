// Renders the app icons and the splash image into assets/ with Chromium. Usage: npm run generate:icons
import path from 'node:path';

import { chromium } from '@playwright/test';

import { DEFAULT_THEME } from '../src/domain/themes';
import { CANVAS_SIZE, drawBackground, drawMark, type MarkColors } from './drawIcon';
import { findChromium } from './findChromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets');

const { palette } = DEFAULT_THEME;
const GLOW_COLOR = '#3D2C74';
const INK_COLORS: MarkColors = { square: '#A193FF', squareOpacity: 0.32, inkStart: palette.done, inkEnd: palette.line };
const GRAYSCALE_COLORS: MarkColors = { square: 'white', squareOpacity: 0.3, inkStart: 'white', inkEnd: 'white' };

/** Android shows only the central 66 of 108 dp under every mask shape. */
const ADAPTIVE_SCALE = 0.68;

const BACKGROUND = drawBackground(palette.bg, GLOW_COLOR);

const IMAGES = [
    { fileName: 'icon.png', content: BACKGROUND + drawMark(INK_COLORS, 1) },
    // Transparent: the splash image, and the dark icon, behind which iOS draws its own background.
    { fileName: 'mark.png', content: drawMark(INK_COLORS, 1) },
    // iOS maps this icon's luminance to the user's tint colour.
    { fileName: 'icon-tinted.png', content: drawBackground('black', 'black') + drawMark(GRAYSCALE_COLORS, 1) },
    { fileName: 'adaptive-background.png', content: BACKGROUND },
    { fileName: 'adaptive-foreground.png', content: drawMark(INK_COLORS, ADAPTIVE_SCALE) },
    { fileName: 'adaptive-monochrome.png', content: drawMark(GRAYSCALE_COLORS, ADAPTIVE_SCALE) },
    {
        fileName: 'favicon.png',
        content: drawBackground(palette.bg, GLOW_COLOR, CANVAS_SIZE * 0.22) + drawMark(INK_COLORS, 1.12),
        pixelSize: 96,
    },
];

async function generateIcons(): Promise<void> {
    const browser = await chromium.launch({ executablePath: findChromium() });
    try {
        const page = await browser.newPage();
        for (const { fileName, content, pixelSize = CANVAS_SIZE } of IMAGES) {
            await page.setViewportSize({ width: pixelSize, height: pixelSize });
            await page.setContent(
                `<svg viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}" style="position: fixed; inset: 0">${content}</svg>`,
            );
            await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
        }
    } finally {
        await browser.close();
    }
}

void generateIcons();
