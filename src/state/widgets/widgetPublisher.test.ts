import { buildDocument } from '../../../test/buildDocument';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createProServices } from '../../../test/fakes/createProServices';
import { TEST_TIME } from '../../../test/fakes/FakeSystem';
import { markSquare, startWidgetStore } from '../../../test/widgetStore';
import { getTheme } from '../../domain/themes';
import { getSceneFileName } from '../../storage/widgetFileNames';
import { createAppStore } from '../appStore';

const readSnapshot = (services) => JSON.parse(services.widgetHost.displayedText);
const readFile = (services, fileName) => services.automationFiles.directory.read(fileName);
const readScene = (services, { card }) => JSON.parse(readFile(services, getSceneFileName(card.id)));
const readSceneText = (services, document) => JSON.stringify(readScene(services, document).scene);

/** Returns the names of the scene files written since the last call. */
function takeWrittenScenes(services) {
    return services.automationFiles.directory.writtenKeys.splice(0).filter((name) => name.startsWith('scene-'));
}

/** Launches, then exits, leaving every file up to date. */
async function publishDocuments(services, documents) {
    (await startWidgetStore(services, documents)).stop();
    takeWrittenScenes(services);
}

describe('the snapshot', () => {
    it('shows a tick after one reload', async () => {
        const services = createFakeServices();
        const document = buildDocument();
        const { appStore } = await startWidgetStore(services, [document]);
        services.widgetHost.reloadCount = 0;

        markSquare(appStore, document.card.id, 0);
        await appStore.widgets.flush();

        expect(readSnapshot(services).labels.fraction).toBe('1/9');
        expect(services.widgetHost.reloadCount).toBe(1);
    });

    it('shows the last of several quick ticks', async () => {
        const services = createFakeServices();
        const document = buildDocument();
        const { appStore } = await startWidgetStore(services, [document]);

        [0, 1, 2, 3].forEach((index) => markSquare(appStore, document.card.id, index));
        await appStore.widgets.flush();

        expect(readSnapshot(services).doneMask).toBe('111100000');
    });

    it('follows the choice of widget card', async () => {
        const services = createFakeServices();
        const older = buildDocument({ createdAt: 1 });
        const { appStore } = await startWidgetStore(services, [older, buildDocument()]);

        appStore.widgets.setWidgetCard(older.card.id);
        await appStore.widgets.flush();

        expect(readSnapshot(services).cardId).toBe(older.card.id);
        expect(JSON.parse(readFile(services, 'cards.json')).widgetCardId).toBe(older.card.id);
    });

    it('shows the remaining card when the widget card is deleted', async () => {
        const services = createFakeServices();
        const [older, newer] = [buildDocument({ createdAt: 1 }), buildDocument()];
        const { appStore } = await startWidgetStore(services, [older, newer]);

        appStore.cardActions.deleteCard(newer.card.id);
        await appStore.widgets.flush();

        expect(readSnapshot(services).cardId).toBe(older.card.id);
    });

    it('is written on the next foreground after a failure', async () => {
        const services = createFakeServices();
        const document = buildDocument();
        const { appStore } = await startWidgetStore(services, [document]);
        services.widgetHost.writeError = new Error('disk full');
        markSquare(appStore, document.card.id, 0);
        await appStore.widgets.flush();

        services.widgetHost.writeError = null;
        services.system.setForeground(true);
        await appStore.widgets.flush();

        expect(services.system.loggedErrors).toHaveLength(1);
        expect(readSnapshot(services).doneCount).toBe(1);
    });

    it('is published by flush in a store that was never started', async () => {
        const services = createFakeServices();
        const appStore = createAppStore(services);
        await appStore.saveDocuments([buildDocument({ doneIndexes: [4] })]);

        await appStore.widgets.flush();

        expect(readSnapshot(services).doneMask).toBe('000010000');
    });

    it.each([
        [false, TEST_TIME + 1000],
        [true, null],
    ])('with willRenew=%s has lapsesAt=%s', async (willRenew, expected) => {
        const services = createProServices('monthly', { willRenew, expiresAt: TEST_TIME + 1000 });
        await startWidgetStore(services, [buildDocument()]);

        expect(readSnapshot(services).lapsesAt).toBe(expected);
    });
});

