import { act, screen } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";
import { router } from "expo-router";
import { findGroup } from "@/src/lib/content/words";
import { updateSettings } from "@/src/lib/store/settings-slice";
import { renderApp } from "@/test/support/render-app";
import { pressControl } from "@/test/support/screen-actions";
import { createGroupSource, takeTest } from "@/test/support/study-device";

const MINUTE_MS = 60_000;
const FIRST_EVENING = new Date(2027, 0, 11, 23, 58).getTime();

/** Starts the app two minutes before midnight, after a test of 600 – Group 1. */
function openAfterTest({ route = "/", missCount = 3 } = {}) {
  const group = findGroup("600-1");
  const missedHeadwords = group.words.slice(0, missCount).map(({ headword }) => headword);
  return renderApp({
    route,
    seed(store, { system }) {
      system.setCurrentTime(FIRST_EVENING);
      store.dispatch(updateSettings({ hasChosenTarget: true }));
      takeTest(store, createGroupSource(group), (headword) => missedHeadwords.includes(headword));
    },
  });
}

async function waitPastMidnight({ system }) {
  system.advanceTime(3 * MINUTE_MS);
  await act(() => jest.advanceTimersByTimeAsync(3 * MINUTE_MS));
}

async function resumeAfterDays({ system }, dayCount: number) {
  system.setCurrentTime(addDays(FIRST_EVENING, dayCount).getTime());
  await act(() => system.enterForeground());
}

describe("Home", () => {
  test("offers the next group after a passed test", async () => {
    await openAfterTest({ missCount: 4 });

    expect(await screen.findByText("600 – Group 2")).toBeVisible();
  });

  test("shows the last score of a group that is not passed", async () => {
    await openAfterTest({ missCount: 5 });

    expect(await screen.findByText("Last score 75% · 1-day streak")).toBeVisible();
  });

  test("keeps its next group after a link to one word's card in another level", async () => {
    await openAfterTest();
    await act(() => router.navigate("/study?scope=level&id=500-6&index=3"));

    await pressControl("Back");

    expect(await screen.findByText("600 – Group 2")).toBeVisible();
  });

  test("marks the target level", async () => {
    await openAfterTest();

    expect(await screen.findByRole("button", { name: /your target/ })).toHaveAccessibleName(
      "TOEIC 600, your target, 4% learned",
    );
  });

  test("counts the missed words as due when it stays open past midnight", async () => {
    const { services } = await openAfterTest();
    await screen.findByRole("button", { name: "Review" });

    await waitPastMidnight(services);

    expect(screen.getByRole("button", { name: "Review 3" })).toBeVisible();
  });

  test("keeps overdue words in the review after a skipped day", async () => {
    const { services } = await openAfterTest();
    await screen.findByRole("button", { name: "Review" });

    await resumeAfterDays(services, 2);

    expect(screen.getByRole("button", { name: "Review 20" })).toBeVisible();
  });
});

describe("Progress", () => {
  test("keeps the streak when it stays open past midnight", async () => {
    const { services } = await openAfterTest({ route: "/progress" });
    await screen.findByText("1-day streak");

    await waitPastMidnight(services);

    expect(screen.getByText("1-day streak")).toBeVisible();
  });

  test("dates the last test yesterday as soon as the app resumes on the next day", async () => {
    const { services } = await openAfterTest({ route: "/progress" });
    await screen.findByText(/^17 of 20 · Today/);

    await resumeAfterDays(services, 1);

    expect(screen.getByText(/^17 of 20 · Yesterday/)).toBeVisible();
  });
});
