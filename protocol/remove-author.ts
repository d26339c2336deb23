import type { StoredEntry } from "./resolve-mutation";

/** Returns those `entries` that name the deleted account `userId`, without it and at `version`. */
export function removeAuthor(entries: StoredEntry[], userId: string, version: number) {
  const omitUserId = (id: string | undefined) => (id === userId ? undefined : id);

  return entries
    .filter((entry) => getUserIds(entry).includes(userId))
    .map((entry): StoredEntry => ({
      ...entry,
      version,
      createdBy: omitUserId(entry.createdBy),
      updatedBy: omitUserId(entry.updatedBy),
      conflict: entry.conflict && {
        ...entry.conflict,
        editedBy: omitUserId(entry.conflict.editedBy),
        deletedBy: omitUserId(entry.conflict.deletedBy),
      },
      replacements: entry.replacements?.filter(
        (replacement) => replacement.userId !== userId && replacement.replacedBy !== userId,
      ),
    }));
}

function getUserIds({ createdBy, updatedBy, conflict, replacements = [] }: StoredEntry) {
  return [
    createdBy,
    updatedBy,
    conflict?.editedBy,
    conflict?.deletedBy,
    ...replacements.flatMap(({ userId, replacedBy }) => [userId, replacedBy]),
  ];
}
