import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { MiniGrid } from '../../components/atoms/MiniGrid';
import { translate } from '../../i18n/translate';
import { useColors, usePalette } from '../../theme/ThemeScope';
import { radii, spacing } from '../../theme/tokens';

/** The heading of a guide, beside a drawing of a Lock Screen with a card. */
export function GuideIntro({ message }: { message: string }): ReactElement {
    const colors = useColors();
    const palette = usePalette();
    return (
        <View style={styles.intro}>
            <View
                aria-hidden
                style={[styles.device, { backgroundColor: colors.background, borderColor: colors.accentText }]}
            >
                <AppText variant='bodyStrong' allowFontScaling={false} style={styles.clock}>
                    {translate('widgets.guide.pictures.clock')}
                </AppText>
                <MiniGrid size={3} width={58} doneIndexes={[0, 2, 4, 8]} palette={palette} />
            </View>
            <View style={styles.text}>
                <AppText role='heading' variant='subheading'>
                    {translate('widgets.guide.heading')}
                </AppText>
                <AppText variant='small' color='textSecondary'>
                    {message}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    intro: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingHorizontal: spacing.xs },
    device: {
        width: 78,
        height: 148,
        alignItems: 'center',
        gap: spacing.md,
        paddingTop: 18,
        borderWidth: 2,
        borderRadius: radii.input,
    },
    clock: { fontSize: 20, lineHeight: 24 },
    text: { flex: 1, gap: spacing.xs },
});
