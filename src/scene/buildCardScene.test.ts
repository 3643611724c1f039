import { buildDocument } from '../../test/buildDocument';
import { SAMPLE_GOALS } from '../../test/sampleGoals';
import { DEFAULT_THEME } from '../domain/themes';
import { getStyledCardScene } from '../state/images/getCardScene';
import * as wrapText from './wrapText';

const TARGET = { type: 'wallpaper', screen: { width: 393, height: 852, scale: 3 } } as const;

function buildWallpaper(title, doneCount) {
    const doneIndexes = Array.from({ length: doneCount }, (_, index) => index);
    const document = buildDocument({ title, size: 5, goals: SAMPLE_GOALS, doneIndexes });
    return getStyledCardScene(document, { theme: DEFAULT_THEME, photo: null }, TARGET, 'en-GB');
}

afterEach(() => jest.restoreAllMocks());

it.each([
    ['the first square', 1],
    ['a line', 5],
    ['the card', 25],
])('fits no text again after the tick that completes %s', (name, doneCount) => {
    const splitIntoSegments = jest.spyOn(wrapText, 'splitIntoSegments');
    buildWallpaper(name, doneCount - 1);
    expect(splitIntoSegments).toHaveBeenCalled();
    splitIntoSegments.mockClear();

    buildWallpaper(name, doneCount);

    expect(splitIntoSegments).not.toHaveBeenCalled();
});
