import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button } from '../../components/molecules/Button';
import { isDarkPalette } from '../../domain/color';
import { toCalendarDate, toLocalDate } from '../../domain/period';
import { useAppState } from '../../hooks/appContext';
import { formatDate } from '../../i18n/formatDate';
import { useColors, usePalette } from '../../theme/ThemeScope';
import type { DateInputProps } from '../userInterface';

/** The compact picker on iOS; on Android, a button that opens the calendar dialog. */
export function DeviceDateInput({ label, value, onChange }: DateInputProps): ReactElement {
    const colors = useColors();
    const palette = usePalette();
    const locale = useAppState((state) => state.locale);
    const pickerProps = {
        mode: 'date',
        value: toLocalDate(value),
        onValueChange: (_event: unknown, date: Date): void => onChange(toCalendarDate(date)),
    } as const;

    if (Platform.OS === 'android') {
        const text = formatDate(value, 'medium', locale);
        return (
            <Button
                variant='plain'
                label={text}
                accessibilityLabel={`${label}, ${text}`}
                onPress={() => DateTimePickerAndroid.open(pickerProps)}
            />
        );
    }
    return (
        <DateTimePicker
            {...pickerProps}
            display='compact'
            accessibilityLabel={label}
            accentColor={colors.accentText}
            themeVariant={isDarkPalette(palette) ? 'dark' : 'light'}
        />
    );
}
