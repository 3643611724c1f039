import { readSharedEntitlement } from '../../src/sync/entitlementFiles';
import { formatEntitlementFileName } from '../../src/sync/fileNames';
import { FakeCloud, FakeCloudDirectory } from '../fakes/FakeCloudDirectory';
import { createTestId } from '../fakes/FakeSystem';
import { advanceDays, createDevice, createSyncedPair, enableSync, listCloudNames } from './syncDevices';

const readEntitlement = (cloud) => readSharedEntitlement(new FakeCloudDirectory(cloud), jest.fn());

it("writes the phone's entitlement for the desktop", async () => {
    const cloud = new FakeCloud();

    const phone = await enableSync(createDevice(cloud));

    expect(await readEntitlement(cloud)).toEqual(phone.billing.state.getState().entitlement);
});

it('reports the end of Pro, which overrides the older file of another phone', async () => {
    const { cloud, other } = await createSyncedPair();
    advanceDays(1, other);
    other.services.billing.setPlan('expired');
    await other.billing.recheck();

    await other.sync.syncNow();

    expect(await readEntitlement(cloud)).toMatchObject({ status: 'expired' });
});

it('writes no entitlement from the desktop', async () => {
    const cloud = new FakeCloud();
    const desktop = createDevice(cloud);
    desktop.services.system.platform = 'desktop';

    await enableSync(desktop);

    expect(listCloudNames(cloud, 'entitlement')).toEqual([]);
});

it('writes a damaged entitlement file again', async () => {
    const cloud = new FakeCloud();
    const phone = await enableSync(createDevice(cloud));
    cloud.putFile(listCloudNames(cloud, 'entitlement')[0], '{');

    await phone.sync.syncNow();

    expect(await readEntitlement(cloud)).toMatchObject({ plan: 'lifetime' });
});

it('reads no entitlement from a damaged file', async () => {
    const cloud = new FakeCloud();
    cloud.putFile(formatEntitlementFileName(createTestId()), '{"version":1,"plan":"lifetime"}');

    expect(await readEntitlement(cloud)).toBeNull();
});
