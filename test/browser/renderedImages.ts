import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { CardDocument } from '../../src/domain/types';
import identifiers from '../../src/identifiers.json';
import { cardFormat } from '../../src/storage/schemas';
import { getCardKey } from '../../src/storage/userDataRepository';
import { clickButton, openFirstCard } from '../scenarios/scenario';

export interface Bounds {
    left: number;
    top: number;
    right: number;
    bottom: number;
}

export interface DrawnText extends Bounds {
    text: string;
    color: string;
    isGoal: boolean;
    /** The distinct colours under the text's ink bounds. */
    backgroundColors: string[];
}

/** Opens the app with `document` as its only card, and opens that card. */
export async function openCard(page: Page, document: CardDocument, query = '') {
    const key = `${identifiers.userStorageId}\\${getCardKey(document.card.id)}`;
    await page.addInitScript(
        ([key, value]) => localStorage.setItem(key, localStorage.getItem(key) ?? value),
        [key, cardFormat.encode(document)],
    );
    await page.goto(`/?${query}`);
    await openFirstCard(page);
}

export async function downloadPng(page: Page, buttonName: string) {
    const downloadEvent = page.waitForEvent('download');
    await clickButton(page, buttonName);
    const download = await downloadEvent;
    const bytes = await readFile(await download.path());
    return {
        bytes,
        fileName: download.suggestedFilename(),
        width: bytes.readUInt32BE(16),
        height: bytes.readUInt32BE(20),
    };
}

/** Returns the red, green and blue channels of the PNG at each of `points`. */
export function readPixels(page: Page, png: Buffer, points: [number, number][]) {
    return page.evaluate(
        async ({ base64, points }) => {
            const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
            await image.decode();
            const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
            context.drawImage(image, 0, 0);
            return points.map(([x, y]) => [...context.getImageData(x, y, 1, 1).data.slice(0, 3)]);
        },
        { base64: png.toString('base64'), points },
    );
}

/** Presses the button that renders an image, and returns its squares and text in points as Chromium measured them. */
export async function measureImage(page: Page, buttonName: string): Promise<{ squares: Bounds[]; texts: DrawnText[] }> {
    const measurements = await page.evaluateHandle(() => {
        const result = { squares: [], texts: [] };
        const { roundRect } = Path2D.prototype;
        Path2D.prototype.roundRect = function (x, y, width, height, radius) {
            const isSquareBase = width === height && Math.abs(radius - width / 5) < 1e-6;
            if (isSquareBase) result.squares.push({ left: x, top: y, right: x + width, bottom: y + height });
            roundRect.call(this, x, y, width, height, radius);
        };
        // The text is not drawn, so that one line is never sampled as the background of the next.
        CanvasRenderingContext2D.prototype.fillText = function (text, x, y) {
            const metrics = this.measureText(text);
            const [left, right] = [x - metrics.actualBoundingBoxLeft, x + metrics.actualBoundingBoxRight];
            const [top, bottom] = [y - metrics.actualBoundingBoxAscent, y + metrics.actualBoundingBoxDescent];
            const scale = this.getTransform().a;
            const { data } = this.getImageData(
                left * scale,
                top * scale,
                (right - left) * scale,
                (bottom - top) * scale,
            );
            const colors = new Set<number>();
            for (let index = 0; index < data.length; index += 4) {
                colors.add((data[index] << 16) | (data[index + 1] << 8) | data[index + 2]);
            }
            const backgroundColors = [...colors].map((color) => `#${color.toString(16).padStart(6, '0')}`);
            const isGoal = this.textAlign === 'center';
            result.texts.push({ text, color: this.fillStyle, isGoal, left, top, right, bottom, backgroundColors });
        };
        return result;
    });
    await downloadPng(page, buttonName);
    return measurements.jsonValue();
}
