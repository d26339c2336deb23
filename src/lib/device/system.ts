import Constants from "expo-constants";
import { getLocales } from "expo-localization";
import { AppState } from "react-native";
import uuid from "react-native-uuid";
import type { SystemService } from "@/src/lib/services/system";

export function createSystemService(): SystemService {
  return {
    appVersion: Constants.expoConfig?.version ?? "",
    getCurrentTime: () => Date.now(),
    createUuid: () => uuid.v4(),
    getRandomNumber: Math.random,
    getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener("change", (state) => {
        if (state === "active") listener();
      });
      return () => subscription.remove();
    },
  };
}
