import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { FieldError } from '../../components/atoms/FieldError';
import { CircleButton } from '../../components/molecules/CircleButton';
import { TextField } from '../../components/molecules/TextField';
import { parseCount } from '../../domain/counter';
import { MAX_COUNT, MIN_TARGET } from '../../domain/square';
import { useAppState } from '../../hooks/appContext';
import { translate } from '../../i18n/translate';
import { sizes, spacing } from '../../theme/tokens';
import type { SquareForm } from './useSquareForm';

/** The largest font scale at which six digits fit a field on the narrowest phone. */
const MAX_DIGIT_SCALE = 1.15;

export function CounterFields({ form: { fields, errors, updateCounter } }: { form: SquareForm }): ReactElement {
    const locale = useAppState((state) => state.locale);
    const count = parseCount(fields.count) || 0;
    const error = errors.count ?? errors.target;
    const numberInputProps = {
        inputMode: 'numeric',
        selectTextOnFocus: true,
        maxFontSizeMultiplier: MAX_DIGIT_SCALE,
        style: styles.input,
    } as const;

    function stepCount(step: number): void {
        const nextCount = String(count + step);
        updateCounter({ count: nextCount });
        AccessibilityInfo.announceForAccessibility(nextCount);
    }

    return (
        <View style={styles.counter}>
            <View style={styles.row}>
                <View style={styles.stepButton}>
                    <CircleButton
                        icon={Minus}
                        label={translate('card.editor.decrease')}
                        isDisabled={count <= 0}
                        onPress={() => stepCount(-1)}
                    />
                </View>
                <View style={styles.field}>
                    <TextField
                        {...numberInputProps}
                        label={translate('card.editor.count')}
                        value={fields.count}
                        onChangeText={(text) => updateCounter({ count: text })}
                    />
                </View>
                <View style={styles.stepButton}>
                    <CircleButton
                        icon={Plus}
                        variant='primary'
                        label={translate('card.editor.increase')}
                        isDisabled={count >= MAX_COUNT}
                        onPress={() => stepCount(1)}
                    />
                </View>
                <View style={styles.field}>
                    <TextField
                        {...numberInputProps}
                        label={translate('card.editor.target')}
                        value={fields.target ?? ''}
                        onChangeText={(target) => updateCounter({ target })}
                    />
                </View>
            </View>
            {error && (
                <FieldError
                    message={translate(`card.errors.${error}`, {
                        minimum: MIN_TARGET,
                        maximum: MAX_COUNT.toLocaleString(locale),
                    })}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    counter: { gap: 6 },
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
    stepButton: { height: sizes.button, justifyContent: 'center' },
    field: { flex: 1 },
    input: { fontFamily: 'Inter-SemiBold', textAlign: 'center', paddingHorizontal: spacing.xs },
});
