import { act, screen } from '@testing-library/react-native';

import { buildDocument } from '../../../test/buildDocument';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createFakeAndroidWidgetServices } from '../../../test/fakes/createFakeWidgetServices';
import { advanceTime, pressButton, pressByRole, renderApp, renderCard } from '../../../test/renderApp';
import { markSquare } from '../../../test/widgetStore';
import { getTheme } from '../../domain/themes';
import { UPDATE_DELAY_MS } from '../../state/widgets/lockScreenController';

function createAndroidServices() {
    const services = { ...createFakeServices(), ...createFakeAndroidWidgetServices() };
    services.system.platform = 'android';
    return services;
}

async function openSettingsRow(name, options = {}) {
    const app = await renderApp(options);
    await pressButton('Settings');
    await pressButton(name);
    return app;
}

const openGuide = (options) => openSettingsRow('Set up automatic updates', options);

async function recordRun(services, status, ranAt = services.system.time) {
    await services.automationFiles.write('last-run.json', JSON.stringify({ version: 1, ranAt, status }));
}

async function returnToApp(services) {
    act(() => services.system.setForeground(true));
    await advanceTime(0);
}

describe('the widget card choice', () => {
    it('puts the chosen card on the widgets', async () => {
        const documents = [buildDocument({ title: 'Older', createdAt: 1 }), buildDocument()];
        const { services } = await openSettingsRow(/^Widget card/, { documents });

        await pressByRole('radio', /^Older/);

        expect(screen.getByRole('radio', { name: /^Older/ })).toBeChecked();
        expect(JSON.parse(services.widgetHost.displayedText).title).toBe('Older');
    });

    it('lists the cards past the first 20 on request', async () => {
        await openSettingsRow(/^Widget card/, { documents: Array.from({ length: 21 }, () => buildDocument()) });
        expect(screen.getAllByRole('radio')).toHaveLength(20);

        await pressButton('Show more cards');

        expect(screen.getAllByRole('radio')).toHaveLength(21);
    });

    it('leads to the form when no card exists', async () => {
        await openSettingsRow(/^Widget card/);

        await pressButton('Make a card');

        expect(screen.getByLabelText('Title')).toBeOnTheScreen();
    });
});

describe('the guide to adding a widget', () => {
    it('previews an ended card as Ended', async () => {
        const documents = [buildDocument({ startDate: '2026-12-01', endDate: '2026-12-31' })];
        await openSettingsRow(/^Add a widget/, { documents });

        expect(screen.getAllByRole('img', { name: 'January reset, 0 of 9 done, Ended' })).not.toHaveLength(0);
    });

    it('asks an Android launcher for the chosen size', async () => {
        const services = createAndroidServices();
        services.widgetHost.requestWidget = jest.fn(async () => true);
        await openSettingsRow(/^Add a widget/, { services });

        await pressButton('Add medium');

        expect(services.widgetHost.requestWidget).toHaveBeenCalledWith('medium');
    });

    it('points to the steps when the launcher declines', async () => {
        const services = createAndroidServices();
        services.widgetHost.requestWidget = async () => false;
        await openSettingsRow(/^Add a widget/, { services });

        await pressButton('Add small');

        expect(screen.getByText(/Follow the steps instead/)).toBeOnTheScreen();
    });
});

