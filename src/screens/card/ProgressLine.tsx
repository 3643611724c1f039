import type { ReactElement } from 'react';

import { AppText } from '../../components/atoms/AppText';
import type { Progress } from '../../domain/progress';
import { formatProgressParts } from '../../i18n/formatProgress';

export function ProgressLine({ progress }: { progress: Progress }): ReactElement {
    const { count, status } = formatProgressParts(progress);
    return (
        <AppText variant='bodyStrong'>
            {`${count} · `}
            <AppText variant='bodyStrong' color={progress.toBingo === 0 ? 'highlight' : 'text'}>
                {status}
            </AppText>
        </AppText>
    );
}
