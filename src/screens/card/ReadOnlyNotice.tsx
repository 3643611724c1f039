import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Notice } from '../../components/molecules/Notice';
import { translate } from '../../i18n/translate';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function ReadOnlyNotice(): ReactElement {
    const navigation = useAppNavigation();
    return (
        <Notice
            icon={Lock}
            title={translate('card.readOnly.title')}
            message={translate('card.readOnly.message')}
            action={{ label: translate('card.readOnly.action'), onPress: () => navigation.navigate('Upgrade') }}
        />
    );
}
