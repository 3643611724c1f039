import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { RowGroup } from '../../components/molecules/Panel';
import { Row } from '../../components/molecules/Row';
import { addAlpha, mixColors } from '../../domain/color';
import { translate } from '../../i18n/translate';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useColors } from '../../theme/ThemeScope';
import { ManageSubscriptionRow } from './ManageSubscriptionRow';
import { useProStatusText } from './useBillingState';

export function ProStatusRow(): ReactElement {
    const navigation = useAppNavigation();
    const { surface, accent, accentText } = useColors();
    const statusText = useProStatusText();
    return (
        <RowGroup style={{ backgroundColor: mixColors(surface, accent, 0.12), borderColor: addAlpha(accentText, 0.6) }}>
            <Row
                icon={Sparkles}
                title={translate('pro.title')}
                subtitle={statusText}
                onPress={() => navigation.navigate('Upgrade')}
            />
            <ManageSubscriptionRow />
        </RowGroup>
    );
}
