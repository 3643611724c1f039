import { useMemo, useState } from 'react';

import {
    buildListPreview,
    type EntryOverride,
    type EntryOverrides,
    type PreviewRow,
} from '../../domain/goalList/listPreview';
import { MAX_LIST_LENGTH, parseGoalList } from '../../domain/goalList/parseGoalList';
import { isWithinLength } from '../../domain/text';
import type { CardDocument } from '../../domain/types';

export interface PastedList {
    source: string;
    isTooLarge: boolean;
    rows: PreviewRow[];
    overrides: EntryOverrides;
    setSource(source: string): void;
    /** Replaces the row's earlier override. */
    setOverride(row: PreviewRow, override: EntryOverride): void;
}

export function usePastedList(document: CardDocument): PastedList {
    const [source, setSource] = useState('');
    const [overrides, setOverrides] = useState<EntryOverrides>({});
    const entries = useMemo(() => (isWithinLength(source, MAX_LIST_LENGTH) ? parseGoalList(source) : null), [source]);
    return {
        source,
        isTooLarge: entries === null,
        rows: buildListPreview(entries ?? [], overrides, document),
        overrides,
        setSource,
        setOverride: ({ key }, override) => setOverrides((previous) => ({ ...previous, [key]: override })),
    };
}
