import SquarePlus from 'lucide-react-native/icons/square-plus';
import type { ReactElement } from 'react';

import { Row } from '../../components/molecules/Row';
import { useServices } from '../../hooks/appContext';
import { translate } from '../../i18n/translate';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AutomaticUpdatesRow } from './AutomaticUpdatesRow';
import { WidgetCardRow } from './WidgetCardRow';

export function WidgetSettingsRows(): ReactElement | null {
    const navigation = useAppNavigation();
    const { widgetHost, system } = useServices();
    if (!widgetHost) return null;
    return (
        <>
            <WidgetCardRow />
            <Row
                icon={SquarePlus}
                title={translate('widgets.adding.title')}
                subtitle={translate(
                    system.platform === 'ios' ? 'widgets.adding.rowDetailWithLockScreen' : 'widgets.adding.rowDetail',
                )}
                onPress={() => navigation.navigate('AddWidget')}
            />
            <AutomaticUpdatesRow />
        </>
    );
}
