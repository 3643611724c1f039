import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { CardScope } from '../../components/layout/CardScope';
import { Sheet } from '../../components/layout/Sheet';
import { Button } from '../../components/molecules/Button';
import { RowGroup } from '../../components/molecules/Panel';
import { Row } from '../../components/molecules/Row';
import { PhotoUnavailableNotice } from '../../components/scene/PhotoUnavailableNotice';
import { useServices } from '../../hooks/appContext';
import { translate } from '../../i18n/translate';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useGoBack } from '../../navigation/useGoBack';
import { spacing } from '../../theme/tokens';
import { StepNumber } from '../widgets/StepNumber';

const STEP_KEYS = ['open', 'use', 'confirm'] as const;

/** Explains how to set the saved image as the Lock Screen. */
export function WallpaperSavedSheet({ route }: ScreenProps<'WallpaperSaved'>): ReactElement {
    const { cardId, isPhotoOmitted } = route.params;
    const navigation = useAppNavigation();
    const goBack = useGoBack();
    const platform = useServices().system.platform === 'android' ? 'android' : 'ios';
    return (
        <CardScope cardId={cardId}>
            {() => (
                <Sheet
                    title={translate('images.saved.title')}
                    subtitle={translate('images.saved.subtitle')}
                    footer={<Button label={translate('common.done')} onPress={goBack} />}
                >
                    {isPhotoOmitted && <PhotoUnavailableNotice />}
                    <View role='list' style={styles.steps}>
                        {STEP_KEYS.map((key, index) => (
                            <Step
                                key={key}
                                number={index + 1}
                                title={translate(`images.saved.${platform}.${key}.title`)}
                                detail={translate(`images.saved.${platform}.${key}.detail`)}
                            />
                        ))}
                    </View>
                    <RowGroup>
                        <Row
                            icon={RefreshCw}
                            title={translate('widgets.guide.row')}
                            subtitle={translate('images.saved.automaticUpdatesDetail')}
                            onPress={() => navigation.replace('AutomaticUpdates', { cardId })}
                        />
                    </RowGroup>
                </Sheet>
            )}
        </CardScope>
    );
}

function Step({ number, title, detail }: { number: number; title: string; detail: string }): ReactElement {
    return (
        <View accessible role='listitem' style={styles.step}>
            <StepNumber number={number} />
            <View style={styles.stepText}>
                <AppText variant='bodyStrong'>{title}</AppText>
                <AppText variant='small' color='textSecondary'>
                    {detail}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    steps: { gap: spacing.lg, paddingVertical: spacing.sm },
    step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    stepText: { flex: 1 },
});
