import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/molecules/Button';
import { TextField } from '../../components/molecules/TextField';
import { MAX_GOAL_LENGTH } from '../../domain/text';
import { translate } from '../../i18n/translate';
import { spacing } from '../../theme/tokens';
import type { PastedList } from './usePastedList';

/** One field for each goal that is too long. A field stays while its text is being corrected. */
export function LongGoalFields({ list }: { list: PastedList }): ReactElement[] {
    const { rows, overrides, setOverride } = list;
    const longRows = rows.filter(({ key, status }) => status === 'tooLong' || overrides[key]?.text !== undefined);
    const tooLongMessage = translate('card.errors.goalTooLong', { limit: MAX_GOAL_LENGTH });

    return longRows.map((row, index) => (
        <View key={row.key}>
            <TextField
                multiline
                submitBehavior='blurAndSubmit'
                returnKeyType='done'
                label={
                    longRows.length > 1
                        ? translate('goals.paste.shortenNumbered', { number: index + 1 })
                        : translate('goals.paste.shorten')
                }
                value={overrides[row.key]?.text ?? row.text}
                lengthLimit={MAX_GOAL_LENGTH}
                error={row.status === 'tooLong' ? tooLongMessage : undefined}
                onChangeText={(text) => setOverride(row, { text, isIncluded: true })}
                style={styles.field}
            />
            <Button
                variant='plain'
                label={translate('goals.paste.leaveOut')}
                onPress={() => setOverride(row, { isIncluded: false })}
                style={styles.button}
            />
        </View>
    ));
}

const styles = StyleSheet.create({
    field: { minHeight: 96 },
    button: { alignSelf: 'flex-start', paddingHorizontal: spacing.xs, marginBottom: -spacing.sm },
});
