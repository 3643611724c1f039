import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardScope } from '../../components/layout/CardScope';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Button } from '../../components/molecules/Button';
import { Notice } from '../../components/molecules/Notice';
import { RowGroup } from '../../components/molecules/Panel';
import { Row } from '../../components/molecules/Row';
import { PhotoUnavailableNotice } from '../../components/scene/PhotoUnavailableNotice';
import { SceneView } from '../../components/scene/SceneView';
import { useCardScene } from '../../components/scene/useCardScene';
import { useScenePhoto } from '../../components/scene/useScenePhoto';
import { getProgress } from '../../domain/progress';
import type { CardDocument } from '../../domain/types';
import { useServices } from '../../hooks/appContext';
import { formatProgressLine } from '../../i18n/formatProgress';
import { translate } from '../../i18n/translate';
import type { ScreenProps } from '../../navigation/types';
import { selectBySize } from '../../responsive/contentLayout';
import { useContentLayout } from '../../responsive/useContentLayout';
import { useColors } from '../../theme/ThemeScope';
import { radii, spacing } from '../../theme/tokens';
import { useCardShare } from './useCardShare';

const MAX_PREVIEW_HEIGHT_RATIOS = { compact: 0.55, regular: 0.55, tablet: 0.68 };

export function ShareScreen({ route }: ScreenProps<'Share'>): ReactElement {
    return <CardScope cardId={route.params.cardId}>{(document) => <SharePage document={document} />}</CardScope>;
}

function SharePage({ document }: { document: CardDocument }): ReactElement {
    const colors = useColors();
    const layout = useContentLayout();
    const scene = useCardScene(document, 'share');
    const { photoUri, isUnavailable, onPhotoError } = useScenePhoto(scene);
    const maxHeight = layout.windowHeight * selectBySize(layout, MAX_PREVIEW_HEIGHT_RATIOS);
    const width = Math.min(layout.contentWidth, (maxHeight * scene.width) / scene.height);
    const progress = formatProgressLine(getProgress(document));
    return (
        <Screen
            header={<ScreenHeader title={translate('images.share.title')} />}
            footer={<ShareFooter document={document} />}
        >
            {isUnavailable && <PhotoUnavailableNotice />}
            <View style={styles.previewArea}>
                <View
                    accessible
                    role='img'
                    aria-label={translate('images.share.preview', { title: document.card.title, progress })}
                    style={[styles.preview, { boxShadow: `0 0 0 1px ${colors.track}, 0 10px 28px #00000030` }]}
                >
                    <SceneView scene={scene} width={width} photoUri={photoUri} onPhotoError={onPhotoError} />
                </View>
            </View>
            <RowGroup>
                <Row
                    icon={ShieldCheck}
                    title={translate('images.share.privacyTitle')}
                    subtitle={translate('images.share.privacyDetail')}
                />
            </RowGroup>
        </Screen>
    );
}

function ShareFooter({ document }: { document: CardDocument }): ReactElement {
    const isDesktop = useServices().system.platform === 'desktop';
    const { status, shareCard } = useCardShare(document);
    return (
        <View style={styles.footer}>
            {status === 'failed' && (
                <Notice
                    tone='error'
                    title={translate('images.share.failed.title')}
                    message={translate('images.share.failed.message')}
                />
            )}
            <Button
                icon={isDesktop ? Download : Share}
                label={translate(isDesktop ? 'images.share.desktopAction' : 'images.share.action')}
                isBusy={status === 'sharing'}
                onPress={() => void shareCard()}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    previewArea: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
    preview: { borderRadius: radii.card, overflow: 'hidden' },
    footer: { gap: spacing.sm },
});
