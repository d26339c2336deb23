export type TaskCoalescer<Result> = (key: string, task: () => Promise<Result>) => Promise<Result>;

/**
 * Runs one task at a time for each key. Calls made during a run share one further run, so every
 * caller gets the result of a run that started after its call. Tasks must not reject.
 */
export function createTaskCoalescer<Result>(): TaskCoalescer<Result> {
  const runs = new Map<string, { current: Promise<Result>; next?: Promise<Result> }>();

  return function runTask(key, task): Promise<Result> {
    const run = runs.get(key);
    if (run) return (run.next ??= run.current.then(() => runTask(key, task)));

    const current = task().finally(() => runs.delete(key));
    runs.set(key, { current });
    return current;
  };
}
