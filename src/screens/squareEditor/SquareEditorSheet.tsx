import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';

import { AppText } from '../../components/atoms/AppText';
import { CardScope } from '../../components/layout/CardScope';
import { Sheet } from '../../components/layout/Sheet';
import { Button } from '../../components/molecules/Button';
import { Notice } from '../../components/molecules/Notice';
import { Section } from '../../components/molecules/Section';
import { findNextEmptyCell, getGridCells, type GridCell } from '../../domain/grid';
import type { CardDocument } from '../../domain/types';
import { useIsAllowed } from '../../hooks/usePlanAccess';
import { formatCellPosition } from '../../i18n/formatCell';
import { translate } from '../../i18n/translate';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SquareEditor } from './SquareEditor';

export function SquareEditorSheet({ route }: ScreenProps<'SquareEditor'>): ReactElement {
    const { cardId, squareId } = route.params;
    return (
        <CardScope cardId={cardId}>
            {(document) => <SquareSheet document={document} initialSquareId={squareId} />}
        </CardScope>
    );
}

function SquareSheet({ document, initialSquareId }: { document: CardDocument; initialSquareId: string }): ReactElement {
    const [squareId, setSquareId] = useState(initialSquareId);
    const isEditable = useIsAllowed({ type: 'editCard', cardId: document.card.id });
    const cells = getGridCells(document);
    const cell = cells.find(({ square, isFree }) => square.id === squareId && !isFree);

    if (!cell) {
        return (
            <Sheet title={translate('card.editor.editTitle')}>
                <Notice message={translate('card.editor.removed')} />
            </Sheet>
        );
    }
    if (!isEditable) return <ReadOnlySquare cell={cell} />;
    return (
        <SquareEditor
            cell={cell}
            nextEmptyCell={findNextEmptyCell(cells, cell.index)}
            onMove={(next) => setSquareId(next.square.id)}
        />
    );
}

function ReadOnlySquare({ cell }: { cell: GridCell }): ReactElement {
    const navigation = useAppNavigation();
    // `replace`, because iOS presents a screen that is pushed over a sheet as another modal.
    const footer = <Button label={translate('card.readOnly.action')} onPress={() => navigation.replace('Upgrade')} />;
    return (
        <Sheet title={formatCellPosition(cell)} footer={footer}>
            {(['text', 'note'] as const).map(
                (field) =>
                    cell.square[field] !== '' && (
                        <Section key={field} title={translate(`card.editor.${field}`)}>
                            <AppText selectable>{cell.square[field]}</AppText>
                        </Section>
                    ),
            )}
            <Notice icon={Lock} title={translate('card.readOnly.title')} message={translate('card.readOnly.message')} />
        </Sheet>
    );
}
