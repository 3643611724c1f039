import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';

import { Row } from '../../components/molecules/Row';
import { useAppState } from '../../hooks/appContext';
import { translate } from '../../i18n/translate';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function WidgetCardRow(): ReactElement {
    const navigation = useAppNavigation();
    const title = useAppState(({ cards, settings }) => cards.find(({ id }) => id === settings.widgetCardId)?.title);
    return (
        <Row
            icon={LayoutGrid}
            title={translate('widgets.choice.title')}
            subtitle={title ?? translate('widgets.choice.none')}
            onPress={() => navigation.navigate('WidgetCard')}
        />
    );
}
