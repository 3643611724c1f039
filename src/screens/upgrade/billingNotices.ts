import { translate } from '../../i18n/translate';

const NOTICE_TONES = {
    purchaseFailed: 'error',
    pending: 'info',
    needsConnection: 'info',
    grace: 'error',
    restored: 'info',
    nothingToRestore: 'info',
    restoreFailed: 'error',
    desktopNothingToRestore: 'info',
    desktopRestoreFailed: 'error',
} as const;

/** The props of a `Notice`. */
export interface BillingNotice {
    tone: 'info' | 'error';
    title: string;
    message: string;
}

export function getBillingNotice(name: keyof typeof NOTICE_TONES): BillingNotice {
    return {
        tone: NOTICE_TONES[name],
        title: translate(`pro.notices.${name}.title`),
        message: translate(`pro.notices.${name}.message`),
    };
}
