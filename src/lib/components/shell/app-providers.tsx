import { useEffect, useMemo, useState, type PropsWithChildren } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { Provider } from "react-redux";
import { ServicesContext } from "@/src/lib/contexts/services-context";
import { PaletteContext } from "@/src/lib/contexts/theme-context";
import { useSetting } from "@/src/lib/hooks/use-setting";
import { createI18n } from "@/src/lib/i18n/create-i18n";
import type { Services } from "@/src/lib/services/services";
import { createStore } from "@/src/lib/store/create-store";
import { useAppSelector } from "@/src/lib/store/hooks";
import { loadStoredState } from "@/src/lib/store/load-stored-state";
import { detectSystemLanguage, selectLanguage } from "@/src/lib/store/settings-slice";
import { DARK_PALETTE, LIGHT_PALETTE } from "@/src/lib/theme/palette";

type Props = PropsWithChildren<{ services: Services }>;

/** Creates the store, loads the stored state and provides services, language and colors. */
export function AppProviders({ services, children }: Props) {
  const [store] = useState(() => createStore(services));

  useEffect(() => {
    store.dispatch(detectSystemLanguage());
    void store.dispatch(loadStoredState());
    return services.system.subscribeToForeground(() => store.dispatch(detectSystemLanguage()));
  }, [services, store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <AppearanceProvider>{children}</AppearanceProvider>
      </Provider>
    </ServicesContext>
  );
}

function AppearanceProvider({ children }: PropsWithChildren) {
  const language = useAppSelector(selectLanguage);
  const i18n = useMemo(() => createI18n(language), [language]);
  const [theme] = useSetting("theme");
  const systemScheme = useColorScheme();
  const scheme = theme === "system" ? systemScheme : theme;

  return (
    <I18nextProvider i18n={i18n}>
      <PaletteContext value={scheme === "dark" ? DARK_PALETTE : LIGHT_PALETTE}>
        {children}
      </PaletteContext>
    </I18nextProvider>
  );
}
