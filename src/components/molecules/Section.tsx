import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../atoms/AppText';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
    return (
        <View style={styles.section}>
            <AppText role='heading' variant='label' color='textSecondary' style={styles.title}>
                {title}
            </AppText>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: spacing.sm },
    title: { marginTop: spacing.xs, marginLeft: spacing.xs },
});
