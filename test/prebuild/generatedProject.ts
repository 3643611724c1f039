import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';

/** Returns the absolute path of a generated file, such as `ios/Daubly/Info.plist`. */
export function getGeneratedPath(relativePath: string) {
    assert.ok(process.env.PREBUILD_DIRECTORY, 'PREBUILD_DIRECTORY is not set. Run `npm run test:prebuild`.');
    return path.join(process.env.PREBUILD_DIRECTORY, relativePath);
}

export function readText(relativePath: string) {
    return readFileSync(getGeneratedPath(relativePath), 'utf8');
}

/** The parser's objects have no prototype, which `assert.deepEqual` would reject; the clone has one. */
export function readPropertyList(relativePath: string) {
    return structuredClone(plist.parse(readText(relativePath)));
}

export function readXml(relativePath: string) {
    return XML.parseXMLAsync(readText(relativePath));
}

export function readInfoPlist() {
    return readPropertyList('ios/Daubly/Info.plist');
}

export function readEntitlements() {
    return readPropertyList('ios/Daubly/Daubly.entitlements');
}

export function readXcodeProject() {
    return readText('ios/Daubly.xcodeproj/project.pbxproj');
}

/** Returns the app's own manifest, before Gradle merges the libraries' manifests into it. */
export function readAndroidManifest() {
    return AndroidConfig.Manifest.readAndroidManifestAsync(
        getGeneratedPath('android/app/src/main/AndroidManifest.xml'),
    );
}
