import { setStringAsync } from "expo-clipboard";
import type { ShareService } from "@/src/lib/services/share";
import { logOutput } from "./output-log";

/** Desktop browsers have no share sheet, so shared text goes to the clipboard too. */
export function createPreviewShare(): ShareService {
  async function copyOutput(type: "copy" | "share", text: string) {
    logOutput({ type, text });
    await setStringAsync(text);
  }
  return {
    copyText: (text) => copyOutput("copy", text),
    shareText: (text) => copyOutput("share", text),
  };
}
