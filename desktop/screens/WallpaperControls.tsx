import Monitor from 'lucide-react-native/icons/monitor';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../src/components/molecules/Button';
import { Notice } from '../../src/components/molecules/Notice';
import { SwitchRow } from '../../src/components/molecules/SwitchRow';
import { useAppStore } from '../../src/hooks/appContext';
import { translate } from '../../src/i18n/translate';
import { useDesktopShell } from '../desktopContext';

export function SetWallpaperButton({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
    const { wallpaper } = useDesktopShell();
    const { showToast } = useAppStore();
    const isBusy = useStore(wallpaper.state, (state) => state.isBusy);

    async function setWallpaper(): Promise<void> {
        await wallpaper.setWallpaper();
        if (wallpaper.state.getState().problem === null) showToast({ message: translate('desktop.wallpaper.done') });
    }

    return (
        <Button
            icon={Monitor}
            label={translate('desktop.wallpaper.set')}
            isBusy={isBusy}
            onPress={() => void setWallpaper()}
            style={style}
        />
    );
}

export function AutoUpdateRow(): ReactElement {
    const { wallpaper } = useDesktopShell();
    return (
        <SwitchRow
            icon={RefreshCw}
            title={translate('desktop.wallpaper.keepUpdated')}
            subtitle={translate('desktop.wallpaper.keepUpdatedDetail')}
            value={useStore(wallpaper.state, (state) => state.isAutoUpdateEnabled)}
            onChange={(isEnabled) => void wallpaper.setAutoUpdateEnabled(isEnabled)}
        />
    );
}

export function WallpaperProblemNotice(): ReactElement | null {
    const { wallpaper } = useDesktopShell();
    const problem = useStore(wallpaper.state, (state) => state.problem);
    if (problem === null) return null;
    return (
        <Notice
            tone={problem === 'photoOmitted' ? 'info' : 'error'}
            title={translate(`desktop.wallpaper.problems.${problem}.title`)}
            message={translate(`desktop.wallpaper.problems.${problem}.message`)}
            action={{ label: translate('common.close'), onPress: wallpaper.dismissProblem }}
        />
    );
}
