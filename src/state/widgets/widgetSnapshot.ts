import { getGridCells } from '../../domain/grid';
import { getProgress, type Progress } from '../../domain/progress';
import type { Palette, Theme } from '../../domain/themes';
import type { CalendarDate, CardDocument, GridSize, Timestamp } from '../../domain/types';
import { formatBingoStatus, formatFraction } from '../../i18n/formatProgress';
import { translate } from '../../i18n/translate';
import { getTitleFont } from '../../scene/fonts';
import type { SceneFont } from '../../scene/types';
import { type AppState, selectDefaultTheme, selectEffectiveStyle } from '../appState';
import { getCardUrl } from './cardLink';

export interface WidgetLabels {
    /** `8` */
    count: string;
    /** `/24` */
    total: string;
    /** `8/24` */
    fraction: string;
    /** `8/24 done` */
    fractionDone: string;
    /** `Bingo` */
    status: string;
    /** `Bingo · 1 line` */
    detail: string;
    accessibility: string;
}

/** Everything that a widget shows, so that native code holds no rule and no copy. It contains no goal or note. */
export interface WidgetSnapshot {
    /** Null when no card exists; the other fields then describe the invitation to make one. */
    cardId: string | null;
    url: string | null;
    title: string;
    titleFont: SceneFont;
    size: GridSize;
    /** One `0` or `1` per square in row-major order. The free centre is `1`. */
    doneMask: string;
    doneCount: number;
    totalCount: number;
    lineCount: number;
    toBingo: number;
    /** The grid indexes of each complete line, from one end to the other. */
    completeLines: number[][];
    /** `endedLabels` replaces `labels` once this date has passed in the device's time zone. */
    endDate: CalendarDate | null;
    labels: WidgetLabels;
    endedLabels: WidgetLabels;
    palette: Palette;
    /** `lapsedPalette` replaces `palette` from this instant on. */
    lapsesAt: Timestamp | null;
    lapsedPalette: Palette;
    updatedAt: Timestamp;
}

type SnapshotContent = Omit<WidgetSnapshot, 'palette' | 'lapsesAt' | 'lapsedPalette' | 'updatedAt'>;

export interface SnapshotInput {
    state: AppState;
    /** The widget card. */
    document: CardDocument | undefined;
    lapsesAt: Timestamp | null;
    now: Timestamp;
}

function buildLabels(title: string, progress: Progress, status: string): WidgetLabels {
    const counts = { done: progress.doneCount, total: progress.totalCount };
    const lineCount = progress.completeLines.length;
    const detail = lineCount > 0 ? translate('widgets.snapshot.lines', { status, count: lineCount }) : status;
    return {
        count: String(progress.doneCount),
        total: translate('widgets.snapshot.total', counts),
        fraction: formatFraction(progress),
        fractionDone: translate('card.progress.fractionDone', counts),
        status,
        detail,
        accessibility: `${title}, ${translate('widgets.snapshot.accessibility', { ...counts, status: detail })}`,
    };
}

function buildCardContent(document: CardDocument): SnapshotContent {
    const { id, title, size, endDate } = document.card;
    const progress = getProgress(document);
    return {
        cardId: id,
        url: getCardUrl(id),
        title,
        titleFont: getTitleFont(title),
        size,
        doneMask: getGridCells(document)
            .map((cell) => (cell.isDone ? '1' : '0'))
            .join(''),
        doneCount: progress.doneCount,
        totalCount: progress.totalCount,
        lineCount: progress.completeLines.length,
        toBingo: progress.toBingo,
        completeLines: progress.completeLines.map((line) => line.indexes),
        endDate,
        labels: buildLabels(title, progress, formatBingoStatus(progress)),
        endedLabels: buildLabels(title, progress, translate('card.period.ended')),
    };
}

function buildNoCardContent(): SnapshotContent {
    const title = translate('widgets.snapshot.noCardTitle');
    const status = translate('widgets.snapshot.noCardStatus');
    const accessibility = `${title}, ${status}`;
    const labels = { count: '', total: '', fraction: '', fractionDone: '', status, detail: status, accessibility };
    return {
        cardId: null,
        url: null,
        title,
        titleFont: getTitleFont(title),
        size: 3,
        doneMask: '000000000',
        doneCount: 0,
        totalCount: 0,
        lineCount: 0,
        toBingo: 0,
        completeLines: [],
        endDate: null,
        labels,
        endedLabels: labels,
    };
}

export function selectWidgetTheme(state: AppState, document: CardDocument | undefined): Theme {
    return document ? selectEffectiveStyle(state, document.card).theme : selectDefaultTheme(state);
}

export function buildWidgetSnapshot({ state, document, lapsesAt, now }: SnapshotInput): WidgetSnapshot {
    return {
        ...(document ? buildCardContent(document) : buildNoCardContent()),
        palette: selectWidgetTheme(state, document).palette,
        lapsesAt,
        lapsedPalette: selectWidgetTheme({ ...state, isPro: false }, document).palette,
        updatedAt: now,
    };
}
