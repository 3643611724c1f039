import type { Timestamp } from '../domain/types';
import type { KeyValueStore } from '../storage/keyValueStore';

export type Unsubscribe = () => void;

/** The whole screen in points, whatever the size of the app's window. Pixels = points × `scale`. */
export interface ScreenMetrics {
    width: number;
    height: number;
    scale: number;
}

export interface SystemService {
    platform: 'ios' | 'android' | 'desktop';
    /** The major version on iOS and the API level on Android; 0 on the desktop. */
    osVersion: number;
    getTime(): Timestamp;
    /** Returns a random lowercase UUID. */
    createId(): string;
    /** Returns a BCP 47 tag for date formats. */
    getLocale(): string;
    getScreenMetrics(): ScreenMetrics;
    isForeground(): boolean;
    subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
    /** Writes an error that the user cannot act on to the local log. */
    logError(context: string, error: unknown): void;
}

export interface CoreServices {
    system: SystemService;
    /** Cards and settings. System backups include them. */
    userStorage: KeyValueStore;
    /** State of this installation. Android backups exclude it; an iOS backup can copy it to another device. */
    installationStorage: KeyValueStore;
    /** Small values in the keychain or keystore that never move to another device. `read` can throw. */
    secureStorage: Omit<KeyValueStore, 'getKeys'>;
}
