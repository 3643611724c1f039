/** Starts `task` once every earlier task has settled, and settles as `task` does. */
export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createSerialQueue(): EnqueueTask {
    let previousTask: Promise<unknown> = Promise.resolve();
    return (task) => {
        const result = previousTask.then(task, task);
        previousTask = result;
        return result;
    };
}
