import { createSyncedPair, editSquare, getSquareOn } from '../../../test/sync/syncDevices';
import { CHANGE_DELAY_MS, FIRST_RETRY_DELAY_MS } from '../../sync/syncScheduler';

let cloud, phone, other, cardId;

const isTickedOn = (device) => getSquareOn(device, cardId, 0).done;

async function startPhone() {
    const stop = phone.sync.start();
    await jest.runAllTimersAsync();
    return stop;
}

/** Uploads a tick from the other device without the change event. */
async function uploadTickSilently() {
    cloud.listeners.clear();
    editSquare(other, cardId, 0, { done: true });
    await other.sync.syncNow();
}

beforeEach(async () => {
    jest.useFakeTimers();
    ({ cloud, phone, other, cardId } = await createSyncedPair());
});

afterEach(() => jest.useRealTimers());

it('syncs on launch', async () => {
    await uploadTickSilently();

    await startPhone();

    expect(isTickedOn(phone)).toBe(true);
});

it('syncs after a local change, and not as part of it', async () => {
    await startPhone();
    const listFiles = jest.spyOn(phone.services.cloudDirectory, 'listFiles');

    editSquare(phone, cardId, 0, { done: true });
    await jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS - 1);
    expect(listFiles).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    await other.sync.syncNow();

    expect(isTickedOn(other)).toBe(true);
});

it('syncs after a remote change', async () => {
    await startPhone();

    editSquare(other, cardId, 0, { done: true });
    await other.sync.syncNow();
    await jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS);

    expect(isTickedOn(phone)).toBe(true);
});

it.each([
    ['entering the foreground', ({ system }) => system.setForeground(true)],
    ['leaving the foreground', ({ system }) => system.setForeground(false)],
    ['reconnecting', ({ network }) => network.setOnline(true)],
])('syncs at once on %s', async (_, trigger) => {
    await startPhone();
    await uploadTickSilently();

    trigger(phone.services);
    await jest.advanceTimersByTimeAsync(0);

    expect(isTickedOn(phone)).toBe(true);
});

it('retries a failed sync', async () => {
    await uploadTickSilently();
    jest.spyOn(phone.services.cloudDirectory, 'listFiles').mockRejectedValueOnce(new Error('The listing failed'));

    phone.sync.start();
    await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

    expect(isTickedOn(phone)).toBe(true);
});

it('registers the background task only while sync is on', async () => {
    await startPhone();
    expect(phone.services.backgroundSync.isEnabled).toBe(true);

    await phone.sync.setEnabled(false);

    expect(phone.services.backgroundSync.isEnabled).toBe(false);
});

it('stops observing the cloud when sync is turned off', async () => {
    await startPhone();

    await phone.sync.setEnabled(false);

    expect(cloud.listeners.size).toBe(0);
});
