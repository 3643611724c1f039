import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { Notice } from '../molecules/Notice';

export function PhotoUnavailableNotice(): ReactElement {
    return (
        <Notice
            icon={ImageOff}
            title={translate('images.photo.unavailable.title')}
            message={translate('images.photo.unavailable.message')}
        />
    );
}
