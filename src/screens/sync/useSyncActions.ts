import { useAppStore, useServices } from '../../hooks/appContext';
import { useActionMenu } from '../../hooks/useActionMenu';
import { useUpgradeContinuation } from '../../hooks/useUpgradeContinuation';
import { translate } from '../../i18n/translate';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { SyncActionResult } from '../../state/sync/syncController';
import type { SyncProblemAction } from './syncProblems';

export interface SyncActions extends Record<SyncProblemAction, () => void> {
    setEnabled(isEnabled: boolean): void;
    upgradeThenEnable(): void;
    syncNow(): void;
}

export function useSyncActions(): SyncActions {
    const { sync, showToast } = useAppStore();
    const { directoryPicker, links, system } = useServices();
    const navigation = useAppNavigation();
    const showMenu = useActionMenu();
    const upgradeThenEnable = useUpgradeContinuation(() => setEnabled(true));

    const openUpgrade = (): void => navigation.navigate('Upgrade');
    const showFailure = (): void => showToast({ message: translate('sync.actionFailed') });

    function handleResult(result: SyncActionResult): void {
        if (result === 'needsPro') openUpgrade();
        if (result === 'failed') showFailure();
    }

    function setEnabled(isEnabled: boolean): void {
        const applyChoice = (): void => void sync.setEnabled(isEnabled).then(handleResult);
        const opensPicker = isEnabled && directoryPicker !== null && sync.state.getState().directoryName === null;
        if (!opensPicker) return applyChoice();
        // The system picker cannot say what the folder is for.
        showMenu({
            title: translate('sync.folder.promptTitle'),
            message: translate('sync.folder.promptMessage'),
            actions: [{ label: translate('sync.actions.chooseFolder'), onPress: applyChoice }],
        });
    }

    return {
        setEnabled,
        upgradeThenEnable,
        syncNow: () => void sync.syncNow(),
        chooseFolder: () => void sync.pickDirectory().then(handleResult),
        acceptAccount: () => void sync.acceptAccount().then(handleResult),
        openUpgrade,
        openSettings() {
            links.openSettings().catch((error: unknown) => {
                system.logError('Opening the system settings failed', error);
                showFailure();
            });
        },
    };
}
