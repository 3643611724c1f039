import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../components/molecules/Notice';
import { useAppState, useAppStore } from '../../hooks/appContext';
import { translate } from '../../i18n/translate';
import { spacing } from '../../theme/tokens';

/** Reports stored values that are damaged or were written by a newer version. */
export function UnreadableDataNotices(): ReactElement | null {
    const store = useAppStore();
    const unreadableValues = useAppState((state) => state.unreadableValues);
    if (unreadableValues.length === 0) return null;

    const damagedValues = unreadableValues.filter(({ reason }) => reason === 'damaged');
    const damagedCardCount = damagedValues.filter(({ kind }) => kind === 'card').length;
    const dismissAction = {
        label: translate('card.unreadable.dismiss'),
        onPress: () => void store.archiveDamagedValues(),
    };
    return (
        <View style={styles.notices}>
            {damagedCardCount > 0 && (
                <Notice
                    tone='error'
                    title={translate('card.unreadable.cardTitle', { count: damagedCardCount })}
                    message={translate('card.unreadable.cardMessage')}
                    action={dismissAction}
                />
            )}
            {damagedValues.some(({ kind }) => kind === 'settings') && (
                <Notice
                    tone='error'
                    title={translate('card.unreadable.settingsTitle')}
                    message={translate('card.unreadable.settingsMessage')}
                    action={dismissAction}
                />
            )}
            {unreadableValues.some(({ reason }) => reason === 'newerVersion') && (
                <Notice
                    title={translate('card.unreadable.newerTitle')}
                    message={translate('card.unreadable.newerMessage')}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    notices: { gap: spacing.sm, paddingBottom: spacing.lg },
});
