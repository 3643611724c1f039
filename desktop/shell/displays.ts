import { availableMonitors, type Monitor, primaryMonitor } from '@tauri-apps/api/window';

import type { ScreenMetrics } from '../../src/services/core';
import type { Bounds } from './popoverPosition';

export async function getPrimaryMonitor(): Promise<Monitor> {
    // Wayland has no primary monitor.
    const monitor = (await primaryMonitor()) ?? (await availableMonitors())[0];
    if (!monitor) throw new Error('The system reports no monitor');
    return monitor;
}

export async function findMonitorAt({ x, y }: Bounds): Promise<Monitor | undefined> {
    return (await availableMonitors()).find(
        ({ position, size }) =>
            x >= position.x && x < position.x + size.width && y >= position.y && y < position.y + size.height,
    );
}

export function toScreenMetrics({ size, scaleFactor }: Monitor): ScreenMetrics {
    return { width: size.width / scaleFactor, height: size.height / scaleFactor, scale: scaleFactor };
}
