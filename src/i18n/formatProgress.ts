import type { Progress } from '../domain/progress';
import { translate } from './translate';

/** Returns `6/9`. */
export function formatFraction({ doneCount, totalCount }: Progress): string {
    return translate('card.progress.fraction', { done: doneCount, total: totalCount });
}

/** Returns `1 to bingo`, `Bingo` or `Blackout`. */
export function formatBingoStatus({ isBlackout, toBingo }: Progress): string {
    if (isBlackout) return translate('card.progress.blackout');
    return toBingo === 0 ? translate('card.progress.bingo') : translate('card.progress.toBingo', { count: toBingo });
}

/** Returns the two halves of the progress line. */
export function formatProgressParts(progress: Progress): { count: string; status: string } {
    const { doneCount, totalCount, toBingo, isBlackout } = progress;
    if (toBingo > 0) {
        const count = translate('card.progress.fractionDone', { done: doneCount, total: totalCount });
        return { count, status: formatBingoStatus(progress) };
    }
    const status = translate(isBlackout ? 'card.progress.blackout' : 'card.progress.bingoInline');
    return { count: formatFraction(progress), status };
}

/** Returns `6/9 done · 1 to bingo`, `3/9 · bingo` or `9/9 · Blackout`. */
export function formatProgressLine(progress: Progress): string {
    const { count, status } = formatProgressParts(progress);
    return `${count} · ${status}`;
}
