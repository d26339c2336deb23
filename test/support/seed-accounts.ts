import { randomUUID } from "node:crypto";
import { createStore, type AppStore } from "@/src/lib/store/create-store";
import { loadStoredState } from "@/src/lib/store/load-stored-state";
import { selectProfile } from "@/src/lib/store/session-slice";
import type { RequestResult } from "@/src/lib/sync/api-client";
import { signUp } from "@/src/lib/sync/sign-in";
import { createFakeServices, type FakeServices } from "@/test/fakes/services";

export const SEED_PASSWORD = "seed-password";

export function createUniqueEmail(name: string): string {
  return `${name.toLowerCase()}.${randomUUID().slice(0, 8)}@example.test`;
}

export async function expectSuccess(request: Promise<RequestResult<unknown>>) {
  const { error } = await request;
  if (error) throw new Error(`A seed request failed with "${error.code}"`);
}

export async function signUpUser(
  store: AppStore,
  displayName: string,
  email = createUniqueEmail(displayName),
) {
  await expectSuccess(store.dispatch(signUp({ email, password: SEED_PASSWORD, displayName })));
  const profile = selectProfile(store.getState());
  if (!profile) throw new Error(`"${displayName}" has no profile after signing up`);
  return { store, profile };
}

/** Signs a user up on another device that reaches the same server. */
export async function createOtherUser(
  { network, system }: FakeServices,
  displayName: string,
  email?: string,
) {
  const store = createStore(createFakeServices({ network, system }));
  await store.dispatch(loadStoredState());
  return signUpUser(store, displayName, email);
}
