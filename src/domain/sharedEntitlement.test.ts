import { millisecondsInDay } from 'date-fns/constants';

import { type Entitlement, NO_ENTITLEMENT } from './entitlement';
import { getHonouredEntitlement } from './sharedEntitlement';

const MONTHLY: Entitlement = { ...NO_ENTITLEMENT, plan: 'monthly', status: 'active', checkedAt: millisecondsInDay };

const getStatusOnDay = (entitlement, day) => getHonouredEntitlement(entitlement, day * millisecondsInDay).status;

it('honours a subscription until 7 days after it expires', () => {
    const entitlement = { ...MONTHLY, expiresAt: 30 * millisecondsInDay };

    expect([37, 37.01].map((day) => getStatusOnDay(entitlement, day))).toEqual(['active', 'expired']);
});

it('honours a subscription without an expiry until 35 days after the check', () => {
    expect([36, 36.01].map((day) => getStatusOnDay(MONTHLY, day))).toEqual(['active', 'expired']);
});

it('honours Lifetime without a limit', () => {
    expect(getStatusOnDay({ ...MONTHLY, plan: 'lifetime' }, 10_000)).toBe('active');
});

it('does not extend a subscription that the phone reports as expired', () => {
    expect(getStatusOnDay({ ...MONTHLY, status: 'expired', expiresAt: millisecondsInDay }, 2)).toBe('expired');
});
