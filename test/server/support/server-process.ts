import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

export type Settings = Record<string, string | undefined>;

/** Starts the server in a process of its own. `bundlePath` runs a bundle instead of the source. */
export async function startServerProcess(settings: Settings, bundlePath?: string) {
  const nodeArguments = bundlePath ? [bundlePath] : ["--import", "tsx", "server/main.ts"];
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, HOST: "127.0.0.1", PORT: "0", LOG_LEVEL: "info", ...settings },
    stdio: ["ignore", "pipe", "pipe"],
  });
  const exited = once(child, "close").then(([exitCode]) => exitCode as number | null);
  const logLines: string[] = [];

  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on("line", (line) => {
        logLines.push(line);
        const address = /Server listening at (http:[^"]+)/.exec(line)?.[1];
        if (address) resolve(address);
      });
    }
    void exited.then((exitCode) => {
      reject(new Error(`The server exited with code ${exitCode}:\n${logLines.join("\n")}`));
    });
  });

  /** Resolves with the exit code. */
  function stop() {
    child.kill("SIGTERM");
    return exited;
  }
  return { url, processId: child.pid, logLines, stop };
}
