import path from 'node:path';

import { defineConfig } from '@playwright/test';

import browserConfig from '../../playwright.config';

const rootDirectory = path.resolve(__dirname, '../..');

const VIEWPORTS = {
    small: { width: 320, height: 568 },
    phone: { width: 393, height: 852 },
    tablet: { width: 820, height: 1180 },
};

export default defineConfig({
    ...browserConfig,
    testDir: '.',
    outputDir: path.join(rootDirectory, 'output/playwright'),
    fullyParallel: true,
    reporter: 'dot',
    webServer: browserConfig.webServer && { ...browserConfig.webServer, cwd: rootDirectory },
    projects: Object.entries(VIEWPORTS).flatMap(([sizeName, viewport]) =>
        ['ink', 'paper'].map((themeId) => ({
            name: `${sizeName}-${themeId}`,
            metadata: { themeId },
            use: { viewport, deviceScaleFactor: 2, locale: 'en-US' },
        })),
    ),
});
