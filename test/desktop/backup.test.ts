import path from 'node:path';

import { buildCurrentDocument, launchDesktop } from './support/launchDesktop';

it('restores an exported backup on another installation', async () => {
    const source = await launchDesktop(buildCurrentDocument({ doneIndexes: [0, 4] }));
    const backupPath = path.join(source.app.homeDirectory, 'backup.json');
    await source.user.click('Settings');
    await source.user.click('Export a backup');
    await source.user.choosePath('^Save', backupPath);
    await source.user.waitForText('Backup saved');
    await source.app.kill();

    const { user } = await launchDesktop();
    await user.click('Already use Daubly?');
    await user.click('Restore from a backup');
    await user.choosePath('^Choose a Daubly backup', backupPath);
    await user.waitForText('1 card to restore');
    await user.click('Restore');
    await user.waitForText('2/9 done');
});
