import { FakeBilling } from '../../dev/billing/FakeBilling';
import { TEST_TIME } from './FakeSystem';

export function createFakeBillingServices() {
    return { billing: new FakeBilling({ getTime: () => TEST_TIME }) };
}
