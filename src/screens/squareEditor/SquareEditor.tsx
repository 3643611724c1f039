import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Sheet } from '../../components/layout/Sheet';
import { Button } from '../../components/molecules/Button';
import { TextField } from '../../components/molecules/TextField';
import type { GridCell } from '../../domain/grid';
import type { SquareChanges } from '../../domain/square';
import { MAX_GOAL_LENGTH, MAX_NOTE_LENGTH, normalizeLine } from '../../domain/text';
import { useAppStore } from '../../hooks/appContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { formatCellPosition } from '../../i18n/formatCell';
import { translate } from '../../i18n/translate';
import { useGoBack } from '../../navigation/useGoBack';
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
    const goBack = useGoBack();
    const { squareActions } = useAppStore();
    const form = useSquareForm(cell);
    const { fields, errors, updateFields } = form;
    const liftGuard = useDiscardGuard(form.hasEdits);
    const goalInput = useRef<TextInput>(null);
    const [submitCount, setSubmitCount] = useState(0);
    const goalError = submitCount > 0 || errors.text !== 'goalRequired' ? errors.text : undefined;

    function closeSheet(): void {
        liftGuard();
        goBack();
    }

    function saveSquare(changes: SquareChanges): boolean {
        setSubmitCount(submitCount + 1);
        return squareActions.saveSquare(square.cardId, square.id, changes) === 'applied';
    }

    /** `text` can be newer than `fields.text`: the Next key applies an autocorrection and submits in one batch. */
    function saveAndContinue(text: string): void {
        const isTextNewer = text !== fields.text;
        const isSkipped = cell.isEmpty && !form.hasEdits && !isTextNewer;
        const changes = isTextNewer ? { ...form.changes, text: normalizeLine(text) } : form.changes;
        if (!isSkipped && !saveSquare(changes)) return;
        if (!nextEmptyCell) return closeSheet();
        form.resetFields();
        setSubmitCount(0);
        onMove(nextEmptyCell);
        goalInput.current?.focus();
    }

    function changeGoal(text: string): void {
        // On the desktop, Enter in a multiline field inserts a line break instead of submitting.
        if (text.includes('\n') && text.replace('\n', '') === fields.text) saveAndContinue(fields.text);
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
                onPress={() => saveSquare(form.changes) && closeSheet()}
                style={styles.button}
            />
            {cell.isEmpty && nextEmptyCell && (
                <Button
                    variant='secondary'
                    label={translate('card.editor.next')}
                    onPress={() => saveAndContinue(fields.text)}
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
            submitCount={submitCount}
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
                onSubmitEditing={({ nativeEvent }) => saveAndContinue(nativeEvent.text)}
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
    button: { flexGrow: 1, flexShrink: 1 },
    goal: { fontFamily: 'Inter-SemiBold', fontSize: 17 },
    clearButton: { marginVertical: -8 },
});
