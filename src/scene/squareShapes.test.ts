import { buildDocument } from '../../test/buildDocument';
import { MIN_TEXT_CONTRAST } from '../../test/contrast';
import { LONG_GOALS } from '../../test/sampleGoals';
import { getContrastRatio, mixColors } from '../domain/color';
import { getGridCells } from '../domain/grid';
import { getLines } from '../domain/progress';
import { THEMES } from '../domain/themes';
import { GRID_SIZES } from '../domain/types';
import { getCellOrigin, getGridGeometry, getLineEndPoints } from './gridGeometry';
import { buildSquareContent, COUNTER_TINT_OPACITY, getContentColor } from './squareShapes';

const [CELL] = getGridCells(buildDocument());

function getTextShapes(squareFields, options = {}, size = 5) {
    const cell = { ...CELL, square: { ...CELL.square, ...squareFields } };
    const shapes = buildSquareContent(getGridGeometry(size, 361), { x: 0, y: 0 }, cell, {
        color: '#000000',
        ...options,
    });
    return shapes.filter((shape) => shape.type === 'text');
}

const getText = (squareFields, options) =>
    getTextShapes(squareFields, options)
        .map((shape) => shape.text)
        .join(' ');

describe('getGridGeometry', () => {
    it.each(GRID_SIZES)('fills the width with a grid of size %d', (size) => {
        const geometry = getGridGeometry(size, 361);
        const { x, y } = getCellOrigin(geometry, size * size - 1);
        expect([x + geometry.side, y + geometry.side]).toEqual([expect.closeTo(361), expect.closeTo(361)]);
    });

    it('runs a line between the centres of its end squares', () => {
        const geometry = getGridGeometry(3, 300);
        const [near, far] = [expect.closeTo(geometry.side / 2), expect.closeTo(300 - geometry.side / 2)];
        expect(getLineEndPoints(geometry, getLines(3).at(-1))).toEqual({
            start: { x: far, y: near },
            end: { x: near, y: far },
        });
    });
});

describe('buildSquareContent', () => {
    it.each(LONG_GOALS)('shows "%s" whole on the 5x5 grid of a 393-point screen', (text) => {
        expect(getText({ text }).replace(/[\s-]/g, '')).toBe(text.replace(/[\s-]/g, ''));
    });

    it('shows the counter under the goal', () => {
        expect(getText({ text: 'Read', count: 5, target: 12 })).toBe('Read 5/12');
    });

    it('shows a percentage when the counter is wider than the square', () => {
        expect(getText({ text: 'Save', count: 250_000, target: 999_999 })).toBe('Save 25%');
    });

    it('shows a private goal on screen', () => {
        expect(getText({ text: 'Therapy', isPrivate: true })).toBe('Therapy');
    });

    it('hides a private goal in an image', () => {
        expect(getText({ text: 'Therapy', isPrivate: true }, { isImage: true })).toBe('');
    });

    it('starts from a larger size when the system font is scaled up', () => {
        const getFontSize = (fontScale) => getTextShapes({ text: 'Run' }, { fontScale }, 3)[0].fontSize;
        expect(getFontSize(1.5)).toBeGreaterThan(getFontSize(1) * 1.4);
    });
});

describe.each(THEMES)('getContentColor in $name', ({ palette }) => {
    it.each([
        ['normal', palette.square],
        ['done', palette.done],
    ])("contrasts with a %s square, also on the counter's bar", (appearance, background) => {
        const color = getContentColor(palette, appearance);
        const barColor = mixColors(mixColors(background, color, COUNTER_TINT_OPACITY), color, COUNTER_TINT_OPACITY);
        expect(getContrastRatio(color, barColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
});
