import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { readAndroidManifest, readEntitlements, readInfoPlist } from './generatedProject';

async function readAndroidPermissions() {
    const { manifest } = await readAndroidManifest();
    return manifest['uses-permission'].map(({ $: attributes }) => ({
        name: attributes['android:name'].replace('android.permission.', ''),
        isBlocked: attributes['tools:node'] === 'remove',
    }));
}

describe('Android permissions', () => {
    it('requests only the network, vibration and saving an image', async () => {
        const requested = (await readAndroidPermissions()).filter((permission) => !permission.isBlocked);

        assert.deepEqual(
            requested.map((permission) => permission.name),
            ['INTERNET', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE'],
        );
    });

    it('blocks the camera, microphone, media-reading and overlay permissions that libraries declare', async () => {
        const blocked = (await readAndroidPermissions()).filter((permission) => permission.isBlocked);

        assert.deepEqual(
            blocked.map((permission) => permission.name),
            [
                'CAMERA',
                'READ_EXTERNAL_STORAGE',
                'READ_MEDIA_AUDIO',
                'READ_MEDIA_IMAGES',
                'READ_MEDIA_VIDEO',
                'READ_MEDIA_VISUAL_USER_SELECTED',
                'RECORD_AUDIO',
                'SYSTEM_ALERT_WINDOW',
            ],
        );
    });
});

describe('iOS permissions', () => {
    it('explains why the app adds to Photos', () => {
        assert.match(readInfoPlist().NSPhotoLibraryAddUsageDescription, /set it as your Lock Screen/);
    });

    it('has purpose strings only for Photos and for the development launcher', () => {
        const purposeKeys = Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));

        assert.deepEqual(purposeKeys, [
            'NSLocalNetworkUsageDescription',
            'NSPhotoLibraryAddUsageDescription',
            'NSPhotoLibraryUsageDescription',
        ]);
    });

    it('is entitled only to the app group and iCloud Documents', () => {
        assert.deepEqual(readEntitlements(), {
            'com.apple.security.application-groups': ['group.app.daubly'],
            'com.apple.developer.icloud-container-identifiers': ['iCloud.app.daubly'],
            'com.apple.developer.ubiquity-container-identifiers': ['iCloud.app.daubly'],
            'com.apple.developer.icloud-services': ['CloudDocuments'],
        });
    });

    it('allows background processing', () => {
        assert.ok(readInfoPlist().UIBackgroundModes.includes('processing'));
    });
});
