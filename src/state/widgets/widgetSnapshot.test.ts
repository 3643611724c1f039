import { buildDocument, getSquareAt } from '../../../test/buildDocument';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { updateSquare } from '../../domain/square';
import { getTheme } from '../../domain/themes';
import { createCoreStore } from '../coreStore';
import { buildWidgetSnapshot } from './widgetSnapshot';

function buildSnapshot(document, isPro = false) {
    const state = { ...createCoreStore(createFakeServices()).state.getState(), isPro };
    return buildWidgetSnapshot({ state, document, lapsesAt: null, now: 5 });
}

describe('buildWidgetSnapshot', () => {
    it('holds the fields of the specification', () => {
        const document = buildDocument({ doneIndexes: [0, 1, 2] });

        expect(buildSnapshot(document)).toMatchObject({
            cardId: document.card.id,
            title: 'January reset',
            size: 3,
            doneMask: '111000000',
            lineCount: 1,
            toBingo: 0,
            updatedAt: 5,
        });
    });

    it('marks the free centre as done and leaves it out of the counts', () => {
        const snapshot = buildSnapshot(buildDocument({ size: 5, freeCentre: true }));

        expect(snapshot.doneMask.indexOf('1')).toBe(12);
        expect(snapshot.labels.fraction).toBe('0/24');
    });

    it.each([
        [[0, 1], '1 to bingo'],
        [[0, 1, 2], 'Bingo · 1 line'],
        [[0, 1, 2, 3, 6], 'Bingo · 2 lines'],
        [[0, 1, 2, 3, 4, 5, 6, 7, 8], 'Blackout · 8 lines'],
    ])('describes the done squares %j as %s', (doneIndexes, expected) => {
        expect(buildSnapshot(buildDocument({ doneIndexes })).labels.detail).toBe(expected);
    });

    it('describes an ended card to a screen reader', () => {
        const { endedLabels } = buildSnapshot(buildDocument({ doneIndexes: [0] }));

        expect(endedLabels.accessibility).toBe('January reset, 1 of 9 done, Ended');
    });

    it('contains no goal and no note', () => {
        const blank = buildDocument();
        const document = updateSquare(blank, getSquareAt(blank, 0).id, { text: 'secret', note: 'secret' }, 0);

        expect(JSON.stringify(buildSnapshot(document))).not.toContain('secret');
    });

    it('sets a title in Inter when Fredoka lacks one of its letters', () => {
        expect(buildSnapshot(buildDocument({ title: 'Жизнь' })).titleFont).toBe('Inter-SemiBold');
    });

    it('uses the default palette in place of a premium one without Pro', () => {
        expect(buildSnapshot(buildDocument({ themeId: 'dusk' })).palette).toEqual(getTheme('ink').palette);
    });

    it('uses a premium palette with Pro', () => {
        expect(buildSnapshot(buildDocument({ themeId: 'dusk' }), true).palette).toEqual(getTheme('dusk').palette);
    });
});
