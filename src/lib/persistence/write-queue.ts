import { createLock } from "./lock";

type Write = () => Promise<void>;

/** Runs writes one at a time and keeps each failed write until a write of its key succeeds. */
export function createWriteQueue(onFailedKeysChange: (keys: string[]) => void) {
  const runExclusively = createLock();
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
