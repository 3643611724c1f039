import { parseCount, suggestTarget } from './counter';

it.each(['10000', ' 10000 ', '10,000', '10.000', '10 000', '10\u202F000', '10’000', '１００００'])(
    'reads %j as 10000',
    (text) => {
        expect(parseCount(text)).toBe(10_000);
    },
);

it.each(['', '3.5', '1,00', '-4', '1e3', 'twelve'])('refuses %j', (text) => {
    expect(parseCount(text)).toBeNaN();
});

it.each([
    ['Read 12 books', 12],
    ['Save $5,000.', 5000],
    ['3.5 hours of piano for 30 days', 30],
    ['Visit Lisbon', 10],
])('suggests a target for %j', (goal, expected) => {
    expect(suggestTarget(goal)).toBe(expected);
});
