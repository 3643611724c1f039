import { LAST_RUN_FILE_NAME } from '../../storage/widgetFileNames';
import type { BillingController } from '../billing/billingController';
import type { ControllerContext } from '../controllerContext';
import { findLiveDocument } from './findLiveDocument';
import { createLockScreenController, type LockScreenController } from './lockScreenController';
import { type LastRun, lastRunFormat } from './nativeFormats';
import { createWidgetPublisher, type WidgetPublisher } from './widgetPublisher';

export interface WidgetController extends WidgetPublisher {
    /** Null where an app cannot set the Lock Screen. */
    lockScreen: LockScreenController | null;
    /** Ignores a card that is unknown or deleted. */
    setWidgetCard(cardId: string): void;
    /** Resolves to null when the automation action has never run. Rejects when its record cannot be read. */
    readLastRun(): Promise<LastRun | null>;
}

export function createWidgetController(context: ControllerContext, billing: BillingController): WidgetController {
    const { store, services } = context;
    return {
        ...createWidgetPublisher(context, billing.state),
        lockScreen: services.lockScreen && createLockScreenController(context, services.lockScreen),
        setWidgetCard(cardId) {
            if (findLiveDocument(store, cardId)) void store.updateSettings({ widgetCardId: cardId });
        },
        async readLastRun() {
            const text = await services.automationFiles?.read(LAST_RUN_FILE_NAME);
            if (!text) return null;
            const result = lastRunFormat.decode(text);
            if (result.status !== 'ok') throw new Error(`Decoding ${LAST_RUN_FILE_NAME} returned ${result.status}`);
            return result.value;
        },
    };
}
