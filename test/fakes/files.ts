import type { FileService, PickedFile } from "@/src/lib/services/files";

export function createFakeFiles() {
  const queuedFiles: PickedFile[] = [];
  const sharedFiles: Parameters<FileService["shareFile"]>[0][] = [];

  const files: FileService = {
    pickFile: async () => queuedFiles.shift(),
    async shareFile(file) {
      sharedFiles.push(file);
    },
  };

  return {
    ...files,
    sharedFiles,
    /** Sets the result of the next `pickFile` call. Without one, the user cancels the picker. */
    queuePickedFile(name: string, content: string | Uint8Array) {
      const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
      queuedFiles.push({ name, byteCount: bytes.length, readBytes: async () => bytes });
    },
  };
}
