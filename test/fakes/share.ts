import type { ShareService } from "@/src/lib/services/share";

export function createFakeShare() {
  const copiedTexts: string[] = [];
  const sharedTexts: string[] = [];
  const share: ShareService = {
    async copyText(text) {
      copiedTexts.push(text);
    },
    async shareText(text) {
      sharedTexts.push(text);
    },
  };
  return { ...share, copiedTexts, sharedTexts };
}
