import { useRef, useState } from 'react';

import { useSceneCapture } from '../../components/scene/SceneCaptureProvider';
import type { CardDocument } from '../../domain/types';
import { useAppStore, useServices } from '../../hooks/appContext';
import { getCardScene } from '../../state/images/getCardScene';
import { getImageFileName } from './getImageFileName';

export type ShareStatus = 'idle' | 'sharing' | 'failed';

/** Renders the card's share image and opens the share sheet with it. */
export function useCardShare(document: CardDocument): { status: ShareStatus; shareCard(): Promise<void> } {
    const { sharing, system } = useServices();
    const { state } = useAppStore();
    const captureScene = useSceneCapture();
    const [status, setStatus] = useState<ShareStatus>('idle');
    const isSharing = useRef(false);

    async function shareCard(): Promise<void> {
        if (isSharing.current) return;
        isSharing.current = true;
        setStatus('sharing');
        try {
            const { uri } = await captureScene(getCardScene(state.getState(), document, { type: 'share' }));
            const fileName = getImageFileName(document.card.title);
            await sharing.shareFile({
                fileName,
                mimeType: 'image/png',
                typeIdentifier: 'public.png',
                content: { uri },
            });
            setStatus('idle');
        } catch (error) {
            system.logError(`Sharing the image of cardId=${document.card.id} failed`, error);
            setStatus('failed');
        }
        isSharing.current = false;
    }

    return { status, shareCard };
}
