import { type Entitlement, NO_ENTITLEMENT } from '../../src/domain/entitlement';
import { getHonouredEntitlement } from '../../src/domain/sharedEntitlement';
import type { Billing } from '../../src/services/billing';
import type { SystemService } from '../../src/services/core';
import type { CloudDirectory } from '../../src/services/sync';
import { CloudError } from '../../src/sync/cloudError';
import { readSharedEntitlement } from '../../src/sync/entitlementFiles';
import { isEntitlementFileName } from '../../src/sync/fileNames';

function rejectStoreRequest(): Promise<never> {
    return Promise.reject(new Error('The desktop app has no store; Pro is bought on a phone'));
}

/** Answers with the entitlement that a phone wrote to the sync directory. A rejection keeps the cached answer. */
export function createDesktopBilling(directory: CloudDirectory, system: SystemService): Billing {
    async function readEntitlement(): Promise<Entitlement> {
        const entitlement = await readSharedEntitlement(directory, system.logError);
        if (entitlement) return getHonouredEntitlement(entitlement, system.getTime());
        const files = await directory.listFiles();
        if (files.some(({ name }) => isEntitlementFileName(name))) throw new Error('No entitlement file is readable');
        return NO_ENTITLEMENT;
    }

    async function currentEntitlement(): Promise<Entitlement> {
        try {
            return await readEntitlement();
        } catch (error) {
            if (error instanceof CloudError && error.code === 'noDirectory') return NO_ENTITLEMENT;
            throw error;
        }
    }

    return {
        getProducts: rejectStoreRequest,
        purchase: rejectStoreRequest,
        currentEntitlement,
        restore: async () => ({ status: 'completed', entitlement: await currentEntitlement() }),
        subscribeToEntitlementChanges: (listener) => directory.subscribeToChanges(listener),
    };
}
