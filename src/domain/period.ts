import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

import type { CalendarDate, Period, PeriodType, Timestamp } from './types';

export const MAX_PERIOD_YEARS = 5;

export type CalendarPeriodType = Exclude<PeriodType, 'custom'>;
export type PeriodError = 'endBeforeStart' | 'periodTooLong';

/** Returns the date of an instant in the device's time zone. */
export function toCalendarDate(instant: Date | Timestamp): CalendarDate {
    return formatISO(instant, { representation: 'date' });
}

/** Returns the start of `date` in the device's time zone. */
export function toLocalDate(date: CalendarDate): Date {
    return parseISO(date);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
    return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

/** Returns the number of dates from `startDate` through `endDate`, both included. */
export function countDays(startDate: CalendarDate, endDate: CalendarDate): number {
    return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate)) + 1;
}

/** Returns the day, month or year that contains `date`. */
export function getPeriodContaining(periodType: CalendarPeriodType, date: CalendarDate): Period {
    const localDate = toLocalDate(date);
    switch (periodType) {
        case 'day':
            return { periodType, startDate: date, endDate: date };
        case 'month':
            return createPeriod(periodType, startOfMonth(localDate), endOfMonth(localDate));
        case 'year':
            return createPeriod(periodType, startOfYear(localDate), endOfYear(localDate));
    }
}

/** Returns the period that is `stepCount` days, months or years after the one starting on `startDate`. */
export function stepPeriod(periodType: CalendarPeriodType, startDate: CalendarDate, stepCount: number): Period {
    const addSteps = { day: addDays, month: addMonths, year: addYears }[periodType];
    return getPeriodContaining(periodType, toCalendarDate(addSteps(toLocalDate(startDate), stepCount)));
}

export function hasEnded(period: Period, today: CalendarDate): boolean {
    return today > period.endDate;
}

export function validatePeriod({ startDate, endDate }: Period): PeriodError | null {
    if (endDate < startDate) return 'endBeforeStart';
    if (endDate >= toCalendarDate(addYears(toLocalDate(startDate), MAX_PERIOD_YEARS))) return 'periodTooLong';
    return null;
}

function createPeriod(periodType: PeriodType, start: Date, end: Date): Period {
    return { periodType, startDate: toCalendarDate(start), endDate: toCalendarDate(end) };
}
