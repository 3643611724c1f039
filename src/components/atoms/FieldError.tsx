import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, use, useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { ScrollBodyContext } from '../../hooks/scrollBodyContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../theme/ThemeScope';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';

/** The height above the message that is scrolled into view with it. */
const FIELD_HEIGHT = 120;

/** Each submission of the page's form scrolls to the message and announces it again. */
export function FieldError({ message }: { message: string }): ReactElement {
    const { revealView, submitCount } = use(ScrollBodyContext);
    const colors = useColors();
    const viewRef = useRef<View>(null);
    useAnnouncement(message);

    const presentError = useEffectEvent(() => {
        revealView(viewRef.current, FIELD_HEIGHT);
        AccessibilityInfo.announceForAccessibility(message);
    });
    useEffect(() => {
        if (submitCount > 0) presentError();
    }, [submitCount]);

    return (
        <View ref={viewRef} collapsable={false} style={styles.container}>
            <CircleAlert size={16} color={colors.danger} style={styles.icon} />
            <AppText role='alert' variant='captionStrong' color='danger' style={styles.message}>
                {message}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexDirection: 'row', gap: 6, marginHorizontal: spacing.xs },
    icon: { marginTop: 1 },
    message: { flex: 1 },
});
