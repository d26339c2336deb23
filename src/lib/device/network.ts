import { addNetworkStateListener } from "expo-network";
import type { NetworkService } from "@/src/lib/services/network";

export function createNetworkService(apiUrl: string): NetworkService {
  return {
    apiUrl,
    fetch: (url, init) => fetch(url, init),
    subscribeToConnectivity(listener) {
      const subscription = addNetworkStateListener(({ isConnected = false }) =>
        listener(isConnected),
      );
      return () => subscription.remove();
    },
  };
}
