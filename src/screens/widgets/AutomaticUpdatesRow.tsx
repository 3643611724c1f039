import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { Row } from '../../components/molecules/Row';
import { translate } from '../../i18n/translate';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function AutomaticUpdatesRow(): ReactElement {
    const navigation = useAppNavigation();
    return (
        <Row
            icon={RefreshCw}
            title={translate('widgets.guide.row')}
            onPress={() => navigation.navigate('AutomaticUpdates')}
        />
    );
}
