import { useEffect, useState } from 'react';

import { getTheme, type Theme } from '../../domain/themes';
import type { Card } from '../../domain/types';
import { useAppStore } from '../../hooks/appContext';
import { useCardTheme } from '../../hooks/usePlanAccess';

export interface ThemeChoice {
    theme: Theme;
    /** The plan does not allow `theme` on this card, so it is only on display. */
    isPreview: boolean;
    selectTheme(themeId: string): void;
}

/** Stores a chosen theme on the card, or previews it until the user has Pro. */
export function useThemeChoice(card: Card): ThemeChoice {
    const { cardActions, state } = useAppStore();
    const cardTheme = useCardTheme(card);
    const [previewThemeId, setPreviewThemeId] = useState<string | null>(null);

    useEffect(() => {
        if (previewThemeId === null) return undefined;
        const unsubscribe = state.subscribe(({ isPro }) => {
            if (!isPro) return;
            unsubscribe();
            cardActions.updateStyle(card.id, { themeId: previewThemeId });
            setPreviewThemeId(null);
        });
        return unsubscribe;
    }, [cardActions, state, card.id, previewThemeId]);

    function selectTheme(themeId: string): void {
        const needsPro = cardActions.updateStyle(card.id, { themeId }) === 'needsPro';
        setPreviewThemeId(needsPro && themeId !== cardTheme.id ? themeId : null);
    }

    const isPreview = previewThemeId !== null;
    return { theme: isPreview ? getTheme(previewThemeId) : cardTheme, isPreview, selectTheme };
}
