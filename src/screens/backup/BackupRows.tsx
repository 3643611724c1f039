import type { ReactElement } from 'react';

export function BackupRows(): ReactElement | null {
    return null;
}
