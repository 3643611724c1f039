import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { translate } from '../i18n/translate';
import { useActionMenu } from './useActionMenu';

/**
 * Asks before a swipe, Back or Cancel closes a screen that has unsaved edits.
 * Returns a function that lifts the guard; call it after saving, before navigating.
 */
export function useDiscardGuard(hasUnsavedEdits: boolean): () => void {
    const navigation = useNavigation();
    const showMenu = useActionMenu();
    const isLifted = useRef(false);

    usePreventRemove(hasUnsavedEdits, ({ data }) => {
        const leaveScreen = (): void => navigation.dispatch(data.action);
        if (isLifted.current) return leaveScreen();
        showMenu({
            title: translate('common.discard.title'),
            actions: [{ label: translate('common.discard.confirm'), isDestructive: true, onPress: leaveScreen }],
            cancelLabel: translate('common.discard.cancel'),
        });
    });

    return () => {
        isLifted.current = true;
    };
}
