import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Sheet } from '../../components/layout/Sheet';
import { Button } from '../../components/molecules/Button';
import { TextField } from '../../components/molecules/TextField';
import type { GridCell } from '../../domain/grid';
import { MAX_GOAL_LENGTH, MAX_NOTE_LENGTH } from '../../domain/text';
import { useAppStore } from '../../hooks/appContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { formatCellPosition } from '../../i18n/formatCell';
import { translate } from '../../i18n/translate';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CounterFields } from './CounterFields';
import { SquareOptions } from './SquareOptions';
import { useSquareForm } from './useSquareForm';

interface SquareEditorProps {
    cell: GridCell;
    nextEmptyCell: GridCell | undefined;
    onMove(cell: GridCell): void;
}

/** Stays mounted when it moves to another square, so that the keyboard stays open. */
export function SquareEditor({ cell, nextEmptyCell, onMove }: SquareEditorProps): ReactElement {
    const { square } = cell;
    const navigation = useAppNavigation();
    const { squareActions } = useAppStore();
    const form = useSquareForm(cell);
    const { fields, errors, updateFields } = form;
    const liftGuard = useDiscardGuard(form.hasEdits);
    const goalInput = useRef<TextInput>(null);
    const [wasSubmitted, setSubmitted] = useState(false);
    const goalError = wasSubmitted || errors.text !== 'goalRequired' ? errors.text : undefined;

    function closeSheet(): void {
        liftGuard();
        // A second tap can arrive while the sheet is leaving.
        if (navigation.isFocused()) navigation.goBack();
    }

    function saveSquare(): boolean {
        setSubmitted(true);
        return squareActions.saveSquare(square.cardId, square.id, form.changes) === 'applied';
    }

    function saveAndContinue(): void {
        const isSkipped = cell.isEmpty && !form.hasEdits;
        if (!isSkipped && !saveSquare()) return;
        if (!nextEmptyCell) return closeSheet();
        form.resetFields();
        setSubmitted(false);
        onMove(nextEmptyCell);
        goalInput.current?.focus();
    }

    function changeGoal(text: string): void {
        // On the desktop, Enter in a multiline field inserts a line break instead of submitting.
        if (text.includes('\n') && text.replace('\n', '') === fields.text) saveAndContinue();
        else updateFields({ text });
    }

    function clearSquare(): void {
        squareActions.clearSquare(square.cardId, square.id);
        closeSheet();
    }

    const footer = (
        <View style={styles.buttons}>
            <Button
                label={translate('common.save')}
                onPress={() => saveSquare() && closeSheet()}
                style={styles.button}
            />
            {cell.isEmpty && nextEmptyCell && (
                <Button
                    variant='secondary'
                    label={translate('card.editor.next')}
                    onPress={saveAndContinue}
                    style={styles.button}
                />
            )}
        </View>
    );

    return (
        <Sheet
            title={translate(cell.isEmpty ? 'card.editor.addTitle' : 'card.editor.editTitle')}
            subtitle={formatCellPosition(cell)}
            footer={footer}
        >
            <TextField
                ref={goalInput}
                multiline
                label={translate('card.editor.text')}
                placeholder={translate('card.editor.textPlaceholder')}
                value={fields.text}
                onChangeText={changeGoal}
                lengthLimit={MAX_GOAL_LENGTH}
                error={goalError && translate(`card.errors.${goalError}`, { limit: MAX_GOAL_LENGTH })}
                autoFocus={cell.isEmpty}
                enterKeyHint={nextEmptyCell ? 'next' : 'done'}
                submitBehavior='submit'
                onSubmitEditing={saveAndContinue}
                style={styles.goal}
            />
            {fields.target !== null && <CounterFields form={form} />}
            <TextField
                multiline
                label={translate('card.editor.note')}
                placeholder={translate('card.editor.notePlaceholder')}
                value={fields.note}
                onChangeText={(note) => updateFields({ note })}
                lengthLimit={MAX_NOTE_LENGTH}
                error={errors.note && translate(`card.errors.${errors.note}`, { limit: MAX_NOTE_LENGTH })}
            />
            <SquareOptions form={form} square={square} />
            {!cell.isEmpty && (
                <Button
                    variant='danger'
                    label={translate('card.editor.clear')}
                    onPress={clearSquare}
                    style={styles.clearButton}
                />
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', gap: 10 },
    button: { flex: 1 },
    goal: { fontFamily: 'Inter-SemiBold', fontSize: 17 },
    clearButton: { marginVertical: -8 },
});
