import type { LinkService } from '../../src/services/userInterface';

export class FakeLinks implements LinkService {
    initialUrl: string | null = null;
    openedUrls: string[] = [];
    openSettingsCount = 0;
    private listeners = new Set<(url: string) => void>();

    openSettings = async () => void (this.openSettingsCount += 1);
    openUrl = async (url) => void this.openedUrls.push(url);
    getInitialUrl = async () => this.initialUrl;

    subscribeToUrls = (listener) => {
        this.listeners.add(listener);
        return () => void this.listeners.delete(listener);
    };

    emitUrl(url) {
        this.listeners.forEach((listener) => listener(url));
    }
}
