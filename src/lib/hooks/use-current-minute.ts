import { addMinutes } from "date-fns/addMinutes";
import { startOfMinute } from "date-fns/startOfMinute";
import { usePeriodStart } from "./use-period-start";

/** Returns the start of the current minute, and renders the caller again when it changes. */
export function useCurrentMinute(): number {
  return usePeriodStart({ getStart: startOfMinute, addUnits: addMinutes });
}
