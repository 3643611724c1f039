import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppState, useAppStore } from '../../hooks/appContext';
import { translate } from '../../i18n/translate';
import { spacing } from '../../theme/tokens';
import { Notice } from '../molecules/Notice';
import { PinnedBar } from './PinnedBar';

export function SaveFailureNotice(): ReactElement | null {
    const store = useAppStore();
    const hasSaveFailure = useAppState((state) => state.hasSaveFailure);
    if (!hasSaveFailure) return null;
    return (
        <PinnedBar style={styles.container}>
            <Notice
                tone='error'
                title={translate('common.saveFailure.title')}
                message={translate('common.saveFailure.message')}
                action={{ label: translate('common.tryAgain'), onPress: () => void store.retrySave() }}
            />
        </PinnedBar>
    );
}

const styles = StyleSheet.create({
    container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
