import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';

export function FieldError({ message }: { message: string }): ReactElement {
    useAnnouncement(message);
    return (
        <AppText role='alert' variant='captionStrong' color='danger' style={styles.message}>
            {message}
        </AppText>
    );
}

const styles = StyleSheet.create({
    message: { marginHorizontal: spacing.xs },
});
