import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/molecules/Button';
import { CircleButton } from '../../components/molecules/CircleButton';
import { useAppState, useServices } from '../../hooks/appContext';
import { translate } from '../../i18n/translate';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useContentLayout } from '../../responsive/useContentLayout';
import { spacing } from '../../theme/tokens';
import { AppLogo } from './AppLogo';
import { CardList } from './CardList';
import { UnreadableDataNotices } from './UnreadableDataNotices';
import { useNewCardAction } from './useNewCardAction';
import { WelcomeIllustration } from './WelcomeIllustration';

export function CardsScreen(): ReactElement {
    const navigation = useAppNavigation();
    const hasCards = useAppState((state) => state.cards.length > 0);
    const startNewCard = useNewCardAction();
    const openCard = useCallback((cardId: string) => navigation.navigate('Card', { cardId }), [navigation]);
    const header = (
        <View style={styles.header}>
            <AppLogo />
            <CircleButton
                icon={Settings}
                label={translate('card.settings.title')}
                onPress={() => navigation.navigate('Settings')}
            />
            {hasCards && (
                <CircleButton
                    icon={Plus}
                    variant='primary'
                    label={translate('card.form.newTitle')}
                    onPress={startNewCard}
                />
            )}
        </View>
    );

    if (hasCards) {
        return (
            <Screen header={header} isScrollable={false}>
                <CardList onOpen={openCard} />
            </Screen>
        );
    }
    const footer = (
        <>
            <Button label={translate('card.welcome.action')} onPress={startNewCard} />
            <Button
                variant='plain'
                label={translate('card.welcome.returning')}
                onPress={() => navigation.navigate('ReturningUser')}
            />
        </>
    );
    return (
        <Screen header={header} footer={footer}>
            <UnreadableDataNotices />
            <Welcome />
        </Screen>
    );
}

function Welcome(): ReactElement {
    const { contentWidth, windowHeight, isCompact, isTablet } = useContentLayout();
    const isDesktop = useServices().system.platform === 'desktop';
    return (
        <View style={styles.welcome}>
            <WelcomeIllustration width={Math.min(contentWidth * 0.78, windowHeight * (isTablet ? 0.42 : 0.34))} />
            <View style={styles.welcomeText}>
                <AppText role='heading' variant={isCompact ? 'heading' : 'title'} isCentered>
                    {translate('card.welcome.title')}
                </AppText>
                <AppText variant={isCompact ? 'small' : 'body'} color='textSecondary' isCentered>
                    {translate(isDesktop ? 'desktop.welcomeMessage' : 'card.welcome.message')}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    welcome: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'space-evenly',
        gap: spacing.xl,
        paddingTop: spacing.lg,
    },
    welcomeText: { maxWidth: 320, gap: spacing.sm },
});
