import { getPeriodContaining, toCalendarDate } from '../../../src/domain/period';
import type { CardDocument } from '../../../src/domain/types';
import { buildDocument } from '../../buildDocument';
import { DesktopApp } from './DesktopApp';
import { DesktopUser } from './DesktopUser';

const apps: DesktopApp[] = [];

afterEach(async () => {
    for (const app of apps.splice(0)) await app.kill();
});

/** The binary reads the real clock, so the card covers the current year. */
export function buildCurrentDocument(options: Parameters<typeof buildDocument>[0] = {}) {
    return buildDocument({
        title: 'This year',
        ...getPeriodContaining('year', toCalendarDate(Date.now())),
        ...options,
    });
}

/** Returns an installation that holds `documents` and is killed after the test. */
export function installDesktop(...documents: CardDocument[]) {
    const app = new DesktopApp();
    apps.push(app);
    documents.forEach((document) => app.writeDocument(document));
    return { app, user: new DesktopUser(app) };
}

/** Launches a new installation and waits for its popover. */
export async function launchDesktop(...documents: CardDocument[]) {
    const { app, user } = installDesktop(...documents);
    await app.launch();
    await user.waitForFocusedWindow();
    return { app, user };
}
