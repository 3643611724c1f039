import * as v from 'valibot';

import type { Timestamp } from '../../domain/types';
import type { Scene } from '../../scene/types';
import { timestampSchema } from '../../storage/schemas';
import { createVersionedFormat } from '../../storage/versionedFormat';
import type { WidgetSnapshot } from './widgetSnapshot';

/** The Swift and Kotlin decoders refuse any other version. */
const NATIVE_FORMAT_VERSION = 1;

/** The cards that the automation action offers. */
export interface CardIndex {
    widgetCardId: string | null;
    /** The action draws each card's `lapsedScene` from this instant on. */
    lapsesAt: Timestamp | null;
    cards: { id: string; title: string; period: string }[];
}

export interface SceneFile {
    scene: Scene;
    /** The scene without Pro, or null when it equals `scene`. */
    lapsedScene: Scene | null;
}

const lastRunSchema = v.object({ ranAt: timestampSchema, status: v.picklist(['rendered', 'noCard', 'failed']) });

/** The automation action writes this after each run. */
export type LastRun = v.InferOutput<typeof lastRunSchema>;

export const lastRunFormat = createVersionedFormat<LastRun>(NATIVE_FORMAT_VERSION, lastRunSchema);

/** Only native code reads these files, so it holds their validation. */
export function encodeNativeFile(value: WidgetSnapshot | CardIndex | SceneFile): string {
    return JSON.stringify({ version: NATIVE_FORMAT_VERSION, ...value });
}
