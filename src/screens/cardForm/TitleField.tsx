import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextField } from '../../components/molecules/TextField';
import type { CardErrors } from '../../domain/card';
import { MAX_TITLE_LENGTH } from '../../domain/text';
import { translate } from '../../i18n/translate';

interface TitleFieldProps {
    value: string;
    error: CardErrors['title'];
    /** Selects the text on focus, so that typing replaces it. */
    isSuggested: boolean;
    onChange(title: string): void;
}

export function TitleField({ value, error, isSuggested, onChange }: TitleFieldProps): ReactElement {
    return (
        <TextField
            label={translate('card.form.title')}
            value={value}
            onChangeText={onChange}
            lengthLimit={MAX_TITLE_LENGTH}
            error={error && translate(`card.errors.${error}`, { limit: MAX_TITLE_LENGTH })}
            selectTextOnFocus={isSuggested}
            returnKeyType='done'
            style={styles.input}
        />
    );
}

const styles = StyleSheet.create({
    input: { fontFamily: 'Inter-SemiBold', fontSize: 18 },
});
