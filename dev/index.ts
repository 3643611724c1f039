import { Platform } from 'react-native';

// Each module is loaded only on its platform: several device libraries throw when a browser imports them.
/* eslint-disable @typescript-eslint/no-require-imports */
if (Platform.OS === 'web') {
    (require('./startInBrowser') as typeof import('./startInBrowser')).startInBrowser();
} else {
    (require('./startOnPhone') as typeof import('./startOnPhone')).startOnPhone();
}
