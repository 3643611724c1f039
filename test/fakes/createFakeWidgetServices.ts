import { FakeAutomationFiles } from './FakeAutomationFiles';
import { FakeLockScreen } from './FakeLockScreen';
import { FakeWidgetHost } from './FakeWidgetHost';

/** The capabilities of an iPhone. */
export function createFakeWidgetServices() {
    return { widgetHost: new FakeWidgetHost(), automationFiles: new FakeAutomationFiles(), lockScreen: null };
}

export function createFakeAndroidWidgetServices() {
    return { widgetHost: new FakeWidgetHost(), automationFiles: null, lockScreen: new FakeLockScreen() };
}
