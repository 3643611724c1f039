/** Runs the app store through each scenario and writes what it published to `<argument>/<scenario>/`. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { THEMES } from '../../../src/domain/themes';
import { AUTOMATION_DIRECTORY_NAME, SNAPSHOT_FILE_NAME } from '../../../src/storage/widgetFileNames';
import { buildDocument } from '../../buildDocument';
import { createFakeServices } from '../../fakes/createFakeServices';
import { createProServices } from '../../fakes/createProServices';
import { markSquare, startWidgetStore } from '../../widgetStore';

const CARD_ID = '11111111-1111-4111-8111-111111111111';
const OTHER_CARD_ID = '22222222-2222-4222-8222-222222222222';
const LAPSE_TIME = Date.parse('2027-01-20T12:00:00Z');
const PHOTO_FILE_NAME = '33333333-3333-4333-8333-333333333333.jpg';
const UNUSUAL_GOALS = ['<b>Tom & "Jo"</b>', '每天读书三十分钟', 'تعلم السباحة', '👨‍👩‍👧'];

async function writeContainer(name, services, documents, act = (appStore) => {}) {
    const { appStore, stop } = await startWidgetStore(services, documents);
    act(appStore);
    await appStore.widgets.flush();
    stop();
    if (services.system.loggedErrors.length > 0) throw services.system.loggedErrors[0].error;

    const container = path.join(process.argv[2], name);
    mkdirSync(path.join(container, AUTOMATION_DIRECTORY_NAME), { recursive: true });
    // What the widgets would read at the reload that the app requested.
    writeFileSync(path.join(container, SNAPSHOT_FILE_NAME), services.widgetHost.displayedText);
    for (const [fileName, text] of services.automationFiles.directory.values) {
        writeFileSync(path.join(container, AUTOMATION_DIRECTORY_NAME, fileName), text);
    }
}

async function writeContainers() {
    const card = buildDocument({ id: CARD_ID, doneIndexes: [0, 1] });
    await writeContainer('empty', createFakeServices(), []);
    await writeContainer('before-tick', createFakeServices(), [card]);
    await writeContainer('after-tick', createFakeServices(), [card], (appStore) => markSquare(appStore, CARD_ID, 2));
    await writeContainer('deleted', createFakeServices(), [card], (appStore) =>
        appStore.cardActions.deleteCard(CARD_ID),
    );

    const otherCard = buildDocument({ id: OTHER_CARD_ID, title: 'Other card', goals: UNUSUAL_GOALS });
    await writeContainer('two-cards', createProServices(), [card, otherCard], (appStore) =>
        appStore.widgets.setWidgetCard(CARD_ID),
    );

    const cancelledServices = createProServices('monthly', { willRenew: false, expiresAt: LAPSE_TIME });
    await writeContainer('cancelled', cancelledServices, [
        buildDocument({ themeId: 'dusk', photoUri: PHOTO_FILE_NAME }),
    ]);

    const themedCards = THEMES.map(({ id }) =>
        buildDocument({ themeId: id, size: 5, freeCentre: true, goals: UNUSUAL_GOALS, doneIndexes: [0] }),
    );
    await writeContainer('themes', createProServices(), themedCards);
}

void writeContainers();
