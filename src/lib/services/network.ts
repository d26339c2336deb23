export type NetworkService = {
  /** Base URL of the API, without a trailing slash. */
  apiUrl: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
  /** Calls `listener` when connectivity changes. Returns the function that unsubscribes. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void;
};
