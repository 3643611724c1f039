import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useContentLayout } from '../../responsive/useContentLayout';
import { MAX_FONT_SCALE } from '../../theme/tokens';
import { MaxFontScaleContext } from '../atoms/AppText';

const MAX_COMPACT_FONT_SCALE = 1.2;

/** A header or footer. On a small screen its text scales less than the content, which it would leave no height. */
export function PinnedBar(props: ViewProps): ReactElement {
    const { isCompact } = useContentLayout();
    return (
        <MaxFontScaleContext value={isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}>
            <View {...props} />
        </MaxFontScaleContext>
    );
}
