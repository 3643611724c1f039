import Shuffle from 'lucide-react-native/icons/shuffle';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveText } from '../../components/atoms/LiveText';
import { GridLayout } from '../../components/grid/GridLayout';
import { CardScope } from '../../components/layout/CardScope';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Button } from '../../components/molecules/Button';
import type { CardDocument } from '../../domain/types';
import { useAppStore } from '../../hooks/appContext';
import { useIsAllowed } from '../../hooks/usePlanAccess';
import { translate } from '../../i18n/translate';
import type { ScreenProps } from '../../navigation/types';
import { useGoBack } from '../../navigation/useGoBack';
import { useContentLayout } from '../../responsive/useContentLayout';
import { spacing } from '../../theme/tokens';
import { ReadOnlyNotice } from '../card/ReadOnlyNotice';
import { MovableSquare } from './MovableSquare';

/** The height that the header, hint and buttons take. The grid does not scroll, since that would compete with a drag. */
const RESERVED_HEIGHT = 250;

export function RearrangeScreen({ route }: ScreenProps<'Rearrange'>): ReactElement {
    return <CardScope cardId={route.params.cardId}>{(document) => <RearrangePage document={document} />}</CardScope>;
}

function RearrangePage({ document }: { document: CardDocument }): ReactElement {
    const cardId = document.card.id;
    const goBack = useGoBack();
    const { squareActions } = useAppStore();
    const { contentWidth, windowHeight } = useContentLayout();
    const isEditable = useIsAllowed({ type: 'editCard', cardId });
    const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

    function swapSquares(firstIndex: number, secondIndex: number): void {
        squareActions.swapSquares(cardId, firstIndex, secondIndex);
        setSelectedIndex(null);
    }

    function shuffleSquares(): void {
        squareActions.shuffleSquares(cardId);
        setSelectedIndex(null);
    }

    const footer = (
        <View style={styles.buttons}>
            <Button
                variant='secondary'
                icon={Shuffle}
                label={translate('card.rearrange.shuffle')}
                isDisabled={!isEditable}
                onPress={shuffleSquares}
                style={styles.button}
            />
            <Button label={translate('common.done')} onPress={goBack} style={styles.button} />
        </View>
    );

    return (
        <Screen
            header={<ScreenHeader leading='close' title={translate('card.menu.rearrange')} />}
            footer={footer}
            isScrollable={false}
        >
            <View style={styles.content}>
                {isEditable ? (
                    <>
                        <LiveText variant='small' color='textSecondary' isCentered>
                            {translate(selectedIndex === null ? 'card.rearrange.hint' : 'card.rearrange.selectedHint')}
                        </LiveText>
                        <GridLayout
                            document={document}
                            width={Math.min(contentWidth, windowHeight - RESERVED_HEIGHT)}
                            renderSquare={({ cell, ...layout }) => (
                                <MovableSquare
                                    key={cell.square.id}
                                    cell={cell}
                                    {...layout}
                                    isSelected={cell.index === selectedIndex}
                                    onPress={() =>
                                        selectedIndex === null
                                            ? setSelectedIndex(cell.index)
                                            : swapSquares(selectedIndex, cell.index)
                                    }
                                    onDrop={(targetIndex) => swapSquares(cell.index, targetIndex)}
                                />
                            )}
                        />
                    </>
                ) : (
                    <ReadOnlyNotice />
                )}
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1, justifyContent: 'center', gap: spacing.xl, paddingHorizontal: spacing.lg },
    buttons: { flexDirection: 'row', gap: 10 },
    button: { flex: 1 },
});
