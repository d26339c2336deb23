import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { setTimeout as delay } from "node:timers/promises";

/** Expo's server calls `Promise.withResolvers`, which Node 20 lacks. */
const NODE_ARGUMENTS = ["--require", require.resolve("promise.withresolvers/auto")];

type MetroOptions = {
  port: number;
  /** The API address that phones receive through the app config. */
  apiUrl: string;
  stdout: "inherit" | "ignore";
  environment?: Record<string, string>;
};

/** Runs `expo start` for the development variant and resolves once it accepts requests. */
export async function startMetro({ port, apiUrl, stdout, environment }: MetroOptions) {
  const url = `http://localhost:${port}`;
  const child = spawn(
    process.execPath,
    [...NODE_ARGUMENTS, require.resolve("expo/bin/cli"), "start", "--port", String(port)],
    {
      cwd: join(__dirname, ".."),
      stdio: ["ignore", "pipe", "inherit"],
      env: {
        ...process.env,
        NODE_ENV: "development",
        APP_VARIANT: "development",
        EXPO_PUBLIC_API_URL: apiUrl,
        // Development needs neither an Expo account nor Expo's servers.
        EXPO_OFFLINE: "1",
        EXPO_NO_TYPESCRIPT_SETUP: "1",
        ...environment,
      },
    },
  );
  // A pipe keeps Expo's interactive screen from replacing the output of the other servers.
  if (stdout === "inherit") child.stdout.pipe(process.stdout);
  else child.stdout.resume();
  const exited = once(child, "exit");
  process.once("exit", () => child.kill());

  while (!(await fetch(`${url}/status`).catch(() => undefined))?.ok) {
    if (child.exitCode !== null || child.signalCode !== null) {
      throw new Error(`expo start exited with ${child.exitCode ?? child.signalCode}.`);
    }
    await delay(250);
  }

  return {
    url,
    exited,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
