import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../hooks/appContext';
import type { Scene } from '../../scene/types';

export interface ScenePhotoState {
    /** Null while it is being resolved, and when the scene has no usable photo. */
    photoUri: string | null;
    /** The scene's photo is missing or cannot be decoded. */
    isUnavailable: boolean;
    onPhotoError(): void;
}

/** Resolves a scene's photo for a `SceneView`. */
export function useScenePhoto({ photo }: Scene): ScenePhotoState {
    const { backgroundPhotos, system } = useServices();
    const fileName = photo?.fileName;
    const [urisByFileName, setUrisByFileName] = useState<Record<string, string | null>>({});

    useEffect(() => {
        if (fileName === undefined) return;
        const setUri = (uri: string | null): void => setUrisByFileName((uris) => ({ ...uris, [fileName]: uri }));
        backgroundPhotos.getPhotoUri(fileName).then(setUri, (error: unknown) => {
            system.logError(`Resolving the photo with fileName=${fileName} failed`, error);
            setUri(null);
        });
    }, [backgroundPhotos, system, fileName]);

    const uri = fileName === undefined ? undefined : urisByFileName[fileName];
    const onPhotoError = useCallback(() => {
        if (fileName !== undefined) setUrisByFileName((uris) => ({ ...uris, [fileName]: null }));
    }, [fileName]);
    return { photoUri: uri ?? null, isUnavailable: uri === null, onPhotoError };
}
