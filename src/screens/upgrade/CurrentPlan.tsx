import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';

import { Button } from '../../components/molecules/Button';
import { Notice } from '../../components/molecules/Notice';
import { RowGroup } from '../../components/molecules/Panel';
import { Row } from '../../components/molecules/Row';
import { translate } from '../../i18n/translate';
import { useGoBack } from '../../navigation/useGoBack';
import { getBillingNotice } from './billingNotices';
import { FooterLinks } from './FooterLinks';
import { ManageSubscriptionRow } from './ManageSubscriptionRow';
import { ProPage } from './ProPage';
import { useBillingState, useProStatusText } from './useBillingState';

/** Upgrade for a user who has Pro. It offers no other plan, since a second purchase would not cancel the first. */
export function CurrentPlan(): ReactElement {
    const goBack = useGoBack();
    const { entitlement } = useBillingState();
    const statusText = useProStatusText();
    const footer = (
        <>
            <Button label={translate('common.done')} onPress={goBack} />
            <FooterLinks />
        </>
    );
    return (
        <ProPage tagline={translate('pro.taglines.owned')} footer={footer}>
            {entitlement.status === 'grace' && <Notice {...getBillingNotice('grace')} />}
            <RowGroup>
                <Row icon={BadgeCheck} title={translate('pro.owned')} subtitle={statusText} />
                <ManageSubscriptionRow />
            </RowGroup>
        </ProPage>
    );
}
