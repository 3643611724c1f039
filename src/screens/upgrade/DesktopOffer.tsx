import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement, useEffect } from 'react';

import { Button } from '../../components/molecules/Button';
import { Notice } from '../../components/molecules/Notice';
import { RowGroup } from '../../components/molecules/Panel';
import { useAppState, useAppStore } from '../../hooks/appContext';
import { translate } from '../../i18n/translate';
import { SyncFolderRow } from '../sync/SyncFolderRow';
import { useSyncStatus } from '../sync/useSyncStatus';
import { FooterLinks } from './FooterLinks';
import { ProPage } from './ProPage';
import type { RestorePurchase } from './useRestorePurchase';

interface DesktopOfferProps {
    tagline: string;
    restorePurchase: RestorePurchase;
}

/** The desktop has no store: it reads the phone's entitlement from the sync directory. */
export function DesktopOffer({ tagline, restorePurchase }: DesktopOfferProps): ReactElement {
    const { restore, isRestoring, notice } = restorePurchase;
    const { directoryName } = useSyncStatus();
    const { sync } = useAppStore();
    const isPro = useAppState((state) => state.isPro);

    // The notice promises that the phone's cards arrive together with Pro.
    useEffect(() => {
        if (isPro) void sync.setEnabled(true);
    }, [isPro, sync]);

    const footer = (
        <>
            <Button label={translate('pro.desktop.action')} isBusy={isRestoring} onPress={() => void restore()} />
            <FooterLinks />
        </>
    );
    return (
        <ProPage tagline={tagline} footer={footer}>
            {notice ? (
                <Notice {...notice} />
            ) : (
                <Notice
                    icon={Smartphone}
                    title={translate('pro.desktop.title')}
                    message={translate('pro.desktop.message')}
                />
            )}
            <RowGroup>
                <SyncFolderRow directoryName={directoryName} />
            </RowGroup>
        </ProPage>
    );
}
