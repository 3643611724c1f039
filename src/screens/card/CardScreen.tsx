import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { CardTitle } from '../../components/atoms/CardTitle';
import { ProgressPills } from '../../components/atoms/ProgressPills';
import { BingoBanner } from '../../components/grid/BingoBanner';
import { CardScope } from '../../components/layout/CardScope';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Button } from '../../components/molecules/Button';
import { CircleButton } from '../../components/molecules/CircleButton';
import { Panel } from '../../components/molecules/Panel';
import { getGridCells } from '../../domain/grid';
import { hasEnded } from '../../domain/period';
import { getProgress } from '../../domain/progress';
import { getTextLength } from '../../domain/text';
import type { Card, CardDocument } from '../../domain/types';
import { useAppState } from '../../hooks/appContext';
import { useActionMenu } from '../../hooks/useActionMenu';
import { useIsAllowed } from '../../hooks/usePlanAccess';
import { formatPeriod, formatTimeLeft } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useContentLayout } from '../../responsive/useContentLayout';
import { spacing } from '../../theme/tokens';
import { EndedRecap } from '../goals/EndedRecap';
import { FillShortcuts } from '../goals/FillShortcuts';
import { CardBoard } from './CardBoard';
import { ProgressLine } from './ProgressLine';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { useCardMenuActions } from './useCardMenuActions';

/** Longer titles are set in a smaller size. */
const MAX_LARGE_TITLE_LENGTH = 18;

export function CardScreen({ route }: ScreenProps<'Card'>): ReactElement {
    return <CardScope cardId={route.params.cardId}>{(document) => <CardPage document={document} />}</CardScope>;
}

function CardPage({ document }: { document: CardDocument }): ReactElement {
    const { card } = document;
    const { contentWidth, isCompact } = useContentLayout();
    const showMenu = useActionMenu();
    const actions = useCardMenuActions(document);
    const isEditable = useIsAllowed({ type: 'editCard', cardId: card.id });
    const isEnded = useAppState((state) => hasEnded(card, state.today));
    const progress = getProgress(document);
    const hasEmptyCells = getGridCells(document).some((cell) => cell.isEmpty);
    // On a small screen they go above the grid, which would push them out of sight.
    const shortcuts = isEditable && hasEmptyCells && <FillShortcuts document={document} />;
    const menuButton = (
        <CircleButton icon={Ellipsis} label={translate('card.menu.open')} onPress={() => showMenu({ actions })} />
    );

    return (
        <Screen
            header={
                <ScreenHeader trailing={menuButton}>{isCompact && <CardHeading card={card} isCompact />}</ScreenHeader>
            }
            footer={<ImageButtons cardId={card.id} />}
            overlay={<BingoBanner card={card} />}
        >
            {!isCompact && <CardHeading card={card} isCompact={false} />}
            {!isEditable && <ReadOnlyNotice />}
            {isEnded && <EndedRecap document={document} />}
            <Panel style={isCompact && styles.compactPanel}>
                <ProgressLine progress={progress} />
                <ProgressPills doneCount={progress.doneCount} totalCount={progress.totalCount} />
            </Panel>
            {isCompact && shortcuts}
            <CardBoard document={document} width={contentWidth} />
            {!isCompact && shortcuts}
            {isEditable && !hasEmptyCells && (
                <AppText variant='caption' color='textSecondary' isCentered>
                    {translate('card.hint')}
                </AppText>
            )}
        </Screen>
    );
}

const CardHeading = memo(function CardHeading({ card, isCompact }: { card: Card; isCompact: boolean }): ReactElement {
    const today = useAppState((state) => state.today);
    const locale = useAppState((state) => state.locale);
    // No-break spaces move the whole phrase to the next line.
    const timeLeft = formatTimeLeft(card, today).replaceAll(' ', '\u00A0');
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
                {`${formatPeriod(card, locale)} · ${timeLeft}`}
            </AppText>
        </View>
    );
});

const ImageButtons = memo(function ImageButtons({ cardId }: { cardId: string }): ReactElement {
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
});

const styles = StyleSheet.create({
    compactHeading: { flex: 1 },
    compactPanel: { paddingVertical: 10, gap: spacing.sm },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    wallpaperButton: { flexGrow: 2 },
    shareButton: { flexGrow: 1 },
});
