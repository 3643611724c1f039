import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { CardScope } from '../../components/layout/CardScope';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Button } from '../../components/molecules/Button';
import { Notice } from '../../components/molecules/Notice';
import { RowGroup } from '../../components/molecules/Panel';
import { Row } from '../../components/molecules/Row';
import { Section } from '../../components/molecules/Section';
import { validateCardDetails } from '../../domain/card';
import { type CarryOver, getCarriedCells, getNextPeriod } from '../../domain/nextPeriod';
import type { Card, CardDocument, Period } from '../../domain/types';
import { useAppState, useAppStore } from '../../hooks/appContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsAllowed } from '../../hooks/usePlanAccess';
import { formatAutomaticTitle, formatPeriod, formatTimeLeft } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme/tokens';
import { TitleField } from '../cardForm/TitleField';
import { ChoiceRow } from './ChoiceRow';
import { useReplaceConfirmation } from './useReplaceConfirmation';

const CARRY_OVER_OPTIONS: CarryOver[] = ['all', 'unfinished'];

export function NextPeriodScreen({ route }: ScreenProps<'NextPeriod'>): ReactElement {
    return <CardScope cardId={route.params.cardId}>{(document) => <NextPeriodForm document={document} />}</CardScope>;
}

function NextPeriodForm({ document }: { document: CardDocument }): ReactElement {
    const { card } = document;
    const navigation = useAppNavigation();
    const { goals, showToast } = useAppStore();
    const today = useAppState((state) => state.today);
    const locale = useAppState((state) => state.locale);
    const keepsOldCard = useIsAllowed({ type: 'createCard' });
    const [typedTitle, setTypedTitle] = useState<string | null>(null);
    const [carryOver, setCarryOver] = useState<CarryOver>('all');
    const liftDiscardGuard = useDiscardGuard(typedTitle !== null);

    const period = getNextPeriod(card, today);
    const title = typedTitle ?? getRenewedTitle(card, period, locale);
    const titleError = validateCardDetails({ ...card, ...period, title }).title;

    function startCard(): void {
        // A second tap can arrive while the screen is leaving.
        if (!navigation.isFocused()) return;
        const result = goals.startNextPeriod(card.id, { title, period, carryOver });
        if (result.status !== 'applied') return showToast({ message: translate('card.readOnly.title') });
        liftDiscardGuard();
        navigation.reset({
            index: 1,
            routes: [{ name: 'Cards' }, { name: 'Card', params: { cardId: result.cardId } }],
        });
        showToast({ message: translate('goals.next.started') });
    }

    const confirmReplacement = useReplaceConfirmation(card, startCard);

    return (
        <Screen
            isDialog
            header={<ScreenHeader leading='cancel' title={translate('goals.next.title')} />}
            footer={
                <Button
                    label={translate('goals.next.start')}
                    isDisabled={titleError !== undefined}
                    onPress={keepsOldCard ? startCard : confirmReplacement}
                />
            }
        >
            <TitleField value={title} error={titleError} isSuggested onChange={setTypedTitle} />
            <Section title={translate('card.form.period')}>
                <RowGroup>
                    <Row
                        icon={CalendarDays}
                        title={formatPeriod(period, locale)}
                        subtitle={formatTimeLeft(period, today)}
                    />
                </RowGroup>
            </Section>
            <Section title={translate('goals.next.goals')}>
                <RowGroup>
                    <View role='radiogroup' aria-label={translate('goals.next.goals')}>
                        {CARRY_OVER_OPTIONS.map((option) => (
                            <ChoiceRow
                                key={option}
                                role='radio'
                                title={translate(`goals.next.${option}`)}
                                detail={translate('goals.next.goalCount', {
                                    count: getCarriedCells(document, option).length,
                                })}
                                isChecked={option === carryOver}
                                onPress={() => setCarryOver(option)}
                            />
                        ))}
                    </View>
                </RowGroup>
                <AppText variant='caption' color='textSecondary' style={styles.hint}>
                    {translate('goals.next.resetHint')}
                </AppText>
            </Section>
            <Notice
                message={translate(`goals.next.${keepsOldCard ? 'keepsOld' : 'replacesOld'}`, { title: card.title })}
            />
        </Screen>
    );
}

/** An automatic title follows the period; one that the user typed is kept. */
function getRenewedTitle(card: Card, period: Period, locale: string): string {
    return card.title === formatAutomaticTitle(card, locale) ? formatAutomaticTitle(period, locale) : card.title;
}

const styles = StyleSheet.create({
    hint: { marginHorizontal: spacing.xs },
});
