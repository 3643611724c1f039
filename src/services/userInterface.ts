import type { ComponentType, PropsWithChildren } from 'react';

import type { CalendarDate } from '../domain/types';
import type { Unsubscribe } from './core';

export interface LinkService {
    /** Opens this app's page in the system settings. */
    openSettings(): Promise<void>;
    openUrl(url: string): Promise<void>;
    getInitialUrl(): Promise<string | null>;
    subscribeToUrls(listener: (url: string) => void): Unsubscribe;
}

export interface HapticsService {
    playTick(): void;
    playSuccess(): void;
}

export interface DateInputProps {
    /** The accessibility label. */
    label: string;
    value: CalendarDate;
    onChange(value: CalendarDate): void;
}

export interface InterfaceServices {
    links: LinkService;
    haptics: HapticsService;
    DateInput: ComponentType<DateInputProps>;
    /** Supplies the frame and insets contexts of react-native-safe-area-context. */
    SafeAreaProvider: ComponentType<PropsWithChildren>;
}
