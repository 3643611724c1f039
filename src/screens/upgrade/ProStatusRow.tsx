import type { ReactElement } from 'react';

export function ProStatusRow(): ReactElement | null {
    return null;
}
