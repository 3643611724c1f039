import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

const MAX_BYTECODE_BYTES = 4_600_000;

function readJson(filePath) {
    return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** `exportName` is `plain` or `mapped`; scripts/testBundle.sh writes both. */
function readExport(exportName, platform) {
    const directory = path.join('output/bundle', exportName);
    const { bundle, assets } = readJson(path.join(directory, 'metadata.json')).fileMetadata[platform];
    return { bundlePath: path.join(directory, bundle), assets };
}

/** Returns the path of each bundled module from the repository root, such as `/src/domain/card.ts`. */
function readModulePaths(platform) {
    return readJson(`${readExport('mapped', platform).bundlePath}.map`).sources;
}

it('keeps the iOS Hermes bytecode within 4.6 MB', (context) => {
    const byteCount = statSync(readExport('plain', 'ios').bundlePath).size;

    context.diagnostic(`iOS bytecode: ${byteCount} bytes`);
    assert.ok(byteCount <= MAX_BYTECODE_BYTES, `${byteCount} bytes exceeds the limit of ${MAX_BYTECODE_BYTES}`);
});

for (const platform of ['ios', 'android']) {
    describe(`the ${platform} bundle`, () => {
        it('contains the device services', () => {
            assert.ok(readModulePaths(platform).some((modulePath) => modulePath.startsWith('/src/services/device/')));
        });

        it('contains nothing from dev/, test/ or desktop/', () => {
            const unexpectedPaths = readModulePaths(platform).filter((modulePath) =>
                /^\/(dev|test|desktop)\//.test(modulePath),
            );

            assert.deepEqual(unexpectedPaths, []);
        });

        it('has no second copy of the embedded fonts', () => {
            const fontAssets = readExport('plain', platform).assets.filter((asset) => asset.ext === 'ttf');

            assert.deepEqual(fontAssets, []);
        });
    });
}
