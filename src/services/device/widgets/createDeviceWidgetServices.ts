import { Platform } from 'react-native';

import { getHomeWidgetsModule } from '../../../../modules/home-widgets';
import { getLockScreenModule } from '../../../../modules/lock-screen';
import { getWidgetFilesModule } from '../../../../modules/widget-files';
import type { WidgetServices } from '../../widgets';
import { createAppGroupServices } from './createAppGroupServices';

export function createDeviceWidgetServices(): WidgetServices {
    if (Platform.OS === 'ios') return { ...createAppGroupServices(getWidgetFilesModule()), lockScreen: null };
    return { widgetHost: getHomeWidgetsModule(), automationFiles: null, lockScreen: getLockScreenModule() };
}
