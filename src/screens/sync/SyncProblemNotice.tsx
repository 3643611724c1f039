import CirclePause from 'lucide-react-native/icons/circle-pause';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Notice } from '../../components/molecules/Notice';
import { translate } from '../../i18n/translate';
import type { SyncProblem } from './syncProblems';
import { useSyncActions } from './useSyncActions';

export function SyncProblemNotice({ problem }: { problem: SyncProblem }): ReactElement {
    const actions = useSyncActions();
    const { name, tone, action, isPaused } = problem;
    const infoIcon = isPaused ? CirclePause : WifiOff;
    return (
        <Notice
            tone={tone}
            icon={tone === 'info' ? infoIcon : undefined}
            title={translate(`sync.problems.${name}.title`)}
            message={translate(`sync.problems.${name}.message`)}
            action={action && { label: translate(`sync.actions.${action}`), onPress: actions[action] }}
        />
    );
}
