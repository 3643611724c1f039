import type { ReactElement } from 'react';

export function WidgetSettingsRows(): ReactElement | null {
    return null;
}
