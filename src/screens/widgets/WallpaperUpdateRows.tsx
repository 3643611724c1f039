import type { ReactElement } from 'react';

import { useAppStore, useServices } from '../../hooks/appContext';
import { AutomaticUpdatesRow } from './AutomaticUpdatesRow';
import { LockScreenRows } from './LockScreenRows';
import { WidgetCardRow } from './WidgetCardRow';

export function WallpaperUpdateRows({ cardId, needsPro }: { cardId: string; needsPro: boolean }): ReactElement | null {
    const { lockScreen } = useAppStore().widgets;
    if (!useServices().widgetHost) return null;
    return (
        <>
            {lockScreen ? (
                <LockScreenRows lockScreen={lockScreen} cardId={cardId} needsPro={needsPro} />
            ) : (
                <AutomaticUpdatesRow />
            )}
            <WidgetCardRow />
        </>
    );
}
