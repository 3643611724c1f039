import { type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Section } from '../../components/molecules/Section';
import { hasEnded } from '../../domain/period';
import { useAppState } from '../../hooks/appContext';
import { translate } from '../../i18n/translate';
import { spacing } from '../../theme/tokens';
import { CardListItem } from './CardListItem';
import { UnreadableDataNotices } from './UnreadableDataNotices';

/** The rows that a phone shows before scrolling. */
const INITIAL_ROW_COUNT = 5;

/** Current cards, then ended ones under their own heading. `onOpen` must keep its identity between renders. */
export function CardList({ onOpen }: { onOpen(cardId: string): void }): ReactElement {
    const cards = useAppState((state) => state.cards);
    const today = useAppState((state) => state.today);
    const paddingBottom = useSafeAreaInsets().bottom;
    const { sortedCards, firstEndedCard } = useMemo(() => {
        const currentCards = cards.filter((card) => !hasEnded(card, today));
        const endedCards = cards.filter((card) => hasEnded(card, today));
        return { sortedCards: [...currentCards, ...endedCards], firstEndedCard: endedCards[0] };
    }, [cards, today]);

    return (
        <FlatList
            data={sortedCards}
            keyExtractor={(card) => card.id}
            initialNumToRender={INITIAL_ROW_COUNT}
            windowSize={5}
            contentContainerStyle={[styles.content, { paddingBottom }]}
            ListHeaderComponent={UnreadableDataNotices}
            renderItem={({ item: card }) => {
                const row = <CardListItem card={card} isOnlyCard={cards.length === 1} onOpen={onOpen} />;
                return (
                    <View style={styles.row}>
                        {card === firstEndedCard ? (
                            <Section title={translate('card.period.ended')}>{row}</Section>
                        ) : (
                            row
                        )}
                    </View>
                );
            }}
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
    row: { paddingBottom: spacing.lg },
});
