import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { useColors } from '../../theme/ThemeScope';
import { radii, spacing } from '../../theme/tokens';

const MARK_SIZE = 24;

interface ChoiceRowProps {
    role?: 'checkbox' | 'radio';
    title: string;
    detail?: string;
    /** A short value at the end of the row, with the words that a screen reader uses for it. */
    badge?: { text: string; label: string };
    isChecked: boolean;
    /** `muted` is a row that has no effect; `problem` is a checked row that cannot take effect. */
    tone?: 'normal' | 'muted' | 'problem';
    isDisabled?: boolean;
    onPress(): void;
}

/** A compact selectable row of a `RowGroup`, for long lists of goals. */
export function ChoiceRow(props: ChoiceRowProps): ReactElement {
    const { role = 'checkbox', title, detail, badge, isChecked, tone = 'normal', isDisabled = false, onPress } = props;
    const colors = useColors();
    const isFilled = isChecked && tone === 'normal';
    const outlineColor = tone === 'problem' ? colors.danger : colors.textSecondary;
    return (
        <Pressable
            role={role}
            aria-checked={isChecked}
            aria-label={[title, detail, badge?.label].filter(Boolean).join(', ')}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={({ pressed }) => [
                styles.row,
                { borderTopColor: colors.border },
                pressed && { backgroundColor: colors.border },
            ]}
        >
            <View
                style={[
                    styles.mark,
                    isFilled
                        ? { backgroundColor: colors.accent, borderColor: colors.accent }
                        : { borderColor: outlineColor },
                    isDisabled && styles.disabledMark,
                ]}
            >
                {isChecked && <Check size={15} strokeWidth={3} color={isFilled ? colors.onAccent : outlineColor} />}
            </View>
            <View style={styles.text}>
                <AppText color={tone === 'muted' ? 'textSecondary' : 'text'} numberOfLines={4}>
                    {title}
                </AppText>
                {detail ? (
                    <AppText
                        variant='caption'
                        color={tone === 'problem' ? 'danger' : 'textSecondary'}
                        numberOfLines={3}
                    >
                        {detail}
                    </AppText>
                ) : null}
            </View>
            {badge && (
                <View style={[styles.badge, { backgroundColor: colors.border }]}>
                    <AppText variant='captionStrong'>{badge.text}</AppText>
                </View>
            )}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: 14,
        paddingVertical: spacing.sm,
        borderTopWidth: 1,
        outlineOffset: -3,
    },
    mark: {
        width: MARK_SIZE,
        height: MARK_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        borderWidth: 1.5,
    },
    disabledMark: { opacity: 0.45 },
    text: { flex: 1 },
    badge: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radii.pill },
});
