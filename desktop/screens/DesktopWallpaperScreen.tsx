import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardScope } from '../../src/components/layout/CardScope';
import { Screen } from '../../src/components/layout/Screen';
import { ScreenHeader } from '../../src/components/layout/ScreenHeader';
import { Button } from '../../src/components/molecules/Button';
import { RowGroup } from '../../src/components/molecules/Panel';
import { PhotoUnavailableNotice } from '../../src/components/scene/PhotoUnavailableNotice';
import { SceneView } from '../../src/components/scene/SceneView';
import { useCardScene } from '../../src/components/scene/useCardScene';
import { useScenePhoto } from '../../src/components/scene/useScenePhoto';
import { ThemePicker } from '../../src/components/ThemePicker';
import type { CardDocument } from '../../src/domain/types';
import { translate } from '../../src/i18n/translate';
import type { ScreenProps } from '../../src/navigation/types';
import { useAppNavigation } from '../../src/navigation/useAppNavigation';
import { useContentLayout } from '../../src/responsive/useContentLayout';
import { PhotoRows } from '../../src/screens/wallpaper/PhotoRows';
import { usePhotoOpacity } from '../../src/screens/wallpaper/usePhotoOpacity';
import { useThemeChoice } from '../../src/screens/wallpaper/useThemeChoice';
import { createColors } from '../../src/theme/colors';
import { ThemeScope } from '../../src/theme/ThemeScope';
import { radii, spacing } from '../../src/theme/tokens';
import { BlendRow } from './BlendRow';
import { AutoUpdateRow, SetWallpaperButton, WallpaperProblemNotice } from './WallpaperControls';

/** Leaves room for the controls below the preview. */
const MAX_PREVIEW_HEIGHT = 190;

export function DesktopWallpaperScreen({ route }: ScreenProps<'Wallpaper'>): ReactElement {
    return <CardScope cardId={route.params.cardId}>{(document) => <WallpaperPage document={document} />}</CardScope>;
}

function WallpaperPage({ document }: { document: CardDocument }): ReactElement {
    const { card } = document;
    const navigation = useAppNavigation();
    const { contentWidth } = useContentLayout();
    const { theme, isPreview, selectTheme } = useThemeChoice(card);
    const opacity = usePhotoOpacity(card);
    const scene = useCardScene(document, 'desktop', theme.id);
    const { photoUri, isUnavailable, onPhotoError } = useScenePhoto(scene);
    const upgradeLabel = translate('desktop.wallpaper.getPro', { theme: theme.name });
    const footer = (
        <View style={styles.footer}>
            <WallpaperProblemNotice />
            {isPreview ? (
                <Button label={upgradeLabel} onPress={() => navigation.navigate('Upgrade')} />
            ) : (
                <SetWallpaperButton />
            )}
        </View>
    );

    return (
        <ThemeScope theme={theme}>
            <Screen header={<ScreenHeader title={translate('desktop.wallpaper.title')} />} footer={footer}>
                {isUnavailable && <PhotoUnavailableNotice />}
                <View
                    role='img'
                    aria-label={translate('desktop.wallpaper.preview')}
                    style={[styles.preview, { outlineColor: createColors(theme.palette).border }]}
                >
                    <SceneView
                        scene={{ ...scene, photo: scene.photo && { ...scene.photo, opacity: opacity.value / 100 } }}
                        width={Math.min(contentWidth, (MAX_PREVIEW_HEIGHT * scene.width) / scene.height)}
                        photoUri={photoUri}
                        onPhotoError={onPhotoError}
                    />
                </View>
                <ThemePicker layout='row' selectedThemeId={theme.id} onSelect={selectTheme} />
                <RowGroup>
                    <PhotoRows card={card} opacity={null} />
                    {scene.photo && !isUnavailable && <BlendRow opacity={opacity} />}
                    <AutoUpdateRow />
                </RowGroup>
            </Screen>
        </ThemeScope>
    );
}

const styles = StyleSheet.create({
    preview: {
        alignSelf: 'center',
        borderRadius: radii.input,
        overflow: 'hidden',
        outlineWidth: 1,
        outlineStyle: 'solid',
    },
    footer: { gap: spacing.sm },
});
