import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { ScalePressable } from '../../components/atoms/ScalePressable';
import { translate } from '../../i18n/translate';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { sizes, spacing } from '../../theme/tokens';

interface FooterLinkProps {
    label: string;
    onPress(): void;
    isDisabled?: boolean;
}

/** Terms and Privacy, after `firstLink` if there is one. */
export function FooterLinks({ firstLink }: { firstLink?: FooterLinkProps }): ReactElement {
    const navigation = useAppNavigation();
    return (
        <View style={styles.links}>
            {firstLink && <FooterLink {...firstLink} />}
            {(['terms', 'privacy'] as const).map((documentId) => (
                <FooterLink
                    key={documentId}
                    label={translate(`pro.${documentId}.title`)}
                    onPress={() => navigation.navigate('Document', { documentId })}
                />
            ))}
        </View>
    );
}

function FooterLink({ label, onPress, isDisabled }: FooterLinkProps): ReactElement {
    return (
        <ScalePressable disabled={isDisabled} onPress={() => onPress()} style={styles.link}>
            <AppText variant='captionStrong' color={isDisabled ? 'textSecondary' : 'text'}>
                {label}
            </AppText>
        </ScalePressable>
    );
}

const styles = StyleSheet.create({
    links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginVertical: -spacing.xs },
    link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
});
