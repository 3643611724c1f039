import { millisecondsInDay } from 'date-fns/constants';

import { createFakeEntitlement } from '../../dev/billing/FakeBilling';
import { NO_ENTITLEMENT } from '../../src/domain/entitlement';
import { CloudError } from '../../src/sync/cloudError';
import { entitlementFileFormat, writeJsonFile } from '../../src/sync/fileFormats';
import { formatEntitlementFileName } from '../../src/sync/fileNames';
import { FakeCloudDirectory } from '../../test/fakes/FakeCloudDirectory';
import { createTestId, FakeSystem, TEST_TIME } from '../../test/fakes/FakeSystem';
import { createDesktopBilling } from './createDesktopBilling';

const FILE_NAME = formatEntitlementFileName(createTestId());
const ENTITLEMENT = createFakeEntitlement('monthly', TEST_TIME);

function createBilling() {
    const directory = new FakeCloudDirectory();
    const system = new FakeSystem();
    return { directory, system, billing: createDesktopBilling(directory, system) };
}

describe('the desktop’s Billing', () => {
    it('returns the entitlement that the phone wrote', async () => {
        const { directory, billing } = createBilling();
        await writeJsonFile(directory, FILE_NAME, entitlementFileFormat, ENTITLEMENT);
        expect(await billing.currentEntitlement()).toEqual(ENTITLEMENT);
    });

    it('reports an entitlement that is 8 days past its expiry as expired', async () => {
        const { directory, system, billing } = createBilling();
        await writeJsonFile(directory, FILE_NAME, entitlementFileFormat, ENTITLEMENT);
        system.time = ENTITLEMENT.expiresAt + 8 * millisecondsInDay;
        expect((await billing.currentEntitlement()).status).toBe('expired');
    });

    it('returns no entitlement before a directory is picked', async () => {
        const { directory, billing } = createBilling();
        directory.listFiles = () => Promise.reject(new CloudError('noDirectory'));
        expect(await billing.currentEntitlement()).toEqual(NO_ENTITLEMENT);
    });

    it('rejects while the file is partly downloaded, so that Pro is kept', async () => {
        const { directory, billing } = createBilling();
        await directory.writeFile(FILE_NAME, new TextEncoder().encode('{"version":1,"pl'));
        await expect(billing.currentEntitlement()).rejects.toThrow('No entitlement file is readable');
    });

    it('rejects while the directory is unreachable, so that Pro is kept', async () => {
        const { directory, billing } = createBilling();
        directory.listFiles = () => Promise.reject(new CloudError('accessLost'));
        await expect(billing.currentEntitlement()).rejects.toThrow('accessLost');
    });
});
