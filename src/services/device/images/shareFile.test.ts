import { shareAsync } from 'expo-sharing';

import { files, resetFileSystem } from '../../../../test/fakes/fakeExpoFileSystem';
import { shareFile } from './shareFile';

jest.mock('expo-file-system', () => jest.requireActual('../../../../test/fakes/fakeExpoFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);
const PNG = { fileName: 'My 2027.png', mimeType: 'image/png', typeIdentifier: 'public.png' };
const SHARED_URI = 'file:///container/Caches/shared/My 2027.png';

beforeEach(resetFileSystem);

describe('shareFile', () => {
    it('passes the type to both platforms', async () => {
        await shareFile({ ...PNG, content: { bytes: BYTES } });
        expect(shareAsync).toHaveBeenLastCalledWith(SHARED_URI, { mimeType: 'image/png', UTI: 'public.png' });
    });

    it('shares a captured file under the given name', async () => {
        files.set('file:///container/tmp/1.png', BYTES);
        await shareFile({ ...PNG, content: { uri: 'file:///container/tmp/1.png' } });
        expect(files.get(SHARED_URI)).toBe(BYTES);
    });

    it('keeps only the latest shared file', async () => {
        await shareFile({ ...PNG, fileName: 'Earlier.png', content: { bytes: BYTES } });
        await shareFile({ ...PNG, content: { bytes: BYTES } });
        expect([...files.keys()]).toEqual([SHARED_URI]);
    });
});
