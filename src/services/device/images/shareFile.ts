import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFile } from '../../images';

const SHARE_DIRECTORY_NAME = 'shared';

export async function shareFile({ fileName, mimeType, typeIdentifier, content }: SharedFile): Promise<void> {
    // On Android the recipient can read the file after the sheet closes, so it is kept until the next share.
    const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
    directory.create();

    const file = new File(directory, fileName);
    if ('bytes' in content) file.write(content.bytes);
    else await new File(content.uri).copy(file);
    await shareAsync(file.uri, { mimeType, UTI: typeIdentifier });
}
