export type SqlValue = string | number | null;

export type DictionaryService = {
  /** Runs a read-only statement on the bundled dictionary, which the first call opens. */
  queryRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
};
