import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { describe, it } from 'node:test';

import { readPropertyList, readXcodeProject } from './generatedProject';

const MANIFEST_PATH = 'ios/Daubly/PrivacyInfo.xcprivacy';

function readApiCategories(manifestPath) {
    const apiTypes = readPropertyList(manifestPath).NSPrivacyAccessedAPITypes ?? [];
    return apiTypes.map((apiType) => apiType.NSPrivacyAccessedAPIType);
}

function findLibraryManifests() {
    return execFileSync('find', ['node_modules', '-name', 'PrivacyInfo.xcprivacy'], { encoding: 'utf8' })
        .trim()
        .split('\n');
}

describe('iOS privacy manifest', () => {
    it('is copied into the app', () => {
        assert.match(readXcodeProject(), /PrivacyInfo\.xcprivacy in Resources/);
    });

    it('declares no tracking', () => {
        assert.equal(readPropertyList(MANIFEST_PATH).NSPrivacyTracking, false);
    });

    it('declares only purchase history, not linked to identity', () => {
        assert.deepEqual(readPropertyList(MANIFEST_PATH).NSPrivacyCollectedDataTypes, [
            {
                NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePurchaseHistory',
                NSPrivacyCollectedDataTypeLinked: false,
                NSPrivacyCollectedDataTypeTracking: false,
                NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
            },
        ]);
    });

    it('gives a reason for each required-reason API that a library uses', () => {
        const libraryCategories = findLibraryManifests().flatMap(readApiCategories);

        assert.deepEqual(new Set(readApiCategories(MANIFEST_PATH)), new Set(libraryCategories));
    });
});
