import { type ReactElement, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText, type AppTextProps } from './AppText';

/** Text that screen readers read again when it changes. `aria-live` does this on the desktop only. */
export function LiveText({ children: text, ...props }: AppTextProps & { children: string }): ReactElement {
    const previousText = useRef(text);
    useEffect(() => {
        if (text !== previousText.current) AccessibilityInfo.announceForAccessibility(text);
        previousText.current = text;
    }, [text]);
    return (
        <AppText aria-live='polite' {...props}>
            {text}
        </AppText>
    );
}
