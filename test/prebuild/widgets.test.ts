import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { describe, it } from 'node:test';

import { openSync } from 'fontkit';

import identifiers from '../../src/identifiers.json';
import {
    getGeneratedPath,
    readEntitlements,
    readInfoPlist,
    readPropertyList,
    readText,
    readXcodeProject,
    readXml,
} from './generatedProject';

const APP_GROUPS_KEY = 'com.apple.security.application-groups';
const WIDGETS_MODULE = 'modules/home-widgets/android/src/main';

/** Returns the object of the Xcode project that has the type `isa` and contains `text`. */
function findXcodeObject(isa, text) {
    const objects = readXcodeProject().split(/\n\t\t(?=\w+ .*= \{)/);
    return objects.find((object) => object.includes(`isa = ${isa};`) && object.includes(text)) ?? '';
}

async function readReceivers() {
    const { manifest } = await readXml(`${WIDGETS_MODULE}/AndroidManifest.xml`);
    return manifest.application[0].receiver;
}

describe('the iOS widget extension', () => {
    it('is embedded in the app', () => {
        assert.match(findXcodeObject('PBXCopyFilesBuildPhase', 'Embed Foundation Extensions'), /DaublyWidget\.appex/);
    });

    it('supports the same iOS version as the app', () => {
        const versions = new Set(readXcodeProject().match(/(?<=IPHONEOS_DEPLOYMENT_TARGET = )[\d.]+/g));

        assert.deepEqual([...versions], ['16.4']);
    });

    it('has the app group of the app', () => {
        const configuration = findXcodeObject('XCBuildConfiguration', `${identifiers.applicationId}.widget`);
        const [, entitlementsPath] = configuration.match(/CODE_SIGN_ENTITLEMENTS = "?([^";]+)/);

        assert.deepEqual(readPropertyList(`ios/${entitlementsPath}`)[APP_GROUPS_KEY], [identifiers.appGroup]);
        assert.deepEqual(readEntitlements()[APP_GROUPS_KEY], [identifiers.appGroup]);
    });

    it('finds the app group in the Info.plist of the app', () => {
        assert.equal(readInfoPlist().DaublyAppGroup, identifiers.appGroup);
    });

    it('registers the fonts that a snapshot can name', () => {
        const names = readPropertyList('targets/widget/Info.plist').UIAppFonts.map(
            (fileName) => openSync(getGeneratedPath(`targets/widget/Fonts/${fileName}`)).postscriptName,
        );

        assert.deepEqual(names, ['Fredoka-Bold', 'Inter-SemiBold']);
    });

    it('has a licence notice that names the authors of each font', () => {
        const notice = readText('targets/widget/Fonts/OFL.txt');

        for (const fileName of readPropertyList('targets/widget/Info.plist').UIAppFonts) {
            const [familyName] = fileName.split('_');
            assert.ok(notice.includes(`The ${familyName} Project Authors`), fileName);
        }
    });
});

describe('the automation action', () => {
    it('is compiled into the app target', () => {
        const [groupId] = findXcodeObject('PBXFileSystemSynchronizedRootGroup', '../app-intents').split(' ');

        assert.ok(groupId);
        assert.ok(findXcodeObject('PBXNativeTarget', 'product-type.application').includes(groupId));
    });

    it('gets the files that it shares with the widget extension', () => {
        const exceptions = findXcodeObject('PBXFileSystemSynchronizedBuildFileExceptionSet', '_shared/');

        assert.deepEqual(exceptions.match(/\w+\.swift/g), readdirSync('targets/widget/_shared'));
        assert.match(exceptions, /target = \w+ \/\* Daubly \*\//);
    });

    it('reads photos from the directory of the app', () => {
        assert.ok(
            readText('app-intents/RenderCardWallpaperIntent.swift').includes(`"${identifiers.photoDirectoryName}"`),
        );
    });
});

describe('the Android modules', () => {
    it('declare a private receiver for each receiver class', async () => {
        const source = readFileSync(`${WIDGETS_MODULE}/java/app/daubly/widgets/WidgetReceivers.kt`, 'utf8');
        const expected = source.match(/(?<=^class )\w+/gm).map((name) => [`app.daubly.widgets.${name}`, 'false']);

        const receivers = (await readReceivers()).map(({ $ }) => [$['android:name'], $['android:exported']]);

        assert.deepEqual(receivers, expected);
    });

    it('describe two widgets whose layouts and previews exist', async () => {
        const getResourcePath = (reference) => `${WIDGETS_MODULE}/res/${reference.slice(1)}.xml`;
        const references = (await readReceivers()).flatMap((receiver) => receiver['meta-data'] ?? []);
        assert.equal(references.length, 2);

        for (const reference of references) {
            const { $ } = (await readXml(getResourcePath(reference.$['android:resource'])))['appwidget-provider'];
            assert.ok(existsSync(getResourcePath($['android:initialLayout'])));
            assert.ok(existsSync(getResourcePath($['android:previewImage'])));
        }
    });

    it('ask only for the permission to set the wallpaper', async () => {
        const { manifest } = await readXml('modules/lock-screen/android/src/main/AndroidManifest.xml');

        assert.deepEqual(
            manifest['uses-permission'].map(({ $ }) => $['android:name']),
            ['android.permission.SET_WALLPAPER'],
        );
    });
});
