import { type ReactElement, type Ref, use, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { isDarkPalette } from '../../domain/color';
import { getTextLength } from '../../domain/text';
import { ScrollBodyContext } from '../../hooks/scrollBodyContext';
import { useColors, usePalette } from '../../theme/ThemeScope';
import { MAX_FONT_SCALE, radii, sizes, spacing, typography } from '../../theme/tokens';
import { AppText } from '../atoms/AppText';
import { FieldError } from '../atoms/FieldError';

interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'onFocus' | 'onBlur'> {
    label: string;
    value: string;
    /** Shown as a counter of grapheme clusters. Longer text is kept, so that nothing is cut silently. */
    lengthLimit?: number;
    error?: string;
    ref?: Ref<TextInput>;
}

export function TextField({ label, lengthLimit, error, style, ...inputProps }: TextFieldProps): ReactElement {
    const colors = useColors();
    const palette = usePalette();
    const [isFocused, setFocused] = useState(false);
    const focusColor = isFocused ? colors.focus : colors.border;
    const { revealView } = use(ScrollBodyContext);
    const fieldRef = useRef<View>(null);
    const [fieldHeight, setFieldHeight] = useState(0);

    // Runs again when the keyboard shrinks the page, or when a new line or an error makes the field taller.
    useEffect(() => {
        if (isFocused) revealView(fieldRef.current);
    }, [isFocused, revealView, fieldHeight]);

    return (
        <View
            ref={fieldRef}
            onLayout={({ nativeEvent }) => setFieldHeight(nativeEvent.layout.height)}
            style={styles.field}
        >
            <View style={styles.labelRow}>
                <AppText aria-hidden variant='label' color='textSecondary'>
                    {label}
                </AppText>
                {lengthLimit !== undefined && <LengthCounter text={inputProps.value} limit={lengthLimit} />}
            </View>
            <TextInput
                aria-label={label}
                accessibilityHint={error}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                placeholderTextColor={colors.placeholder}
                cursorColor={colors.accentText}
                // iOS takes the caret's colour from this one. Android would paint it opaque behind selected text.
                selectionColor={Platform.select({ ios: colors.accentText })}
                keyboardAppearance={isDarkPalette(palette) ? 'dark' : 'light'}
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
                style={[
                    styles.input,
                    inputProps.multiline && styles.multiline,
                    { color: colors.text, backgroundColor: colors.surface },
                    { borderColor: error ? colors.danger : focusColor },
                    style,
                ]}
                {...inputProps}
            />
            {error !== undefined && <FieldError message={error} />}
        </View>
    );
}

function LengthCounter({ text, limit }: { text: string; limit: number }): ReactElement {
    const length = getTextLength(text);
    return (
        <AppText variant='caption' color={length > limit ? 'danger' : 'textSecondary'}>
            {`${length}/${limit}`}
        </AppText>
    );
}

const styles = StyleSheet.create({
    field: { gap: 6 },
    labelRow: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        marginHorizontal: spacing.xs,
    },
    input: {
        minHeight: sizes.button,
        paddingHorizontal: spacing.lg,
        borderRadius: radii.input,
        borderWidth: 1.5,
        outlineStyle: 'solid',
        outlineWidth: 0,
        fontFamily: typography.body.fontFamily,
        fontSize: typography.body.fontSize,
    },
    multiline: {
        minHeight: 76,
        maxHeight: 168,
        paddingTop: spacing.md,
        paddingBottom: spacing.md,
        textAlignVertical: 'top',
    },
});
