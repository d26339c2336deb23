import { useState } from "react";
import { useAppDispatch } from "@/src/lib/store/hooks";
import type { RequestError } from "@/src/lib/sync/api-client";
import {
  backUpAll,
  restoreAll,
  type TransferProgress,
  type TransferSummary,
} from "@/src/lib/sync/transfer";

export type TransferDirection = "backUp" | "restore";

export type TransferState = { direction: TransferDirection } & (
  | { status: "running"; progress?: TransferProgress }
  | { status: "done"; summary: TransferSummary }
  | { status: "failed"; error: RequestError }
);

export function useTransfer() {
  const dispatch = useAppDispatch();
  const [transfer, setTransfer] = useState<TransferState>();

  async function startTransfer(direction: TransferDirection) {
    const showProgress = (progress?: TransferProgress) =>
      setTransfer({ direction, status: "running", progress });
    showProgress();
    const { data: summary, error } = await dispatch(
      direction === "backUp" ? backUpAll(showProgress) : restoreAll(showProgress),
    );
    setTransfer(
      error ? { direction, status: "failed", error } : { direction, status: "done", summary },
    );
  }

  return { transfer, startTransfer };
}
