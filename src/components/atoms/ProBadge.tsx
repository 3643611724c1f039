import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n/translate';
import { useColors } from '../../theme/ThemeScope';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';

export function ProBadge(): ReactElement {
    return (
        <View style={[styles.badge, { backgroundColor: useColors().highlight }]}>
            <AppText variant='label' color='onHighlight'>
                {translate('common.pro')}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { borderRadius: spacing.sm, paddingHorizontal: spacing.sm, paddingVertical: 3 },
});
