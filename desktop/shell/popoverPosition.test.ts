import { getPopoverPosition } from './popoverPosition';

const GEOMETRY = { workArea: { x: 0, y: 50, width: 2880, height: 1650 }, popoverWidth: 800, margin: 12 };

describe('getPopoverPosition', () => {
    it('centres the popover under the tray icon', () => {
        const trayBounds = { x: 2000, y: 0, width: 100, height: 50 };
        expect(getPopoverPosition({ ...GEOMETRY, trayBounds })).toEqual({ x: 1650, y: 62 });
    });

    it('keeps the popover on the display when the tray icon is near its right edge', () => {
        const trayBounds = { x: 2780, y: 0, width: 100, height: 50 };
        expect(getPopoverPosition({ ...GEOMETRY, trayBounds }).x).toBe(2068);
    });

    it('keeps the popover on a display that lies left of the primary display', () => {
        const workArea = { x: -1920, y: 50, width: 1920, height: 1030 };
        const trayBounds = { x: -1900, y: 0, width: 100, height: 50 };
        expect(getPopoverPosition({ ...GEOMETRY, workArea, trayBounds }).x).toBe(-1908);
    });

    it('uses the top right corner when the tray bounds are unknown', () => {
        expect(getPopoverPosition({ ...GEOMETRY, trayBounds: null })).toEqual({ x: 2068, y: 62 });
    });
});
