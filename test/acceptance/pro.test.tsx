import { screen } from '@testing-library/react-native';

import { buildDocument } from '../buildDocument';
import { createProServices } from '../fakes/createProServices';
import { pressButton, pressByRole, renderApp } from '../renderApp';

it('acceptance check 7: "+" opens Upgrade for a free user with one card', async () => {
    await renderApp({ documents: [buildDocument()] });
    await pressButton('New card');
    expect(screen.getByRole('heading', { name: 'Daubly Pro' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Title')).toBeNull();
});

it('opens New Card from "+" for a Pro user with one card', async () => {
    await renderApp({ services: createProServices(), documents: [buildDocument()] });
    await pressButton('New card');
    expect(screen.getByLabelText('Title')).toBeOnTheScreen();
});

it('continues to New Card after a purchase that "+" led to', async () => {
    await renderApp({ documents: [buildDocument()] });
    await pressButton('New card');
    await pressButton('Start free trial');
    expect(screen.getByLabelText('Title')).toBeOnTheScreen();
});

it('applies the premium default theme that led to a purchase', async () => {
    await renderApp();
    await pressButton('Settings');
    await pressButton(/^Default theme/);
    await pressByRole('radio', /^Dusk/);
    await pressButton('Start free trial');
    expect(screen.getByRole('button', { name: 'Default theme, Dusk' })).toBeOnTheScreen();
});

it('makes a read-only card editable after a purchase', async () => {
    const olderCard = buildDocument({ title: 'Older', createdAt: 1 });
    await renderApp({ documents: [olderCard, buildDocument()] });
    await pressButton(/^Older,/);
    await pressButton('Get Pro');
    await pressButton('Start free trial');
    await pressByRole('checkbox', 'Row 1, column 1: Goal 1');
    expect(screen.getByRole('checkbox', { name: 'Row 1, column 1: Goal 1' })).toBeChecked();
});