describe('the Shortcuts guide', () => {
    it.each([
        [16, /turn off Ask Before Running/],
        [17, /Is Closed and Run Immediately/],
        [26, /Is Closed and Run Immediately/],
        [27, /turn on Allow Running When Locked/],
    ])('describes the automation of iOS %i', async (osVersion, expected) => {
        const services = createFakeServices();
        services.system.osVersion = osVersion;
        await openGuide({ services });

        expect(screen.getByText(expected)).toBeOnTheScreen();
    });

    it('opens Shortcuts', async () => {
        const { services } = await openGuide();

        await pressButton('Open Shortcuts');

        expect(services.links.openedUrls).toEqual(['shortcuts://']);
    });

    it('says what to do when Shortcuts is not installed', async () => {
        const { services } = await openGuide();
        services.links.openUrl = () => Promise.reject(new Error('No app handles the URL'));

        await pressButton('Open Shortcuts');

        expect(screen.getByText(/get it again from the App Store/)).toBeOnTheScreen();
    });

    it('shows when the action last ran', async () => {
        const services = createFakeServices();
        await recordRun(services, 'rendered');

        await openGuide({ services });

        expect(screen.getByText(/^Last ran today at 9:41/)).toBeOnTheScreen();
    });

    it('says when the record of the last run is damaged', async () => {
        const services = createFakeServices();
        await services.automationFiles.write('last-run.json', '{');

        await openGuide({ services });

        expect(screen.getByText('Couldn’t check the last run')).toBeOnTheScreen();
    });

    it('confirms a test in which the action ran', async () => {
        const { services } = await openGuide();
        await pressButton('Run a test');

        await recordRun(services, 'rendered');
        await returnToApp(services);

        expect(services.links.openedUrls[0]).toMatch('run-shortcut?name=Daubly%20Wallpaper&');
        expect(screen.getByText(/^Lock your screen to see it/)).toBeOnTheScreen();
    });

    it('does not count an earlier run as a test', async () => {
        const { services } = await openGuide();
        await recordRun(services, 'rendered', services.system.time - 1);
        await pressButton('Run a test');

        await returnToApp(services);

        expect(screen.getByText('The action didn’t run')).toBeOnTheScreen();
    });

    it('expands the answer to a problem', async () => {
        await openGuide();

        await pressButton('It runs, but nothing changes');

        expect(screen.getByText(/can only replace a photo wallpaper/)).toBeOnTheScreen();
    });
});

describe('the Android Lock Screen controls', () => {
    it('set the captured wallpaper and leave updates off', async () => {
        const { services } = await openGuide({ services: createAndroidServices(), documents: [buildDocument()] });

        await pressButton('Set as Lock Screen');
        await advanceTime(0);

        expect(services.lockScreen.imageUris).toEqual([services.rasterizer.captures[0].uri]);
        expect(screen.getByRole('switch', { name: /^Keep it updated/ })).not.toBeChecked();
    });

    it('capture a tick once updates are on', async () => {
        const document = buildDocument();
        const { services, store } = await openGuide({ services: createAndroidServices(), documents: [document] });
        await pressByRole('switch', /^Keep it updated/);
        await advanceTime(0);

        act(() => markSquare(store, document.card.id, 0));
        await advanceTime(UPDATE_DELAY_MS);
        await advanceTime(0);

        expect(services.lockScreen.imageUris).toHaveLength(2);
        expect(JSON.stringify(services.rasterizer.captures[1].scene)).toContain('1/9');
    });

    it.each([
        ['button', 'Set as Lock Screen'],
        ['switch', /^Keep it updated/],
    ])('set a previewed Pro theme after a purchase that the %s led to', async (role, name) => {
        const { services } = await renderCard(buildDocument(), createAndroidServices());
        await pressButton('Wallpaper');
        await pressByRole('radio', 'Dusk, Pro');
        await pressByRole(role, name);

        await pressButton('Start free trial');
        await advanceTime(1000);
        await advanceTime(0);

        expect(services.lockScreen.imageUris).toHaveLength(1);
        expect(JSON.stringify(services.rasterizer.captures[0].scene)).toContain(getTheme('dusk').palette.square);
    });

    it('explain a policy that forbids the change', async () => {
        const { services } = await openGuide({ services: createAndroidServices(), documents: [buildDocument()] });
        services.lockScreen.isAllowed = false;

        await pressByRole('switch', /^Keep it updated/);
        await advanceTime(0);

        expect(screen.getByText(/doesn’t let apps change the wallpaper/)).toBeOnTheScreen();
        expect(screen.getByRole('switch', { name: /^Keep it updated/ })).not.toBeChecked();
    });
});
