import type { SystemService } from '../services/core';

interface OperationStore<Operation> {
    getState(): { operation: Operation | null };
    setState(changes: { operation: Operation | null }): void;
}

/** Resolves to `fallbacks.busy` while another operation runs, and to `fallbacks.failed` when `task` rejects. */
type OperationRunner<Operation> = <Result>(
    operation: Operation,
    task: () => Promise<Result>,
    fallbacks: { busy: Result; failed: Result },
) => Promise<Result>;

/** Runs at most one operation at a time, names it in `state.operation` and logs its failure. */
export function createOperationRunner<Operation extends string>(
    state: OperationStore<Operation>,
    system: SystemService,
): OperationRunner<Operation> {
    return async (operation, task, fallbacks) => {
        if (state.getState().operation !== null) return fallbacks.busy;
        state.setState({ operation });
        try {
            return await task();
        } catch (error) {
            system.logError(`Running operation=${operation} failed`, error);
            return fallbacks.failed;
        } finally {
            state.setState({ operation: null });
        }
    };
}
