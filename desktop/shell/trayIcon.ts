import { DEFAULT_THEME } from '../../src/domain/themes';
import { createRectangle, createSolidFill } from '../../src/scene/primitives';
import { decodeDataUri } from '../dom/dataUri';
import { rasterizeScene } from '../dom/rasterizeScene';

/** In points. The menu bar draws an icon 18 points high. */
const ICON_SIZE = 18;
const SQUARE_SIZE = 4.5;
const SQUARE_OFFSETS = [1, 6.75, 12.5];

/** Returns a PNG of a 3x3 card with a done diagonal. macOS uses only its alpha channel. */
export async function renderTrayIcon(): Promise<Uint8Array> {
    const shapes = SQUARE_OFFSETS.flatMap((y) =>
        SQUARE_OFFSETS.map((x) =>
            createRectangle({ x, y, width: SQUARE_SIZE, height: SQUARE_SIZE }, 1.25, {
                fill: createSolidFill(DEFAULT_THEME.palette.done, x === y ? 1 : 0.45),
            }),
        ),
    );
    const scene = { width: ICON_SIZE, height: ICON_SIZE, scale: 4, backdrop: [], photo: null, shapes };
    return decodeDataUri(await rasterizeScene(scene, null));
}
