import type { AutomationFiles } from '../../src/services/widgets';
import { FakeKeyValueStore } from './FakeKeyValueStore';

export class FakeAutomationFiles implements AutomationFiles {
    appVersion = '1.0.0';
    directory = new FakeKeyValueStore();

    listFiles = async () => this.directory.getKeys();
    read = async (fileName) => this.directory.read(fileName) ?? null;
    write = (fileName, text) => this.directory.write(fileName, text);
    remove = (fileName) => this.directory.remove(fileName);
}
