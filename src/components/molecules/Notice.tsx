import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../theme/ThemeScope';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../atoms/AppText';
import { Button } from './Button';
import { Panel } from './Panel';

interface NoticeProps {
    message: string;
    title?: string;
    tone?: 'info' | 'error';
    icon?: LucideIcon;
    action?: { label: string; onPress(): void };
}

/** Says what happened and what to do next, in the flow of a screen. */
export function Notice({ message, title, tone = 'info', icon, action }: NoticeProps): ReactElement {
    const colors = useColors();
    const isError = tone === 'error';
    const Icon = icon ?? (isError ? CircleAlert : Info);
    useAnnouncement(title ?? message);
    return (
        <Panel style={[styles.notice, isError && { borderColor: colors.danger }]}>
            <Icon size={sizes.icon} color={isError ? colors.danger : colors.highlight} />
            <View style={styles.content}>
                <View role={isError ? 'alert' : 'status'} style={styles.text}>
                    {title !== undefined && <AppText variant='smallStrong'>{title}</AppText>}
                    <AppText variant='small' color={title === undefined ? 'text' : 'textSecondary'}>
                        {message}
                    </AppText>
                </View>
                {action && <Button variant='plain' {...action} style={styles.action} />}
            </View>
        </Panel>
    );
}

const styles = StyleSheet.create({
    notice: { flexDirection: 'row', padding: 14 },
    content: { flex: 1 },
    text: { gap: 2 },
    action: { alignSelf: 'flex-start', paddingHorizontal: 0, marginBottom: -spacing.md },
});
