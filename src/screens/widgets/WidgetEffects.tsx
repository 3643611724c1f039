import { useEffect } from 'react';

import { useSceneCapture } from '../../components/scene/SceneCaptureProvider';
import { useAppStore } from '../../hooks/appContext';
import { useCardLinks } from './useCardLinks';

/** Always mounted: opens the links that widgets send, and lends the Lock Screen updates a view to capture. */
export function WidgetEffects(): null {
    const { lockScreen } = useAppStore().widgets;
    const captureScene = useSceneCapture();
    useEffect(() => lockScreen?.connectCapture(captureScene), [lockScreen, captureScene]);
    useCardLinks();
    return null;
}
