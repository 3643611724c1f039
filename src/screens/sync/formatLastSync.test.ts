import { TEST_TIME } from '../../../test/fakes/FakeSystem';
import { formatLastSync } from './formatLastSync';

it.each([
    [-5, 'Last synced just now'],
    [0.9, 'Last synced just now'],
    [1, 'Last synced 1 minute ago'],
    [59, 'Last synced 59 minutes ago'],
    [60, 'Last synced 1 hour ago'],
    [24 * 60, 'Last synced Jan 10, 2027'],
])('describes a sync %d minutes ago as "%s"', (minuteCount, expected) => {
    expect(formatLastSync(TEST_TIME, TEST_TIME + minuteCount * 60_000, 'en-US')).toBe(expected);
});
