import { disable, enable, isEnabled } from '@tauri-apps/plugin-autostart';
import LogIn from 'lucide-react-native/icons/log-in';
import Power from 'lucide-react-native/icons/power';
import { type ReactElement, useEffect, useState } from 'react';

import { RowGroup } from '../../src/components/molecules/Panel';
import { Row } from '../../src/components/molecules/Row';
import { Section } from '../../src/components/molecules/Section';
import { SwitchRow } from '../../src/components/molecules/SwitchRow';
import { useAppStore, useServices } from '../../src/hooks/appContext';
import { translate } from '../../src/i18n/translate';
import { SettingsPage } from '../../src/screens/settings/SettingsScreen';
import { useDesktopShell } from '../desktopContext';
import { AutoUpdateRow, WallpaperProblemNotice } from './WallpaperControls';

export function DesktopSettingsScreen(): ReactElement {
    const { quit } = useDesktopShell();
    return (
        <SettingsPage>
            <Section title={translate('desktop.settings.title')}>
                <WallpaperProblemNotice />
                <RowGroup>
                    <AutoUpdateRow />
                    <LaunchAtLoginRow />
                    <Row icon={Power} title={translate('desktop.quit')} accessory={null} onPress={quit} />
                </RowGroup>
            </Section>
        </SettingsPage>
    );
}

/** The system's login item is the only record of this setting. */
function LaunchAtLoginRow(): ReactElement {
    const { system } = useServices();
    const { showToast } = useAppStore();
    const [isLaunchEnabled, setLaunchEnabled] = useState(false);
    useEffect(() => {
        isEnabled().then(setLaunchEnabled, (error: unknown) => system.logError('Reading the login item failed', error));
    }, [system]);

    async function updateLoginItem(shouldEnable: boolean): Promise<void> {
        try {
            await (shouldEnable ? enable() : disable());
            setLaunchEnabled(shouldEnable);
        } catch (error) {
            system.logError(`Setting the login item to ${shouldEnable} failed`, error);
            showToast({ message: translate('desktop.settings.saveFailed') });
        }
    }

    return (
        <SwitchRow
            icon={LogIn}
            title={translate('desktop.settings.launchAtLogin')}
            subtitle={translate('desktop.settings.launchAtLoginDetail')}
            value={isLaunchEnabled}
            onChange={(value) => void updateLoginItem(value)}
        />
    );
}
