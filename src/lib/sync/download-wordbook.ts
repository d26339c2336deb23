import type { SyncResponse } from "@/protocol/wordbooks";
import { selectProfile } from "@/src/lib/store/session-slice";
import { selectLanguage } from "@/src/lib/store/settings-slice";
import type { AppThunk } from "@/src/lib/store/thunk";
import { selectWordbookByCloudId, selectWordbooks } from "@/src/lib/store/wordbook-selectors";
import { commitWordbook } from "@/src/lib/store/wordbook-transactions";
import { appendNameSuffix } from "@/src/lib/wordbooks/names";
import { createEmptyWordbook, type Wordbook } from "@/src/lib/wordbooks/wordbook";
import { createFailure, type RequestResult } from "./api-client";
import { callApi } from "./call-api";
import { invalidateQueries } from "./cloud-api";
import { getDeviceTime, getServerTime, updateClockOffset } from "./device";
import { mergeResponse } from "./merge-response";
import { dismissAccessNotice } from "./notices";

/** Resolves to the wordbook's id on this device, without a request when it is already here. */
export function downloadWordbook(cloudId: string): AppThunk<Promise<RequestResult<string>>> {
  return async (dispatch, getState, { wordbookLock }) => {
    const findExistingId = () => selectWordbookByCloudId(getState(), cloudId)?.id;
    const existingId = findExistingId();
    if (existingId !== undefined) return { data: existingId };

    const accountId = selectProfile(getState())?.userId;
    const result = await dispatch(
      callApi("getChanges", { params: { id: cloudId }, query: { since: 0 } }),
    );
    if (result.error?.code === "forbidden") dispatch(invalidateQueries(["wordbooks"]));
    if (result.error) return result;
    await dispatch(updateClockOffset(result.data.serverTime));

    return wordbookLock(async () => {
      if (selectProfile(getState())?.userId !== accountId) return createFailure("signed_out");
      return { data: findExistingId() ?? (await dispatch(saveDownload(result.data, accountId))) };
    });
  };
}

function saveDownload(
  response: SyncResponse,
  accountId: string | undefined,
): AppThunk<Promise<string>> {
  return async (dispatch, getState, { services, wordbookRepository }) => {
    // Another account's copy, or a detached one, may already have the id.
    const isIdTaken =
      response.id in getState().wordbooks.byId || wordbookRepository.isDamaged(response.id);
    const id = isIdTaken ? services.system.createUuid() : response.id;
    const createdAt = dispatch(getServerTime());
    const empty = createEmptyWordbook({ id, name: response.name, createdAt, accountId });
    const { wordbook, content } = mergeResponse(empty, response, dispatch(getDeviceTime()));

    await dispatch(commitWordbook({ wordbook: dispatch(resolveNameClash(wordbook)), content }));
    await dispatch(dismissAccessNotice(wordbook));
    return id;
  };
}

/** An owner's wordbook gets " (restored)" on this device when a different one has its name. */
function resolveNameClash(wordbook: Wordbook): AppThunk<Wordbook> {
  return (_dispatch, getState) => {
    const { name, cloud } = wordbook;
    const hasClash = selectWordbooks(getState()).some((other) => other.name === name);
    if (!hasClash || cloud?.role !== "owner") return wordbook;
    const alias = appendNameSuffix(name, "restored", selectLanguage(getState()));
    return { ...wordbook, name: alias, cloud: { ...cloud, aliasedName: name } };
  };
}
