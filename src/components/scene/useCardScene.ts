import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';

import { getTheme } from '../../domain/themes';
import type { CardDocument } from '../../domain/types';
import { useAppState, useServices } from '../../hooks/appContext';
import type { SceneTarget } from '../../scene/cardLayout';
import type { Scene } from '../../scene/types';
import { selectEffectiveStyle } from '../../state/appState';
import { getStyledCardScene } from '../../state/images/getCardScene';

/** Returns the card's scene for a preview on this device. `previewThemeId` overrides the theme, whatever the plan. */
export function useCardScene(document: CardDocument, type: SceneTarget['type'], previewThemeId?: string): Scene {
    const { system } = useServices();
    const locale = useAppState((state) => state.locale);
    const themeId = useAppState((state) => previewThemeId ?? selectEffectiveStyle(state, document.card).theme.id);
    const photo = useAppState(useShallow((state) => selectEffectiveStyle(state, document.card).photo));
    return useMemo(() => {
        const target = { type, screen: system.getScreenMetrics() };
        return getStyledCardScene(document, { theme: getTheme(themeId), photo }, target, locale);
    }, [document, type, themeId, photo, locale, system]);
}
