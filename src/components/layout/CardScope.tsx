import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';

import { isPurged } from '../../domain/tombstone';
import type { CardDocument } from '../../domain/types';
import { useAppStore } from '../../hooks/appContext';
import { useCardDocument } from '../../hooks/useCardDocument';
import { useCardTheme } from '../../hooks/usePlanAccess';
import { translate } from '../../i18n/translate';
import { ThemeScope } from '../../theme/ThemeScope';

interface CardScopeProps {
    cardId: string;
    children(document: CardDocument): ReactNode;
}

/** Gives a route its card's document and theme, and returns to the list when the card is deleted. */
export function CardScope({ cardId, children }: CardScopeProps): ReactElement | null {
    const navigation = useNavigation();
    const { showToast } = useAppStore();
    const document = useCardDocument(cardId);
    const isDeleted = document?.card.deletedAt !== null;
    const mustLeave = useIsFocused() && isDeleted;

    useEffect(() => {
        if (!mustLeave) return;
        showToast({ message: translate('card.deleted') });
        navigation.dispatch(StackActions.popToTop());
    }, [mustLeave, navigation, showToast]);

    if (!document || isPurged(document)) return null;
    return <CardThemeScope document={document}>{children(document)}</CardThemeScope>;
}

function CardThemeScope({ document, children }: { document: CardDocument; children: ReactNode }): ReactElement {
    return <ThemeScope theme={useCardTheme(document.card)}>{children}</ThemeScope>;
}
