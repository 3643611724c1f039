import Cloud from 'lucide-react-native/icons/cloud';
import ImageIcon from 'lucide-react-native/icons/image';
import Layers from 'lucide-react-native/icons/layers';
import Palette from 'lucide-react-native/icons/palette';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { IconTile } from '../../components/atoms/IconTile';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { translate } from '../../i18n/translate';
import { useContentLayout } from '../../responsive/useContentLayout';
import { spacing } from '../../theme/tokens';
import { ThemeFan } from './ThemeFan';

/** In a shorter window the artwork would push a plan out of sight. */
const MIN_ARTWORK_WINDOW_HEIGHT = 810;
const MAX_PINNED_FOOTER_FONT_SCALE = 1.15;

const FEATURES = [
    { name: 'cards', icon: Layers },
    { name: 'themes', icon: Palette },
    { name: 'photo', icon: ImageIcon },
    { name: 'sync', icon: Cloud },
] as const;

interface ProPageProps extends PropsWithChildren {
    tagline: string;
    footer: ReactNode;
    hasFeatureList?: boolean;
}

/** The frame that every state of Upgrade shares: the title and what Pro includes. */
export function ProPage({ tagline, footer, hasFeatureList = true, children }: ProPageProps): ReactElement {
    const { isCompact, windowHeight } = useContentLayout();
    const { fontScale } = useWindowDimensions();
    // With large text on a small screen, a pinned footer would leave no space for the plans.
    const isFooterPinned = !isCompact || fontScale <= MAX_PINNED_FOOTER_FONT_SCALE;
    const hasArtwork = windowHeight >= MIN_ARTWORK_WINDOW_HEIGHT;
    const header = <ScreenHeader leading='close' title={hasArtwork ? undefined : translate('pro.title')} />;
    return (
        <Screen header={header} footer={isFooterPinned && footer}>
            <View style={styles.content}>
                {!isCompact && (
                    <View>
                        {hasArtwork && (
                            <>
                                <ThemeFan />
                                <AppText role='heading' variant='title' isCentered style={styles.title}>
                                    {translate('pro.title')}
                                </AppText>
                            </>
                        )}
                        <AppText variant='small' color='textSecondary' isCentered>
                            {tagline}
                        </AppText>
                    </View>
                )}
                {hasFeatureList && <FeatureList isCompact={isCompact} />}
                {children}
            </View>
            {!isFooterPinned && <View style={styles.footer}>{footer}</View>}
        </Screen>
    );
}

function FeatureList({ isCompact }: { isCompact: boolean }): ReactElement {
    return (
        <View style={[styles.features, { gap: isCompact ? spacing.xs : spacing.sm }]}>
            {FEATURES.map(({ name, icon }) => (
                <View key={name} style={styles.feature}>
                    <IconTile icon={icon} size={isCompact ? 26 : 30} />
                    <AppText variant={isCompact ? 'small' : 'body'} style={styles.featureText}>
                        {translate(`pro.features.${name}`)}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
    footer: { gap: spacing.xs },
    title: { marginTop: spacing.md },
    features: { alignSelf: 'center', maxWidth: '100%' },
    feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    featureText: { flexShrink: 1 },
});
