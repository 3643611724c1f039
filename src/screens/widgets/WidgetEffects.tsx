import type { ReactElement } from 'react';

export function WidgetEffects(): ReactElement | null {
    return null;
}
