import { getImageFileName } from './getImageFileName';

describe('getImageFileName', () => {
    it.each([
        ['My 2027', 'My 2027.png'],
        ['每天读书', '每天读书.png'],
        ['../Work/life: 50%?', 'Work life 50.png'],
        ['???', 'Daubly.png'],
    ])('names the image of "%s" %s', (title, expected) => {
        expect(getImageFileName(title)).toBe(expected);
    });

    it('stays under the length limit without splitting an emoji', () => {
        expect(getImageFileName('👨‍👩‍👧'.repeat(40))).toBe(`${'👨‍👩‍👧'.repeat(10)}.png`);
    });
});
