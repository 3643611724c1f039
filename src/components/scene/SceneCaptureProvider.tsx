import { createContext, type ReactElement, type ReactNode, useCallback, useContext, useState } from 'react';

import type { Scene } from '../../scene/types';
import type { CapturedImage, ImageServices, SceneRasterizerProps } from '../../services/images';

/** Resolves to a PNG of `scene`. On a phone it waits while the app is in the background. */
export type CaptureScene = (scene: Scene) => Promise<CapturedImage>;

interface SceneCaptureProviderProps {
    services: Pick<ImageServices, 'SceneRasterizer' | 'backgroundPhotos'>;
    children: ReactNode;
}

const SceneCaptureContext = createContext<CaptureScene | null>(null);

interface CaptureJob {
    id: number;
    props: SceneRasterizerProps;
}

let lastJobId = 0;

/** Mounts the platform's rasterizer for one scene at a time, in the order of the requests. */
export function SceneCaptureProvider({ services, children }: SceneCaptureProviderProps): ReactElement {
    const { SceneRasterizer, backgroundPhotos } = services;
    const [jobs, setJobs] = useState<CaptureJob[]>([]);

    /** Resolves to the image's URI, or to null when the photo cannot be decoded. */
    const rasterize = useCallback((scene: Scene, photoUri: string | null): Promise<string | null> => {
        lastJobId += 1;
        const id = lastJobId;
        const result = new Promise<string | null>((resolve, reject) => {
            const props = { scene, photoUri, onCapture: resolve, onPhotoError: () => resolve(null), onError: reject };
            setJobs((currentJobs) => [...currentJobs, { id, props }]);
        });
        return result.finally(() => setJobs((currentJobs) => currentJobs.filter((job) => job.id !== id)));
    }, []);

    const captureScene = useCallback<CaptureScene>(
        async (scene) => {
            const photoUri = scene.photo && (await backgroundPhotos.getPhotoUri(scene.photo.fileName));
            const uriWithPhoto = photoUri && (await rasterize(scene, photoUri));
            if (uriWithPhoto) return { uri: uriWithPhoto, isPhotoOmitted: false };

            const uri = await rasterize(scene, null);
            if (uri === null) throw new Error('SceneRasterizer called onPhotoError with photoUri=null');
            return { uri, isPhotoOmitted: scene.photo !== null };
        },
        [backgroundPhotos, rasterize],
    );

    const [activeJob] = jobs;
    return (
        <SceneCaptureContext value={captureScene}>
            {children}
            {activeJob && <SceneRasterizer key={activeJob.id} {...activeJob.props} />}
        </SceneCaptureContext>
    );
}

export function useSceneCapture(): CaptureScene {
    const captureScene = useContext(SceneCaptureContext);
    if (!captureScene) throw new Error('useSceneCapture was called outside SceneCaptureProvider');
    return captureScene;
}
