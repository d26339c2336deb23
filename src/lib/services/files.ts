export type PickedFile = {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
};

export type FileService = {
  /** Opens the system file picker. Resolves to `undefined` when the user cancels. */
  pickFile(): Promise<PickedFile | undefined>;
  /** Opens the system share sheet with a UTF-8 file named `name`. */
  shareFile(file: { name: string; mimeType: string; text: string }): Promise<void>;
};
