import { buildDocument, getSquareAt } from '../../../test/buildDocument';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { TEST_TIME } from '../../../test/fakes/FakeSystem';
import { LONG_GOALS, SAMPLE_GOALS } from '../../../test/sampleGoals';
import { updateSquare } from '../../domain/square';
import { getTheme, THEMES } from '../../domain/themes';
import { createCoreStore } from '../coreStore';
import { getCardScene } from './getCardScene';

const WALLPAPER = { type: 'wallpaper', screen: { width: 393, height: 852, scale: 3 } };
const DESKTOP = { type: 'desktop', screen: { width: 1440, height: 900, scale: 2 } };
const SHARE = { type: 'share' };
const TARGETS = [WALLPAPER, DESKTOP, SHARE];

const FREE_STATE = createCoreStore(createFakeServices()).state.getState();
const PRO_STATE = { ...FREE_STATE, isPro: true };

const getScene = (document, target = WALLPAPER, state = PRO_STATE) => getCardScene(state, document, target);
const getTextShapes = (scene) => scene.shapes.filter((shape) => shape.type === 'text');
const getTexts = (scene) => getTextShapes(scene).map((shape) => shape.text);
const updateFirstSquare = (document, changes) =>
    updateSquare(document, getSquareAt(document, 0).id, changes, TEST_TIME);

describe('getCardScene', () => {
    it("gives a wallpaper the screen's size and scale", () => {
        expect(getScene(buildDocument())).toMatchObject(WALLPAPER.screen);
    });

    it('shows the title and the progress line', () => {
        const texts = getTexts(getScene(buildDocument({ doneIndexes: [0, 1] })));
        expect(texts).toEqual(expect.arrayContaining(['January reset', '2/9 done · 1 to bingo']));
    });

    it("shows a day card's date on its wallpaper", () => {
        const document = buildDocument({ periodType: 'day', startDate: '2027-01-10', endDate: '2027-01-10' });
        expect(getTexts(getScene(document))).toContain('Jan 10, 2027');
    });

    it('shows the period on a shared image', () => {
        expect(getTexts(getScene(buildDocument(), SHARE))).toContain('Jan 1 – Jan 31, 2027');
    });

    it('leaves no room for a clock in a shared image', () => {
        const scene = getScene(buildDocument(), SHARE);
        expect(getTextShapes(scene)[0].y).toBeLessThan(scene.height * 0.2);
    });

    it.each(LONG_GOALS)('shows "%s" whole on a 5x5 wallpaper at 393 x 852', (goal) => {
        const texts = getTexts(getScene(buildDocument({ size: 5, goals: [goal] })));
        const removeSpacesAndHyphens = (text) => text.replace(/[\s-]/g, '');
        expect(removeSpacesAndHyphens(texts.join(''))).toContain(removeSpacesAndHyphens(goal));
    });

    it('shows a 40-character title whole', () => {
        const title = 'The year I finally get everything sorted';
        expect(getTexts(getScene(buildDocument({ title }))).join(' ')).toContain(title);
    });

    it('moves no goal when a line completes', () => {
        const getGoalLayout = (doneIndexes) =>
            getTextShapes(getScene(buildDocument({ goals: LONG_GOALS, doneIndexes })))
                .filter((shape) => shape.anchor === 'middle')
                .map(({ text, x, y, fontSize }) => ({ text, x, y, fontSize }));
        expect(getGoalLayout([0, 1, 2])).toEqual(getGoalLayout([]));
    });

    it('draws the stroke of a complete line before every goal', () => {
        const { shapes } = getScene(buildDocument({ doneIndexes: [0, 4, 8] }));
        const strokeIndex = shapes.findIndex(
            (shape) => shape.type === 'path' && shape.stroke.color === getTheme('ink').palette.line,
        );
        expect(strokeIndex).toBeGreaterThan(0);
        expect(strokeIndex).toBeLessThan(shapes.findIndex((shape) => shape.text === 'Goal 1'));
    });

    it.each(TARGETS)('shows counters on the $type image', (target) => {
        const document = updateFirstSquare(buildDocument(), { count: 5, target: 12 });
        expect(getTexts(getScene(document, target))).toContain('5/12');
    });

    it.each(TARGETS)('keeps private goals and notes out of the $type scene', (target) => {
        const document = updateFirstSquare(buildDocument(), { text: 'Therapy', note: 'Tuesdays', isPrivate: true });
        expect(JSON.stringify(getScene(document, target))).not.toMatch(/Therapy|Tuesdays/);
    });

    it('blends the photo at the chosen opacity', () => {
        const scene = getScene(buildDocument({ photoUri: 'photo.jpg', photoOpacity: 40 }));
        expect(scene.photo).toEqual({ fileName: 'photo.jpg', opacity: 0.4 });
    });

    it('falls back to the default theme and no photo without Pro', () => {
        const scene = getScene(buildDocument({ themeId: 'dusk', photoUri: 'photo.jpg' }), WALLPAPER, FREE_STATE);
        expect(scene).toEqual(getScene(buildDocument()));
    });

    it('gives each Pro theme artwork of its own', () => {
        const getStructure = ({ id }) =>
            getScene(buildDocument({ themeId: id }))
                .backdrop.map((shape) => shape.type)
                .join();
        const themes = [getTheme('ink'), ...THEMES.filter((theme) => theme.pro)];
        expect(new Set(themes.map(getStructure)).size).toBe(7);
    });

    it.each(THEMES)('starts the $name backdrop with an opaque rectangle that covers the scene', ({ id }) => {
        const [first] = getScene(buildDocument({ themeId: id })).backdrop;
        expect(first).toMatchObject({ type: 'rectangle', x: 0, y: 0, width: 393, height: 852, cornerRadius: 0 });
        expect(first.fill.stops.every((stop) => stop.opacity === 1)).toBe(true);
    });

    it.each(THEMES)('serialises a full $name wallpaper in under 64 KB', ({ id }) => {
        const document = buildDocument({
            themeId: id,
            size: 5,
            goals: SAMPLE_GOALS,
            doneIndexes: [...SAMPLE_GOALS.keys()],
        });
        expect(JSON.stringify(getScene(document)).length).toBeLessThan(64 * 1024);
    });
});
