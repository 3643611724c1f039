import { defineConfig } from '@playwright/test';

import { createSuiteConfig } from '../createSuiteConfig';

const VIEWPORTS = {
    small: { width: 320, height: 568 },
    phone: { width: 393, height: 852 },
    tablet: { width: 820, height: 1180 },
};

export default defineConfig(createSuiteConfig(), {
    fullyParallel: true,
    projects: Object.entries(VIEWPORTS).flatMap(([sizeName, viewport]) =>
        ['ink', 'paper'].map((themeId) => ({
            name: `${sizeName}-${themeId}`,
            metadata: { themeId },
            use: { viewport, deviceScaleFactor: 2, locale: 'en-US' },
        })),
    ),
});
