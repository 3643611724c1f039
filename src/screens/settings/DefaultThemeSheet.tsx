import type { ReactElement } from 'react';

import { Sheet } from '../../components/layout/Sheet';
import { Button } from '../../components/molecules/Button';
import { ThemePicker } from '../../components/ThemePicker';
import { useAppState, useAppStore } from '../../hooks/appContext';
import { translate } from '../../i18n/translate';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useGoBack } from '../../navigation/useGoBack';
import { selectDefaultTheme } from '../../state/appState';

export function DefaultThemeSheet(): ReactElement {
    const navigation = useAppNavigation();
    const goBack = useGoBack();
    const { cardActions } = useAppStore();
    const theme = useAppState(selectDefaultTheme);

    function selectTheme(themeId: string): void {
        if (cardActions.setDefaultTheme(themeId) === 'needsPro')
            navigation.replace('Upgrade', { intent: { type: 'setDefaultTheme', themeId } });
    }

    return (
        <Sheet
            title={translate('card.settings.defaultTheme')}
            subtitle={translate('card.settings.defaultThemeDetail')}
            footer={<Button label={translate('common.done')} onPress={goBack} />}
        >
            <ThemePicker layout='grid' selectedThemeId={theme.id} onSelect={selectTheme} />
        </Sheet>
    );
}
