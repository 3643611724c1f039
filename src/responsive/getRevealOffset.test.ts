import { getRevealOffset } from './getRevealOffset';

const VIEWPORT = { top: 100, height: 200 };

it.each([
    ['keeps the offset when the target is visible', { top: 150, height: 50 }, 100],
    ['aligns the top of a target above the viewport', { top: 20, height: 50 }, 20],
    ['aligns the bottom of a target below the viewport', { top: 400, height: 50 }, 250],
    ['aligns the bottom of a target taller than the viewport', { top: 0, height: 250 }, 50],
    ['stops at the start of the content', { top: -30, height: 50 }, 0],
])('%s', (_title, target, expectedOffset) => {
    expect(getRevealOffset(target, VIEWPORT)).toBe(expectedOffset);
});
