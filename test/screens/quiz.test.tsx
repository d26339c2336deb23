import { act, screen, userEvent } from "@testing-library/react-native";
import { millisecondsInWeek } from "date-fns/constants";
import { DOUBLE_TAP_INTERVAL_MS } from "@/src/lib/components/quiz/double-tap-guard";
import { findGroup } from "@/src/lib/content/words";
import { addEntries } from "@/src/lib/store/entry-thunks";
import { updateSettings } from "@/src/lib/store/settings-slice";
import { createWordbook } from "@/src/lib/store/wordbook-thunks";
import { createFakeServices } from "@/test/fakes/services";
import { renderApp } from "@/test/support/render-app";
import { createGroupSource, takeTest } from "@/test/support/study-device";
import { seedStorage } from "@/test/support/seed-storage";

const GROUP_ROUTE = "/test/setup?scope=level&id=600-1";
const ENTRIES = [
  { source: "manual", headword: "budget", meaning: "予算", example: "We are over budget." },
  { source: "manual", headword: "invoice", meaning: "請求書" },
  { source: "manual", headword: "tenant", meaning: "入居者" },
];

const waitForTapGuard = () => act(() => jest.advanceTimersByTime(DOUBLE_TAP_INTERVAL_MS));

async function pressAfterTapGuard(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  await waitForTapGuard();
  await userEvent.press(control);
}

async function openWordbookSetup({ entries = ENTRIES, testType = 1 } = {}) {
  const services = createFakeServices();
  let wordbookId;
  await seedStorage(services, async ({ dispatch }) => {
    wordbookId = await dispatch(createWordbook("Weak"));
    await dispatch(addEntries(wordbookId, entries));
    dispatch(updateSettings({ hasChosenTarget: true, testType, testOrder: "sequential" }));
  });
  return renderApp({ route: `/test/setup?scope=wordbook&id=${wordbookId}`, services });
}

async function startWordbookTest(options) {
  const { services } = await openWordbookSetup(options);
  await pressAfterTapGuard("Start");
  return services;
}

async function typeAnswer(text) {
  await waitForTapGuard();
  await userEvent.paste(await screen.findByLabelText("Your answer"), text);
  await pressAfterTapGuard("Check");
}

async function finishWithOneMiss() {
  await startWordbookTest();
  for (const name of ["tenant", "Next", "invoice", "Next", "tenant", "See result"]) {
    await pressAfterTapGuard(name);
  }
}

describe("setup", () => {
  test("remembers the last choices after a restart", async () => {
    const { services } = await renderApp({ route: GROUP_ROUTE });
    await pressAfterTapGuard("6", "radio");
    await screen.unmount();

    await renderApp({ route: GROUP_ROUTE, services });

    expect(await screen.findByRole("radio", { name: "6" })).toBeChecked();
  });

  test("hides the number of choices for the typing test", async () => {
    await renderApp({ route: GROUP_ROUTE });

    await pressAfterTapGuard(/Type the English word/, "radio");

    expect(screen.queryByText("Number of choices")).toBeNull();
  });

  test("blocks a multiple-choice test of two words", async () => {
    await openWordbookSetup({ entries: ENTRIES.slice(0, 2) });

    expect(await screen.findByText(/needs at least 3 words/)).toBeVisible();
    expect(screen.getByRole("button", { name: "Start" })).toBeDisabled();
  });

  test("asks the chosen number of questions from a large wordbook", async () => {
    const entries = Array.from({ length: 30 }, (_, index) => ({
      source: "manual",
      headword: `word${index}`,
      meaning: `意味${index}`,
    }));
    await openWordbookSetup({ entries });

    await pressAfterTapGuard("10", "radio");
    await pressAfterTapGuard("Start");

    expect(await screen.findByText("1 / 10")).toBeVisible();
  });

  test("says so when no review is due", async () => {
    await renderApp({ route: "/test/setup?scope=review&id=today" });

    expect(await screen.findByText("Nothing to review today")).toBeVisible();
  });
});

describe("run", () => {
  test("ignores the second half of a double tap", async () => {
    await startWordbookTest();
    await pressAfterTapGuard("I don’t know");

    await userEvent.press(screen.getByRole("button", { name: "Next" }));

    expect(screen.getByText("1 / 3")).toBeVisible();
  });

  test("a wrong pick shows its meaning, the right answer and its example", async () => {
    await startWordbookTest();

    await pressAfterTapGuard("tenant");

    expect(screen.getByLabelText("tenant, 入居者, Incorrect")).toBeVisible();
    expect(screen.getByLabelText("budget, Correct")).toBeVisible();
    expect(screen.getByText("We are over budget.")).toBeVisible();
  });

  test("an answer plays haptic feedback", async () => {
    const { haptics } = await startWordbookTest();

    await pressAfterTapGuard("budget");

    expect(haptics.playedFeedback).toEqual(["success"]);
  });

  test("kana input gets a keyboard hint and leaves the question open", async () => {
    await startWordbookTest({ testType: 3 });

    await typeAnswer("よさん");

    expect(screen.getByText(/Switch to the English keyboard/)).toBeVisible();
    expect(screen.queryByText("Incorrect")).toBeNull();
  });

  test("the answer field offers no autocorrection", async () => {
    await startWordbookTest({ testType: 3 });

    expect(await screen.findByLabelText("Your answer")).toHaveProp("autoCorrect", false);
  });

  test("the next typing question starts with an empty field", async () => {
    await startWordbookTest({ testType: 3 });

    await typeAnswer("budget");
    await pressAfterTapGuard("Next");

    expect(screen.getByLabelText("Your answer")).toHaveDisplayValue("");
  });

  test("closing asks first and can be cancelled", async () => {
    await startWordbookTest();

    await pressAfterTapGuard("Close");
    await pressAfterTapGuard("Keep going");

    expect(screen.getByText("1 / 3")).toBeVisible();
  });

  test("a confirmed quit returns to the previous screen", async () => {
    await startWordbookTest();

    await pressAfterTapGuard("Close");
    await pressAfterTapGuard("Quit");

    expect(await screen.findByText("Up next")).toBeVisible();
  });

  test("Home counts an answer that was given while it was hidden", async () => {
    await startWordbookTest();
    await pressAfterTapGuard("budget");

    await pressAfterTapGuard("Close");
    await pressAfterTapGuard("Quit");

    expect(await screen.findByText("20 words · 1-day streak")).toBeVisible();
  });
});

describe("result", () => {
  test("shows the score as a whole percent", async () => {
    await finishWithOneMiss();

    expect(screen.getByText("67%")).toBeVisible();
    expect(screen.getByText("Missed words · 1")).toBeVisible();
  });

  test("a review counts the due words that did not fit into it", async () => {
    await renderApp({
      route: "/test/setup?scope=review&id=today",
      seed(store, { system }) {
        for (const id of ["600-1", "600-2"]) takeTest(store, createGroupSource(findGroup(id)));
        system.advanceTime(millisecondsInWeek);
      },
    });
    await pressAfterTapGuard("Start");

    for (let index = 0; index < 20; index += 1) {
      await pressAfterTapGuard("I don’t know");
      await pressAfterTapGuard(/^(Next|See result)$/);
    }

    expect(await screen.findByText("20 more words are due")).toBeVisible();
  });

  test("Retry missed asks one missed word with choices from the whole wordbook", async () => {
    await finishWithOneMiss();

    await pressAfterTapGuard("Retry missed");

    expect(screen.getByText("1 / 1")).toBeVisible();
    expect(screen.getAllByTestId("answer-option")).toHaveLength(3);
  });
});
