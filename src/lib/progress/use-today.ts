import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";

import { usePeriodStart } from "@/src/lib/hooks/use-period-start";

/** Returns the start of the local day, and renders the caller again when it changes. */
export function useToday(): number {
  return usePeriodStart({ getStart: startOfDay, addUnits: addDays });
}
