/** Checks the snapshots that the iOS extension bundles against the current format and copy. `--write` updates them. */
import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';

import { translate } from '../../../src/i18n/translate';
import { createCoreStore } from '../../../src/state/coreStore';
import { encodeNativeFile } from '../../../src/state/widgets/nativeFormats';
import { buildWidgetSnapshot } from '../../../src/state/widgets/widgetSnapshot';
import { buildDocument } from '../../buildDocument';
import { createFakeServices } from '../../fakes/createFakeServices';

const state = createCoreStore(createFakeServices()).state.getState();

function buildSnapshot(document) {
    const snapshot = buildWidgetSnapshot({ state, document, lapsesAt: null, now: 0 });
    // A bundled card never ends, and a tap on it opens the list.
    return JSON.parse(encodeNativeFile({ ...snapshot, url: null, endDate: null }));
}

const sampleCard = { id: '00000000-0000-4000-8000-000000000000', title: translate('widgets.snapshot.sampleTitle') };
const snapshots = {
    'no-card': buildSnapshot(undefined),
    placeholder: buildSnapshot(buildDocument(sampleCard)),
    sample: buildSnapshot(buildDocument({ ...sampleCard, doneIndexes: [0, 2, 4, 8] })),
};

for (const [name, snapshot] of Object.entries(snapshots)) {
    const filePath = `targets/widget/Defaults/${name}.json`;
    if (process.argv.includes('--write')) writeFileSync(filePath, JSON.stringify(snapshot));
    assert.deepEqual(JSON.parse(readFileSync(filePath, 'utf8')), snapshot, `${filePath} is out of date: use --write`);
}
