import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { Notice } from '../../components/molecules/Notice';
import { Row } from '../../components/molecules/Row';
import { toCalendarDate } from '../../domain/period';
import { useAppState } from '../../hooks/appContext';
import { formatDate } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import type { LastRunState, TestResult } from './useShortcutStatus';

export function LastRunRow({ lastRun }: { lastRun: LastRunState }): ReactElement {
    const today = useAppState((state) => state.today);
    const locale = useAppState((state) => state.locale);
    if (typeof lastRun === 'string') {
        return (
            <Row
                icon={lastRun === 'unreadable' ? CircleAlert : Clock}
                title={translate(`widgets.guide.lastRun.${lastRun}`)}
                subtitle={lastRun === 'loading' ? undefined : translate(`widgets.guide.lastRun.${lastRun}Detail`)}
            />
        );
    }
    const date = toCalendarDate(lastRun.ranAt);
    const time = new Date(lastRun.ranAt).toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' });
    const values = { time, date: formatDate(date, 'medium', locale) };
    return (
        <Row
            icon={lastRun.status === 'rendered' ? CircleCheck : CircleAlert}
            title={translate(date === today ? 'widgets.guide.lastRun.today' : 'widgets.guide.lastRun.earlier', values)}
            subtitle={translate(`widgets.guide.lastRun.${lastRun.status}`)}
        />
    );
}

export function TestResultNotice({ result }: { result: TestResult }): ReactElement {
    if (result === 'rendered') {
        return (
            <Notice
                icon={CircleCheck}
                title={translate('widgets.guide.test.passedTitle')}
                message={translate('widgets.guide.test.passed')}
            />
        );
    }
    if (result === 'missed') {
        const message = translate('widgets.guide.test.missed', { name: translate('widgets.guide.shortcutName') });
        return <Notice tone='error' title={translate('widgets.guide.test.missedTitle')} message={message} />;
    }
    return (
        <Notice
            tone='error'
            title={translate('widgets.guide.test.failedTitle')}
            message={translate(`widgets.guide.lastRun.${result}`)}
        />
    );
}
