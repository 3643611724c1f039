import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import GitMerge from 'lucide-react-native/icons/git-merge';
import Laptop from 'lucide-react-native/icons/laptop';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Button } from '../../components/molecules/Button';
import { Notice } from '../../components/molecules/Notice';
import { RowGroup } from '../../components/molecules/Panel';
import { Row } from '../../components/molecules/Row';
import { Section } from '../../components/molecules/Section';
import { StatusMessage } from '../../components/molecules/StatusMessage';
import { translate } from '../../i18n/translate';
import { RemoveCloudDataButton } from './RemoveCloudDataButton';
import { SyncFolderRow } from './SyncFolderRow';
import { SyncProblemNotice } from './SyncProblemNotice';
import type { SyncProvider } from './syncProblems';
import { useSyncActions } from './useSyncActions';
import { type SyncStatus, useSyncStatus } from './useSyncStatus';

const HEADLINE_ICONS = {
    off: CloudOff,
    syncing: CloudUpload,
    synced: CloudCheck,
    paused: CloudOff,
    failed: CloudAlert,
};

function getHeadline({ isEnabled, activity, problem, hasSynced }: SyncStatus): keyof typeof HEADLINE_ICONS {
    if (!isEnabled) return 'off';
    if (problem) return problem.isPaused ? 'paused' : 'failed';
    return activity === 'idle' && hasSynced ? 'synced' : 'syncing';
}

export function SyncScreen(): ReactElement {
    const status = useSyncStatus();
    const { provider, isEnabled, problem, damagedFileCount, directoryName } = status;
    const headline = getHeadline(status);
    return (
        <Screen
            isDialog
            header={<ScreenHeader title={translate('sync.title')} />}
            footer={problem?.isPaused ? undefined : <MainAction status={status} />}
        >
            {/* The wrapper keeps the message from growing to fill a tall screen. */}
            <View>
                <StatusMessage
                    icon={HEADLINE_ICONS[headline]}
                    title={translate(`sync.headline.${headline}`)}
                    message={isEnabled ? status.lastSyncLine : translate('sync.offMessage')}
                />
            </View>
            {problem && <SyncProblemNotice problem={problem} />}
            {isEnabled && damagedFileCount > 0 && (
                <Notice message={translate('sync.damagedFiles', { count: damagedFileCount })} />
            )}
            {directoryName !== null && (
                <RowGroup>
                    <SyncFolderRow directoryName={directoryName} />
                </RowGroup>
            )}
            <AboutSection provider={provider} />
            {(provider === 'iCloud' || directoryName !== null) && <RemoveCloudDataButton status={status} />}
        </Screen>
    );
}

function MainAction({ status: { isAllowed, isEnabled, activity } }: { status: SyncStatus }): ReactElement {
    const { setEnabled, syncNow, upgradeThenEnable } = useSyncActions();
    if (isEnabled) {
        const label = translate('sync.syncNow');
        return <Button icon={RefreshCw} label={label} isBusy={activity === 'syncing'} onPress={syncNow} />;
    }
    if (!isAllowed) return <Button label={translate('sync.getPro')} onPress={upgradeThenEnable} />;
    return (
        <Button
            label={translate('sync.turnOn')}
            isDisabled={activity === 'removing'}
            onPress={() => setEnabled(true)}
        />
    );
}

function AboutSection({ provider }: { provider: SyncProvider }): ReactElement {
    return (
        <Section title={translate('sync.about.title')}>
            <RowGroup>
                <Row
                    icon={Lock}
                    title={translate('sync.about.privacy')}
                    subtitle={translate(`sync.about.${provider}Privacy`)}
                />
                <Row
                    icon={GitMerge}
                    title={translate('sync.about.merge')}
                    subtitle={translate('sync.about.mergeDetail')}
                />
                <Row
                    icon={Laptop}
                    title={translate('sync.about.desktop')}
                    subtitle={translate('sync.about.desktopDetail')}
                />
            </RowGroup>
        </Section>
    );
}
