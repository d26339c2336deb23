import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { useTranslation } from "react-i18next";
import { useCurrentMinute } from "./use-current-minute";

/** An ISO 8601 string or milliseconds since the Unix epoch. */
type Timestamp = string | number;

export function useTimeFormat() {
  const { t, i18n } = useTranslation();
  const currentTime = useCurrentMinute();

  /** "Today 8:12", "Yesterday 21:30" or "Jan 3 8:12". */
  function formatDateTime(timestamp: Timestamp): string {
    const date = new Date(timestamp);
    const now = new Date(currentTime);
    const time = date.toLocaleTimeString(i18n.language, { hour: "numeric", minute: "2-digit" });
    const dayCount = differenceInCalendarDays(now, date);
    if (dayCount === 0) return t("common.time.today", { time });
    if (dayCount === 1) return t("common.time.yesterday", { time });
    const year = date.getFullYear() === now.getFullYear() ? undefined : "numeric";
    const day = date.toLocaleDateString(i18n.language, { year, month: "short", day: "numeric" });
    return `${day} ${time}`;
  }

  /** "just now", "2 min ago", "3 hr ago" or "4 days ago". */
  function formatRelativeTime(timestamp: Timestamp): string {
    const minuteCount = differenceInMinutes(currentTime, timestamp);
    const hourCount = Math.floor(minuteCount / 60);
    if (minuteCount < 1) return t("common.time.justNow");
    if (hourCount < 1) return t("common.time.minutesAgo", { count: minuteCount });
    if (hourCount < 24) return t("common.time.hoursAgo", { count: hourCount });
    return t("common.time.daysAgo", { count: Math.floor(hourCount / 24) });
  }

  return { formatDateTime, formatRelativeTime };
}
