import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GridLayout } from '../../components/grid/GridLayout';
import { SquareFace } from '../../components/grid/SquareFace';
import { createCardDocument } from '../../domain/card';
import { getGridCells } from '../../domain/grid';
import { getPeriodContaining } from '../../domain/period';
import { updateSquare } from '../../domain/square';
import { DEFAULT_THEME } from '../../domain/themes';
import type { CardDocument } from '../../domain/types';
import { translate } from '../../i18n/translate';
import { getCellOrigin } from '../../scene/gridGeometry';

function createExampleDocument(): CardDocument {
    const goals = translate('card.welcome.exampleGoals').split('\n');
    const details = { title: '', size: 3, freeCentre: false, ...getPeriodContaining('day', '2000-01-01') } as const;
    let idCount = 0;
    let document = createCardDocument(details, {
        themeId: DEFAULT_THEME.id,
        order: 0,
        now: 0,
        createId: () => String(idCount++),
    });
    for (const { index, row, column, square } of getGridCells(document)) {
        document = updateSquare(document, square.id, { text: goals[index] ?? '', done: row === column }, 0);
    }
    return document;
}

/** A tilted example card with a complete diagonal. */
export const WelcomeIllustration = memo(function WelcomeIllustration({ width }: { width: number }): ReactElement {
    return (
        <View aria-hidden style={styles.illustration}>
            <GridLayout
                document={createExampleDocument()}
                width={width}
                renderSquare={(layout) => {
                    const { x, y } = getCellOrigin(layout.geometry, layout.cell.index);
                    return (
                        <View key={layout.cell.square.id} style={[styles.square, { left: x, top: y }]}>
                            <SquareFace {...layout} />
                        </View>
                    );
                }}
            />
        </View>
    );
});

const styles = StyleSheet.create({
    illustration: { transform: [{ rotate: '-5deg' }] },
    square: { position: 'absolute' },
});
