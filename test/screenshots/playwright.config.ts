import { defineConfig } from '@playwright/test';

import { MAX_FONT_SCALE } from '../../src/theme/tokens';
import { createSuiteConfig } from '../createSuiteConfig';

const VIEWPORTS = {
    small: { width: 320, height: 568 },
    phone: { width: 393, height: 852 },
    tablet: { width: 820, height: 1180 },
};

function createProject(name: string, viewport: { width: number; height: number }, themeId: string, fontScale = 1) {
    return { name, metadata: { themeId, fontScale }, use: { viewport, deviceScaleFactor: 2, locale: 'en-US' } };
}

export default defineConfig(createSuiteConfig(), {
    fullyParallel: true,
    projects: [
        ...Object.entries(VIEWPORTS).flatMap(([sizeName, viewport]) =>
            ['ink', 'paper'].map((themeId) => createProject(`${sizeName}-${themeId}`, viewport, themeId)),
        ),
        createProject('small-large-text', VIEWPORTS.small, 'ink', MAX_FONT_SCALE),
    ],
});
