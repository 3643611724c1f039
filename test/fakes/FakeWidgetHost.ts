import type { WidgetHost } from '../../src/services/widgets';

export class FakeWidgetHost implements WidgetHost {
    snapshotText: string | null = null;
    /** The snapshot that the widgets read at the latest reload. */
    displayedText: string | null = null;
    reloadCount = 0;
    /** While set, every write rejects with this error. */
    writeError: Error | null = null;
    requestWidget: WidgetHost['requestWidget'] = null;

    writeSnapshot = async (text) => {
        if (this.writeError) throw this.writeError;
        this.snapshotText = text;
    };

    reloadWidgets = async () => {
        this.displayedText = this.snapshotText;
        this.reloadCount += 1;
    };
}
