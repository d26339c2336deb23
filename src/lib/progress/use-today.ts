import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";
import { useCallback, useSyncExternalStore } from "react";

import { useServices } from "@/src/lib/contexts/services-context";

/** Returns the start of the local day. It changes at midnight and on return to the foreground. */
export function useToday(): number {
  const { system } = useServices();
  const getToday = useCallback(() => startOfDay(system.getCurrentTime()).getTime(), [system]);

  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      function refreshDay() {
        clearTimeout(timer);
        const delay = addDays(getToday(), 1).getTime() - system.getCurrentTime();
        timer = setTimeout(refreshDay, delay);
        onChange();
      }
      refreshDay();
      const unsubscribe = system.subscribeToForeground(refreshDay);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [getToday, system],
  );

  return useSyncExternalStore(subscribe, getToday);
}
