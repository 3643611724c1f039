import { useState } from 'react';

import { type CardErrors, normalizeCardDetails, validateCardDetails } from '../../domain/card';
import { addCalendarDays, getPeriodContaining } from '../../domain/period';
import { hasChanges } from '../../domain/record';
import type { Card, CardDetails, Period, PeriodType } from '../../domain/types';
import { useAppState } from '../../hooks/appContext';
import { formatAutomaticTitle } from '../../i18n/formatDate';

const DEFAULT_CUSTOM_DAY_COUNT = 30;

export interface CardForm {
    details: CardDetails;
    errors: CardErrors;
    hasEdits: boolean;
    updateFields(changes: Partial<CardDetails>): void;
    setPeriod(period: Period): void;
    setPeriodType(periodType: PeriodType): void;
}

/** Holds only the edited fields, so that the others follow a change that a sync brings meanwhile. */
export function useCardForm(card: Card | undefined): CardForm {
    const today = useAppState((state) => state.today);
    const locale = useAppState((state) => state.locale);
    const [edits, setEdits] = useState<Partial<CardDetails>>({});

    const currentMonth = getPeriodContaining('month', today);
    const initialDetails: CardDetails = card
        ? normalizeCardDetails(card)
        : { ...currentMonth, title: formatAutomaticTitle(currentMonth, locale), size: 3, freeCentre: false };
    const details = { ...initialDetails, ...edits };

    function updateFields(changes: Partial<CardDetails>): void {
        setEdits((previous) => ({ ...previous, ...changes }));
    }

    function setPeriod({ periodType, startDate, endDate }: Period): void {
        const period = { periodType, startDate, endDate };
        const isTitleAutomatic = details.title === formatAutomaticTitle(details, locale);
        updateFields(isTitleAutomatic ? { ...period, title: formatAutomaticTitle(period, locale) } : period);
    }

    function getDefaultPeriod(periodType: PeriodType): Period {
        if (periodType === initialDetails.periodType) return initialDetails;
        if (periodType !== 'custom') return getPeriodContaining(periodType, today);
        if (card) return { ...details, periodType };
        return { periodType, startDate: today, endDate: addCalendarDays(today, DEFAULT_CUSTOM_DAY_COUNT - 1) };
    }

    return {
        details,
        errors: validateCardDetails(details),
        hasEdits: hasChanges(initialDetails, edits),
        updateFields,
        setPeriod,
        setPeriodType(periodType) {
            if (periodType !== details.periodType) setPeriod(getDefaultPeriod(periodType));
        },
    };
}
