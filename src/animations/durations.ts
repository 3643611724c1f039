export const TICK_DURATION_MS = 220;
export const LINE_DURATION_MS = 380;
export const BANNER_DURATION_MS = 2800;
