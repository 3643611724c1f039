import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TICK_DURATION_MS } from '../../animations/durations';
import { useRevealProgress } from '../../animations/useRevealProgress';
import type { GridCell } from '../../domain/grid';
import type { CardDocument } from '../../domain/types';
import { formatCellLabel } from '../../i18n/formatCell';
import { getCellOrigin } from '../../scene/gridGeometry';
import { GridLayout, type SquareLayout } from './GridLayout';
import { SquareButton } from './SquareButton';
import { SquareLayers } from './SquareFace';

/** Both callbacks must keep their identity between renders, or every square renders again on a tick. */
interface SquareBehavior {
    /** False when `onToggle` will refuse, so that a tap draws no ink. */
    isEditable: boolean;
    onToggle(cell: GridCell): void;
    onEdit(cell: GridCell): void;
}

interface CardGridProps extends SquareBehavior {
    document: CardDocument;
    width: number;
}

/** The interactive grid: a tap toggles a goal or edits an empty square, and a long press edits. */
export function CardGrid({ document, width, ...behavior }: CardGridProps): ReactElement {
    return (
        <GridLayout
            document={document}
            width={width}
            renderSquare={(layout) => <GridSquare key={layout.cell.square.id} {...layout} {...behavior} />}
        />
    );
}

type GridSquareProps = SquareLayout & SquareBehavior;

const GridSquare = memo(function GridSquare({
    isEditable,
    onToggle,
    onEdit,
    ...layout
}: GridSquareProps): ReactElement {
    const { cell, geometry } = layout;
    const { x, y } = getCellOrigin(geometry, cell.index);
    const style = [styles.square, { left: x, top: y, borderRadius: geometry.cornerRadius }];
    const inkProgress = useRevealProgress(cell.isDone, TICK_DURATION_MS);
    const face = <SquareLayers {...layout} inkProgress={inkProgress} />;
    if (cell.isFree) {
        return (
            <View
                accessible
                role='checkbox'
                aria-checked
                aria-disabled
                aria-label={formatCellLabel(cell)}
                style={style}
            >
                {face}
            </View>
        );
    }
    return (
        <SquareButton
            cell={cell}
            inkProgress={isEditable && !cell.isEmpty ? inkProgress : null}
            style={style}
            onPress={() => (cell.isEmpty ? onEdit(cell) : onToggle(cell))}
            onLongPress={() => onEdit(cell)}
        >
            {face}
        </SquareButton>
    );
}, arePropsEqual);

/** Cells are rebuilt on every change, so they are compared by what determines them. */
function arePropsEqual(previous: GridSquareProps, next: GridSquareProps): boolean {
    return (
        previous.cell.square === next.cell.square &&
        previous.cell.index === next.cell.index &&
        previous.cell.isFree === next.cell.isFree &&
        previous.isInCompleteLine === next.isInCompleteLine &&
        previous.geometry === next.geometry &&
        previous.isEditable === next.isEditable &&
        previous.onToggle === next.onToggle &&
        previous.onEdit === next.onEdit
    );
}

const styles = StyleSheet.create({
    square: { position: 'absolute' },
});
