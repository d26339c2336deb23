import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import { networkInterfaces } from "node:os";

/** Returns `preferredPort` when it is free, and otherwise a port that the system picks. */
export async function findAvailablePort(preferredPort = 0): Promise<number> {
  const server = createServer().listen(preferredPort);
  try {
    await once(server, "listening");
  } catch (error) {
    if (preferredPort === 0) throw error;
    return findAvailablePort();
  }
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

/** Returns the address at which a phone on the same network reaches this computer. */
export function getLanAddress() {
  const externalAddress = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === "IPv4" && !entry.internal)?.address;
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? externalAddress ?? "localhost";
}
