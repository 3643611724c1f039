import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';

import tauriConfig from '../../../desktop/src-tauri/tauri.conf.json';
import type { CardDocument } from '../../../src/domain/types';
import identifiers from '../../../src/identifiers.json';
import { cardFormat } from '../../../src/storage/schemas';
import { getCardKey } from '../../../src/storage/userDataRepository';
import { listBusNames } from './sessionBus';
import { waitUntil } from './waitUntil';
import { WebDriverSession } from './WebDriverSession';

export const BINARY_PATH = process.env.DAUBLY_DESKTOP_BINARY;
const ICLOUD_NAME = identifiers.iCloudContainer.replaceAll('.', '~');

async function findFreePort() {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    await once(server.close(), 'close');
    return port;
}

/** The real binary with a home directory of its own, inside the session that runInSession.sh starts. */
export class DesktopApp {
    // The space and the quote check that no path passes through a shell or is escaped wrongly.
    readonly homeDirectory = mkdtempSync(path.join(process.env.XDG_RUNTIME_DIR, "Jo's home "));
    readonly appDirectory = path.join(this.homeDirectory, '.local/share', tauriConfig.identifier);
    readonly dataDirectory = path.join(this.appDirectory, 'data');
    readonly iCloudDirectory = path.join(this.homeDirectory, 'Library/Mobile Documents', ICLOUD_NAME, 'Documents');
    readonly environment: NodeJS.ProcessEnv = {
        ...process.env,
        HOME: this.homeDirectory,
        XDG_CONFIG_HOME: path.join(this.homeDirectory, '.config'),
        XDG_DATA_HOME: path.join(this.homeDirectory, '.local/share'),
        XDG_CURRENT_DESKTOP: 'GNOME',
        GSETTINGS_BACKEND: 'keyfile',
    };
    session: WebDriverSession;
    processId: number;
    private driver: ChildProcess | undefined;

    constructor() {
        mkdirSync(this.environment.XDG_CONFIG_HOME);
    }

    writeDataFile(relativePath: string, content: string | Uint8Array) {
        const filePath = path.join(this.dataDirectory, relativePath);
        mkdirSync(path.dirname(filePath), { recursive: true });
        writeFileSync(filePath, content);
    }

    writeDocument(document: CardDocument) {
        this.writeDataFile(`user/${getCardKey(document.card.id)}`, cardFormat.encode(document));
    }

    readDocument(cardId: string): CardDocument {
        return JSON.parse(readFileSync(path.join(this.dataDirectory, 'user', getCardKey(cardId)), 'utf8'));
    }

    readErrorLog() {
        const filePath = path.join(this.dataDirectory, 'errors.log');
        return existsSync(filePath) ? readFileSync(filePath, 'utf8') : '';
    }

    runProgram(program: string, ...args: string[]) {
        return execFileSync(program, args, { env: this.environment, encoding: 'utf8', stdio: 'pipe' }).trim();
    }

    async launch(...args: string[]) {
        const port = await findFreePort();
        const env = { ...this.environment, TAURI_WEBVIEW_AUTOMATION: 'true' };
        // A process group of its own, which the app and its web processes join.
        this.driver = spawn('WebKitWebDriver', [`--port=${port}`], {
            env,
            detached: true,
            stdio: ['ignore', 'ignore', 'inherit'],
        });
        const driverUrl = `http://127.0.0.1:${port}`;
        await waitUntil(() => WebDriverSession.getStatus(driverUrl));
        this.session = await WebDriverSession.create(driverUrl, BINARY_PATH, args);
        this.processId = Number(this.runProgram('pgrep', '--parent', String(this.driver.pid), '--exact', 'daubly'));
    }

    /** Sends SIGKILL, so the app gets no chance to save. */
    async kill() {
        if (!this.driver) return;
        process.kill(-this.driver.pid, 'SIGKILL');
        await once(this.driver, 'exit');
        this.driver = undefined;
        await this.waitForExit();
    }

    async waitForExit() {
        await waitUntil(() => {
            const statusPath = `/proc/${this.processId}/status`;
            const isRunning = existsSync(statusPath) && !readFileSync(statusPath, 'utf8').includes('(zombie)');
            if (isRunning) throw new Error(`The process with id=${this.processId} is still running`);
            // While the name has an owner, a new process takes itself for a second instance and exits.
            if (listBusNames(this).includes(`${tauriConfig.identifier}.SingleInstance`)) {
                throw new Error('The single-instance bus name is still owned');
            }
        });
    }
}
