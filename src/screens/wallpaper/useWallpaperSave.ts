import { useRef, useState } from 'react';

import { useSceneCapture } from '../../components/scene/SceneCaptureProvider';
import type { CardDocument } from '../../domain/types';
import { useAppStore, useServices } from '../../hooks/appContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getCardScene } from '../../state/images/getCardScene';

export type SaveStatus = 'idle' | 'saving' | 'permissionDenied' | 'failed';

/** Saves the card as the plan renders it, never a previewed theme, and then explains how to set it. */
export function useWallpaperSave(document: CardDocument): { status: SaveStatus; saveWallpaper(): Promise<void> } {
    const navigation = useAppNavigation();
    const { photoLibrary, system, haptics } = useServices();
    const { state } = useAppStore();
    const captureScene = useSceneCapture();
    const [status, setStatus] = useState<SaveStatus>('idle');
    const isSaving = useRef(false);
    const cardId = document.card.id;

    async function captureAndSave(): Promise<SaveStatus> {
        if (!photoLibrary) throw new Error(`photoLibrary is null on platform=${system.platform}`);
        const scene = getCardScene(state.getState(), document, {
            type: 'wallpaper',
            screen: system.getScreenMetrics(),
        });
        const { uri, isPhotoOmitted } = await captureScene(scene);
        if ((await photoLibrary.saveImage(uri)) === 'permissionDenied') return 'permissionDenied';
        haptics.playSuccess();
        if (navigation.isFocused()) navigation.navigate('WallpaperSaved', { cardId, isPhotoOmitted });
        return 'idle';
    }

    async function saveWallpaper(): Promise<void> {
        if (isSaving.current) return;
        isSaving.current = true;
        setStatus('saving');
        try {
            setStatus(await captureAndSave());
        } catch (error) {
            system.logError(`Saving the wallpaper of cardId=${cardId} failed`, error);
            setStatus('failed');
        }
        isSaving.current = false;
    }

    return { status, saveWallpaper };
}
