import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties, type ConfigPlugin } from "expo/config-plugins";
import { version } from "./package.json";

/** Both stores refuse an upload that repeats it. */
const BUILD_NUMBER = 1;

/** Android caps AsyncStorage at 6 MB by default, and one full wordbook takes about 0.8 MB. */
const ASYNC_STORAGE_SIZE_MB = 512;

const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });

function getApiUrl(isDevelopment: boolean) {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
  const protocols = isDevelopment ? ["http:", "https:"] : ["https:"];
  if (!URL.canParse(apiUrl) || !protocols.includes(new URL(apiUrl).protocol)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the API's ${protocols.join(" or ")} URL, got "${apiUrl}".`,
    );
  }
  return new URL(apiUrl).href.replace(/\/+$/, "");
}

export default function createAppConfig(): ExpoConfig {
  // The development variant has its own identifiers, so that it installs beside the release.
  const isDevelopment = process.env.APP_VARIANT === "development";
  const nameSuffix = isDevelopment ? " Dev" : "";
  const applicationId = isDevelopment ? "app.tanren.dev" : "app.tanren";
  const createLocale = (name: string) => ({
    ios: { CFBundleDisplayName: name + nameSuffix },
    android: { app_name: name + nameSuffix },
  });

  return withAsyncStorageSize({
    name: `Tanren${nameSuffix}`,
    slug: "tanren",
    version,
    scheme: isDevelopment ? "tanren-dev" : "tanren",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/images/icon.png",
    locales: { en: createLocale("Tanren"), ja: createLocale("単練") },
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: applicationId,
      versionCode: BUILD_NUMBER,
      adaptiveIcon: {
        foregroundImage: "./assets/images/adaptive-icon.png",
        monochromeImage: "./assets/images/monochrome-icon.png",
        backgroundColor: "#6D32F0",
      },
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        "android.permission.USE_BIOMETRIC",
        "android.permission.USE_FINGERPRINT",
        ...(isDevelopment ? [] : ["android.permission.SYSTEM_ALERT_WINDOW"]),
      ],
    },
    plugins: [
      "expo-router",
      [
        "expo-audio",
        { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
      ],
      ["expo-localization", { supportedLocales: ["en", "ja"] }],
      ["expo-secure-store", { faceIDPermission: false }],
      [
        "expo-splash-screen",
        {
          image: "./assets/images/splash.png",
          imageWidth: 180,
          backgroundColor: "#EEEEF3",
          dark: { image: "./assets/images/splash.png", backgroundColor: "#0C0B10" },
        },
      ],
    ],
    experiments: { reactCompiler: true },
    extra: { apiUrl: getApiUrl(isDevelopment) },
  });
}
