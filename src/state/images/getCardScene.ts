import type { EffectiveStyle } from '../../domain/access';
import { getProgress } from '../../domain/progress';
import type { Card, CardDocument } from '../../domain/types';
import { formatDate, formatPeriod } from '../../i18n/formatDate';
import { formatProgressLine } from '../../i18n/formatProgress';
import { translate } from '../../i18n/translate';
import { buildCardScene } from '../../scene/buildCardScene';
import type { SceneTarget } from '../../scene/cardLayout';
import type { Scene } from '../../scene/types';
import { type AppState, selectEffectiveStyle } from '../appState';

/** Returns the card as the current plan renders it: without Pro, in a free theme and with no photo. */
export function getCardScene(state: AppState, document: CardDocument, target: SceneTarget): Scene {
    return getStyledCardScene(document, selectEffectiveStyle(state, document.card), target, state.locale);
}

/** Applies no plan rule, so a preview can show a style that the user has not bought. */
export function getStyledCardScene(
    document: CardDocument,
    style: EffectiveStyle,
    target: SceneTarget,
    locale: string,
): Scene {
    const progress = getProgress(document);
    const labels = {
        progress: formatProgressLine(progress),
        longestProgress: formatProgressLine({
            ...progress,
            doneCount: progress.totalCount,
            toBingo: document.card.size,
            isBlackout: false,
        }),
        date: formatDateLabel(document.card, target, locale),
        appName: translate('common.appName'),
    };
    return buildCardScene({ document, ...style, labels, target });
}

/** A shared image always states its period. A wallpaper states only a day, since that goes out of date overnight. */
function formatDateLabel(card: Card, target: SceneTarget, locale: string): string | null {
    if (target.type === 'share') return formatPeriod(card, locale);
    return card.periodType === 'day' ? formatDate(card.startDate, 'medium', locale) : null;
}
