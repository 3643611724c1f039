import { readFileSync } from 'node:fs';

import { entitlementCacheFormat } from './entitlementFormat';

const fixtureText = readFileSync('test/fixtures/entitlement-cache-v1.json', 'utf8');

it('opens a version 1 cache', () => {
    expect(entitlementCacheFormat.decode(fixtureText)).toMatchObject({
        status: 'ok',
        value: { entitlement: { plan: 'yearly', status: 'active' }, ageMs: 3600000 },
    });
});

it('refuses an unknown plan', () => {
    expect(entitlementCacheFormat.decode(fixtureText.replace('yearly', 'weekly')).status).toBe('damaged');
});
