import Folder from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';

import { Row } from '../../components/molecules/Row';
import { translate } from '../../i18n/translate';
import { useSyncActions } from './useSyncActions';

export function SyncFolderRow({ directoryName }: { directoryName: string | null }): ReactElement {
    return (
        <Row
            icon={Folder}
            title={translate('sync.folder.title')}
            subtitle={directoryName ?? translate('sync.folder.none')}
            onPress={useSyncActions().chooseFolder}
        />
    );
}
