import type { ReactElement } from 'react';

import type { CardDocument } from '../../domain/types';

export function FillShortcuts(_: { document: CardDocument }): ReactElement | null {
    return null;
}
