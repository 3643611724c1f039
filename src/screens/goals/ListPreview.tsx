import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/molecules/Button';
import { RowGroup } from '../../components/molecules/Panel';
import { Section } from '../../components/molecules/Section';
import type { PreviewRow } from '../../domain/goalList/listPreview';
import { translate } from '../../i18n/translate';
import { spacing } from '../../theme/tokens';
import { ChoiceRow } from './ChoiceRow';
import type { PastedList } from './usePastedList';

/** A list of the maximum length can have thousands of rows. */
const PAGE_SIZE = 50;

export function ListPreview({ list }: { list: PastedList }): ReactElement {
    const { rows, setOverride } = list;
    const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
    return (
        <Section title={translate('goals.paste.preview')}>
            <AppText variant='caption' color='textSecondary' style={styles.hint}>
                {translate('goals.paste.previewHint')}
            </AppText>
            <RowGroup>
                {rows.slice(0, visibleCount).map((row) => (
                    <ChoiceRow
                        key={row.key}
                        title={row.text || row.entry.text}
                        detail={formatRowDetail(row)}
                        isChecked={row.isIncluded}
                        tone={getRowTone(row)}
                        onPress={() => setOverride(row, { isIncluded: !row.isIncluded })}
                    />
                ))}
            </RowGroup>
            {rows.length > visibleCount && (
                <Button
                    variant='plain'
                    label={translate('goals.paste.showMore', { count: rows.length - visibleCount })}
                    onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
                />
            )}
        </Section>
    );
}

function getRowTone({ isIncluded, status }: PreviewRow): 'normal' | 'muted' | 'problem' {
    if (!isIncluded) return 'muted';
    return status === 'ready' ? 'normal' : 'problem';
}

function formatRowDetail({ status, entry }: PreviewRow): string {
    const details = [
        status !== 'ready' && translate(`goals.paste.status.${status}`),
        status === 'ready' && entry.done && translate('goals.paste.done'),
        entry.otherCells.length > 0 && translate('goals.paste.otherCells', { cells: entry.otherCells.join(', ') }),
    ];
    return details.filter(Boolean).join(' · ');
}

const styles = StyleSheet.create({
    hint: { marginHorizontal: spacing.xs, marginTop: -spacing.xs },
});
