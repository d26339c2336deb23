import type { EntryText } from "@/protocol/entries";
import type { Tables, Wordbook } from "@/test/fake-server/tables";

type TextRecord = {
  authorId?: string;
  /** The app confirmed the save and showed no storage failure. */
  isSaved: boolean;
  /** Its author replaced or deleted it, or the owner deleted its wordbook. */
  isReleased: boolean;
  /** A database restore dropped it. */
  isDropped: boolean;
  /** An owner's device held it when that device learned of the restore. */
  isHeldByOwner: boolean;
  /** A user wrote it again, by Undo or from history. */
  isRewritten: boolean;
};

/** Tracks every text that a user typed, by its unique `meaning`, for the no-loss guarantee. */
export class TextLedger {
  private readonly records = new Map<string, TextRecord>();

  createText(headword: string, authorId: string | undefined): EntryText {
    const meaning = `text-${this.records.size}`;
    this.records.set(meaning, {
      authorId,
      isSaved: false,
      isReleased: false,
      isDropped: false,
      isHeldByOwner: false,
      isRewritten: false,
    });
    return { source: "manual", headword, meaning };
  }

  findRecord(meaning: string): TextRecord | undefined {
    return this.records.get(meaning);
  }

  updateRecords(meanings: Iterable<string>, changes: Partial<TextRecord>) {
    for (const meaning of meanings) Object.assign(this.records.get(meaning) ?? {}, changes);
  }

  /** The texts that the guarantee covers. */
  getRequiredMeanings(): string[] {
    return [...this.records]
      .filter(([, record]) => record.isSaved && !record.isReleased)
      .filter(([, record]) => !record.isDropped || record.isHeldByOwner)
      .map(([meaning]) => meaning);
  }
}

/** The texts that members can see in a server wordbook's entries and histories. */
export function getHistoryMeanings(wordbook: Wordbook): string[] {
  return [...wordbook.mutationLog.values()].flatMap(({ entry, historyEntryId }) =>
    entry && historyEntryId ? entry.meaning : [],
  );
}

export function getServerMeanings(tables: Tables): string[] {
  return [...tables.wordbooks.values()].flatMap(getHistoryMeanings);
}
