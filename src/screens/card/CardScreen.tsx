import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { CardTitle } from '../../components/atoms/CardTitle';
import { BingoBanner } from '../../components/grid/BingoBanner';
import { CardScope } from '../../components/layout/CardScope';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Button } from '../../components/molecules/Button';
import { CircleButton } from '../../components/molecules/CircleButton';
import { getTextLength } from '../../domain/text';
import type { Card } from '../../domain/types';
import { useAppState } from '../../hooks/appContext';
import { useActionMenu } from '../../hooks/useActionMenu';
import { formatPeriod, formatTimeLeft } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useContentLayout } from '../../responsive/useContentLayout';
import { CardBody } from './CardBody';
import { useCardMenuActions } from './useCardMenuActions';

/** Longer titles are set in a smaller size. */
const MAX_LARGE_TITLE_LENGTH = 18;

export function CardScreen({ route }: ScreenProps<'Card'>): ReactElement {
    return <CardScope cardId={route.params.cardId}>{({ card }) => <CardPage card={card} />}</CardScope>;
}

/** Depends on the card record alone, so a tick renders only the parts that read the squares. */
const CardPage = memo(function CardPage({ card }: { card: Card }): ReactElement {
    const { isCompact } = useContentLayout();
    const heading = <CardHeading card={card} isCompact={isCompact} />;
    return (
        <Screen
            header={<ScreenHeader trailing={<CardMenuButton card={card} />}>{isCompact && heading}</ScreenHeader>}
            footer={<ImageButtons cardId={card.id} />}
            overlay={<BingoBanner card={card} />}
        >
            {!isCompact && heading}
            <CardBody cardId={card.id} />
        </Screen>
    );
});

function CardMenuButton({ card }: { card: Card }): ReactElement {
    const showMenu = useActionMenu();
    const actions = useCardMenuActions(card);
    return <CircleButton icon={Ellipsis} label={translate('card.menu.open')} onPress={() => showMenu({ actions })} />;
}

function CardHeading({ card, isCompact }: { card: Card; isCompact: boolean }): ReactElement {
    const today = useAppState((state) => state.today);
    const locale = useAppState((state) => state.locale);
    const largeVariant = getTextLength(card.title) > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title';
    return (
        <View style={isCompact && styles.compactHeading}>
            <CardTitle
                role='heading'
                title={card.title}
                numberOfLines={isCompact ? 2 : undefined}
                variant={isCompact ? 'subheading' : largeVariant}
                isCentered={isCompact}
            />
            <AppText variant={isCompact ? 'caption' : 'small'} color='textSecondary' isCentered={isCompact}>
                {[formatPeriod(card, locale), formatTimeLeft(card, today)].join(isCompact ? '\n' : ' · ')}
            </AppText>
        </View>
    );
}

function ImageButtons({ cardId }: { cardId: string }): ReactElement {
    const navigation = useAppNavigation();
    return (
        <View style={styles.buttons}>
            <Button
                icon={Smartphone}
                label={translate('card.wallpaper')}
                onPress={() => navigation.navigate('Wallpaper', { cardId })}
                style={styles.wallpaperButton}
            />
            <Button
                icon={Share}
                variant='secondary'
                label={translate('card.share')}
                onPress={() => navigation.navigate('Share', { cardId })}
                style={styles.shareButton}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    compactHeading: { flex: 1 },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    wallpaperButton: { flexGrow: 2 },
    shareButton: { flexGrow: 1 },
});
