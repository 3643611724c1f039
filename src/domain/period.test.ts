import { countDays, getPeriodContaining, hasEnded, stepPeriod, validatePeriod } from './period';

const createCustomPeriod = (startDate, endDate) => ({ periodType: 'custom', startDate, endDate });

it.each([
    ['day', '2028-02-10', '2028-02-10'],
    ['month', '2028-02-01', '2028-02-29'],
    ['year', '2028-01-01', '2028-12-31'],
])('derives the %s that contains a date', (periodType, startDate, endDate) => {
    expect(getPeriodContaining(periodType, '2028-02-10')).toEqual({ periodType, startDate, endDate });
});

it('steps from December to January of the next year', () => {
    expect(stepPeriod('month', '2026-12-01', 1)).toMatchObject({ startDate: '2027-01-01', endDate: '2027-01-31' });
});

it('counts both the first and the last day', () => {
    expect(countDays('2027-01-10', '2027-01-31')).toBe(22);
});

it.each([
    ['2027-01-31', false],
    ['2027-02-01', true],
])('on %s reports hasEnded=%s for January', (today, expected) => {
    expect(hasEnded(getPeriodContaining('month', '2027-01-10'), today)).toBe(expected);
});

it.each([
    ['2027-01-09', 'endBeforeStart'],
    ['2027-01-10', null],
    ['2032-01-09', null],
    ['2032-01-10', 'periodTooLong'],
])('validates a period from 2027-01-10 to %s as %s', (endDate, expected) => {
    expect(validatePeriod(createCustomPeriod('2027-01-10', endDate))).toBe(expected);
});
