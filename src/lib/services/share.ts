export type ShareService = {
  copyText(text: string): Promise<void>;
  /** Opens the system share sheet with `text`. */
  shareText(text: string): Promise<void>;
};
