import { existsSync } from 'node:fs';
import path from 'node:path';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns the path of the system's Chromium: `CHROMIUM_PATH` if it is set, else the first one on PATH. */
export function findChromium(): string {
    const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
    const candidates = COMMAND_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
    const executablePath = process.env.CHROMIUM_PATH ?? [...candidates, ...MACOS_PATHS].find(existsSync);
    if (executablePath === undefined) {
        throw new Error(`None of ${COMMAND_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`);
    }
    return executablePath;
}
