// Prints the desktop app's start time, idle memory and idle CPU use. Usage: npm run desktop:measure -- <binary>
import { spawn } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { createFakeEntitlement } from '../../dev/billing/FakeBilling';
import { settingsFormat } from '../../src/storage/schemas';
import { entitlementFileFormat, writeJsonFile } from '../../src/sync/fileFormats';
import { formatEntitlementFileName } from '../../src/sync/fileNames';
import { buildDocument } from '../buildDocument';
import { createTestId } from '../fakes/FakeSystem';
import { NodeCloudDirectory } from '../NodeCloudDirectory';
import { DesktopApp } from './support/DesktopApp';
import { DesktopUser } from './support/DesktopUser';

const CARD_COUNT = 10;
const LAUNCH_COUNT = 5;
const SETTLE_DURATION_MS = 15_000;
const IDLE_DURATION_MS = 60_000;
const CLOCK_TICK_MS = 10;

/** Pro, sync and automatic wallpaper updates are on, which is the most that the app does while idle. */
async function installApp() {
    const app = new DesktopApp();
    for (let index = 0; index < CARD_COUNT; index += 1) app.writeDocument(buildDocument({ size: 5 }));
    mkdirSync(app.iCloudDirectory, { recursive: true });
    const fileName = formatEntitlementFileName(createTestId());
    const entitlement = createFakeEntitlement('lifetime', Date.now());
    await writeJsonFile(new NodeCloudDirectory(app.iCloudDirectory), fileName, entitlementFileFormat, entitlement);
    const settings = {
        syncEnabled: true,
        lastSyncAt: null,
        syncError: null,
        widgetCardId: null,
        defaultThemeId: 'ink',
    };
    app.writeDataFile('user/settings', settingsFormat.encode(settings));
    app.writeDataFile('installation/desktopWallpaper', readFileSync('test/fixtures/desktop-wallpaper-v1.json'));
    return app;
}

/** Sums over the shell and WebKit's processes. Memory is the proportional set size. */
function readUsage(app: DesktopApp) {
    const usage = { cpuMs: 0, memoryMiB: 0 };
    for (const processId of app.runProgram('pgrep', '--pgroup', String(app.processId)).split('\n')) {
        const fields = readFileSync(`/proc/${processId}/stat`, 'utf8').split(') ')[1].split(' ');
        usage.cpuMs += (Number(fields[11]) + Number(fields[12])) * CLOCK_TICK_MS;
        const [, memoryKiB] = /^Pss:\s+(\d+)/m.exec(readFileSync(`/proc/${processId}/smaps_rollup`, 'utf8'));
        usage.memoryMiB += Number(memoryKiB) / 1024;
    }
    return usage;
}

async function runApp<Result>(app: DesktopApp, binaryPath: string, measure: (startMs: number) => Promise<Result>) {
    const startTime = performance.now();
    const child = spawn(binaryPath, { env: app.environment, detached: true, stdio: 'ignore' });
    app.processId = child.pid;
    try {
        await new DesktopUser(app).waitForFocusedWindow();
        return await measure(performance.now() - startTime);
    } finally {
        process.kill(-child.pid, 'SIGKILL');
        await app.waitForExit();
    }
}

async function main() {
    if (process.argv.length !== 3) throw new Error('Expected one argument: the path of the daubly binary');
    const binaryPath = path.resolve(process.argv[2]);
    const app = await installApp();

    const startTimes = [];
    for (let index = 0; index < LAUNCH_COUNT; index += 1) {
        startTimes.push(await runApp(app, binaryPath, async (startMs) => Math.round(startMs)));
    }
    console.log(`Start to focused popover: ${startTimes.sort((first, second) => first - second).join(', ')} ms`);

    await runApp(app, binaryPath, async () => {
        new DesktopUser(app).pressKeys('Escape');
        await sleep(SETTLE_DURATION_MS);
        const before = readUsage(app);
        await sleep(IDLE_DURATION_MS);
        const after = readUsage(app);
        console.log(`Idle memory: ${Math.round(after.memoryMiB)} MiB`);
        console.log(`Idle CPU: ${after.cpuMs - before.cpuMs} ms in ${IDLE_DURATION_MS / 1000} s`);
    });
    if (app.readErrorLog()) throw new Error(`The app logged errors:\n${app.readErrorLog()}`);
}

void main();
