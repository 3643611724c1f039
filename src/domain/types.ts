/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** A `yyyy-MM-dd` date without a time zone. String order equals date order. */
export type CalendarDate = string;

export const GRID_SIZES = [3, 4, 5] as const;
export type GridSize = (typeof GRID_SIZES)[number];

export const PERIOD_TYPES = ['day', 'month', 'year', 'custom'] as const;
export type PeriodType = (typeof PERIOD_TYPES)[number];

/** Both dates are inclusive. */
export interface Period {
    periodType: PeriodType;
    startDate: CalendarDate;
    endDate: CalendarDate;
}

/** The fields of the card form. */
export interface CardDetails extends Period {
    title: string;
    size: GridSize;
    freeCentre: boolean;
}

export interface CardStyle {
    themeId: string;
    /** A file name relative to the app's photo directory. */
    photoUri: string | null;
    /** An integer from 0 to 100. */
    photoOpacity: number;
}

export interface Card extends CardDetails, CardStyle {
    id: string;
    /** The 25 squares in 5x5 row-major order; the grid is the top-left `size` x `size`. Empty once purged. */
    squareIds: readonly string[];
    order: number;
    createdAt: Timestamp;
    updatedAt: Timestamp;
    deletedAt: Timestamp | null;
    /** When a backup last brought the card back. A deletion from before that time does not remove it. */
    restoredAt: Timestamp | null;
}

export interface SquareContent {
    text: string;
    note: string;
    /** The counter's target, or null for a square without a counter. */
    target: number | null;
    /** Images draw a lock instead of the text. */
    isPrivate: boolean;
}

export interface SquareProgress {
    done: boolean;
    doneAt: Timestamp | null;
    count: number;
}

/** Content and progress have separate timestamps so that they merge independently. */
export interface Square extends SquareContent, SquareProgress {
    id: string;
    cardId: string;
    updatedAt: Timestamp;
    progressUpdatedAt: Timestamp;
}

/** A card with its squares: the unit of storage and sync. `card.squareIds` orders the squares. */
export interface CardDocument {
    card: Card;
    squares: readonly Square[];
}

export interface Settings {
    syncEnabled: boolean;
    lastSyncAt: Timestamp | null;
    syncError: string | null;
    widgetCardId: string | null;
    defaultThemeId: string;
}
