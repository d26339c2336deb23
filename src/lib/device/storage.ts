import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "@/src/lib/services/storage";

export function createStorage(): KeyValueStorage {
  return {
    getAllKeys: () => AsyncStorage.getAllKeys(),
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    multiGet: (keys) => AsyncStorage.multiGet(keys),
    async multiSet(pairs) {
      // AsyncStorage rejects an empty batch.
      if (pairs.length > 0) await AsyncStorage.multiSet(pairs);
    },
    multiRemove: (keys) => AsyncStorage.multiRemove(keys),
  };
}
