import type { ReactElement } from 'react';

import { getTitleFont } from '../../scene/fonts';
import { AppText, type AppTextProps } from './AppText';

/** A card's title, in Fredoka when that font has every character of it. */
export function CardTitle({ title, style, ...props }: AppTextProps & { title: string }): ReactElement {
    return (
        <AppText style={[{ fontFamily: getTitleFont(title) }, style]} {...props}>
            {title}
        </AppText>
    );
}
