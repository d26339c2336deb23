import { useCallback, useSyncExternalStore } from "react";
import { useServices } from "@/src/lib/contexts/services-context";

/** Date functions of one calendar unit, such as `startOfDay` and `addDays`. */
type CalendarUnit = {
  getStart: (time: number) => Date;
  addUnits: (time: number, count: number) => Date;
};

/**
 * Returns the start of the current period of a calendar unit. It is read again when the period ends
 * and on return to the foreground, because timers do not run in the background.
 */
export function usePeriodStart({ getStart, addUnits }: CalendarUnit): number {
  const { system } = useServices();
  const getPeriodStart = useCallback(
    () => getStart(system.getCurrentTime()).getTime(),
    [getStart, system],
  );

  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      function refreshPeriod() {
        clearTimeout(timer);
        const delay = addUnits(getPeriodStart(), 1).getTime() - system.getCurrentTime();
        timer = setTimeout(refreshPeriod, delay);
        onChange();
      }
      refreshPeriod();
      const unsubscribe = system.subscribeToForeground(refreshPeriod);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [addUnits, getPeriodStart, system],
  );

  return useSyncExternalStore(subscribe, getPeriodStart);
}
