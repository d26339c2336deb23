import { Tabs } from "expo-router/js-tabs";
import { FocusedStoreProvider } from "@/src/lib/components/shell/focused-store-provider";
import { TabBar, TABS } from "@/src/lib/components/shell/tab-bar";

export default function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <FocusedStoreProvider>{children}</FocusedStoreProvider>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
