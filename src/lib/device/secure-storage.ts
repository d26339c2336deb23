import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";
import type { SecureStorage } from "@/src/lib/services/storage";

// The app keeps running during playback with the screen locked, when the default class is unreadable.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keys may contain only letters, digits, ".", "-" and "_". */
export function createSecureStorage(): SecureStorage {
  return {
    getItem: (key) => getItemAsync(key, OPTIONS),
    setItem: (key, value) => setItemAsync(key, value, OPTIONS),
    removeItem: (key) => deleteItemAsync(key, OPTIONS),
  };
}
