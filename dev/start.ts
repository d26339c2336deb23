import closeWithGrace from "close-with-grace";
import qrCode from "qrcode-terminal";
import { ensureDictionary } from "@/scripts/dictionary/ensure-dictionary";
import { findAvailablePort, getLanAddress } from "./addresses";
import { startDevApi } from "./api/start-api";
import { startMetro } from "./metro";
import { fetchBundle } from "./preview/bundle";
import { startPreviewServer } from "./preview/server";

async function startDevelopment() {
  const servers: { stop(): Promise<void> }[] = [];
  const shutdown = closeWithGrace({ delay: 10_000 }, async ({ err }) => {
    if (err) console.error(err);
    await Promise.all(servers.map((server) => server.stop()));
  });

  const lanAddress = getLanAddress();
  const metroPort = await findAvailablePort(8081);
  const previewPort = await findAvailablePort(Number(process.env.PREVIEW_PORT ?? 8090));
  const apiPort = await findAvailablePort(3000);
  const apiUrl = `http://${lanAddress}:${apiPort}`;
  const phoneUrl = `exp://${lanAddress}:${metroPort}`;

  await ensureDictionary();

  const metro = await startMetro({
    port: metroPort,
    apiUrl,
    stdout: "inherit",
    environment: { REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
  });
  servers.push(metro);
  void metro.exited.then(shutdown.close);

  const preview = await startPreviewServer({
    port: previewPort,
    metroUrl: metro.url,
    apiUrl: `http://127.0.0.1:${apiPort}`,
    mode: "development",
  });
  servers.push(preview);

  // Studying needs no server, so the app also starts without one.
  const api = await startDevApi({
    port: apiPort,
    publicUrl: apiUrl,
    appLinkBase: process.env.APP_LINK_BASE ?? `${preview.url}/`,
  }).catch((error: Error) => error);
  if (!(api instanceof Error)) servers.push(api);

  qrCode.generate(phoneUrl, { small: true });
  console.log(`Phone    ${phoneUrl} (scan the code with Expo Go, on the same network)`);
  console.log(`Browser  ${preview.url}`);
  if (api instanceof Error) {
    console.log(`API      not running, so sign-in and sharing are unavailable\n\n${api.message}`);
  } else {
    console.log(`API      ${apiUrl} (mailed links are printed here)`);
    for (const { role, email, password } of api.logins) {
      console.log(`         ${role.padEnd(7)} ${email.padEnd(19)} ${password}`);
    }
  }
  console.log("\nBundling the preview. The first run takes a minute or two. Ctrl-C stops.\n");

  await fetchBundle(metro.url, "development").then(
    () => console.log(`The preview is ready at ${preview.url}`),
    (error) => console.error(error.message),
  );
}

void startDevelopment();
