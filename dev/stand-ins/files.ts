import type { FileService } from "@/src/lib/services/files";

/** Picks through a file input and shares by downloading. */
export function createPreviewFiles(): FileService {
  return {
    async pickFile() {
      const input = Object.assign(document.createElement("input"), { type: "file" });
      await new Promise((resolve) => {
        input.onchange = resolve;
        input.oncancel = resolve;
        input.click();
      });
      const file = input.files?.[0];
      return (
        file && {
          name: file.name,
          byteCount: file.size,
          readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        }
      );
    },
    async shareFile({ name, mimeType, text }) {
      const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      Object.assign(document.createElement("a"), { href, download: name }).click();
    },
  };
}
