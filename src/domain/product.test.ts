import { readFileSync } from 'node:fs';

import { getYearlySavingPercent, PRODUCT_IDS } from './product';

describe('getYearlySavingPercent', () => {
    const buildProducts = (yearlyMicros, monthlyMicros) => [
        { plan: 'yearly', priceMicros: yearlyMicros },
        { plan: 'monthly', priceMicros: monthlyMicros },
    ];

    it('rounds down so that the saving is never overstated', () => {
        expect(getYearlySavingPercent(buildProducts(14_990_000, 2_490_000))).toBe(49);
    });

    it('returns 0 when Yearly costs more', () => {
        expect(getYearlySavingPercent(buildProducts(13, 1))).toBe(0);
    });

    it('returns 0 without a Monthly product', () => {
        expect(getYearlySavingPercent([{ plan: 'yearly', priceMicros: 1 }])).toBe(0);
    });
});

it('defines the same product ids in the StoreKit configuration file', () => {
    const { products, subscriptionGroups } = JSON.parse(
        readFileSync('modules/store-billing/Products.storekit', 'utf8'),
    );
    const configuredIds = [...products, ...subscriptionGroups[0].subscriptions].map(({ productID }) => productID);
    expect(configuredIds.sort()).toEqual(Object.values(PRODUCT_IDS).sort());
});
