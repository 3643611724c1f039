import { countDays, hasEnded } from '../domain/period';
import type { CalendarDate, Period } from '../domain/types';
import { translate } from './translate';

const DATE_STYLES = {
    monthDay: { month: 'short', day: 'numeric' },
    medium: { month: 'short', day: 'numeric', year: 'numeric' },
    weekdayMonthDay: { weekday: 'long', month: 'long', day: 'numeric' },
    weekday: { weekday: 'long' },
    month: { month: 'long' },
    year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** Constructing a formatter takes milliseconds on Hermes. */
const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatDate(date: CalendarDate, style: DateStyle, locale: string): string {
    const key = `${locale} ${style}`;
    // Parsing and formatting in UTC keeps a cached formatter correct after the time zone changes.
    const formatter =
        formatters.get(key) ??
        new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC', calendar: 'gregory' });
    formatters.set(key, formatter);
    return formatter.format(new Date(`${date}T12:00:00Z`));
}

/** Returns `Jan 10, 2027`, `Jan 1 – Dec 31, 2027` or `Dec 1, 2026 – Feb 28, 2027`. */
export function formatPeriod({ startDate, endDate }: Period, locale: string): string {
    const end = formatDate(endDate, 'medium', locale);
    if (startDate === endDate) return end;
    const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
    return `${formatDate(startDate, isSameYear ? 'monthDay' : 'medium', locale)} – ${end}`;
}

/** Returns `22 days left`, `Today`, `Starts tomorrow` or `Ended`. */
export function formatTimeLeft(period: Period, today: CalendarDate): string {
    const { startDate, endDate } = period;
    if (hasEnded(period, today)) return translate('card.period.ended');
    if (today < startDate) return translate('card.period.startsIn', { count: countDays(today, startDate) - 1 });
    if (startDate === endDate) return translate('card.period.today');
    return translate('card.period.daysLeft', { count: countDays(today, endDate) });
}

/** Returns the title that a card of `period` gets until the user types one. */
export function formatAutomaticTitle({ periodType, startDate }: Period, locale: string): string {
    if (periodType === 'custom') return translate('card.period.titles.custom');
    const name = formatDate(startDate, periodType === 'day' ? 'weekday' : periodType, locale);
    return translate(`card.period.titles.${periodType}`, { name });
}
