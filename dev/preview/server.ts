import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { Socket } from "node:net";
import { join } from "node:path";
import { createProxyServer } from "http-proxy-3";
import { getBundlePath, type BundleMode } from "./bundle";

const ASSETS_DIRECTORY = join(__dirname, "../../assets");
const ASSETS_PREFIX = "/assets-static/";
const API_PREFIX = "/api/";

type PreviewServerOptions = {
  port: number;
  metroUrl: string;
  apiUrl: string;
  mode: BundleMode;
  /** Served instead of Metro's current bundle, so that source edits do not affect a test run. */
  bundle?: Buffer;
};

/** Serves the preview page and assets/, and proxies /api to the API and the rest to Metro. */
export async function startPreviewServer(options: PreviewServerOptions) {
  const { port, metroUrl, apiUrl, mode, bundle } = options;
  const bundlePath = getBundlePath(mode);
  const proxy = createProxyServer();
  const sockets = new Set<Socket>();

  async function handleRequest(request: IncomingMessage, response: ServerResponse) {
    // Parsing resolves ".." segments, which confines asset paths to ASSETS_DIRECTORY.
    const { pathname, search } = new URL(request.url ?? "/", "http://localhost");
    const proxyRequest = (target: string) =>
      proxy.web(request, response, { target }, () => response.destroy());

    if (pathname.startsWith(API_PREFIX)) {
      request.url = `/${pathname.slice(API_PREFIX.length)}${search}`;
      proxyRequest(apiUrl);
    } else if (pathname.startsWith(ASSETS_PREFIX)) {
      response.end(await readFile(join(ASSETS_DIRECTORY, pathname.slice(ASSETS_PREFIX.length))));
    } else if (pathname === "/favicon.ico") {
      // Metro would treat it as a phone's manifest request and log a warning.
      response.writeHead(204).end();
    } else if (bundle && request.url === bundlePath) {
      response.setHeader("content-type", "text/javascript; charset=utf-8").end(bundle);
    } else if (pathname === "/" || request.headers.accept?.includes("text/html")) {
      const page = await readFile(join(__dirname, "index.html"), "utf8");
      response
        .setHeader("content-type", "text/html")
        .end(page.replace("%BUNDLE_PATH%", bundlePath));
    } else {
      proxyRequest(metroUrl);
    }
  }

  const server = createServer((request, response) =>
    handleRequest(request, response).catch((error) =>
      response.writeHead(error.code === "ENOENT" ? 404 : 500).end(),
    ),
  );
  server.on("upgrade", (request, socket: Socket, head) =>
    proxy.ws(request, socket, head, { target: metroUrl }, () => socket.destroy()),
  );
  server.on("connection", (socket) =>
    sockets.add(socket.on("close", () => sockets.delete(socket))),
  );
  await once(server.listen(port), "listening");

  return {
    url: `http://localhost:${port}`,
    async stop() {
      sockets.forEach((socket) => socket.destroy());
      await once(server.close(), "close");
    },
  };
}
