import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { useColors } from '../../theme/ThemeScope';
import { radii } from '../../theme/tokens';

/** Decorative: screen readers get the steps in order. */
export function StepNumber({ number }: { number: number }): ReactElement {
    return (
        <View aria-hidden style={[styles.badge, { backgroundColor: useColors().accent }]}>
            <AppText variant='smallStrong' color='onAccent' allowFontScaling={false}>
                {number}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { width: 28, height: 28, borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
