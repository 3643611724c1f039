import Cloud from 'lucide-react-native/icons/cloud';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { Sheet } from '../../components/layout/Sheet';
import { Notice } from '../../components/molecules/Notice';
import { RowGroup } from '../../components/molecules/Panel';
import { Row } from '../../components/molecules/Row';
import { translate } from '../../i18n/translate';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useRestorePurchase } from '../upgrade/useRestorePurchase';
import { BusyRow } from './BusyRow';
import { RestoreRow } from './RestoreRow';

export function ReturningUserSheet(): ReactElement {
    const navigation = useAppNavigation();
    const purchase = useRestorePurchase();
    return (
        <Sheet title={translate('card.welcome.returning')} subtitle={translate('backup.returning.subtitle')}>
            {purchase.notice && <Notice {...purchase.notice} />}
            <RowGroup>
                <RestoreRow
                    subtitle={translate('backup.returning.restoreDetail')}
                    onChoose={() => navigation.replace('Restore')}
                />
                <BusyRow
                    icon={Sparkles}
                    title={translate('backup.returning.purchase')}
                    subtitle={translate('backup.returning.purchaseDetail')}
                    isBusy={purchase.isRestoring}
                    onPress={() => void purchase.restore()}
                />
                <Row
                    icon={Cloud}
                    title={translate('backup.returning.sync')}
                    subtitle={translate('backup.returning.syncDetail')}
                    onPress={() => navigation.replace('Sync')}
                />
            </RowGroup>
        </Sheet>
    );
}
