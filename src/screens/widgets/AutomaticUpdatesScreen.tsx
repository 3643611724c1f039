import type { ReactElement } from 'react';

import { useAppStore } from '../../hooks/appContext';
import type { ScreenProps } from '../../navigation/types';
import { LockScreenGuide } from './LockScreenGuide';
import { ShortcutGuide } from './ShortcutGuide';

export function AutomaticUpdatesScreen({ route }: ScreenProps<'AutomaticUpdates'>): ReactElement {
    const { lockScreen } = useAppStore().widgets;
    return lockScreen ? <LockScreenGuide lockScreen={lockScreen} cardId={route.params?.cardId} /> : <ShortcutGuide />;
}
