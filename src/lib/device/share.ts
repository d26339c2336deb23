import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";
import type { ShareService } from "@/src/lib/services/share";

export function createShareService(): ShareService {
  return {
    async copyText(text) {
      await setStringAsync(text);
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
