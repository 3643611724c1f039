import { type ReactElement, useCallback } from 'react';

import { CardGrid } from '../../components/grid/CardGrid';
import type { GridCell } from '../../domain/grid';
import type { CardDocument } from '../../domain/types';
import { useAppStore } from '../../hooks/appContext';
import { useIsAllowed } from '../../hooks/usePlanAccess';
import { translate } from '../../i18n/translate';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** The grid, connected to the store and the Square Editor. */
export function CardBoard({ document, width }: { document: CardDocument; width: number }): ReactElement {
    const navigation = useAppNavigation();
    const store = useAppStore();
    const isEditable = useIsAllowed({ type: 'editCard', cardId: document.card.id });

    const toggleSquare = useCallback(
        ({ square }: GridCell) => {
            if (store.squareActions.toggleSquare(square.cardId, square.id) !== 'needsPro') return;
            store.showToast({
                message: translate('card.readOnly.title'),
                action: { label: translate('card.readOnly.action'), onPress: () => navigation.navigate('Upgrade') },
            });
        },
        [store, navigation],
    );
    const editSquare = useCallback(
        ({ square }: GridCell) => {
            store.dismissToast();
            navigation.navigate('SquareEditor', { cardId: square.cardId, squareId: square.id });
        },
        [store, navigation],
    );

    return (
        <CardGrid
            isEditable={isEditable}
            document={document}
            width={width}
            onToggle={toggleSquare}
            onEdit={editSquare}
        />
    );
}