describe('the scenes', () => {
    it('are written only for the ticked card', async () => {
        const services = createProServices();
        const documents = Array.from({ length: 5 }, () => buildDocument());
        const { appStore } = await startWidgetStore(services, documents);
        takeWrittenScenes(services);

        markSquare(appStore, documents[2].card.id, 0);
        await appStore.widgets.flush();

        expect(services.automationFiles.directory.writtenKeys).toEqual([getSceneFileName(documents[2].card.id)]);
        expect(readSceneText(services, documents[2])).toContain('1/9');
    });

    it('are not rebuilt by a launch when they are up to date', async () => {
        const services = createFakeServices();
        await publishDocuments(services, [buildDocument(), buildDocument()]);

        await startWidgetStore(services);

        expect(takeWrittenScenes(services)).toEqual([]);
    });

    it.each([
        ['an app update', (services) => (services.automationFiles.appVersion = '1.1.0')],
        ['a move to another screen', (services) => (services.system.screenMetrics.width = 440)],
        ['the loss of the files', (services) => services.automationFiles.directory.values.clear()],
    ])('are all rebuilt by a launch after %s', async (_, change) => {
        const services = createFakeServices();
        await publishDocuments(services, [buildDocument(), buildDocument()]);
        change(services);

        await startWidgetStore(services);

        expect(takeWrittenScenes(services)).toHaveLength(2);
    });

    it('catch up with a tick that was saved just before a crash', async () => {
        const services = createProServices();
        const document = buildDocument();
        await publishDocuments(services, [document, buildDocument()]);
        markSquare(createAppStore(services), document.card.id, 0);

        await startWidgetStore(services);

        expect(takeWrittenScenes(services)).toEqual([getSceneFileName(document.card.id)]);
    });

    it('exist for every card that a restore or a sync brings', async () => {
        const services = createFakeServices();
        const { appStore } = await startWidgetStore(services);

        await appStore.saveDocuments([buildDocument(), buildDocument(), buildDocument()]);
        await appStore.widgets.flush();

        const { cards } = JSON.parse(readFile(services, 'cards.json'));
        expect(takeWrittenScenes(services).sort()).toEqual(cards.map(({ id }) => getSceneFileName(id)).sort());
        expect(cards).toHaveLength(3);
    });

    it('use the default theme after Pro lapses', async () => {
        const services = createProServices();
        const document = buildDocument({ themeId: 'dusk' });
        const { appStore } = await startWidgetStore(services, [document]);
        const { lapsedScene } = readScene(services, document);

        services.billing.setPlan('expired');
        await appStore.billing.recheck();
        await appStore.widgets.flush();

        expect(readSceneText(services, document)).toContain(getTheme('ink').palette.bg);
        expect(readScene(services, document)).toEqual({ version: 1, scene: lapsedScene, lapsedScene: null });
    });

    it('are written even when the snapshot cannot be', async () => {
        const services = createFakeServices();
        const document = buildDocument();
        const { appStore } = await startWidgetStore(services, [document]);
        services.widgetHost.writeError = new Error('write failed');

        markSquare(appStore, document.card.id, 0);
        await appStore.widgets.flush();

        expect(readSceneText(services, document)).toContain('1/9');
    });

    it('are removed with their card', async () => {
        const services = createFakeServices();
        const document = buildDocument();
        const { appStore } = await startWidgetStore(services, [document]);

        appStore.cardActions.deleteCard(document.card.id);
        await appStore.widgets.flush();

        expect(await services.automationFiles.listFiles()).toEqual(['cards.json']);
    });

    it('are removed by a launch when their card is gone', async () => {
        const services = createFakeServices();
        await publishDocuments(services, [buildDocument()]);
        services.userStorage.values.clear();

        await startWidgetStore(services);

        expect(await services.automationFiles.listFiles()).toEqual(['cards.json']);
    });

    it('are written on the next foreground after a failure', async () => {
        const services = createFakeServices();
        const document = buildDocument();
        const { appStore } = await startWidgetStore(services, [document]);
        services.automationFiles.directory.writeError = new Error('disk full');
        markSquare(appStore, document.card.id, 0);
        await appStore.widgets.flush();

        services.automationFiles.directory.writeError = null;
        services.system.setForeground(true);
        await appStore.widgets.flush();

        expect(readSceneText(services, document)).toContain('1/9');
    });
});
