import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Button } from '../../components/molecules/Button';
import { useAppStore } from '../../hooks/appContext';
import { useActionMenu } from '../../hooks/useActionMenu';
import { translate } from '../../i18n/translate';
import type { SyncStatus } from './useSyncStatus';

export function RemoveCloudDataButton({ status }: { status: SyncStatus }): ReactElement {
    const { sync, showToast } = useAppStore();
    const showMenu = useActionMenu();

    async function removeCloudData(): Promise<void> {
        const errorCode = await sync.removeCloudData();
        if (errorCode === null) return showToast({ message: translate('sync.remove.done') });
        showToast({
            message: translate(errorCode === 'offline' ? 'sync.remove.offline' : 'sync.remove.failed'),
            action: { label: translate('common.tryAgain'), onPress: () => void removeCloudData() },
        });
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
        <Button
            variant='danger'
            icon={Trash}
            label={translate(`sync.remove.${status.provider}`)}
            isBusy={status.activity === 'removing'}
            onPress={confirmRemoval}
        />
    );
}
