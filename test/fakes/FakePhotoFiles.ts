import type { PhotoFiles } from '../../src/services/backgroundPhotos';

export class FakePhotoFiles implements PhotoFiles {
    files = new Map<string, Uint8Array>();

    listPhotos = async () => [...this.files.keys()];
    readPhoto = async (fileName) => this.files.get(fileName) ?? null;
    writePhoto = async (fileName, bytes) => void this.files.set(fileName, bytes);
    removePhoto = async (fileName) => void this.files.delete(fileName);
}
