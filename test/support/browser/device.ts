import { join } from "node:path";
import type { Browser, ConsoleMessage } from "playwright-core";
import type { PreviewOutput } from "@/dev/stand-ins/output-log";
import type { Seed } from "@/test/support/seed-storage";
import { seedBrowserStorage } from "./stored-data";

export type DeviceOptions = {
  route?: string;
  seed?: Seed;
  language?: "en" | "ja";
  colorScheme?: "light" | "dark";
  width?: number;
  height?: number;
  /** The phone's text size setting, such as 2 for 200%. */
  fontScale?: number;
  pixelRatio?: number;
  /** Where the device's clock starts, in milliseconds since the Unix epoch. It keeps running. */
  currentTime?: number;
  isOffline?: boolean;
  /** Console errors and warnings that the scenario provokes on purpose. */
  expectedConsoleMessages?: RegExp[];
};

export type Device = Awaited<ReturnType<typeof openDevice>>;

const LOCALES = { en: "en-US", ja: "ja-JP" };
const ACTION_TIMEOUT = 20_000;
const LAUNCH_TIMEOUT = 60_000;

/** Warnings about react-native-web's own deprecations. The props are correct on phones. */
const BROWSER_ONLY_WARNINGS = [
  /^props\.pointerEvents is deprecated/,
  /^"(shadow|textShadow)\*" style props are deprecated/,
  /^Animated: `useNativeDriver` is not supported/,
  /^BackHandler is not supported on web/,
];

/** Opens the app in a browser context of its own, with separate storage. */
export async function openDevice(browser: Browser, previewUrl: string, options: DeviceOptions) {
  const { route = "/", seed, language = "en", width = 390, height = 844, currentTime } = options;
  const apiUrl = `${previewUrl}/api`;
  const context = await browser.newContext({
    baseURL: previewUrl,
    locale: LOCALES[language],
    timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone,
    colorScheme: options.colorScheme ?? "light",
    viewport: { width, height },
    deviceScaleFactor: options.pixelRatio ?? 1,
    hasTouch: true,
    permissions: ["clipboard-read", "clipboard-write"],
  });
  context.setDefaultTimeout(ACTION_TIMEOUT);
  context.setDefaultNavigationTimeout(LAUNCH_TIMEOUT);
  // Keeps Fast Refresh and Metro's reload messages away from the page.
  await context.routeWebSocket(/\/(hot|message)$/, () => {});
  await context.addInitScript(`window.previewFontScale = ${options.fontScale ?? 1}`);
  const page = await context.newPage();

  const consoleProblems: string[] = [];
  const ignoredMessages = [...BROWSER_ONLY_WARNINGS, ...(options.expectedConsoleMessages ?? [])];
  function recordProblem(text: string) {
    if (!ignoredMessages.some((pattern) => pattern.test(text))) consoleProblems.push(text);
  }
  page.on("pageerror", (error) => recordProblem(error.stack ?? error.message));
  page.on("console", (message: ConsoleMessage) => {
    const { url } = message.location();
    // Chromium logs every refused or failed API request, also those that the app handles.
    if (!["error", "warning"].includes(message.type()) || url.startsWith(`${apiUrl}/`)) return;
    if (url.endsWith("/favicon.ico")) return;
    recordProblem(url.includes(".bundle") ? message.text() : `${message.text()} (${url})`);
  });

  /** Cuts off only the API, since a phone without a network still has its bundled assets. */
  async function setOffline(isOffline: boolean) {
    if (isOffline) await context.route(`${apiUrl}/**`, (request) => request.abort());
    else await context.unroute(`${apiUrl}/**`);
    await page.evaluate((isOnline) => {
      Object.defineProperty(navigator, "onLine", { value: isOnline, configurable: true });
      dispatchEvent(new Event(isOnline ? "online" : "offline"));
    }, !isOffline);
  }

  /** Starts the app at `path`, as a restart or a link does. Stored data stays. */
  async function launchApp(path = "/") {
    await page.goto(path);
    if (options.fontScale) {
      await page.addScriptTag({ path: join(__dirname, "scale-text.js") });
      await page.evaluate(`scaleText(${options.fontScale})`);
    }
    await page
      .locator("#root [dir=auto]")
      .first()
      .waitFor({ state: "attached" })
      .catch(() => {
        throw new Error(`The app showed no text at ${path}.\n${consoleProblems.join("\n")}`);
      });
  }

  /** Closes the device. Rejects when the app logged an unexpected error or warning. */
  async function close() {
    await context.close();
    if (consoleProblems.length > 0) {
      throw new Error(`The app logged:\n${[...new Set(consoleProblems)].join("\n")}`);
    }
  }

  try {
    if (seed) await seedBrowserStorage(page, seed, { apiUrl, language, currentTime });
    if (currentTime !== undefined) await context.clock.setSystemTime(currentTime);
    if (options.isOffline) await setOffline(true);
    await launchApp(route);
  } catch (error) {
    await context.close();
    throw error;
  }

  return {
    page,
    launchApp,
    setOffline,
    close,
    /** The clips, utterances and shared texts since the last launch, oldest first. */
    getOutputs: (): Promise<PreviewOutput[]> => page.evaluate(() => window.previewOutputs ?? []),
  };
}
