import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../atoms/AppText';
import { IconTile } from '../atoms/IconTile';

interface StatusMessageProps {
    icon: LucideIcon;
    title: string;
    message: string;
}

/** A centred empty, success or failure state that fills a screen or sheet. */
export function StatusMessage({ icon, title, message }: StatusMessageProps): ReactElement {
    return (
        <View style={styles.container}>
            <IconTile icon={icon} size={64} />
            <AppText role='heading' variant='heading' isCentered>
                {title}
            </AppText>
            <AppText color='textSecondary' isCentered style={styles.message}>
                {message}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.lg },
    message: { maxWidth: 400 },
});
