import type { ReactElement } from 'react';

import { AppText } from '../../components/atoms/AppText';
import { CardScope } from '../../components/layout/CardScope';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { RowGroup } from '../../components/molecules/Panel';
import { PhotoUnavailableNotice } from '../../components/scene/PhotoUnavailableNotice';
import { useCardScene } from '../../components/scene/useCardScene';
import { useScenePhoto } from '../../components/scene/useScenePhoto';
import { ThemePicker } from '../../components/ThemePicker';
import type { CardDocument } from '../../domain/types';
import { translate } from '../../i18n/translate';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { isTabletScreen } from '../../scene/cardLayout';
import { ThemeScope } from '../../theme/ThemeScope';
import { WallpaperUpdateRows } from '../widgets/WallpaperUpdateRows';
import { FramedPreview } from './FramedPreview';
import { PhotoRows } from './PhotoRows';
import { SaveFooter } from './SaveFooter';
import { usePhotoOpacity } from './usePhotoOpacity';
import { useThemeChoice } from './useThemeChoice';

export function WallpaperScreen({ route }: ScreenProps<'Wallpaper'>): ReactElement {
    return <CardScope cardId={route.params.cardId}>{(document) => <WallpaperPage document={document} />}</CardScope>;
}

function WallpaperPage({ document }: { document: CardDocument }): ReactElement {
    const { card } = document;
    const navigation = useAppNavigation();
    const { theme, isPreview, selectTheme } = useThemeChoice(card);
    const opacity = usePhotoOpacity(card);
    const scene = useCardScene(document, 'wallpaper', theme.id);
    const photo = useScenePhoto(scene);
    // A drag changes only the photo layer; the shapes keep their identity and are not drawn again.
    const previewScene = { ...scene, photo: scene.photo && { ...scene.photo, opacity: opacity.value / 100 } };

    return (
        <ThemeScope theme={theme}>
            <Screen
                header={<ScreenHeader title={translate('images.wallpaper.title')} />}
                footer={<SaveFooter document={document} theme={theme} isPreview={isPreview} />}
            >
                {photo.isUnavailable && <PhotoUnavailableNotice />}
                <FramedPreview
                    scene={previewScene}
                    photo={photo}
                    themeName={theme.name}
                    onPress={() => navigation.navigate('WallpaperPreview', { cardId: card.id, themeId: theme.id })}
                />
                {isTabletScreen(scene) && (
                    <AppText variant='caption' color='textSecondary' isCentered>
                        {translate('images.wallpaper.tabletNote')}
                    </AppText>
                )}
                <ThemePicker layout='row' selectedThemeId={theme.id} onSelect={selectTheme} />
                <RowGroup>
                    <PhotoRows card={card} opacity={scene.photo && !photo.isUnavailable ? opacity : null} />
                    <WallpaperUpdateRows cardId={card.id} needsPro={isPreview} />
                </RowGroup>
            </Screen>
        </ThemeScope>
    );
}
