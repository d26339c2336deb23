import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { memoize } from "es-toolkit";
import createAppConfig from "@/app.config";

const RELEASE_API_URL = "https://api.example.com";

/** Returns the config after all plugins have run, with the native files that they generate. */
const resolveReleaseConfig = memoize(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    {
      env: {
        ...process.env,
        APP_VARIANT: "",
        EXPO_PUBLIC_API_URL: RELEASE_API_URL,
        EXPO_OFFLINE: "1",
      },
      encoding: "utf8",
    },
  );
  const { ios, android } = JSON.parse(output)._internal.modResults;
  return {
    infoPlist: ios.infoPlist,
    manifest: android.manifest.manifest,
    gradleProperties: android.gradleProperties,
  };
});

function createConfig(environment) {
  jest.replaceProperty(process, "env", environment);
  return createAppConfig();
}

afterEach(() => jest.restoreAllMocks());

describe("release build", () => {
  test("plays audio in the background on iOS", () => {
    expect(resolveReleaseConfig().infoPlist.UIBackgroundModes).toEqual(["audio"]);
  });

  test("declares a media playback service on Android", () => {
    const services = resolveReleaseConfig().manifest.application[0].service;

    expect(services.map(({ $ }) => $["android:foregroundServiceType"])).toEqual(["mediaPlayback"]);
  });

  test("asks for no iOS permission", () => {
    const keys = Object.keys(resolveReleaseConfig().infoPlist);

    expect(keys.filter((key) => key.endsWith("UsageDescription"))).toEqual([]);
  });

  test("declares only the Android permissions that the app uses", () => {
    const permissions = resolveReleaseConfig()
      .manifest["uses-permission"].filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"]);

    expect(permissions.sort()).toEqual([
      "android.permission.FOREGROUND_SERVICE",
      "android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK",
      "android.permission.INTERNET",
      "android.permission.MODIFY_AUDIO_SETTINGS",
      "android.permission.VIBRATE",
    ]);
  });

  test("raises Android's AsyncStorage limit", () => {
    expect(resolveReleaseConfig().gradleProperties).toContainEqual({
      type: "property",
      key: "AsyncStorage_db_size_in_MB",
      value: "512",
    });
  });

  test("has the store identifiers, scheme and Japanese name", () => {
    expect(createConfig({ EXPO_PUBLIC_API_URL: RELEASE_API_URL })).toMatchObject({
      name: "Tanren",
      scheme: "tanren",
      ios: { bundleIdentifier: "app.tanren" },
      android: { package: "app.tanren" },
      locales: { ja: { ios: { CFBundleDisplayName: "単練" }, android: { app_name: "単練" } } },
    });
  });

  test("refers only to images that exist", () => {
    const config = JSON.stringify(createConfig({ EXPO_PUBLIC_API_URL: RELEASE_API_URL }));

    expect(config.match(/\.\/assets\/[^"]+/g).filter((path) => !existsSync(path))).toEqual([]);
  });

  test("removes the trailing slash of the API URL", () => {
    const config = createConfig({ EXPO_PUBLIC_API_URL: "https://example.com/tanren/" });

    expect(config.extra.apiUrl).toBe("https://example.com/tanren");
  });

  test.each([undefined, "http://api.example.com", "api.example.com"])(
    "rejects the API URL %s",
    (apiUrl) => {
      expect(() => createConfig({ EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
        "EXPO_PUBLIC_API_URL must be the API's https: URL",
      );
    },
  );
});

describe("development variant", () => {
  const environment = { APP_VARIANT: "development", EXPO_PUBLIC_API_URL: "http://localhost:3000" };

  test("installs beside the release", () => {
    expect(createConfig(environment)).toMatchObject({
      name: "Tanren Dev",
      scheme: "tanren-dev",
      ios: { bundleIdentifier: "app.tanren.dev" },
      android: { package: "app.tanren.dev" },
    });
  });

  test("accepts an http API URL", () => {
    expect(createConfig(environment).extra.apiUrl).toBe("http://localhost:3000");
  });
});
