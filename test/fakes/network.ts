import type { NetworkService } from "@/src/lib/services/network";

type FakeNetworkOptions = Partial<Pick<NetworkService, "apiUrl" | "fetch">>;

/** Passes requests to `fetch`, usually the fake server's. Without one, no server is reachable. */
export function createFakeNetwork({ apiUrl = "https://api.test", fetch }: FakeNetworkOptions = {}) {
  const listeners = new Set<(isConnected: boolean) => void>();
  const requests: { url: string; init: RequestInit }[] = [];
  let isConnected = true;

  const network: NetworkService = {
    apiUrl,
    async fetch(url, init) {
      requests.push({ url, init });
      if (!isConnected || !fetch) throw new TypeError("Network request failed");
      return fetch(url, init);
    },
    subscribeToConnectivity(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  return {
    ...network,
    requests,
    setConnected(value: boolean) {
      isConnected = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}
