import { Mutex } from "es-toolkit";

type Write = () => Promise<void>;

export type WriteQueue = ReturnType<typeof createWriteQueue>;

/** Runs writes one at a time and keeps each failed write until a write of its key succeeds. */
export function createWriteQueue(onFailedKeysChange: (keys: string[]) => void) {
  const mutex = new Mutex();
  const failedWrites = new Map<string, Write>();

  async function attemptWrite(key: string, write: Write): Promise<boolean> {
    try {
      await write();
    } catch {
      failedWrites.set(key, write);
      onFailedKeysChange([...failedWrites.keys()]);
      return false;
    }
    if (failedWrites.delete(key)) onFailedKeysChange([...failedWrites.keys()]);
    return true;
  }

  async function runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  }

  return {
    /** Runs `task` after every earlier write and before every later one. */
    runExclusively,

    /** Resolves to whether `write` succeeded; never rejects. It supersedes a failed write of `key`. */
    enqueueWrite: (key: string, write: Write) => runExclusively(() => attemptWrite(key, write)),

    /** Resolves to whether every failed write has now succeeded. */
    retryFailedWrites: () =>
      runExclusively(async () => {
        for (const [key, write] of [...failedWrites]) await attemptWrite(key, write);
        return failedWrites.size === 0;
      }),
  };
}
