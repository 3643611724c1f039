import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useState } from 'react';

import { CardScope } from '../../components/layout/CardScope';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Button } from '../../components/molecules/Button';
import { RowGroup } from '../../components/molecules/Panel';
import { Section } from '../../components/molecules/Section';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { normalizeCardDetails } from '../../domain/card';
import { getHiddenGoals, MAX_GRID_SIZE } from '../../domain/grid';
import type { CardDocument } from '../../domain/types';
import { useAppStore } from '../../hooks/appContext';
import { useActionMenu } from '../../hooks/useActionMenu';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { translate } from '../../i18n/translate';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { GridSizeField } from './GridSizeField';
import { PeriodField } from './PeriodField';
import { TitleField } from './TitleField';
import { useCardForm } from './useCardForm';

/** The confirmation names this many of the goals that it would remove. */
const MAX_LISTED_GOAL_COUNT = 3;

export function CardFormScreen({ route }: ScreenProps<'CardForm'>): ReactElement {
    if (!route.params) return <CardFormPage />;
    return <CardScope cardId={route.params.cardId}>{(document) => <CardFormPage document={document} />}</CardScope>;
}

function CardFormPage({ document }: { document?: CardDocument }): ReactElement {
    const navigation = useAppNavigation();
    const showMenu = useActionMenu();
    const { cardActions } = useAppStore();
    const form = useCardForm(document?.card);
    const { details, errors, updateFields } = form;
    const liftGuard = useDiscardGuard(form.hasEdits);
    const [submitCount, setSubmitCount] = useState(0);

    function createCard(): void {
        const result = cardActions.createCard(details);
        if (result.status !== 'applied') return navigation.navigate('Upgrade');
        liftGuard();
        navigation.replace('Card', { cardId: result.cardId });
    }

    function updateCard(cardId: string): void {
        if (cardActions.updateDetails(cardId, details) === 'needsPro') return navigation.navigate('Upgrade');
        liftGuard();
        navigation.goBack();
    }

    function submitForm(): void {
        setSubmitCount(submitCount + 1);
        // A second tap can arrive while the screen is leaving.
        if (!navigation.isFocused() || errors.title || errors.period) return;
        if (!document) return createCard();
        const goals = getHiddenGoals(document, normalizeCardDetails(details)).map((square) => `“${square.text}”`);
        if (goals.length === 0) return updateCard(document.card.id);
        const listedGoals = goals.slice(0, MAX_LISTED_GOAL_COUNT).join(', ');
        const messageKey = goals.length > MAX_LISTED_GOAL_COUNT ? 'messageWithMore' : 'message';
        showMenu({
            title: translate('card.form.drop.title', { count: goals.length }),
            message: translate(`card.form.drop.${messageKey}`, {
                goals: listedGoals,
                more: goals.length - MAX_LISTED_GOAL_COUNT,
            }),
            actions: [
                {
                    label: translate('card.form.drop.confirm'),
                    isDestructive: true,
                    onPress: () => updateCard(document.card.id),
                },
            ],
        });
    }

    return (
        <Screen
            isDialog
            header={
                <ScreenHeader leading='cancel' title={translate(document ? 'card.menu.edit' : 'card.form.newTitle')} />
            }
            submitCount={submitCount}
            footer={<Button label={translate('common.save')} onPress={submitForm} />}
        >
            <TitleField
                value={details.title}
                error={errors.title}
                isSuggested={!document}
                onChange={(title) => updateFields({ title })}
            />
            <Section title={translate('card.form.size')}>
                <GridSizeField value={details.size} onChange={(size) => updateFields({ size })} />
                {details.size === MAX_GRID_SIZE && (
                    <RowGroup>
                        <SwitchRow
                            icon={Star}
                            title={translate('card.form.freeCentre')}
                            subtitle={translate('card.form.freeCentreDetail')}
                            value={details.freeCentre}
                            onChange={(freeCentre) => updateFields({ freeCentre })}
                        />
                    </RowGroup>
                )}
            </Section>
            <Section title={translate('card.form.period')}>
                <PeriodField form={form} />
            </Section>
        </Screen>
    );
}
