/** In points, as in tauri.conf.json. A window that has never been shown reports no size. */
export const POPOVER_SIZE = { width: 400, height: 604 };

/** In physical pixels. */
export interface Bounds {
    x: number;
    y: number;
    width: number;
    height: number;
}

export interface PopoverGeometry {
    /** The display without its menu bar, Dock and panels. */
    workArea: Bounds;
    /** Null where the system does not report it. */
    trayBounds: Bounds | null;
    popoverWidth: number;
    margin: number;
}

/** Centres the popover under the tray icon, or else puts it in the top right corner, always inside the work area. */
export function getPopoverPosition(geometry: PopoverGeometry): { x: number; y: number } {
    const { workArea, trayBounds, popoverWidth, margin } = geometry;
    const minX = workArea.x + margin;
    const maxX = workArea.x + workArea.width - popoverWidth - margin;
    const preferredX = trayBounds ? trayBounds.x + (trayBounds.width - popoverWidth) / 2 : maxX;
    return { x: Math.round(Math.max(minX, Math.min(preferredX, maxX))), y: Math.round(workArea.y + margin) };
}
