import Slider from '@react-native-community/slider';
import ImageIcon from 'lucide-react-native/icons/image';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { ProBadge } from '../../components/atoms/ProBadge';
import { Row } from '../../components/molecules/Row';
import type { Card } from '../../domain/types';
import { useAppStore } from '../../hooks/appContext';
import { useActionMenu } from '../../hooks/useActionMenu';
import { useIsAllowed } from '../../hooks/usePlanAccess';
import { useUpgradeContinuation } from '../../hooks/useUpgradeContinuation';
import { translate } from '../../i18n/translate';
import { useColors } from '../../theme/ThemeScope';
import { sizes, spacing } from '../../theme/tokens';
import type { PhotoOpacity } from './usePhotoOpacity';

interface PhotoRowsProps {
    card: Card;
    /** Null when no photo is on display. */
    opacity: PhotoOpacity | null;
}

export function PhotoRows({ card, opacity }: PhotoRowsProps): ReactElement {
    const colors = useColors();
    const { images, cardActions, showToast } = useAppStore();
    const showMenu = useActionMenu();
    const canUsePhoto = useIsAllowed({ type: 'usePhoto' });
    const [isPicking, setIsPicking] = useState(false);
    const upgradeThenPick = useUpgradeContinuation(pickPhoto);
    const rowProps = { icon: ImageIcon, title: translate('images.photo.title') };

    async function pickPhoto(): Promise<void> {
        setIsPicking(true);
        const result = await images.pickPhoto(card.id);
        setIsPicking(false);
        if (result === 'failed') showToast({ message: translate('images.photo.pickFailed') });
    }

    function showPhotoMenu(): void {
        const removePhoto = (): void => void cardActions.updateStyle(card.id, { photoUri: null });
        showMenu({
            actions: [
                { label: translate('images.photo.replace'), onPress: () => void pickPhoto() },
                { label: translate('images.photo.remove'), isDestructive: true, onPress: removePhoto },
            ],
        });
    }

    const hasPhoto = card.photoUri !== null;
    if (!canUsePhoto) {
        const subtitle = hasPhoto ? translate('images.photo.kept') : undefined;
        return <Row {...rowProps} subtitle={subtitle} accessory={<ProBadge />} onPress={upgradeThenPick} />;
    }
    return (
        <>
            <Row
                {...rowProps}
                subtitle={hasPhoto ? translate('images.photo.change') : undefined}
                accessory={isPicking ? <ActivityIndicator aria-hidden color={colors.accentText} /> : undefined}
                isDisabled={isPicking}
                onPress={hasPhoto ? showPhotoMenu : () => void pickPhoto()}
            />
            {opacity && <OpacitySlider {...opacity} />}
        </>
    );
}

function OpacitySlider({ value, setValue, saveValue }: PhotoOpacity): ReactElement {
    const colors = useColors();
    return (
        <View style={styles.sliderRow}>
            <AppText variant='smallStrong'>{translate('images.photo.blend')}</AppText>
            <Slider
                aria-label={translate('images.photo.opacity')}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={value}
                minimumValue={0}
                maximumValue={100}
                step={1}
                tapToSeek
                value={value}
                onValueChange={setValue}
                onSlidingComplete={saveValue}
                minimumTrackTintColor={colors.accentText}
                maximumTrackTintColor={colors.track}
                thumbTintColor={colors.accentText}
                style={styles.slider}
            />
            <AppText variant='smallStrong' color='textSecondary' style={styles.percentage}>
                {translate('images.photo.percent', { value })}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    sliderRow: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: 14,
        paddingBottom: spacing.xs,
    },
    slider: { flex: 1, height: sizes.touchTarget },
    percentage: { minWidth: 40, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
