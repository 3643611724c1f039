import type { DirectoryPicker } from '../../src/services/sync';

/** Picks the same directory at once, where Android would show the system picker. */
export class FakeDirectoryPicker implements DirectoryPicker {
    private directoryName: string | null = null;

    async pickDirectory(): Promise<boolean> {
        this.directoryName = 'Daubly';
        return true;
    }

    async getDirectoryName(): Promise<string | null> {
        return this.directoryName;
    }
}
