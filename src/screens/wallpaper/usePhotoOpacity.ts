import { useCallback, useEffect, useState } from 'react';

import type { Card } from '../../domain/types';
import { useAppStore } from '../../hooks/appContext';

const SAVE_DELAY_MS = 400;

export interface PhotoOpacity {
    /** From 0 to 100. */
    value: number;
    /** Changes the preview without writing the card at every step of a drag. */
    setValue(value: number): void;
    saveValue(value: number): void;
}

export function usePhotoOpacity({ id, photoOpacity }: Card): PhotoOpacity {
    const { cardActions } = useAppStore();
    const [draft, setDraft] = useState<number | null>(null);
    const saveValue = useCallback(
        (value: number) => {
            cardActions.updateStyle(id, { photoOpacity: Math.round(value) });
            setDraft(null);
        },
        [cardActions, id],
    );

    // The desktop's slider reports no end of a drag.
    useEffect(() => {
        if (draft === null) return undefined;
        const timeoutId = setTimeout(() => saveValue(draft), SAVE_DELAY_MS);
        return () => clearTimeout(timeoutId);
    }, [draft, saveValue]);

    return { value: draft ?? photoOpacity, setValue: (value) => setDraft(Math.round(value)), saveValue };
}
