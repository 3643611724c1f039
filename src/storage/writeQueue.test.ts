import { FakeKeyValueStore } from '../../test/fakes/FakeKeyValueStore';
import { createWriteQueue } from './writeQueue';

it('starts a write synchronously', () => {
    const store = new FakeKeyValueStore();
    void createWriteQueue(store).write('key', 'value');
    expect(store.read('key')).toBe('value');
});

it('writes only the latest of the values that arrive during a write', async () => {
    const write = jest.fn(async () => {});
    const queue = createWriteQueue({ write, remove: jest.fn() });
    await Promise.all(['first', 'second', 'third'].map((value) => queue.write('key', value)));
    expect(write.mock.calls).toEqual([
        ['key', 'first'],
        ['key', 'third'],
    ]);
});

it('applies a removal after the write that precedes it', async () => {
    const store = new FakeKeyValueStore();
    const queue = createWriteQueue(store);
    await Promise.all([queue.write('key', 'value'), queue.remove('key')]);
    expect(store.getKeys()).toEqual([]);
});

it('keeps a failed value until a flush stores it', async () => {
    const store = new FakeKeyValueStore();
    const queue = createWriteQueue(store);
    store.writeError = new Error('ENOSPC');
    await expect(queue.write('key', 'value')).rejects.toThrow('ENOSPC');
    store.writeError = null;
    await queue.flush();
    expect(store.read('key')).toBe('value');
});
