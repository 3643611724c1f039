import type { SystemService } from '../../src/services/core';
import type { FileDirectory } from './files';

const LOG_FILE_NAME = 'errors.log';
const MAX_ENTRY_COUNT = 100;

/** Tauri rejects with a string or a serialized object rather than an Error. */
export function formatError(error: unknown): string {
    return error instanceof Error || typeof error === 'string' ? String(error) : JSON.stringify(error);
}

/** Keeps the latest errors in a file, because a packaged webview has no console. */
export function createErrorLog(directory: FileDirectory): SystemService['logError'] {
    let entries: string[] = [];
    return (context, error) => {
        entries = [...entries, `${new Date().toISOString()} ${context}: ${formatError(error)}\n`].slice(
            -MAX_ENTRY_COUNT,
        );
        directory.writeFile(LOG_FILE_NAME, new TextEncoder().encode(entries.join(''))).catch(console.error);
    };
}
