import ImageIcon from 'lucide-react-native/icons/image';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { ProBadge } from '../../components/atoms/ProBadge';
import { Row } from '../../components/molecules/Row';
import type { Card } from '../../domain/types';
import { useAppStore } from '../../hooks/appContext';
import { useActionMenu } from '../../hooks/useActionMenu';
import { useIsAllowed } from '../../hooks/usePlanAccess';
import { useUpgradeContinuation } from '../../hooks/useUpgradeContinuation';
import { translate } from '../../i18n/translate';
import { useColors } from '../../theme/ThemeScope';
import { OpacitySlider } from './OpacitySlider';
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
