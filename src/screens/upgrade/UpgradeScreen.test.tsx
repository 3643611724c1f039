import { act, fireEvent, screen } from '@testing-library/react-native';

import { SLOW_DELAY_MS } from '../../../dev/billing/FakeBilling';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createProServices, seedPlan } from '../../../test/fakes/createProServices';
import { advanceTime, pressButton, pressByRole, renderApp } from '../../../test/renderApp';

const DAY_MS = 24 * 60 * 60 * 1000;

async function openUpgrade(mode = 'success', services = createFakeServices()) {
    services.billing.mode = mode;
    const app = await renderApp({ services });
    await pressButton('Settings');
    await pressButton(/^Daubly Pro,/);
    return app;
}

const getButton = (name) => screen.getByRole('button', { name });

describe('prices', () => {
    it('shows a loading state until the store answers', async () => {
        await openUpgrade('slow');
        expect(getButton('Loading prices…')).toBeDisabled();
        await advanceTime(SLOW_DELAY_MS);
        expect(getButton('Start free trial')).toBeEnabled();
    });

    it('lists the three plans with Yearly selected', async () => {
        await openUpgrade();
        expect(screen.getByRole('radio', { name: 'Yearly, $14.99 a year, 7 days free, Save 49%' })).toBeChecked();
        expect(screen.getByRole('radio', { name: /^Monthly, \$2.49 a month/ })).not.toBeChecked();
        expect(screen.getByRole('radio', { name: /^Lifetime, \$34.99 once/ })).not.toBeChecked();
    });

    it.each([
        ['Yearly', '7 days free, then $14.99 a year. Renews automatically until you cancel.'],
        ['Monthly', '$2.49 a month. Renews automatically until you cancel.'],
        ['Lifetime', 'One payment of $34.99. Nothing renews.'],
    ])('states the billing terms of %s', async (planName, expectedTerms) => {
        await openUpgrade();
        await pressByRole('radio', new RegExp(`^${planName}`));
        expect(screen.getByText(expectedTerms)).toBeOnTheScreen();
    });

    it('offers no trial to a former subscriber', async () => {
        await openUpgrade('success', seedPlan(createFakeServices(), 'expired'));
        expect(getButton('Subscribe yearly')).toBeOnTheScreen();
        expect(screen.queryByText(/days free/)).toBeNull();
    });

    it('says that prices are unavailable offline', async () => {
        await openUpgrade('offline');
        expect(screen.getByText('Prices unavailable, try again.')).toBeOnTheScreen();
    });

    it('loads the prices on retry', async () => {
        const { services } = await openUpgrade('offline');
        services.billing.mode = 'success';
        await pressButton('Try again');
        expect(screen.getAllByRole('radio')).toHaveLength(3);
    });
});

describe('purchase', () => {
    it('buys the selected plan and returns to the previous screen', async () => {
        await openUpgrade();
        await pressByRole('radio', /^Lifetime/);
        await pressButton('Buy Lifetime');
        expect(getButton('Daubly Pro, Lifetime · yours to keep')).toBeOnTheScreen();
        expect(screen.getByText('Welcome to Daubly Pro')).toBeOnTheScreen();
    });

    it('buys once on a double tap', async () => {
        const { services } = await openUpgrade();
        const button = getButton('Start free trial');
        fireEvent.press(button);
        fireEvent.press(button);
        await advanceTime(0);
        expect(services.billing.purchaseCount).toBe(1);
    });

    it('disables the other controls while the store is working', async () => {
        const { services } = await openUpgrade();
        services.billing.mode = 'slow';
        await pressButton('Start free trial');
        expect(getButton('Restore Purchase')).toBeDisabled();
        expect(screen.getByRole('radio', { name: /^Monthly/ })).toBeDisabled();
    });

    it('completes without navigating when Upgrade was closed meanwhile', async () => {
        const { services } = await openUpgrade();
        services.billing.mode = 'slow';
        await pressButton('Start free trial');
        await pressButton('Close');
        await advanceTime(SLOW_DELAY_MS);
        expect(getButton(/^Daubly Pro, Yearly · free until/)).toBeOnTheScreen();
    });

    it('shows no error after a cancellation', async () => {
        await openUpgrade('cancel');
        await pressButton('Start free trial');
        expect(getButton('Start free trial')).toBeEnabled();
        expect(screen.queryByText('The purchase didn’t go through')).toBeNull();
    });

    it('reports a refused payment', async () => {
        await openUpgrade('declined');
        await pressButton('Start free trial');
        expect(screen.getByText('The purchase didn’t go through')).toBeOnTheScreen();
    });

    it('explains a pending purchase', async () => {
        await openUpgrade('pending');
        await pressButton('Start free trial');
        expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
    });

    it('continues when a pending purchase is approved', async () => {
        const { services } = await openUpgrade('pending');
        await pressButton('Start free trial');
        act(() => services.billing.approvePendingPurchase());
        await advanceTime(0);
        expect(getButton(/^Daubly Pro, Yearly/)).toBeOnTheScreen();
    });
});

