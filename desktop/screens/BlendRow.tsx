import type { ReactElement } from 'react';

import { Row } from '../../src/components/molecules/Row';
import { translate } from '../../src/i18n/translate';
import type { PhotoOpacity } from '../../src/screens/wallpaper/usePhotoOpacity';
import { useColors } from '../../src/theme/ThemeScope';

/** Uses the DOM's slider, because the phone's has no keyboard support in a webview. */
export function BlendRow({ opacity }: { opacity: PhotoOpacity }): ReactElement {
    const colors = useColors();
    const slider = (
        <input
            type='range'
            aria-label={translate('images.photo.opacity')}
            min={0}
            max={100}
            step={5}
            value={opacity.value}
            onChange={({ target }) => opacity.setValue(target.valueAsNumber)}
            style={{ width: '70%', accentColor: colors.accentText }}
        />
    );
    return (
        <Row
            title={translate('images.photo.blend')}
            subtitle={translate('images.photo.percent', { value: opacity.value })}
            accessory={slider}
        />
    );
}
