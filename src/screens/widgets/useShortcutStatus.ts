import { useEffect, useRef, useState } from 'react';

import type { Timestamp } from '../../domain/types';
import { useAppStore, useServices } from '../../hooks/appContext';
import { translate } from '../../i18n/translate';
import identifiers from '../../identifiers.json';
import type { LastRun } from '../../state/widgets/nativeFormats';

export type LastRunState = LastRun | 'loading' | 'never' | 'unreadable';

/** `missed` means that the user came back and the action had not run. */
export type TestResult = LastRun['status'] | 'missed';

interface ShortcutStatus {
    lastRun: LastRunState;
    testResult: TestResult | null;
    openShortcuts(): Promise<void>;
    runTest(): Promise<void>;
}

/** Shortcuts returns to the app after a successful run, and otherwise shows its own error. */
function getTestUrl(): string {
    const name = encodeURIComponent(translate('widgets.guide.shortcutName'));
    const returnUrl = encodeURIComponent(`${identifiers.urlScheme}://shortcut-finished`);
    return `shortcuts://x-callback-url/run-shortcut?name=${name}&x-success=${returnUrl}`;
}

function getTestResult(lastRun: LastRunState, startedAt: Timestamp): TestResult {
    return typeof lastRun === 'object' && lastRun.ranAt >= startedAt ? lastRun.status : 'missed';
}

/** Reads the record of the automation action on mount, and again each time the user returns to the app. */
export function useShortcutStatus(): ShortcutStatus {
    const { links, system } = useServices();
    const { widgets, showToast } = useAppStore();
    const [lastRun, setLastRun] = useState<LastRunState>('loading');
    const [testResult, setTestResult] = useState<TestResult | null>(null);
    const testStartedAt = useRef<Timestamp | null>(null);

    useEffect(() => {
        async function refreshStatus(): Promise<void> {
            const record = await widgets.readLastRun().catch((error: unknown) => {
                system.logError('Reading the last run failed', error);
                return 'unreadable' as const;
            });
            const state = record ?? 'never';
            setLastRun(state);
            if (testStartedAt.current !== null) setTestResult(getTestResult(state, testStartedAt.current));
        }

        void refreshStatus();
        return system.subscribeToForeground((isForeground) => {
            if (isForeground) void refreshStatus();
        });
    }, [system, widgets]);

    async function openUrl(url: string): Promise<void> {
        try {
            await links.openUrl(url);
        } catch (error) {
            system.logError(`Opening url=${url} failed`, error);
            testStartedAt.current = null;
            showToast({ message: translate('widgets.guide.openFailed') });
        }
    }

    return {
        lastRun,
        testResult,
        openShortcuts: () => openUrl('shortcuts://'),
        runTest() {
            testStartedAt.current = system.getTime();
            setTestResult(null);
            return openUrl(getTestUrl());
        },
    };
}
