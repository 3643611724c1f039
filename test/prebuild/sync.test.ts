import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { describe, it } from 'node:test';

function resolveModules(platform) {
    const commandArguments = ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'];
    return execFileSync('npx', commandArguments, { encoding: 'utf8' });
}

describe('the cloud directory modules', () => {
    it('are autolinked on iOS', () => {
        assert.match(resolveModules('apple'), /ICloudDirectoryModule/);
    });

    it('are autolinked on Android', () => {
        assert.match(resolveModules('android'), /expo\.modules\.documentdirectory\.DocumentDirectoryModule/);
    });
});
