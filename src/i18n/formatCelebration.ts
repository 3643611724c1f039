import type { Line } from '../domain/progress';
import type { GridSize } from '../domain/types';
import { translate } from './translate';

/** Returns the banner's two lines, for example `BINGO` and `Top row complete`. */
export function formatCelebration(
    { newLines, isBlackout }: { newLines: Line[]; isBlackout: boolean },
    size: GridSize,
): { title: string; detail: string } {
    if (isBlackout) return { title: translate('card.progress.blackout'), detail: translate('card.banner.everySquare') };
    const [line, ...otherLines] = newLines;
    const isSingleLine = line !== undefined && otherLines.length === 0;
    return {
        title: translate('card.banner.bingo'),
        detail: isSingleLine ? formatLine(line, size) : translate('card.banner.lines', { count: newLines.length }),
    };
}

function formatLine({ kind, position }: Line, size: GridSize): string {
    if (kind === 'diagonal') return translate('card.banner.diagonal');
    if (position === 0) return translate(`card.banner.${kind}.first`);
    if (position === size - 1) return translate(`card.banner.${kind}.last`);
    return translate(`card.banner.${kind}.numbered`, { number: position + 1 });
}
