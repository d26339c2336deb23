import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";

/** Forwards TCP connections to `targetUrl`, so that a test can cut them without stopping it. */
export async function startTcpProxy(targetUrl: string, defaultPort?: number) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let state: "forwarding" | "refusing" | "silent" = "forwarding";

  function forward(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on("data", (data) => state === "forwarding" && destination.write(data));
    source.on("error", () => destination.destroy());
    source.on("close", () => {
      sockets.delete(source);
      destination.end();
    });
  }

  const listener = createServer((client) => {
    if (state === "refusing") return void client.resetAndDestroy();
    const upstream = connect(Number(target.port || defaultPort), target.hostname);
    forward(client, upstream);
    forward(upstream, client);
  }).listen(0, "127.0.0.1");
  await once(listener, "listening");

  function setState(newState: typeof state) {
    state = newState;
    if (state === "refusing") for (const socket of sockets) socket.destroy();
  }

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(listener.address() as AddressInfo).port}`;
  return {
    url: url.href,
    /** `refusing` closes every connection. `silent` keeps them open and drops their data. */
    setState,
    async stop() {
      setState("refusing");
      await once(listener.close(), "close");
    },
  };
}
