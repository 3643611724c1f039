import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const MODULES_DIRECTORY = path.join(__dirname, '../modules');
const SOURCE_FILE_SUFFIXES = { ios: 'Module.swift', android: 'Module.kt' };

/** Returns the JavaScript name and the function names of each module that modules/ defines for `platform`. */
export function readLocalModules(platform: 'ios' | 'android') {
    return readdirSync(MODULES_DIRECTORY, { recursive: true, encoding: 'utf8' })
        .filter((relativePath) => relativePath.endsWith(SOURCE_FILE_SUFFIXES[platform]))
        .map((relativePath) => readFileSync(path.join(MODULES_DIRECTORY, relativePath), 'utf8'))
        .map((source) => ({
            name: source.match(/\bName\("(\w+)"\)/)[1],
            functionNames: [...source.matchAll(/\bAsyncFunction(?:<\w+>)?\("(\w+)"\)/g)].map((match) => match[1]),
        }));
}
