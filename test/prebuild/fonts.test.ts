import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { openSync } from 'fontkit';

import { getGeneratedPath, readInfoPlist, readText, readXcodeProject, readXml } from './generatedProject';

const POSTSCRIPT_NAMES = ['Inter-Regular', 'Inter-SemiBold', 'Inter-Bold', 'Fredoka-Bold'];

function readPostScriptName(relativePath) {
    return openSync(getGeneratedPath(relativePath)).postscriptName;
}

describe('embedded fonts', () => {
    it('registers on iOS the files that have the PostScript names the app uses', () => {
        const fontPaths = readXcodeProject().match(/(?<=path = "?)[^";]+\.ttf/g);
        const registeredNames = readInfoPlist()
            .UIAppFonts.map((fileName) => fontPaths.find((fontPath) => fontPath.endsWith(`/${fileName}`)))
            .map((fontPath) => readPostScriptName(`ios/${fontPath}`));

        assert.deepEqual(registeredNames, POSTSCRIPT_NAMES);
    });

    for (const postScriptName of POSTSCRIPT_NAMES) {
        it(`registers ${postScriptName} on Android under its PostScript name`, async () => {
            const source = readText('android/app/src/main/java/app/daubly/MainApplication.kt');
            const [, resourceName] = source.match(new RegExp(`"${postScriptName}", R\\.font\\.(\\w+)`));
            const resource = await readXml(`android/app/src/main/res/font/${resourceName}.xml`);
            const fontPath = resource['font-family'].font[0].$['app:font'].replace('@', '');

            assert.equal(readPostScriptName(`android/app/src/main/res/${fontPath}.ttf`), postScriptName);
        });
    }
});
