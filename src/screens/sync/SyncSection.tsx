import Cloud from 'lucide-react-native/icons/cloud';
import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ProBadge } from '../../components/atoms/ProBadge';
import { RowGroup } from '../../components/molecules/Panel';
import { Row } from '../../components/molecules/Row';
import { Section } from '../../components/molecules/Section';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { useServices } from '../../hooks/appContext';
import { translate } from '../../i18n/translate';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useColors } from '../../theme/ThemeScope';
import { SyncFolderRow } from './SyncFolderRow';
import { SyncProblemNotice } from './SyncProblemNotice';
import { useSyncActions } from './useSyncActions';
import { type SyncStatus, useSyncStatus } from './useSyncStatus';

export function SyncSection(): ReactElement {
    const navigation = useAppNavigation();
    const status = useSyncStatus();
    const { isAllowed, isEnabled, hasSynced, problem, directoryName } = status;
    // The desktop finds Pro in the folder, so it offers the folder before it is Pro.
    const isDesktop = useServices().system.platform === 'desktop';
    return (
        <Section title={translate('sync.title')}>
            <RowGroup>
                <SyncToggleRow status={status} />
                {isDesktop && <SyncFolderRow directoryName={directoryName} />}
                {isEnabled && !problem?.isPaused && <SyncNowRow status={status} />}
                {(isAllowed || isEnabled || hasSynced) && (
                    <Row
                        icon={Info}
                        title={translate('sync.details')}
                        subtitle={translate('sync.detailsHint')}
                        onPress={() => navigation.navigate('Sync')}
                    />
                )}
            </RowGroup>
            {problem && <SyncProblemNotice problem={problem} />}
        </Section>
    );
}

function SyncToggleRow({ status }: { status: SyncStatus }): ReactElement {
    const { setEnabled, upgradeThenEnable } = useSyncActions();
    const { provider, isAllowed, isEnabled, statusLine, activity } = status;
    const rowProps = { icon: Cloud, title: translate(`sync.toggle.${provider}`), subtitle: statusLine };
    if (!isAllowed && !isEnabled) {
        return <Row {...rowProps} accessory={<ProBadge />} onPress={upgradeThenEnable} />;
    }
    return <SwitchRow {...rowProps} value={isEnabled} isDisabled={activity === 'removing'} onChange={setEnabled} />;
}

function SyncNowRow({ status: { activity, queuedCardCount } }: { status: SyncStatus }): ReactElement {
    const colors = useColors();
    return (
        <Row
            icon={RefreshCw}
            title={translate('sync.syncNow')}
            subtitle={queuedCardCount > 0 ? translate('sync.status.queued', { count: queuedCardCount }) : undefined}
            accessory={activity === 'syncing' ? <ActivityIndicator aria-hidden color={colors.accentText} /> : null}
            onPress={useSyncActions().syncNow}
        />
    );
}
