import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactElement } from 'react';

import { RowGroup } from '../../components/molecules/Panel';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { suggestTarget } from '../../domain/counter';
import { toCalendarDate } from '../../domain/period';
import type { Square } from '../../domain/types';
import { useAppState } from '../../hooks/appContext';
import { formatDate } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import type { SquareForm } from './useSquareForm';

/** The Done, Private and Counter switches. */
export function SquareOptions({ form, square }: { form: SquareForm; square: Square }): ReactElement {
    const { fields, errors, updateFields } = form;
    const locale = useAppState((state) => state.locale);
    const hasGoal = errors.text !== 'goalRequired';

    function formatDoneDetail(): string | undefined {
        if (!hasGoal) return translate('card.editor.doneNeedsGoal');
        if (!fields.done || square.doneAt === null) return undefined;
        return translate('card.editor.doneOn', { date: formatDate(toCalendarDate(square.doneAt), 'monthDay', locale) });
    }

    function toggleCounter(hasCounter: boolean): void {
        updateFields({
            target: hasCounter ? String(square.target ?? suggestTarget(fields.text)) : null,
            count: String(square.count),
        });
    }

    return (
        <RowGroup>
            <SwitchRow
                icon={Check}
                title={translate('common.done')}
                subtitle={formatDoneDetail()}
                value={hasGoal && fields.done}
                isDisabled={!hasGoal}
                onChange={(done) => updateFields({ done })}
            />
            <SwitchRow
                icon={EyeOff}
                title={translate('card.editor.private')}
                subtitle={translate('card.editor.privateDetail')}
                value={fields.isPrivate}
                onChange={(isPrivate) => updateFields({ isPrivate })}
            />
            <SwitchRow
                icon={Hash}
                title={translate('card.editor.counter')}
                subtitle={translate('card.editor.counterDetail')}
                value={fields.target !== null}
                onChange={toggleCounter}
            />
        </RowGroup>
    );
}
