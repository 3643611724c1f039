import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import browserConfig from '../playwright.config';

const rootDirectory = path.dirname(__dirname);

/** Returns the browser tests' configuration for a suite whose configuration file is in its own directory. */
export function createSuiteConfig(): PlaywrightTestConfig {
    const servers = [browserConfig.webServer ?? []].flat();
    return {
        ...browserConfig,
        testDir: '.',
        outputDir: path.join(rootDirectory, 'output/playwright'),
        reporter: 'dot',
        webServer: servers.map((server) => ({ ...server, cwd: rootDirectory })),
    };
}
