import { CHANGE_DELAY_MS, createSyncScheduler } from './syncScheduler';

function startScheduler(runSync = async () => 'finished') {
    const runTimes = [];
    const scheduler = createSyncScheduler(() => {
        runTimes.push(Date.now() / 1000);
        return runSync();
    });
    scheduler.start();
    return { scheduler, runTimes };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

it('runs once for a burst of changes, without being postponed by the later ones', async () => {
    const { scheduler, runTimes } = startScheduler();

    scheduler.notifyLocalChange();
    await jest.advanceTimersByTimeAsync(1500);
    scheduler.notifyLocalChange();
    await jest.runAllTimersAsync();

    expect(runTimes).toEqual([2]);
});

it('doubles the retry delay up to five minutes', async () => {
    const { scheduler, runTimes } = startScheduler(async () => 'retry');

    await scheduler.syncNow();
    await jest.advanceTimersByTimeAsync(1_000_000);

    expect(runTimes).toEqual([0, 5, 15, 35, 75, 155, 315, 615, 915]);
});

it('restarts the backoff on syncNow', async () => {
    const { scheduler, runTimes } = startScheduler(async () => 'retry');
    await scheduler.syncNow();
    await jest.advanceTimersByTimeAsync(100_000);

    await scheduler.syncNow();
    await jest.advanceTimersByTimeAsync(5000);

    expect(runTimes.slice(-2)).toEqual([100, 105]);
});

it('does not make a local change wait for the backoff', async () => {
    const { scheduler, runTimes } = startScheduler(async () => 'retry');
    await scheduler.syncNow();
    await jest.advanceTimersByTimeAsync(100_000);

    scheduler.notifyLocalChange();
    await jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS);

    expect(runTimes.at(-1)).toBe(102);
});

it('runs again, once and afterwards, for requests made during a sync', async () => {
    const runSlowSync = () => new Promise((resolve) => setTimeout(resolve, 10_000, 'finished'));
    const { scheduler, runTimes } = startScheduler(runSlowSync);
    void scheduler.syncNow();
    await jest.advanceTimersByTimeAsync(1000);

    void scheduler.syncNow();
    scheduler.notifyRemoteChange();
    await jest.runAllTimersAsync();

    expect(runTimes).toEqual([0, 10]);
});

it('leaves no timer after stop', async () => {
    const { scheduler } = startScheduler(async () => 'retry');
    scheduler.notifyLocalChange();

    scheduler.stop();
    await scheduler.syncNow();

    expect(jest.getTimerCount()).toBe(0);
});
