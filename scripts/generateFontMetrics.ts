/** Regenerates src/scene/fontMetrics.json from the bundled fonts. Run it after a font changes. */
import { readFileSync, writeFileSync } from 'node:fs';

import { create } from 'fontkit';
import { format, resolveConfig } from 'prettier';

import type { AdvanceRun } from '../src/scene/fonts';
import type { SceneFont } from '../src/scene/types';

const OUTPUT_PATH = 'src/scene/fontMetrics.json';

const FONT_PATHS: Record<SceneFont, string> = {
    'Inter-SemiBold': 'node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
    'Fredoka-Bold': 'node_modules/@expo-google-fonts/fredoka/700Bold/Fredoka_700Bold.ttf',
};

function readAdvanceRuns(fontPath: string): AdvanceRun[] {
    const font = create(readFileSync(fontPath));
    if ('fonts' in font) throw new Error(`Expected one font at fontPath=${fontPath}, found a collection`);

    const codePoints = font.characterSet.filter((codePoint) => font.hasGlyphForCodePoint(codePoint));
    const runs: AdvanceRun[] = [];
    for (const codePoint of codePoints.sort((first, second) => first - second)) {
        const advance = Math.ceil((font.glyphForCodePoint(codePoint).advanceWidth / font.unitsPerEm) * 1000);
        const lastRun = runs.at(-1);
        if (lastRun && lastRun.start + lastRun.advances.length === codePoint) lastRun.advances.push(advance);
        else runs.push({ start: codePoint, advances: [advance] });
    }
    return runs;
}

async function writeFontMetrics(): Promise<void> {
    const metrics = Object.fromEntries(Object.entries(FONT_PATHS).map(([name, path]) => [name, readAdvanceRuns(path)]));
    const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
    writeFileSync(OUTPUT_PATH, await format(JSON.stringify(metrics), options));
}

void writeFontMetrics();
