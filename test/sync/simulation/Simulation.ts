import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { Random } from './Random';
import { SimulatedCloud } from './SimulatedCloud';
import { SimulatedDevice } from './SimulatedDevice';
import { createCard, USER_ACTIONS } from './userActions';
import { WriteLog } from './WriteLog';

const DEVICE_COUNT = 3;
const STEP_COUNT = 120;
const MAX_SETTLE_ROUNDS = 2000;
const CLOCK_OFFSETS_MS = [0, 0, 1000, -1000, millisecondsInHour, -millisecondsInHour, 40 * millisecondsInDay];

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

/** One seeded schedule of three devices. Needs Jest's fake timers, with `setImmediate` left real. */
export class Simulation {
    cloud = new SimulatedCloud();
    writeLog = new WriteLog();
    devices: SimulatedDevice[];
    private random: Random;

    constructor(seed: number) {
        this.random = new Random(seed);
        this.devices = Array.from({ length: DEVICE_COUNT }, () => new SimulatedDevice(this.cloud, this.random));
    }

    async runSchedule() {
        for (const device of this.devices) {
            device.launch();
            await device.process.sync.setEnabled(true);
        }
        this.runUserAction(this.devices[0], createCard);
        await this.settle();

        const weightedEvents: [number, (device: SimulatedDevice) => void][] = [
            [35, (device) => this.runUserAction(device, this.random.pickItem(USER_ACTIONS))],
            [25, () => jest.advanceTimersByTime(this.random.pickItem([400, 400, 2000, 5000]))],
            [8, (device) => this.cloud.deliverAllFiles(device.replica)],
            [10, (device) => this.deliverOneFile(device)],
            [7, (device) => device.launch()],
            [5, (device) => (device.writesUntilCrash = this.random.nextInteger(6))],
            [4, (device) => device.services.network.setOnline(this.random.nextBoolean(65))],
            [4, (device) => (device.clockOffsetMs = this.random.pickItem(CLOCK_OFFSETS_MS))],
            [1, (device) => this.startAbsence(device)],
        ];
        const events = weightedEvents.flatMap(([weight, event]) => Array(weight).fill(event));
        for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
            this.random.pickItem(events)(this.random.pickItem(this.devices));
            await flushPromises();
        }
        await this.settle();
    }

    /** Ends every fault and waits. Only the app's own triggers start the remaining syncs. */
    async settle() {
        for (const device of this.devices) {
            device.writesUntilCrash = Infinity;
            if (!(await device.services.network.isOnline())) device.services.network.setOnline(true);
            device.launch();
        }
        for (let roundIndex = 0; roundIndex < MAX_SETTLE_ROUNDS; roundIndex += 1) {
            await flushPromises();
            this.devices.forEach((device) => this.cloud.deliverAllFiles(device.replica));
            if (jest.getTimerCount() === 0) return;
            jest.advanceTimersToNextTimer();
        }
        throw new Error(`The devices still sync after MAX_SETTLE_ROUNDS=${MAX_SETTLE_ROUNDS}`);
    }

    private runUserAction(device: SimulatedDevice, action) {
        if (!device.process) return;
        const { store } = device.process;
        const card = this.random.pickItem(store.state.getState().cards);
        const writtenDocuments = [];
        const unsubscribe = store.subscribeToDocuments((changes) => writtenDocuments.push(changes[0].document));
        const storedValues = new Map(device.services.userStorage.values);
        (card ? action : createCard)(device, card?.id, this.random);
        unsubscribe();

        // A write that the crash prevented was never stored, so sync cannot lose it.
        for (const document of writtenDocuments) {
            const key = `card.${document.card.id}`;
            if (device.services.userStorage.read(key) !== storedValues.get(key)) this.writeLog.addWrite(document);
        }
    }

    private deliverOneFile({ replica }: SimulatedDevice) {
        const name = this.random.pickItem([...replica.staleNames]);
        if (name === undefined) return;
        if (this.random.nextBoolean()) this.cloud.deliverFile(replica, name);
        else this.cloud.deliverTruncatedFile(replica, name, this.random.nextInteger(100));
    }

    /** Moves 45 days ahead with `absentDevice` offline. The others relaunch, which purges their old tombstones. */
    private startAbsence(absentDevice: SimulatedDevice) {
        absentDevice.services.network.setOnline(false);
        jest.setSystemTime(Date.now() + 45 * millisecondsInDay);
        for (const device of this.devices.filter((other) => other !== absentDevice)) {
            device.terminateProcess();
            device.launch();
        }
    }
}
