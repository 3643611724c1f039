import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { readInfoPlist, readText } from './generatedProject';

describe('application settings', () => {
    it('adopts the scene life cycle, which iOS 27 requires', () => {
        assert.ok('UIApplicationSceneManifest' in readInfoPlist());
    });

    it('has no AppGroupIdentifier key, which would move the MMKV stores', () => {
        assert.ok(!('AppGroupIdentifier' in readInfoPlist()));
    });

    it('shows the iCloud container in iCloud Drive, so that a Mac receives it', () => {
        const container = readInfoPlist().NSUbiquitousContainers['iCloud.app.daubly'];

        assert.equal(container.NSUbiquitousContainerIsDocumentScopePublic, true);
    });

    it('does not mirror the layout for a right-to-left language', () => {
        assert.equal(readInfoPlist().ExpoLocalization_supportsRTL, false);
        assert.match(
            readText('android/app/src/main/res/values/strings.xml'),
            /ExpoLocalization_supportsRTL[^>]*>false</,
        );
    });

    it('has default, dark and tinted iOS icons', () => {
        const { images } = JSON.parse(readText('ios/Daubly/Images.xcassets/AppIcon.appiconset/Contents.json'));

        assert.deepEqual(
            images.map((image) => image.appearances?.[0].value ?? 'default'),
            ['default', 'dark', 'tinted'],
        );
    });

    it('has a monochrome layer for themed Android icons', () => {
        assert.match(readText('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'), /<monochrome /);
    });
});
