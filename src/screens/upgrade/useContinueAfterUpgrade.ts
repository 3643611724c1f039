import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAppStore, useServices } from '../../hooks/appContext';
import type { UpgradeIntent } from '../../navigation/routes/proRoutes';
import { useAppNavigation } from '../../navigation/useAppNavigation';

interface ContinuationOptions {
    isUpgraded: boolean;
    intent: UpgradeIntent | undefined;
    message: string;
}

/** Once `isUpgraded` is true and the screen is focused, shows `message` and leaves the screen to fulfil `intent`. */
export function useContinueAfterUpgrade({ isUpgraded, intent, message }: ContinuationOptions): void {
    const navigation = useAppNavigation();
    const isFocused = useIsFocused();
    const { haptics } = useServices();
    const { cardActions, showToast } = useAppStore();

    const leaveScreen = useEffectEvent(() => {
        haptics.playSuccess();
        showToast({ message });
        if (intent?.type === 'setDefaultTheme') cardActions.setDefaultTheme(intent.themeId);
        if (intent?.type === 'createCard') navigation.replace('CardForm');
        else navigation.goBack();
    });

    useEffect(() => {
        if (isUpgraded && isFocused) leaveScreen();
    }, [isUpgraded, isFocused]);
}
