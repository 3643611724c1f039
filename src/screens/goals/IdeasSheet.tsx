import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CardScope } from '../../components/layout/CardScope';
import { Sheet } from '../../components/layout/Sheet';
import { Button } from '../../components/molecules/Button';
import { Chip } from '../../components/molecules/Chip';
import { SegmentedControl } from '../../components/molecules/SegmentedControl';
import { getEmptySquareIds } from '../../domain/addGoals';
import { getIdeas, getIdeaScale, IDEA_CATEGORIES, type IdeaCategory, pickIdeas } from '../../domain/ideas';
import type { CardDocument } from '../../domain/types';
import { useAppStore } from '../../hooks/appContext';
import { useIsAllowed } from '../../hooks/usePlanAccess';
import catalog from '../../i18n/locales/en/ideas.json';
import { translate } from '../../i18n/translate';
import type { ScreenProps } from '../../navigation/types';
import { useGoBack } from '../../navigation/useGoBack';
import { spacing } from '../../theme/tokens';
import { IdeaList } from './IdeaList';

const SCALES = ['day', 'month', 'year'] as const;

export function IdeasSheet({ route }: ScreenProps<'Ideas'>): ReactElement {
    return <CardScope cardId={route.params.cardId}>{(document) => <IdeaPicker document={document} />}</CardScope>;
}

function IdeaPicker({ document }: { document: CardDocument }): ReactElement {
    const { card } = document;
    const goBack = useGoBack();
    const { goals } = useAppStore();
    const isEditable = useIsAllowed({ type: 'editCard', cardId: card.id });
    const [scale, setScale] = useState(getIdeaScale(card));
    const [category, setCategory] = useState<IdeaCategory | null>(null);

    const categories = category ? [category] : IDEA_CATEGORIES;
    const ideaGroups = categories.map((name) => getIdeas(catalog, scale, name));
    const emptyCount = getEmptySquareIds(document).length;
    const fillCount = isEditable ? pickIdeas(ideaGroups, document, () => 0).length : 0;

    function fillSquares(): void {
        goals.addGoalsWithUndo(card.id, pickIdeas(ideaGroups, document, Math.random));
        goBack();
    }

    const fillLabel = translate(`goals.ideas.${fillCount === emptyCount ? 'fill' : 'addSome'}`, { count: fillCount });
    return (
        <Sheet
            isFullHeight
            title={translate('goals.ideas.title')}
            subtitle={
                isEditable ? translate('goals.emptySquares', { count: emptyCount }) : translate('card.readOnly.title')
            }
            footer={
                fillCount > 0 ? (
                    <Button icon={Sparkles} label={fillLabel} onPress={fillSquares} />
                ) : (
                    <Button label={translate('common.done')} onPress={goBack} />
                )
            }
        >
            <View style={styles.filters}>
                <SegmentedControl
                    label={translate('goals.ideas.scale')}
                    options={SCALES.map((value) => ({ value, label: translate(`card.period.types.${value}`) }))}
                    value={scale}
                    onChange={setScale}
                />
                <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.chipScroller}>
                    <View role='radiogroup' aria-label={translate('goals.ideas.category')} style={styles.chips}>
                        {[null, ...IDEA_CATEGORIES].map((name) => (
                            <Chip
                                key={name}
                                label={translate(name ? `goals.ideas.categories.${name}` : 'goals.ideas.all')}
                                isSelected={name === category}
                                onPress={() => setCategory(name)}
                            />
                        ))}
                    </View>
                </ScrollView>
            </View>
            <IdeaList document={document} ideas={ideaGroups.flat()} canAdd={isEditable && emptyCount > 0} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    filters: { gap: spacing.md },
    chipScroller: { marginHorizontal: -spacing.lg },
    chips: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
