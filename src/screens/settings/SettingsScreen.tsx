import Palette from 'lucide-react-native/icons/palette';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { PropsWithChildren, ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { RowGroup } from '../../components/molecules/Panel';
import { Row } from '../../components/molecules/Row';
import { Section } from '../../components/molecules/Section';
import { useAppState } from '../../hooks/appContext';
import { translate } from '../../i18n/translate';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectDefaultTheme } from '../../state/appState';
import { BackupRows } from '../backup/BackupRows';
import { SyncSection } from '../sync/SyncSection';
import { ProStatusRow } from '../upgrade/ProStatusRow';
import { WidgetSettingsRows } from '../widgets/WidgetSettingsRows';

export function SettingsScreen(): ReactElement {
    return <SettingsPage />;
}

/** `children` are the sections that only one platform has. */
export function SettingsPage({ children }: PropsWithChildren): ReactElement {
    const navigation = useAppNavigation();
    const theme = useAppState(selectDefaultTheme);
    return (
        <Screen header={<ScreenHeader title={translate('card.settings.title')} />}>
            <ProStatusRow />
            <SyncSection />
            <Section title={translate('card.settings.look')}>
                <RowGroup>
                    <Row
                        icon={Palette}
                        title={translate('card.settings.defaultTheme')}
                        subtitle={theme.name}
                        onPress={() => navigation.navigate('DefaultTheme')}
                    />
                    <WidgetSettingsRows />
                </RowGroup>
            </Section>
            <Section title={translate('card.settings.data')}>
                <RowGroup>
                    <BackupRows />
                    <Row
                        icon={ShieldCheck}
                        title={translate('card.settings.privacy')}
                        subtitle={translate('card.settings.privacyDetail')}
                        onPress={() => navigation.navigate('Document', { documentId: 'privacy' })}
                    />
                </RowGroup>
            </Section>
            {children}
        </Screen>
    );
}
