import { hasEnded } from '../../domain/period';
import type { Theme } from '../../domain/themes';
import { useAppState, useServices } from '../../hooks/appContext';
import { useCardDocument } from '../../hooks/useCardDocument';
import { buildWidgetSnapshot, selectWidgetTheme, type WidgetSnapshot } from '../../state/widgets/widgetSnapshot';

/** Returns what the widgets show today. */
export function useWidgetSnapshot(): { snapshot: WidgetSnapshot; theme: Theme } {
    const { system } = useServices();
    const state = useAppState((appState) => appState);
    const document = useCardDocument(state.settings.widgetCardId ?? '');
    const snapshot = buildWidgetSnapshot({ state, document, lapsesAt: null, now: system.getTime() });
    const isEnded = document !== undefined && hasEnded(document.card, state.today);
    return {
        snapshot: isEnded ? { ...snapshot, labels: snapshot.endedLabels } : snapshot,
        theme: selectWidgetTheme(state, document),
    };
}
