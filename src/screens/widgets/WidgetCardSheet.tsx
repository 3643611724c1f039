import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '../../components/layout/Sheet';
import { Button } from '../../components/molecules/Button';
import { RowGroup } from '../../components/molecules/Panel';
import { Row } from '../../components/molecules/Row';
import { useAppState, useAppStore, useServices } from '../../hooks/appContext';
import { formatPeriod } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import { useGoBack } from '../../navigation/useGoBack';
import { ThemeScope, useColors } from '../../theme/ThemeScope';
import { NoCardMessage } from './NoCardMessage';
import { useWidgetSnapshot } from './useWidgetSnapshot';
import { MediumWidgetPreview } from './WidgetPreviews';

/** A year of day cards would take seconds to mount at once. */
const PAGE_SIZE = 20;

export function WidgetCardSheet(): ReactElement {
    const goBack = useGoBack();
    const colors = useColors();
    const { widgets } = useAppStore();
    const { automationFiles } = useServices();
    const cards = useAppState((state) => state.cards);
    const locale = useAppState((state) => state.locale);
    const { snapshot, theme } = useWidgetSnapshot();
    const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
    const title = translate('widgets.choice.title');

    if (cards.length === 0) {
        return (
            <Sheet title={title}>
                <NoCardMessage />
            </Sheet>
        );
    }
    return (
        <Sheet
            title={title}
            subtitle={translate(automationFiles ? 'widgets.choice.subtitleWithAction' : 'widgets.choice.subtitle')}
            footer={<Button label={translate('common.done')} onPress={goBack} />}
        >
            <View style={styles.preview}>
                <ThemeScope theme={theme}>
                    <MediumWidgetPreview snapshot={snapshot} />
                </ThemeScope>
            </View>
            <View role='radiogroup' aria-label={title}>
                <RowGroup>
                    {cards.slice(0, visibleCount).map((card) => {
                        const isSelected = card.id === snapshot.cardId;
                        return (
                            <Row
                                key={card.id}
                                role='radio'
                                aria-checked={isSelected}
                                title={card.title}
                                subtitle={formatPeriod(card, locale)}
                                accessory={
                                    isSelected ? (
                                        <CircleCheck color={colors.accentText} />
                                    ) : (
                                        <Circle color={colors.textSecondary} />
                                    )
                                }
                                onPress={() => widgets.setWidgetCard(card.id)}
                            />
                        );
                    })}
                </RowGroup>
            </View>
            {cards.length > visibleCount && (
                <Button
                    variant='plain'
                    label={translate('widgets.choice.more')}
                    onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
                />
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    preview: { alignItems: 'center' },
});
