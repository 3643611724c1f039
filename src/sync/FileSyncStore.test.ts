import { buildDocument } from '../../test/buildDocument';
import { FakeCloudDirectory } from '../../test/fakes/FakeCloudDirectory';
import { createTestId } from '../../test/fakes/FakeSystem';
import { CloudError } from './cloudError';
import { FileSyncStore } from './FileSyncStore';
import { EMPTY_CURSOR } from './syncCursor';

let directory;

const createStore = () => new FileSyncStore(directory, createTestId(), jest.fn());

beforeEach(() => {
    directory = new FakeCloudDirectory();
});

it('pulls only the records that arrived after the cursor', async () => {
    const [firstDocument, secondDocument] = [buildDocument(), buildDocument()];
    const store = createStore();
    await createStore().push([firstDocument]);
    const { cursor } = await store.pull(EMPTY_CURSOR);
    await createStore().push([secondDocument]);

    expect((await store.pull(cursor)).records).toEqual([secondDocument]);
});

it('reaches the last page when every listing reports new file versions', async () => {
    await createStore().push(Array.from({ length: 60 }, () => buildDocument()));
    const files = await directory.listFiles();
    directory.listFiles = async () => files.map((file) => ({ ...file, version: createTestId() }));
    const store = createStore();

    const firstPage = await store.pull(EMPTY_CURSOR);
    const secondPage = await store.pull(firstPage.cursor);

    expect([firstPage, secondPage].map(({ records, hasMore }) => [records.length, hasMore])).toEqual([
        [50, true],
        [10, false],
    ]);
});

it('pushes the other records when one write fails', async () => {
    jest.spyOn(directory, 'writeFile').mockRejectedValueOnce(new Error('Timed out'));
    const store = createStore();

    await store.push([buildDocument(), buildDocument()]);

    expect(directory.writtenNames).toHaveLength(1);
    expect(store.lastError()).toBe('fileFailed');
});

it('reports a failure of the directory until a pull succeeds', async () => {
    const store = createStore();
    directory.error = new CloudError('signedOut');
    await expect(store.pull(EMPTY_CURSOR)).rejects.toBe(directory.error);
    expect(store.lastError()).toBe('signedOut');

    directory.error = null;
    await store.pull(EMPTY_CURSOR);

    expect(store.lastError()).toBeNull();
});
