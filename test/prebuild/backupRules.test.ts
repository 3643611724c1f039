import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { readAndroidManifest, readXml } from './generatedProject';

/** An allow list: the installation's store, SecureStore and the widget files are left out by not being listed. */
const EXPECTED_RULES = ['include file:mmkv/user-data', 'include file:mmkv/user-data.crc', 'include file:photos'];

/** Reads the XML resource that an attribute of the manifest's <application> refers to. */
async function readReferencedResource(attributeName) {
    const { manifest } = await readAndroidManifest();
    const reference = manifest.application[0].$[attributeName];
    return readXml(`android/app/src/main/res/${reference.replace('@', '')}.xml`);
}

function formatRules(element) {
    return Object.entries(element).flatMap(([tagName, rules]) =>
        rules.map(({ $: attributes }) => `${tagName} ${attributes.domain}:${attributes.path}`),
    );
}

describe('Android backup rules', () => {
    it('leaves backups enabled', async () => {
        const { manifest } = await readAndroidManifest();

        assert.equal(manifest.application[0].$['android:allowBackup'], 'true');
    });

    it('backs up only the cards and photos on Android 11 and earlier', async () => {
        const resource = await readReferencedResource('android:fullBackupContent');

        assert.deepEqual(formatRules(resource['full-backup-content']), EXPECTED_RULES);
    });

    for (const section of ['cloud-backup', 'device-transfer']) {
        it(`includes only the cards and photos in a ${section} on Android 12 and later`, async () => {
            const resource = await readReferencedResource('android:dataExtractionRules');

            assert.deepEqual(formatRules(resource['data-extraction-rules'][section][0]), EXPECTED_RULES);
        });
    }
});
