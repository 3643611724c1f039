import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/molecules/Button';
import { Panel } from '../../components/molecules/Panel';
import { getRecap, type Recap } from '../../domain/nextPeriod';
import type { CardDocument } from '../../domain/types';
import { useAppState } from '../../hooks/appContext';
import { useIsAllowed } from '../../hooks/usePlanAccess';
import { formatDate } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useColors } from '../../theme/ThemeScope';
import { spacing } from '../../theme/tokens';

export function EndedRecap({ document }: { document: CardDocument }): ReactElement {
    const cardId = document.card.id;
    const navigation = useAppNavigation();
    const colors = useColors();
    const locale = useAppState((state) => state.locale);
    const isEditable = useIsAllowed({ type: 'editCard', cardId });
    const recap = getRecap(document);
    const { doneCount, totalCount, lineCount, firstBingoDate } = recap;

    return (
        <Panel style={{ borderColor: colors.highlight }}>
            <AppText role='heading' variant='subheading' isCentered>
                {formatRecapTitle(recap)}
            </AppText>
            <View style={styles.statistics}>
                <Statistic
                    label={translate('goals.recap.squares')}
                    value={translate('card.progress.fraction', { done: doneCount, total: totalCount })}
                />
                <Statistic label={translate('goals.recap.lines', { count: lineCount })} value={String(lineCount)} />
                <Statistic
                    label={translate('goals.recap.firstBingo')}
                    value={
                        firstBingoDate
                            ? formatDate(firstBingoDate, 'monthDay', locale)
                            : translate('goals.recap.noBingo')
                    }
                />
            </View>
            {isEditable && (
                <Button
                    icon={RotateCw}
                    label={translate('goals.next.title')}
                    onPress={() => navigation.navigate('NextPeriod', { cardId })}
                />
            )}
        </Panel>
    );
}

function Statistic({ label, value }: { label: string; value: string }): ReactElement {
    return (
        <View accessible role='group' aria-label={`${label}: ${value}`} style={styles.statistic}>
            <AppText variant='subheading' color='highlight' isCentered>
                {value}
            </AppText>
            <AppText variant='caption' color='textSecondary' isCentered>
                {label}
            </AppText>
        </View>
    );
}

function formatRecapTitle({ doneCount, totalCount, lineCount }: Recap): string {
    if (doneCount === totalCount) return translate('goals.recap.titles.blackout');
    return translate(lineCount > 0 ? 'goals.recap.titles.bingo' : 'goals.recap.titles.noBingo');
}

const styles = StyleSheet.create({
    statistics: { flexDirection: 'row', gap: spacing.sm },
    statistic: { flexGrow: 1, flexShrink: 1 },
});
