import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { Button } from '../../components/molecules/Button';
import { Notice } from '../../components/molecules/Notice';
import { translate } from '../../i18n/translate';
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
    const footer = (
        <>
            <Button label={translate('pro.desktop.action')} isBusy={isRestoring} onPress={() => void restore()} />
            <FooterLinks />
        </>
    );
    return (
        <ProPage tagline={tagline} footer={footer}>
            <Notice
                icon={Smartphone}
                title={translate('pro.desktop.title')}
                message={translate('pro.desktop.message')}
            />
            {notice && <Notice {...notice} />}
        </ProPage>
    );
}