describe('restore', () => {
    it('confirms a restored purchase on the previous screen', async () => {
        const { services } = await openUpgrade();
        services.billing.account = createProServices('monthly').billing.account;
        await pressButton('Restore Purchase');
        expect(getButton(/^Daubly Pro, Monthly/)).toBeOnTheScreen();
        expect(screen.getByText('Purchase restored')).toBeOnTheScreen();
    });

    it.each([
        ['success', 'Nothing to restore'],
        ['offline', 'Couldn’t reach the store'],
    ])('with billingMode=%s and no purchase says "%s"', async (mode, expectedTitle) => {
        await openUpgrade(mode);
        await pressButton('Restore Purchase');
        expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    });
});

describe('an existing customer', () => {
    it('sees the current plan and no prices', async () => {
        await openUpgrade('success', createProServices());
        expect(screen.getByText('You have Pro')).toBeOnTheScreen();
        expect(screen.queryByRole('radio')).toBeNull();
    });

    it.each([
        ['ios', 'https://apps.apple.com/account/subscriptions'],
        ['android', 'https://play.google.com/store/account/subscriptions'],
    ])('manages the subscription from Settings on %s', async (platform, expectedUrl) => {
        const services = createProServices();
        services.system.platform = platform;
        await renderApp({ services });
        await pressButton('Settings');
        await pressButton('Manage subscription');
        expect(services.links.openedUrls).toEqual([expectedUrl]);
    });

    it('has no subscription to manage with Lifetime', async () => {
        await openUpgrade('success', createProServices('lifetime'));
        expect(screen.queryByRole('button', { name: 'Manage subscription' })).toBeNull();
    });

    it('is told about a payment problem in the grace period', async () => {
        await openUpgrade('success', createProServices('monthly', { status: 'grace' }));
        expect(screen.getByText('There’s a problem with your payment')).toBeOnTheScreen();
    });

    it('is told to connect after 7 days offline', async () => {
        const services = createProServices();
        services.system.time += 7 * DAY_MS;
        await openUpgrade('offline', services);
        expect(screen.getByText(/no need to buy again/)).toBeOnTheScreen();
    });

    it('gets Pro back on retry once the device is online', async () => {
        const services = createProServices();
        services.system.time += 7 * DAY_MS;
        await openUpgrade('offline', services);
        services.billing.mode = 'success';
        await pressButton('Try again');
        expect(getButton(/^Daubly Pro, Yearly/)).toBeOnTheScreen();
    });
});

it('directs a desktop user to the phone', async () => {
    const services = createFakeServices();
    services.system.platform = 'desktop';
    await openUpgrade('success', services);
    expect(screen.getByText('Get Pro on your phone')).toBeOnTheScreen();
});

it.each([
    ['Terms', 'Renewing and cancelling'],
    ['Privacy', 'Backups'],
])('opens %s in the app', async (linkName, expectedHeading) => {
    await openUpgrade('offline');
    await pressButton(linkName);
    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});
