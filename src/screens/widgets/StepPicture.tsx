import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { IconTile } from '../../components/atoms/IconTile';
import { translate } from '../../i18n/translate';
import { useColors } from '../../theme/ThemeScope';
import { radii, spacing } from '../../theme/tokens';
import type { PictureRow } from './guideSteps';

const CONTROL_SIZE = 18;

/** A drawing of the top of a system screen as it looks once the step is done. The step's text says the same. */
export function StepPicture({ title, rows }: { title?: string; rows: readonly PictureRow[] }): ReactElement {
    const colors = useColors();
    return (
        <View aria-hidden style={[styles.device, { backgroundColor: colors.background, borderColor: colors.track }]}>
            <View style={[styles.island, { backgroundColor: colors.track }]} />
            {title !== undefined && (
                <AppText variant='captionStrong' isCentered allowFontScaling={false}>
                    {title}
                </AppText>
            )}
            {rows.map(({ label, icon, value, control }) => (
                <View key={label} style={[styles.row, { backgroundColor: colors.surface }]}>
                    {icon && <IconTile icon={icon} size={22} />}
                    <AppText variant='caption' allowFontScaling={false} style={styles.label}>
                        {translate(`widgets.guide.pictures.${label}`)}
                    </AppText>
                    {value && (
                        <AppText variant='captionStrong' color='accentText' allowFontScaling={false}>
                            {translate(`widgets.guide.pictures.${value}`)}
                        </AppText>
                    )}
                    {control && <PictureControl control={control} />}
                </View>
            ))}
        </View>
    );
}

function PictureControl({ control }: Required<Pick<PictureRow, 'control'>>): ReactElement {
    const colors = useColors();
    if (control === 'checked') return <CircleCheck size={CONTROL_SIZE} color={colors.accentText} />;
    if (control === 'unchecked') return <Circle size={CONTROL_SIZE} color={colors.track} />;
    const isOn = control === 'switchOn';
    return (
        <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.track }]}>
            <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
    );
}

const styles = StyleSheet.create({
    device: {
        width: '100%',
        maxWidth: 250,
        alignSelf: 'center',
        gap: 6,
        padding: 10,
        paddingBottom: spacing.md,
        borderWidth: 3,
        borderBottomWidth: 0,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
    },
    island: { width: 52, height: 10, borderRadius: radii.pill, alignSelf: 'center', marginBottom: spacing.xs },
    row: {
        minHeight: 34,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: 10,
        paddingVertical: spacing.xs,
        borderRadius: 10,
    },
    label: { flex: 1 },
    track: { width: 32, padding: 2, borderRadius: radii.pill },
    thumb: { width: 15, height: 15, borderRadius: radii.pill, backgroundColor: '#FFFFFF' },
    thumbOn: { alignSelf: 'flex-end' },
});
