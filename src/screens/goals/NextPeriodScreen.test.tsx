import { screen } from '@testing-library/react-native';

import { buildDocument } from '../../../test/buildDocument';
import { createProServices } from '../../../test/fakes/createProServices';
import {
    advanceTime,
    chooseAction,
    pressButton,
    pressButtonTwice,
    pressByRole,
    renderCard,
} from '../../../test/renderApp';

const buildEndedDocument = (title = 'November goals') =>
    buildDocument({ title, startDate: '2026-11-01', endDate: '2026-11-30', doneIndexes: [0, 1, 2, 4], createdAt: 1 });

const getTitles = (store) => store.state.getState().cards.map(({ title }) => title);

async function openNextPeriod(document = buildEndedDocument(), services = undefined) {
    const app = await renderCard(document, services);
    await pressButton('Start again');
    return app;
}

it('recaps an ended card', async () => {
    await renderCard(buildEndedDocument());
    for (const label of ['Squares: 4/9', 'Line: 1', 'First bingo: Jan 10']) {
        expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
});

it('renews an automatic title', async () => {
    await openNextPeriod();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('January goals');
});

it('keeps a typed title', async () => {
    await openNextPeriod(buildEndedDocument('Small wins'));
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Small wins');
});

it('opens a new card with only the unfinished goals, without a confirmation for Pro', async () => {
    await openNextPeriod(buildEndedDocument(), createProServices());
    await pressByRole('radio', 'Only unfinished goals, 5 goals carry over');
    await pressButton('Start new card');
    expect(screen.getByRole('button', { name: 'Row 1, column 1: empty' })).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Row 2, column 1: Goal 4' })).not.toBeChecked();
});

it('replaces the card of a free user after the confirmation and opens the new one', async () => {
    const { store } = await openNextPeriod();
    await pressButton('Start new card');
    await chooseAction('Replace card');
    expect(getTitles(store)).toEqual(['January goals']);
    expect(screen.getByRole('heading', { name: 'January goals' })).toBeOnTheScreen();
});

it('keeps both cards after a purchase from the confirmation', async () => {
    const { store } = await openNextPeriod();
    await pressButton('Start new card');
    await chooseAction('Keep both with Pro');
    await pressButton('Start free trial');
    await advanceTime(1000);
    expect(getTitles(store)).toEqual(['January goals', 'November goals']);
});

it('exports a backup from the confirmation and keeps the card', async () => {
    const { services, store } = await openNextPeriod();
    await pressButton('Start new card');
    await chooseAction('Export a backup first');
    expect(services.backupFiles.exportedFiles[0].text).toContain('November goals');
    expect(getTitles(store)).toEqual(['November goals']);
});

it('starts one card on a double tap', async () => {
    const { store } = await openNextPeriod(buildEndedDocument(), createProServices());
    await pressButtonTwice('Start new card');
    expect(getTitles(store)).toEqual(['January goals', 'November goals']);
});
