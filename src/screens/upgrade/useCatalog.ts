import { useEffect, useState } from 'react';

import { useAppStore } from '../../hooks/appContext';
import type { Catalog } from '../../state/billing/billingController';

/** Asks the store on mount, since prices and trial eligibility change. `catalog` is null while loading. */
export function useCatalog(): { catalog: Catalog | null; reloadCatalog(): void } {
    const { billing } = useAppStore();
    const [catalog, setCatalog] = useState<Catalog | null>(null);
    useEffect(() => {
        if (catalog === null) void billing.fetchCatalog().then(setCatalog);
    }, [billing, catalog]);
    return { catalog, reloadCatalog: () => setCatalog(null) };
}
