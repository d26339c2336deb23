import { addDays } from "date-fns/addDays";
import { formatISO } from "date-fns/formatISO";
import { chunk, range, sumBy } from "es-toolkit";

import type { DayCounter } from "@/protocol/progress";

const CHART_WEEK_COUNT = 4;
const DAYS_PER_WEEK = 7;
const DAY_LENGTH = "yyyy-MM-dd".length;

export type AnswerCounts = { answerCount: number; correctCount: number };
export type DayActivity = AnswerCounts & { time: number };
export type WeekActivity = AnswerCounts & { startTime: number; days: DayActivity[] };
/** The answers of all devices, by `yyyy-MM-dd`. */
export type CountsByDay = Map<string, AnswerCounts>;

const NO_ANSWERS: AnswerCounts = { answerCount: 0, correctCount: 0 };

/** Returns the calendar day of `time` in the device's time zone. */
function formatDay(time: number | Date): string {
  return formatISO(time, { representation: "date" });
}

/** Returns the counter of `counterId` for the day of `answeredAt`, with one more answer. */
export function incrementDayCounter(
  counters: DayCounter[],
  counterId: string,
  { answeredAt, isCorrect }: { answeredAt: number; isCorrect: boolean },
): DayCounter {
  const id = `${formatDay(answeredAt)}/${counterId}` as const;
  const { answerCount, correctCount } = counters.find((counter) => counter.id === id) ?? NO_ANSWERS;
  return { id, answerCount: answerCount + 1, correctCount: correctCount + Number(isCorrect) };
}

export function sumCounts(counts: AnswerCounts[]): AnswerCounts {
  return {
    answerCount: sumBy(counts, ({ answerCount }) => answerCount),
    correctCount: sumBy(counts, ({ correctCount }) => correctCount),
  };
}

export function sumCountsByDay(counters: DayCounter[]): CountsByDay {
  const countsByDay: CountsByDay = new Map();
  for (const counter of counters) {
    const day = counter.id.slice(0, DAY_LENGTH);
    countsByDay.set(day, sumCounts([countsByDay.get(day) ?? NO_ANSWERS, counter]));
  }
  return countsByDay;
}

/** Counts consecutive days with an answer. The streak lasts through a `today` without one. */
export function countStreak(countsByDay: CountsByDay, today: number): number {
  const lastDay = countsByDay.has(formatDay(today)) ? today : addDays(today, -1);
  let dayCount = 0;
  while (countsByDay.has(formatDay(addDays(lastDay, -dayCount)))) dayCount += 1;
  return dayCount;
}

/** Returns the seven-day periods of the chart, oldest first. The last one ends on `today`. */
export function listRecentWeeks(countsByDay: CountsByDay, today: number): WeekActivity[] {
  const days = range(1 - CHART_WEEK_COUNT * DAYS_PER_WEEK, 1).map((offset) => {
    const time = addDays(today, offset).getTime();
    return { time, ...(countsByDay.get(formatDay(time)) ?? NO_ANSWERS) };
  });
  return chunk(days, DAYS_PER_WEEK).map((weekDays) => ({
    ...sumCounts(weekDays),
    startTime: weekDays[0]?.time ?? today,
    days: weekDays,
  }));
}
