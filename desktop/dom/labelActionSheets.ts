import { translate } from '../../src/i18n/translate';

/** The action sheet is a modal that is mounted beside the app's root. */
export const ACTION_SHEET_SELECTOR = 'body > :not(#root) [aria-modal="true"]';

/** Gives each action sheet an accessible name, for which its library has no option. */
export function labelActionSheets(): void {
    const observer = new MutationObserver(() => {
        document.querySelector(ACTION_SHEET_SELECTOR)?.setAttribute('aria-label', translate('common.options'));
    });
    observer.observe(document.body, { subtree: true, attributeFilter: ['role'] });
}
