import { createStore } from 'zustand/vanilla';

import { createFakeEntitlement } from '../../../dev/billing/FakeBilling';
import { createPurgedDocument, isDueForPurge } from '../../../src/domain/tombstone';
import { createCardActions } from '../../../src/state/cardActions';
import { createCoreStore } from '../../../src/state/coreStore';
import { createSyncController } from '../../../src/state/sync/syncController';
import { createFakeServices } from '../../fakes/createFakeServices';
import { FakeCloudDirectory } from '../../fakes/FakeCloudDirectory';
import type { Random } from './Random';
import type { Replica, SimulatedCloud } from './SimulatedCloud';

const LATENCY_MS = 400;
const DELAYED_OPERATION_PERCENT = 30;

const hangForever = () => new Promise<never>(() => undefined);

/** A device whose storage outlives its process. The process runs the real store and the real sync controller. */
export class SimulatedDevice {
    services = createFakeServices();
    replica: Replica;
    clockOffsetMs = 0;
    /** The process crashes instead of making the write that finds this at 0. */
    writesUntilCrash = Infinity;
    process: ReturnType<SimulatedDevice['createProcess']> | null = null;
    private cloud: SimulatedCloud;
    private random: Random;

    constructor(cloud: SimulatedCloud, random: Random) {
        this.cloud = cloud;
        this.random = random;
        this.replica = cloud.createReplica();
        this.services.cloudDirectory = new FakeCloudDirectory(this.replica);
        this.services.system.getTime = () => Date.now() + this.clockOffsetMs;
    }

    launch() {
        if (this.process) return;
        this.process = this.createProcess();
        const { store } = this.process;
        const dueDocuments = store.getDocuments().filter((document) => isDueForPurge(document, this.getTime()));
        void store.saveDocuments(dueDocuments.map(({ card }) => createPurgedDocument(card.id, card.deletedAt)));
    }

    terminateProcess() {
        this.process?.terminateProcess();
        this.process = null;
        this.writesUntilCrash = Infinity;
    }

    getTime() {
        return this.services.system.getTime();
    }

    private createProcess() {
        let isRunning = true;
        const { userStorage, installationStorage, secureStorage, backgroundPhotos } = this.services;

        /** Wraps a write so that it counts towards the crash and never happens after it. */
        const guardWrite =
            (write, onCrash = (..._parameters) => undefined) =>
            (...parameters) => {
                if (isRunning && this.writesUntilCrash-- === 0) {
                    onCrash(...parameters);
                    this.terminateProcess();
                }
                return isRunning ? write(...parameters) : hangForever();
            };
        const guardStorage = (storage) => ({
            ...storage,
            write: guardWrite(storage.write),
            remove: guardWrite(storage.remove),
        });

        const services = {
            ...this.services,
            userStorage: guardStorage(userStorage),
            installationStorage: guardStorage(installationStorage),
            secureStorage: guardStorage(secureStorage),
            backgroundPhotos: { ...backgroundPhotos, writePhoto: guardWrite(backgroundPhotos.writePhoto) },
            cloudDirectory: this.createDirectory(guardWrite),
        };
        const store = createCoreStore(services);
        store.state.setState({ isPro: true });
        const cardActions = createCardActions(store, services.system);
        const billingState = createStore(() => ({ entitlement: createFakeEntitlement('lifetime', this.getTime()) }));
        const sync = createSyncController({ services, store, cardActions }, { state: billingState });
        const stopSync = sync.start();

        function terminateProcess() {
            isRunning = false;
            stopSync();
        }

        return { store, cardActions, sync, terminateProcess };
    }

    /** Some operations take time, so that edits and deliveries land in the middle of a sync. */
    private createDirectory(guardWrite) {
        const directory = this.services.cloudDirectory;
        const addLatency =
            (operation) =>
            async (...parameters) => {
                const isDelayed = this.random.nextBoolean(DELAYED_OPERATION_PERCENT);
                if (isDelayed) await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
                return operation(...parameters);
            };
        const uploadAfter = (name, result) => {
            this.cloud.uploadFile(this.replica, name);
            return result;
        };
        const writeFile = (name, bytes) => uploadAfter(name, directory.writeFile(name, bytes));
        const writeHalfOfFile = (name, bytes) => writeFile(name, bytes.slice(0, bytes.length / 2));

        return {
            getAccountId: () => directory.getAccountId(),
            getUploadStatus: () => directory.getUploadStatus(),
            subscribeToChanges: (listener) => directory.subscribeToChanges(listener),
            listFiles: addLatency(() => directory.listFiles()),
            readFile: addLatency((name) => directory.readFile(name)),
            writeFile: addLatency(guardWrite(writeFile, writeHalfOfFile)),
            deleteFile: addLatency(guardWrite((name) => uploadAfter(name, directory.deleteFile(name)))),
        };
    }
}
