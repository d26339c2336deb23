import { createApi, type BaseQueryFn } from "@reduxjs/toolkit/query/react";
import type { RouteName, RouteRequest, RouteResponse } from "@/protocol/routes";
import type { AppDispatch } from "@/src/lib/store/thunk";
import type { RequestError } from "./api-client";
import { callApi } from "./call-api";

type Query = { [Name in RouteName]: { name: Name; request: RouteRequest<Name> } }[RouteName];

const baseQuery: BaseQueryFn<Query, unknown, RequestError> = async (query, api) => {
  const dispatch: AppDispatch = api.dispatch;
  const { data, error } = await dispatch(callApi(query.name, query.request));
  return error ? { error } : { data };
};

/** Server data that the device shows but does not store. */
export const cloudApi = createApi({
  reducerPath: "cloudApi",
  baseQuery,
  tagTypes: ["friends", "wordbooks", "history", "backup"],
  refetchOnMountOrArgChange: true,
  endpoints: (build) => ({
    friends: build.query({
      query: (_: void) => ({ name: "listFriends", request: {} }),
      transformResponse: (response: RouteResponse<"listFriends">) => response.friends,
      providesTags: ["friends"],
    }),
    cloudWordbooks: build.query({
      query: (_: void) => ({ name: "listWordbooks", request: {} }),
      transformResponse: (response: RouteResponse<"listWordbooks">) => response.wordbooks,
      providesTags: ["wordbooks"],
    }),
    entryHistory: build.query({
      query: ({ cloudId, entryId }: { cloudId: string; entryId: string }) => ({
        name: "getEntryHistory",
        request: { params: { id: cloudId, entryId } },
      }),
      transformResponse: (response: RouteResponse<"getEntryHistory">) => response.revisions,
      providesTags: ["history"],
    }),
    deletedEntries: build.query({
      query: (cloudId: string) => ({
        name: "listDeletedEntries",
        request: { params: { id: cloudId } },
      }),
      transformResponse: (response: RouteResponse<"listDeletedEntries">) => response.entries,
      providesTags: ["history"],
    }),
    backup: build.query({
      query: (_: void) => ({ name: "getBackup", request: {} }),
      transformResponse: ({ wordbooks, backedUpAt }: RouteResponse<"getBackup">) => ({
        wordbooks,
        backedUpAt,
      }),
      providesTags: ["backup"],
    }),
  }),
});

export const {
  useFriendsQuery,
  useCloudWordbooksQuery,
  useEntryHistoryQuery,
  useDeletedEntriesQuery,
  useBackupQuery,
} = cloudApi;

/** Refetches the tagged queries that are on screen and drops the others. */
export const invalidateQueries = cloudApi.util.invalidateTags;
