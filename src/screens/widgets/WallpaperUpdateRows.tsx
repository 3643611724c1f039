import type { ReactElement } from 'react';

import type { CardDocument } from '../../domain/types';
import { useAppStore, useServices } from '../../hooks/appContext';
import { AutomaticUpdatesRow } from './AutomaticUpdatesRow';
import { LockScreenRows } from './LockScreenRows';
import { WidgetCardRow } from './WidgetCardRow';

export function WallpaperUpdateRows({ document }: { document: CardDocument }): ReactElement | null {
    const { lockScreen } = useAppStore().widgets;
    if (!useServices().widgetHost) return null;
    return (
        <>
            {lockScreen ? (
                <LockScreenRows lockScreen={lockScreen} cardId={document.card.id} />
            ) : (
                <AutomaticUpdatesRow />
            )}
            <WidgetCardRow />
        </>
    );
}
