import type { ReactElement } from 'react';

import type { CardDocument } from '../../domain/types';

export function EndedRecap(_: { document: CardDocument }): ReactElement | null {
    return null;
}
