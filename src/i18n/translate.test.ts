import { translate } from './translate';

it.each([
    [1, 'Last day'],
    [22, '22 days left'],
])('selects the plural form for count=%i', (count, expected) => {
    expect(translate('card.period.daysLeft', { count })).toBe(expected);
});

it.each(['Save $5,000 $& $1', '100% {{done}}', '%{title}'])('inserts the value %s as it is', (title) => {
    expect(translate('card.delete.title', { title })).toBe(`Delete “${title}”?`);
});
