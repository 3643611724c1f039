import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { describe, it } from 'node:test';

const MODULE_CLASSES = {
    apple: ['ICloudDirectoryModule', 'StoreBillingModule', 'WidgetFilesModule'],
    android: [
        'app.daubly.lockscreen.LockScreenModule',
        'app.daubly.widgets.HomeWidgetsModule',
        'expo.modules.documentdirectory.DocumentDirectoryModule',
        'expo.modules.storebilling.StoreBillingModule',
    ],
};

describe('the local modules', () => {
    for (const [platform, classNames] of Object.entries(MODULE_CLASSES)) {
        it(`are autolinked for ${platform}`, () => {
            const commandArguments = ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'];
            const output = execFileSync('npx', commandArguments, { encoding: 'utf8' });

            const missingClassNames = classNames.filter((className) => !output.includes(`"${className}"`));

            assert.deepEqual(missingClassNames, []);
        });
    }
});
