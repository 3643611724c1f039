import { toCalendarDate } from '../../domain/period';
import type { Product, TrialPeriod } from '../../domain/product';
import { formatDate } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import type { AppState } from '../../state/appState';
import type { BillingState } from '../../state/billing/billingController';

export function formatTrial({ unit, count }: TrialPeriod): string {
    return translate(`pro.trial.${unit}`, { count });
}

/** Returns the price, period and renewal terms that the stores require beside the purchase button. */
export function formatBillingTerms({ plan, displayPrice: price, trial }: Product): string {
    if (plan === 'lifetime') return translate('pro.billingTerms.lifetime', { price });
    const period = translate(`pro.plans.${plan}.period`);
    if (trial) return translate('pro.billingTerms.trial', { trial: formatTrial(trial), price, period });
    return translate('pro.billingTerms.subscription', { price, period });
}

/** Returns a line such as `Yearly · renews Jan 10, 2028`. */
export function formatProStatus(
    { entitlement, needsConnection, hasPendingPurchase }: Omit<BillingState, 'operation'>,
    { isPro, today, locale }: Pick<AppState, 'isPro' | 'today' | 'locale'>,
): string {
    const { status, expiresAt, willRenew } = entitlement;
    if (hasPendingPurchase) return translate('pro.status.pending');
    if (needsConnection) return translate('pro.status.needsConnection');
    if (entitlement.plan === 'none') return translate('pro.status.free');

    const expiryDate = expiresAt === null ? null : toCalendarDate(expiresAt);
    const date = expiryDate === null ? '' : formatDate(expiryDate, 'medium', locale);
    if (!isPro)
        return translate(expiryDate && expiryDate <= today ? 'pro.status.endedOn' : 'pro.status.ended', { date });
    if (entitlement.plan === 'lifetime') return translate('pro.status.lifetime');

    const plan = translate(`pro.plans.${entitlement.plan}.name`);
    if (status === 'grace') return translate('pro.status.grace', { plan });
    if (!expiryDate || expiryDate < today)
        return translate(willRenew ? 'pro.status.active' : 'pro.status.cancelled', { plan });
    if (!willRenew) return translate('pro.status.ends', { plan, date });
    return translate(status === 'trial' ? 'pro.status.trial' : 'pro.status.renews', { plan, date });
}
