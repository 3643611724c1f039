import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { Row } from '../../components/molecules/Row';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { useAppState, useAppStore } from '../../hooks/appContext';
import { useUpgradeContinuation } from '../../hooks/useUpgradeContinuation';
import { translate } from '../../i18n/translate';
import type { LockScreenController } from '../../state/widgets/lockScreenController';
import { useColors } from '../../theme/ThemeScope';

interface LockScreenRowsProps {
    lockScreen: LockScreenController;
    cardId: string;
    /** A theme that the plan does not allow is on display, so setting the wallpaper leads to Upgrade first. */
    needsPro?: boolean;
}

export function LockScreenRows({ lockScreen, cardId, needsPro }: LockScreenRowsProps): ReactElement {
    const colors = useColors();
    const { showToast } = useAppStore();
    const followedId = useStore(lockScreen.state, ({ subscription }) => subscription?.cardId);
    const followedTitle = useAppState(({ cards }) => cards.find(({ id }) => id === followedId)?.title);
    const [request, setRequest] = useState<{ keepsUpdated: boolean } | null>(null);
    const [failure, setFailure] = useState<string>();
    const isFollowed = followedId === cardId;

    async function setWallpaper(keepsUpdated: boolean): Promise<void> {
        setRequest({ keepsUpdated });
        const result = await lockScreen.setCard(cardId, { keepsUpdated });
        setRequest(null);
        setFailure(result === 'set' ? undefined : translate(`widgets.lockScreen.${result}`));
        showToast({
            message: translate(result === 'set' ? 'widgets.lockScreen.setDone' : 'widgets.lockScreen.notSet'),
        });
    }

    const setOnce = (): void => void setWallpaper(isFollowed);
    const startUpdates = (): void => void setWallpaper(true);
    const upgradeThenSet = useUpgradeContinuation(setOnce);
    const upgradeThenStartUpdates = useUpgradeContinuation(startUpdates);

    function changeUpdates(isOn: boolean): void {
        if (!isOn) lockScreen.stopUpdates();
        else if (needsPro) upgradeThenStartUpdates();
        else startUpdates();
    }

    return (
        <>
            <Row
                icon={Smartphone}
                title={translate('widgets.lockScreen.set')}
                subtitle={failure}
                accessory={request && <ActivityIndicator aria-hidden color={colors.accentText} />}
                isDisabled={request !== null}
                onPress={needsPro ? upgradeThenSet : setOnce}
            />
            <SwitchRow
                icon={RefreshCw}
                title={translate('widgets.lockScreen.keep')}
                subtitle={
                    followedTitle === undefined || isFollowed
                        ? translate('widgets.lockScreen.keepDetail')
                        : translate('widgets.lockScreen.keepOther', { title: followedTitle })
                }
                value={request?.keepsUpdated ?? isFollowed}
                isDisabled={request !== null}
                onChange={changeUpdates}
            />
        </>
    );
}
