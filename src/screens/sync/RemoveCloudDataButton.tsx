import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/molecules/Button';
import { Notice } from '../../components/molecules/Notice';
import { useAppStore } from '../../hooks/appContext';
import { useActionMenu } from '../../hooks/useActionMenu';
import { translate } from '../../i18n/translate';
import type { SyncErrorCode } from '../../sync/syncError';
import type { SyncStatus } from './useSyncStatus';

export function RemoveCloudDataButton({ status }: { status: SyncStatus }): ReactElement {
    const { sync, showToast } = useAppStore();
    const showMenu = useActionMenu();
    const [errorCode, setErrorCode] = useState<SyncErrorCode | null>(null);

    async function removeCloudData(): Promise<void> {
        setErrorCode(null);
        const result = await sync.removeCloudData();
        setErrorCode(result);
        if (result === null) showToast({ message: translate('sync.remove.done') });
    }

    function confirmRemoval(): void {
        showMenu({
            title: translate('sync.remove.confirmTitle'),
            message: translate('sync.remove.confirmMessage'),
            actions: [
                { label: translate('sync.remove.confirm'), isDestructive: true, onPress: () => void removeCloudData() },
            ],
        });
    }

    return (
        <>
            {errorCode !== null && (
                <Notice
                    tone='error'
                    title={translate('sync.remove.failedTitle')}
                    message={translate(errorCode === 'offline' ? 'sync.remove.offline' : 'sync.remove.failed')}
                />
            )}
            <Button
                variant='danger'
                icon={Trash}
                label={translate(`sync.remove.${status.provider}`)}
                isBusy={status.activity === 'removing'}
                onPress={confirmRemoval}
            />
        </>
    );
}
