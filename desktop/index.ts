import { quitAfterStartFailure } from './shell/quit';
import { startDesktopApp } from './startDesktopApp';

startDesktopApp().catch(quitAfterStartFailure);
