import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileService } from "@/src/lib/services/files";

export function createFileService(): FileService {
  return {
    async pickFile() {
      // Providers report CSV under many MIME types, so a type filter would hide valid files.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return undefined;
      const file = new File(asset.uri);
      return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
    },
    async shareFile({ name, mimeType, text }) {
      // The receiving app reads the file after the sheet closes, so it stays in the cache.
      const file = new File(Paths.cache, "exports", name);
      file.create({ intermediates: true, overwrite: true });
      await file.write(text);
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
    },
  };
}
