import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { toCalendarDate } from '../../domain/period';
import type { Timestamp } from '../../domain/types';
import { formatDate } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';

/** Returns `Last synced 2 minutes ago`, or the date after a day. */
export function formatLastSync(lastSyncAt: Timestamp | null, now: Timestamp, locale: string): string {
    if (lastSyncAt === null) return translate('sync.status.never');
    const elapsedMs = now - lastSyncAt;
    if (elapsedMs < millisecondsInMinute) return translate('sync.status.justNow');
    if (elapsedMs < millisecondsInHour) {
        return translate('sync.status.minutesAgo', { count: Math.floor(elapsedMs / millisecondsInMinute) });
    }
    if (elapsedMs < millisecondsInDay) {
        return translate('sync.status.hoursAgo', { count: Math.floor(elapsedMs / millisecondsInHour) });
    }
    return translate('sync.status.onDate', { date: formatDate(toCalendarDate(lastSyncAt), 'medium', locale) });
}
