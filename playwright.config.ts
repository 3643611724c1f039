import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const EXPORT_PORT = Number(process.env.DAUBLY_TEST_PORT ?? 8089);
const EXPORT_URL = `http://127.0.0.1:${EXPORT_PORT}`;

/** Exports the dev entry for the web and serves it. Setting `DAUBLY_URL` tests a running dev server instead. */
const EXPORT_SERVER = {
    command: `npx expo export dev --platform web && node scripts/serveDirectory.mjs dev/dist ${EXPORT_PORT}`,
    url: EXPORT_URL,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    timeout: 600_000,
};

export default defineConfig({
    testDir: 'test/browser',
    testMatch: '*.spec.ts',
    outputDir: 'output/playwright',
    forbidOnly: process.env.CI !== undefined,
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 15_000 },
    use: {
        baseURL: process.env.DAUBLY_URL ?? EXPORT_URL,
        launchOptions: { executablePath: findChromium() },
        viewport: { width: 393, height: 852 },
        deviceScaleFactor: 3,
        hasTouch: true,
        locale: 'en-GB',
        timezoneId: 'UTC',
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
    },
    webServer: process.env.DAUBLY_URL === undefined ? EXPORT_SERVER : undefined,
});
