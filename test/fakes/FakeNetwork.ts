import type { NetworkService } from '../../src/services/sync';

export class FakeNetwork implements NetworkService {
    private online = true;
    private listeners = new Set<() => void>();

    isOnline = async () => this.online;

    subscribeToReconnect = (listener) => {
        this.listeners.add(listener);
        return () => void this.listeners.delete(listener);
    };

    setOnline(isOnline) {
        this.online = isOnline;
        if (isOnline) this.listeners.forEach((listener) => listener());
    }
}
