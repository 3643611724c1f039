import { createFakeEntitlement } from '../../../dev/billing/FakeBilling';
import { TEST_TIME } from '../../../test/fakes/FakeSystem';
import { formatProStatus } from './formatPro';

const DAY_MS = 24 * 60 * 60 * 1000;

function formatStatus(plan, { isPro = true, needsConnection = false, hasPendingPurchase = false, ...overrides }) {
    const entitlement = { ...createFakeEntitlement(plan, TEST_TIME), ...overrides };
    return formatProStatus(
        { entitlement, needsConnection, hasPendingPurchase },
        { isPro, today: '2027-01-10', locale: 'en-US' },
    );
}

it.each([
    ['More cards, themes, photos and sync', 'none', { isPro: false }],
    ['Purchase waiting for approval', 'none', { isPro: false, hasPendingPurchase: true }],
    ['Connect to confirm your purchase', 'yearly', { isPro: false, needsConnection: true }],
    ['Yearly · renews Jan 10, 2028', 'yearly', {}],
    ['Yearly · free until Jan 17, 2027', 'yearly', { status: 'trial', expiresAt: TEST_TIME + 7 * DAY_MS }],
    ['Monthly · ends Feb 10, 2027', 'monthly', { willRenew: false }],
    ['Monthly · renews automatically', 'monthly', { expiresAt: null }],
    ['Monthly · renews automatically', 'monthly', { expiresAt: TEST_TIME - DAY_MS }],
    ['Monthly · won’t renew', 'monthly', { expiresAt: null, willRenew: false }],
    ['Monthly · payment problem', 'monthly', { status: 'grace' }],
    ['Lifetime · yours to keep', 'lifetime', {}],
    ['Ended Jan 10, 2027', 'expired', { isPro: false }],
    ['Ended', 'expired', { isPro: false, expiresAt: null }],
])('returns "%s" for plan=%s with %j', (expectedText, plan, options) => {
    expect(formatStatus(plan, options)).toBe(expectedText);
});
