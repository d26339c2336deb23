import type { ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";
import type { Persistence } from "@/src/lib/persistence/persistence";
import type { Services } from "@/src/lib/services/services";
import type { RootState } from "./root-reducer";

export type ThunkDependencies = {
  services: Services;
  persistence: Persistence;
};

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
