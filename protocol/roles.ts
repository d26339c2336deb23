import { z } from "zod";

import { ProtocolError } from "./errors";

export const roleSchema = z.enum(["owner", "edit", "read"]);
export type Role = z.infer<typeof roleSchema>;

export const grantRoleSchema = z.enum(["none", "read", "edit"]);
export type GrantRole = z.infer<typeof grantRoleSchema>;

const ALLOWED_ROLES = {
  /** Download, study, test, listen, see members and history. */
  read: ["owner", "edit", "read"],
  /** Add, edit, delete and reorder entries, and resolve a conflict. */
  edit_entries: ["owner", "edit"],
  rename: ["owner"],
  set_grants: ["owner"],
  delete_wordbook: ["owner"],
  leave: ["edit", "read"],
} satisfies Record<string, Role[]>;
export type WordbookAction = keyof typeof ALLOWED_ROLES;

export function isActionAllowed(role: Role | "none", action: WordbookAction): boolean {
  return ALLOWED_ROLES[action].some((allowedRole) => allowedRole === role);
}

/** Throws `forbidden` unless `role` allows every one of `actions`. */
export function assertActionsAllowed(
  role: Role | "none",
  actions: WordbookAction[],
): asserts role is Role {
  if (role === "none" || !actions.every((action) => isActionAllowed(role, action))) {
    throw new ProtocolError("forbidden");
  }
}
