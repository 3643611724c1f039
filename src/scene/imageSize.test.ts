import { getDownsampledSize, getPixelSize } from './imageSize';

const SCREEN = { width: 1179, height: 2556 };

describe('getPixelSize', () => {
    it.each([
        [390, 844, 3, 1170, 2532],
        [411.43, 914.29, 2.625, 1080, 2400],
    ])('converts %d x %d at %dx to exactly %d x %d', (width, height, scale, expectedWidth, expectedHeight) => {
        expect(getPixelSize({ width, height, scale })).toEqual({ width: expectedWidth, height: expectedHeight });
    });
});

describe('getDownsampledSize', () => {
    it('reduces a large photo until it just covers the screen', () => {
        expect(getDownsampledSize({ width: 8000, height: 6000 }, SCREEN)).toEqual({ width: 3408, height: 2556 });
    });

    it('does not enlarge a small photo', () => {
        expect(getDownsampledSize({ width: 640, height: 480 }, SCREEN)).toEqual({ width: 640, height: 480 });
    });

    it('limits the long edge of a panorama', () => {
        expect(getDownsampledSize({ width: 16384, height: 3600 }, SCREEN)).toEqual({ width: 4096, height: 900 });
    });
});
