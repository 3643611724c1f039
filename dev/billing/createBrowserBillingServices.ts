import { createMMKV } from 'react-native-mmkv';
import * as v from 'valibot';

import type { BillingServices } from '../../src/services/billing';
import { BILLING_MODES, FAKE_PLANS, type FakeAccount, FakeBilling } from './FakeBilling';

const ACCOUNT_KEY = 'account';
const PLAN_PARAMETER_KEY = 'planParameter';

/** Uses no DOM API, so the dev entry calls it on a phone too. */
export function createBrowserBillingServices(parameters: URLSearchParams): BillingServices {
    const storage = createMMKV({ id: 'fake-store' });
    const storedAccount = storage.getString(ACCOUNT_KEY);
    const billing = new FakeBilling({
        getTime: Date.now,
        account: storedAccount === undefined ? undefined : (JSON.parse(storedAccount) as FakeAccount),
        onAccountChange: (account) => storage.set(ACCOUNT_KEY, JSON.stringify(account)),
    });
    billing.mode = v.parse(v.picklist(BILLING_MODES), parameters.get('billingMode') ?? 'success');
    billing.approvePendingPurchase();

    // `plan` applies only when it changes, so that a purchase survives a reload of the same URL.
    const plan = v.parse(v.nullable(v.picklist(FAKE_PLANS)), parameters.get('plan'));
    if (plan !== null && plan !== storage.getString(PLAN_PARAMETER_KEY)) billing.setPlan(plan);
    storage.set(PLAN_PARAMETER_KEY, plan ?? '');
    return { billing };
}
