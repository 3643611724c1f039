import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';

import { useAppStore } from '../../hooks/appContext';
import { translate } from '../../i18n/translate';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { BusyRow } from './BusyRow';
import { useBackupState } from './useBackupState';

/** Opens the file picker and calls `onChoose` once the controller has read the file, unless the user has left. */
export function RestoreRow({ subtitle, onChoose }: { subtitle?: string; onChoose(): void }): ReactElement {
    const navigation = useAppNavigation();
    const { backup } = useAppStore();
    const { operation } = useBackupState();

    async function chooseFile(): Promise<void> {
        if (!(await backup.chooseFile())) return;
        if (navigation.isFocused()) onChoose();
        else backup.discardChosenFile();
    }

    return (
        <BusyRow
            icon={Download}
            title={translate('backup.restore.title')}
            subtitle={subtitle}
            isBusy={operation === 'read'}
            onPress={() => void chooseFile()}
        />
    );
}
