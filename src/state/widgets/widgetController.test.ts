import { readFileSync } from 'node:fs';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createAppStore } from '../appStore';

describe('the widget controller', () => {
    it('reads the record that the automation action writes', async () => {
        const services = createFakeServices();
        await services.automationFiles.write('last-run.json', readFileSync('test/fixtures/last-run-v1.json', 'utf8'));

        const lastRun = await createAppStore(services).widgets.readLastRun();

        expect(lastRun).toEqual({ ranAt: Date.parse('2027-01-10T12:00:00Z'), status: 'rendered' });
    });

    it('ignores an unknown card as the widget card', () => {
        const appStore = createAppStore(createFakeServices());

        appStore.widgets.setWidgetCard('unknown');

        expect(appStore.state.getState().settings.widgetCardId).toBeNull();
    });

    it('publishes nothing on a platform without widgets', async () => {
        const services = { ...createFakeServices(), widgetHost: null, automationFiles: null };

        await createAppStore(services).widgets.flush();

        expect(services.system.loggedErrors).toEqual([]);
    });
});
