import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Split from 'lucide-react-native/icons/split';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { FieldError } from '../../components/atoms/FieldError';
import { CardScope } from '../../components/layout/CardScope';
import { Sheet } from '../../components/layout/Sheet';
import { Button } from '../../components/molecules/Button';
import { Notice } from '../../components/molecules/Notice';
import { TextField } from '../../components/molecules/TextField';
import { getEmptySquareIds } from '../../domain/addGoals';
import type { PreviewRow } from '../../domain/goalList/listPreview';
import { MAX_LIST_LENGTH, splitInlineList } from '../../domain/goalList/parseGoalList';
import type { CardDocument } from '../../domain/types';
import { useAppState, useAppStore } from '../../hooks/appContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsAllowed } from '../../hooks/usePlanAccess';
import { translate } from '../../i18n/translate';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useContentLayout } from '../../responsive/useContentLayout';
import { ListPreview } from './ListPreview';
import { LongGoalFields } from './LongGoalFields';
import { usePastedList } from './usePastedList';

export function PasteListSheet({ route }: ScreenProps<'PasteList'>): ReactElement {
    return <CardScope cardId={route.params.cardId}>{(document) => <PasteListForm document={document} />}</CardScope>;
}

function PasteListForm({ document }: { document: CardDocument }): ReactElement {
    const cardId = document.card.id;
    const navigation = useAppNavigation();
    const { goals } = useAppStore();
    const { isCompact } = useContentLayout();
    const locale = useAppState((state) => state.locale);
    const isEditable = useIsAllowed({ type: 'editCard', cardId });
    const isKeyboardVisible = useIsKeyboardVisible();
    const list = usePastedList(document);
    const { source, rows, isTooLarge, setSource } = list;
    const liftDiscardGuard = useDiscardGuard(rows.length > 0);

    const readyRows = rows.filter(({ status }) => status === 'ready');
    const canAdd = isEditable && readyRows.length > 0 && !rows.some(({ status }) => status === 'tooLong');
    const splitSource = rows.length === 1 ? splitInlineList(source) : null;
    const limit = MAX_LIST_LENGTH.toLocaleString(locale);

    function changeSource(text: string): void {
        // Several lines at once are a paste, after which the preview needs the keyboard's space.
        if (isKeyboardVisible && countLines(text) > countLines(source) + 1) Keyboard.dismiss();
        setSource(text);
    }

    function addGoals(): void {
        // A second tap can arrive while the sheet is leaving.
        if (!navigation.isFocused()) return;
        const newGoals = readyRows.map(({ text, entry }) => ({ text, done: entry.done }));
        if (goals.addGoalsWithUndo(cardId, newGoals) !== 'applied') return;
        liftDiscardGuard();
        navigation.goBack();
    }

    return (
        <Sheet
            isFullHeight
            title={translate('goals.paste.title')}
            subtitle={translate('goals.emptySquares', { count: getEmptySquareIds(document).length })}
            footer={
                <>
                    {isEditable ? (
                        <ListSummary rows={rows} />
                    ) : (
                        <FieldError message={translate('card.readOnly.title')} />
                    )}
                    <Button label={translate('goals.paste.add')} isDisabled={!canAdd} onPress={addGoals} />
                </>
            }
        >
            <TextField
                multiline
                autoFocus
                label={translate('goals.paste.field')}
                placeholder={translate('goals.paste.placeholder')}
                value={source}
                onChangeText={changeSource}
                error={isTooLarge ? translate('goals.paste.tooLarge', { limit }) : undefined}
                style={isCompact ? styles.compactField : styles.field}
            />
            {isTooLarge && (
                <Button
                    variant='secondary'
                    icon={X}
                    label={translate('goals.paste.clear')}
                    onPress={() => setSource('')}
                />
            )}
            {!isTooLarge && rows.length === 0 && (
                <Notice
                    icon={ClipboardList}
                    title={translate('goals.paste.hintTitle')}
                    message={translate('goals.paste.hint')}
                />
            )}
            {splitSource !== null && (
                <Button
                    variant='secondary'
                    icon={Split}
                    label={translate('goals.paste.split')}
                    onPress={() => setSource(splitSource)}
                />
            )}
            <LongGoalFields list={list} />
            {rows.length > 0 && <ListPreview list={list} />}
        </Sheet>
    );
}

function ListSummary({ rows }: { rows: PreviewRow[] }): ReactElement | null {
    const tooLongCount = rows.filter(({ status }) => status === 'tooLong').length;
    if (tooLongCount > 0)
        return <FieldError message={translate('goals.paste.shortenFirst', { count: tooLongCount })} />;
    if (rows.length === 0) return null;

    const counts = [
        { key: 'ready', count: rows.filter(({ status }) => status === 'ready').length },
        { key: 'noSquare', count: rows.filter(({ status }) => status === 'noSquare').length },
        { key: 'skipped', count: rows.filter(({ isIncluded }) => !isIncluded).length },
    ] as const;
    const parts = counts
        .filter(({ count }) => count > 0)
        .map(({ key, count }) => translate(`goals.paste.summary.${key}`, { count }));
    return (
        <AppText role='status' variant='smallStrong' isCentered style={styles.summary}>
            {parts.join(' · ')}
        </AppText>
    );
}

function countLines(text: string): number {
    return text.split('\n').length;
}

const styles = StyleSheet.create({
    field: { height: 148 },
    compactField: { height: 104 },
    summary: { marginBottom: 2 },
});
