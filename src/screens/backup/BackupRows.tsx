import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { BusyRow } from './BusyRow';
import { RestoreRow } from './RestoreRow';
import { useBackupExport } from './useBackupExport';
import { useBackupState } from './useBackupState';

export function BackupRows(): ReactElement {
    const navigation = useAppNavigation();
    const exportBackup = useBackupExport();
    const { operation } = useBackupState();
    return (
        <>
            <BusyRow
                icon={Upload}
                title={translate('backup.export.title')}
                subtitle={translate('backup.export.detail')}
                isBusy={operation === 'export'}
                onPress={() => void exportBackup()}
            />
            <RestoreRow subtitle={translate('backup.restore.detail')} onChoose={() => navigation.navigate('Restore')} />
        </>
    );
}
