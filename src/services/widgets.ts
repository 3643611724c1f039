import type { KeyValueWriter } from '../storage/keyValueStore';

export type HomeWidgetSize = 'small' | 'medium';

export interface WidgetHost {
    /** Replaces the snapshot file atomically. */
    writeSnapshot(text: string): Promise<void>;
    reloadWidgets(): Promise<void>;
    /** Asks the launcher to add a widget; resolves to false if it cannot. Null where apps cannot add widgets. */
    requestWidget: ((size: HomeWidgetSize) => Promise<boolean>) | null;
}

/** The directory that the automation action reads. Keys are file names, and a write is atomic. */
export interface AutomationFiles extends KeyValueWriter {
    /** Scenes that another version of the app wrote are rebuilt. */
    appVersion: string;
    listFiles(): Promise<string[]>;
    /** Resolves to null when the file is missing. */
    read(fileName: string): Promise<string | null>;
}

export interface LockScreenService {
    /** Resolves to false when a device policy forbids the change. */
    setWallpaper(imageUri: string): Promise<boolean>;
    /** The id changes whenever any app sets the Lock Screen wallpaper. */
    getWallpaperId(): Promise<number>;
}

export interface WidgetServices {
    /** Null on the desktop. */
    widgetHost: WidgetHost | null;
    /** iOS only. */
    automationFiles: AutomationFiles | null;
    /** Android only. */
    lockScreen: LockScreenService | null;
}
