import type { Unsubscribe } from '../src/services/core';
import type { LinkService } from '../src/services/userInterface';

/** Says what a phone would open. `initialUrl` stands for the link that launched the app. */
export class FakeBrowserLinks implements LinkService {
    constructor(private readonly initialUrl: string | null) {}

    openSettings = async (): Promise<void> => alert('On a phone, this opens Daubly’s page in Settings.');
    openUrl = async (url: string): Promise<void> => alert(`On a phone, this opens ${url}`);
    getInitialUrl = async (): Promise<string | null> => this.initialUrl;
    subscribeToUrls = (): Unsubscribe => () => undefined;
}
