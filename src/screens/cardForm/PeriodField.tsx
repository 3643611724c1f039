import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FieldError } from '../../components/atoms/FieldError';
import { LiveText } from '../../components/atoms/LiveText';
import { CircleButton } from '../../components/molecules/CircleButton';
import { Panel, RowGroup } from '../../components/molecules/Panel';
import { Row } from '../../components/molecules/Row';
import { SegmentedControl } from '../../components/molecules/SegmentedControl';
import { MAX_PERIOD_YEARS, stepPeriod } from '../../domain/period';
import { PERIOD_TYPES } from '../../domain/types';
import { useAppState, useServices } from '../../hooks/appContext';
import { formatPeriod } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import { radii, spacing } from '../../theme/tokens';
import type { CardForm } from './useCardForm';

export function PeriodField({ form }: { form: CardForm }): ReactElement {
    const { details, errors, setPeriod, setPeriodType } = form;
    const { periodType, startDate } = details;
    const locale = useAppState((state) => state.locale);
    return (
        <>
            <SegmentedControl
                label={translate('card.form.period')}
                options={PERIOD_TYPES.map((value) => ({ value, label: translate(`card.period.types.${value}`) }))}
                value={periodType}
                onChange={setPeriodType}
            />
            {errors.period && (
                <FieldError message={translate(`card.errors.${errors.period}`, { limit: MAX_PERIOD_YEARS })} />
            )}
            {periodType === 'custom' ? (
                <CustomDateRows form={form} />
            ) : (
                <Panel style={styles.stepper}>
                    <CircleButton
                        icon={ChevronLeft}
                        variant='plain'
                        label={translate(`card.form.previous.${periodType}`)}
                        onPress={() => setPeriod(stepPeriod(periodType, startDate, -1))}
                    />
                    <LiveText variant='bodyStrong' isCentered style={styles.dates}>
                        {formatPeriod(details, locale)}
                    </LiveText>
                    <CircleButton
                        icon={ChevronRight}
                        variant='plain'
                        label={translate(`card.form.next.${periodType}`)}
                        onPress={() => setPeriod(stepPeriod(periodType, startDate, 1))}
                    />
                </Panel>
            )}
        </>
    );
}

function CustomDateRows({ form: { details, setPeriod } }: { form: CardForm }): ReactElement {
    const { DateInput } = useServices();
    return (
        <RowGroup>
            {(['startDate', 'endDate'] as const).map((field) => {
                const label = translate(`card.form.${field}`);
                const input = (
                    <DateInput
                        label={label}
                        value={details[field]}
                        onChange={(date) => setPeriod({ ...details, [field]: date })}
                    />
                );
                return <Row key={field} title={label} accessory={input} />;
            })}
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: spacing.xs, borderRadius: radii.input },
    dates: { flex: 1 },
});
