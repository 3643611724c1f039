import { getCardLayout } from './cardLayout';
import { getHeaderRatio } from './headerShapes';

const PHONES = [
    [320, 568],
    [360, 800],
    [375, 667],
    [393, 852],
    [411.43, 914.29],
    [440, 956],
];
const TABLETS = [
    [744, 1133],
    [800, 1280],
    [1032, 1376],
];
const DESKTOPS = [
    [1280, 720],
    [1440, 900],
    [3440, 1440],
    [1080, 1920],
];

/** A header with a plate is the taller of the two. */
const getLayout = (type, width, height) =>
    getCardLayout({ type, screen: { width, height, scale: 2 } }, getHeaderRatio(true));

describe.each(PHONES)('a wallpaper for a %d x %d phone', (width, height) => {
    const { header, grid } = getLayout('wallpaper', width, height);

    it('leaves the top 30% clear', () => {
        expect(header.y).toBeGreaterThanOrEqual(height * 0.3);
    });

    it('centres the grid horizontally', () => {
        expect(grid.x + grid.width / 2).toBeCloseTo(width / 2);
    });

    it('ends above the Lock Screen buttons', () => {
        expect(grid.y + grid.height).toBeLessThanOrEqual(height * 0.87);
    });
});

describe.each(TABLETS)('a wallpaper for a %d x %d tablet', (width, height) => {
    it('is the same in either orientation', () => {
        expect(getLayout('wallpaper', height, width)).toEqual(getLayout('wallpaper', width, height));
    });

    it('stays on screen and below the clock when it is cropped to landscape', () => {
        const { header, grid } = getLayout('wallpaper', width, height);
        const toLandscapeY = (y) => (y - height / 2) * (height / width) + width / 2;
        expect(toLandscapeY(header.y)).toBeGreaterThanOrEqual(width * 0.3);
        expect(toLandscapeY(grid.y + grid.height)).toBeLessThanOrEqual(width - 20);
    });
});

describe.each(DESKTOPS)('a wallpaper for a %d x %d desktop', (width, height) => {
    it('clears the menu bar and a Dock on any edge', () => {
        const { panel } = getLayout('desktop', width, height);
        expect(panel.y).toBeGreaterThanOrEqual(40);
        expect(Math.min(panel.x, height - panel.y - panel.height)).toBeGreaterThanOrEqual(100);
    });
});
