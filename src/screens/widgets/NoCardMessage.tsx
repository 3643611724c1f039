import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';

import { Button } from '../../components/molecules/Button';
import { StatusMessage } from '../../components/molecules/StatusMessage';
import { translate } from '../../i18n/translate';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function NoCardMessage(): ReactElement {
    const navigation = useAppNavigation();
    return (
        <>
            <StatusMessage
                icon={LayoutGrid}
                title={translate('widgets.choice.none')}
                message={translate('widgets.choice.emptyMessage')}
            />
            <Button label={translate('widgets.choice.create')} onPress={() => navigation.replace('CardForm')} />
        </>
    );
}
