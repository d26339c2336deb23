import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { AppProviders } from "./lib/components/shell/app-providers";
import type { Services } from "./lib/services/services";

/** Starts the app on the given services. The root layout hides the splash screen. */
export function registerApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  const routes = require.context("./app");

  registerRootComponent(function App() {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  });
}
