import type { LucideIcon } from 'lucide-react-native';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { type ComponentProps, type ReactElement, useEffect, useState } from 'react';

import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Button } from '../../components/molecules/Button';
import { StatusMessage } from '../../components/molecules/StatusMessage';
import { toCalendarDate } from '../../domain/period';
import { getChangedDocuments } from '../../domain/restorePlan';
import { useAppState, useAppStore } from '../../hooks/appContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatDate } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useGoBack } from '../../navigation/useGoBack';
import type { FileProblem } from '../../state/backup/backupController';
import type { RestorePreview } from '../../state/backup/restoreBackup';
import { MAX_BACKUP_MEGABYTES } from '../../storage/backupFormat';
import { RestoreSummary } from './RestoreSummary';
import { useBackupState } from './useBackupState';

const PROBLEM_ICONS: Record<FileProblem, LucideIcon> = {
    wrongFile: FileSearch,
    emptyFile: FileX,
    damaged: FileX,
    newerVersion: CircleArrowUp,
    tooLarge: FileSearch,
    unreadable: CloudOff,
};

export function RestoreScreen(): ReactElement | null {
    const { backup } = useAppStore();
    const { chosenFile } = useBackupState();
    useEffect(() => backup.discardChosenFile, [backup]);

    if (chosenFile === null) return null;
    if (chosenFile.status !== 'ok') return <FileProblemPage problem={chosenFile.status} />;
    return <PreviewPage preview={chosenFile.preview} />;
}

function FileProblemPage({ problem }: { problem: FileProblem }): ReactElement {
    return (
        <Screen isDialog header={<RestoreHeader />} footer={<ChooseFileButton variant='primary' />}>
            <FailureMessage
                icon={PROBLEM_ICONS[problem]}
                title={translate(`backup.problems.${problem}.title`)}
                message={translate(`backup.problems.${problem}.message`, { limit: MAX_BACKUP_MEGABYTES })}
            />
        </Screen>
    );
}

function PreviewPage({ preview }: { preview: RestorePreview }): ReactElement {
    const navigation = useAppNavigation();
    const goBack = useGoBack();
    const { backup, showToast } = useAppStore();
    const { operation } = useBackupState();
    const locale = useAppState((state) => state.locale);
    const [hasFailed, setFailed] = useState(false);
    const date = formatDate(toCalendarDate(preview.backup.createdAt), 'medium', locale);

    async function restoreBackup(): Promise<void> {
        setFailed(false);
        const result = await backup.restoreChosenFile();
        if (result.status === 'failed') return setFailed(true);
        navigation.popToTop();
        showToast({ message: translate('backup.restore.restored', { count: result.cardCount }) });
    }

    if (getChangedDocuments(preview.steps).length === 0 && preview.missingPhotos.length === 0) {
        const footer = (
            <>
                <Button label={translate('common.done')} onPress={goBack} />
                <ChooseFileButton variant='plain' />
            </>
        );
        return (
            <Screen isDialog header={<RestoreHeader />} footer={footer}>
                <StatusMessage
                    icon={CircleCheck}
                    title={translate('backup.restore.upToDate')}
                    message={translate('backup.restore.upToDateDetail', { date })}
                />
            </Screen>
        );
    }

    return (
        <Screen
            isDialog
            header={<RestoreHeader />}
            footer={
                <Button
                    label={translate(hasFailed ? 'common.tryAgain' : 'backup.restore.confirm')}
                    isBusy={operation === 'restore'}
                    onPress={() => void restoreBackup()}
                />
            }
        >
            {hasFailed ? (
                <FailureMessage
                    icon={HardDrive}
                    title={translate('backup.restore.failedTitle')}
                    message={translate('backup.restore.failedMessage')}
                />
            ) : (
                <RestoreSummary preview={preview} date={date} />
            )}
        </Screen>
    );
}

function FailureMessage(props: ComponentProps<typeof StatusMessage>): ReactElement {
    useAnnouncement(props.title);
    return <StatusMessage {...props} />;
}

function RestoreHeader(): ReactElement {
    return <ScreenHeader leading='close' title={translate('backup.restore.screenTitle')} />;
}

function ChooseFileButton({ variant }: { variant: 'primary' | 'plain' }): ReactElement {
    const { backup } = useAppStore();
    const { operation } = useBackupState();
    return (
        <Button
            variant={variant}
            label={translate('backup.restore.chooseAnother')}
            isBusy={operation === 'read'}
            onPress={() => void backup.chooseFile()}
        />
    );
}
