/** The Swift and Kotlin code uses the same names; docs/widgets.md describes each file. */
export const SNAPSHOT_FILE_NAME = 'widget-snapshot.json';
export const AUTOMATION_DIRECTORY_NAME = 'automation';
export const CARD_INDEX_FILE_NAME = 'cards.json';
export const LAST_RUN_FILE_NAME = 'last-run.json';

const SCENE_FILE_NAME_PATTERN = /^scene-(.+)\.json$/;

export function getSceneFileName(cardId: string): string {
    return `scene-${cardId}.json`;
}

/** Returns the card id in the name of a scene file, or undefined for any other file. */
export function parseSceneFileName(fileName: string): string | undefined {
    return SCENE_FILE_NAME_PATTERN.exec(fileName)?.[1];
}
