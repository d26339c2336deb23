import { millisecondsInMinute } from "date-fns/constants";
import { startOfMinute } from "date-fns/startOfMinute";
import { useSyncExternalStore } from "react";
import { useServices } from "@/src/lib/contexts/services-context";

function subscribeToMinutes(onChange: () => void) {
  const timer = setInterval(onChange, millisecondsInMinute);
  return () => clearInterval(timer);
}

/** Returns the start of the current minute, and renders the caller again every minute. */
export function useCurrentMinute(): number {
  const { system } = useServices();
  return useSyncExternalStore(subscribeToMinutes, () =>
    startOfMinute(system.getCurrentTime()).getTime(),
  );
}
