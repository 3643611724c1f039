import { advanceDays, createSyncedPair, editSquare, getSquareOn, launchDevice } from '../../../test/sync/syncDevices';
import { runBackgroundSync } from './runBackgroundSync';

let phone, cardId;

beforeEach(async () => {
    const pair = await createSyncedPair();
    ({ phone, cardId } = pair);
    editSquare(pair.other, cardId, 0, { done: true });
    await pair.other.sync.syncNow();
});

it("has written another device's tick to the widget when it resolves", async () => {
    const writeSnapshot = jest.spyOn(phone.services.widgetHost, 'writeSnapshot');

    await runBackgroundSync(launchDevice(phone.services));

    expect(writeSnapshot).toHaveBeenLastCalledWith(expect.stringContaining('"doneMask":"100000000"'));
});

it('still syncs when the app has not been opened for longer than the entitlement is cached', async () => {
    advanceDays(8, phone);
    const relaunchedPhone = launchDevice(phone.services);

    await runBackgroundSync(relaunchedPhone);

    expect(getSquareOn(relaunchedPhone, cardId, 0).done).toBe(true);
});

it('reports a failed sync to the system', async () => {
    phone.services.network.setOnline(false);

    expect(await runBackgroundSync(phone)).toBe(false);
});
