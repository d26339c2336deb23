export type SystemService = {
  appVersion: string;
  /** Milliseconds since the Unix epoch on the device's clock, which may be wrong. */
  getCurrentTime(): number;
  createUuid(): string;
  /** A uniformly distributed number in [0, 1). */
  getRandomNumber(): number;
  /** The user's preferred languages as ISO 639 codes, most preferred first. */
  getLanguageCodes(): string[];
  /** Calls `listener` when the app returns to the foreground. Returns the function that unsubscribes. */
  subscribeToForeground(listener: () => void): () => void;
};
