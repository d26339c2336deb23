import type { ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";
import type { Lock } from "@/src/lib/persistence/lock";
import type { Persistence } from "@/src/lib/persistence/persistence";
import type { WordbookRepository } from "@/src/lib/persistence/wordbook-repository";
import type { Services } from "@/src/lib/services/services";
import type { RequestResult } from "@/src/lib/sync/api-client";
import type { TaskCoalescer } from "@/src/lib/sync/task-coalescer";
import type { RootState } from "./root-reducer";

export type ThunkDependencies = {
  services: Services;
  persistence: Persistence;
  wordbookRepository: WordbookRepository;
  /** Held while any wordbook is read or changed, and never during a request. */
  wordbookLock: Lock;
  /** Held while a grant change is in flight. */
  grantLock: Lock;
  /** Keeps a compaction from removing progress between another task's listing and reading. */
  progressLock: Lock;
  coalesceSync: TaskCoalescer<RequestResult>;
  subscribeToState(listener: () => void): () => void;
};

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
