import { createStore, type StoreApi } from 'zustand/vanilla';

import { getChangedDocuments } from '../../domain/restorePlan';
import { type BackupDecodeFailure, decodeBackup, MAX_BACKUP_BYTES } from '../../storage/backupFormat';
import type { ControllerContext } from '../controllerContext';
import { createOperationRunner } from '../operationRunner';
import { exportBackupFile, type ExportResult } from './exportBackup';
import { commitRestore, previewRestore, replayJournals, type RestorePreview } from './restoreBackup';

export type FileProblem = BackupDecodeFailure | 'tooLarge' | 'unreadable';

export type ChosenFile = { status: 'ok'; preview: RestorePreview } | { status: FileProblem };

type BackupRestoreResult = { status: 'restored'; cardCount: number } | { status: 'failed' };

export interface BackupState {
    /** At most one operation runs at a time. */
    operation: 'export' | 'read' | 'restore' | null;
    chosenFile: ChosenFile | null;
}

export interface BackupController {
    state: StoreApi<BackupState>;
    exportBackup(): Promise<ExportResult>;
    /** Opens the file picker and sets `chosenFile`. Resolves to false, and keeps `chosenFile`, when cancelled. */
    chooseFile(): Promise<boolean>;
    /** Restores `chosenFile`. `failed` means that nothing changed. */
    restoreChosenFile(): Promise<BackupRestoreResult>;
    /** Releases the memory of `chosenFile`. */
    discardChosenFile(): void;
}

export function createBackupController(context: ControllerContext): BackupController {
    const { backupFiles, system } = context.services;
    const state = createStore<BackupState>(() => ({ operation: null, chosenFile: null }));
    const runOperation = createOperationRunner(state, system);

    async function readPickedFile(): Promise<ChosenFile | null> {
        const file = await backupFiles.pickFile();
        if (file === null) return null;
        if (file.byteCount > MAX_BACKUP_BYTES) return { status: 'tooLarge' };
        const result = decodeBackup(await file.readText());
        return result.status === 'ok'
            ? { status: 'ok', preview: await previewRestore(context, result.backup) }
            : result;
    }

    async function restoreChosenFile(): Promise<BackupRestoreResult> {
        const { chosenFile } = state.getState();
        if (chosenFile?.status !== 'ok') return { status: 'failed' };
        // Sync can change the cards while the preview is open.
        const preview = await previewRestore(context, chosenFile.preview.backup);
        await commitRestore(context, preview);
        return { status: 'restored', cardCount: getChangedDocuments(preview.steps).length };
    }

    // At construction, so that no screen or background task sees half of an interrupted restore.
    replayJournals(context);

    return {
        state,
        exportBackup: () =>
            runOperation('export', () => exportBackupFile(context), { busy: 'cancelled', failed: 'failed' }),
        async chooseFile() {
            const chosenFile = await runOperation('read', readPickedFile, {
                busy: null,
                failed: { status: 'unreadable' },
            });
            if (chosenFile) state.setState({ chosenFile });
            return chosenFile !== null;
        },
        restoreChosenFile: () =>
            runOperation('restore', restoreChosenFile, { busy: { status: 'failed' }, failed: { status: 'failed' } }),
        discardChosenFile: () => state.setState({ chosenFile: null }),
    };
}
