import { getCardUrl, parseCardUrl } from './cardLink';

describe('parseCardUrl', () => {
    it('reads the id of a URL that getCardUrl built', () => {
        expect(parseCardUrl(getCardUrl('ab-12'))).toBe('ab-12');
    });

    it.each(['daubly://card/AB-12', 'daubly://card/ab-12/', 'daubly://card/ab-12?x=1'])('normalizes %s', (url) => {
        expect(parseCardUrl(url)).toBe('ab-12');
    });

    it.each(['daubly://', 'daubly://cards/ab-12', 'other://card/ab-12', ''])('ignores %j', (url) => {
        expect(parseCardUrl(url)).toBeNull();
    });
});
