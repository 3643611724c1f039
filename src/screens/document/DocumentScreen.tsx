import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { RowGroup } from '../../components/molecules/Panel';
import { Row } from '../../components/molecules/Row';
import { translate } from '../../i18n/translate';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';

const DOCUMENTS = {
    privacy: {
        icon: ShieldCheck,
        sectionKeys: [
            'privacy.device',
            'privacy.backups',
            'privacy.sync',
            'privacy.images',
            'privacy.photos',
            'privacy.purchases',
            'privacy.deletion',
            'privacy.contact',
        ],
    },
    terms: {
        icon: FileText,
        sectionKeys: [
            'terms.use',
            'terms.plans',
            'terms.renewal',
            'terms.trial',
            'terms.lapse',
            'terms.refunds',
            'terms.responsibility',
            'terms.contact',
        ],
    },
} as const;

export function DocumentScreen({ route }: ScreenProps<'Document'>): ReactElement {
    const { documentId } = route.params;
    const { icon, sectionKeys } = DOCUMENTS[documentId];
    return (
        <Screen header={<ScreenHeader title={translate(`pro.${documentId}.title`)} />}>
            {/* A focusable element lets the keyboard scroll the page. TalkBack reads it as one block, so it is short. */}
            <View tabIndex={0}>
                <RowGroup>
                    <Row
                        icon={icon}
                        title={translate(`pro.${documentId}.summary.title`)}
                        subtitle={translate(`pro.${documentId}.summary.message`)}
                    />
                </RowGroup>
            </View>
            <View style={styles.sections}>
                {sectionKeys.map((sectionKey) => (
                    <View key={sectionKey} style={styles.section}>
                        <AppText role='heading' variant='subheading'>
                            {translate(`pro.${sectionKey}.title`)}
                        </AppText>
                        <AppText selectable color='textSecondary'>
                            {translate(`pro.${sectionKey}.body`)}
                        </AppText>
                    </View>
                ))}
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    sections: { gap: spacing.xl, padding: spacing.xs },
    section: { gap: spacing.xs },
});
