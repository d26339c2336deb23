import { act, screen, waitFor } from "@testing-library/react-native";
import type { Role } from "@/protocol/roles";
import { createStore } from "@/src/lib/store/create-store";
import { loadStoredState } from "@/src/lib/store/load-stored-state";
import { createFakeServer } from "@/test/fake-server/create-fake-server";
import { createFakeNetwork } from "@/test/fakes/network";
import { createFakeServices } from "@/test/fakes/services";
import { createFakeSystem } from "@/test/fakes/system";
import { renderApp } from "@/test/support/render-app";
import { seedConflict, seedSharedWordbook } from "@/test/support/seed-wordbooks";
import {
  fillField,
  getListedHeadwords,
  pressButton,
  pressRow,
} from "@/test/support/screen-actions";

async function createSharedWordbook(role: Role) {
  const system = createFakeSystem();
  const server = createFakeServer({ getTime: system.getCurrentTime });
  const services = createFakeServices({
    system,
    network: createFakeNetwork({ fetch: server.fetch }),
  });
  const store = createStore(services);
  await store.dispatch(loadStoredState());
  const shared = await seedSharedWordbook(store, services, role);
  const openApp = (route = `/wordbook/${shared.wordbookId}`) => renderApp({ services, route });
  return { ...shared, server, services, openApp };
}

describe("editor role", () => {
  test("syncs on opening and names the author of each change", async () => {
    const { mio, openApp } = await createSharedWordbook("edit");
    await mio.editMeaning("itinerary", "旅行日程表");
    await mio.addEntry("subsidiary", "子会社");
    await mio.sync();
    await openApp();

    expect(await screen.findByText("旅行日程表 · edited by Mio")).toBeOnTheScreen();
    expect(screen.getByText("子会社 · added by Mio")).toBeOnTheScreen();
  });

  test("attributes a member's edit of their own word as an edit", async () => {
    const { ken, openApp } = await createSharedWordbook("edit");
    await ken.editMeaning("itinerary", "旅行日程表");
    await ken.sync();
    await openApp();

    expect(await screen.findByText("旅行日程表 · edited by Ken")).toBeOnTheScreen();
  });

  test("marks an offline change as pending", async () => {
    const { yuki, services, openApp } = await createSharedWordbook("edit");
    await yuki.addEntry("outstanding", "未払いの");
    services.network.setConnected(false);
    await openApp();

    expect(await screen.findByText("Offline — changes will sync later")).toBeOnTheScreen();
    expect(screen.getAllByText("Pending")).toHaveLength(1);
  });

  test("syncs on Retry after a server error", async () => {
    const { server, openApp } = await createSharedWordbook("edit");
    server.addFault({ route: "getChanges", error: "internal_error", count: Infinity });
    await openApp();
    await screen.findByText("Sync failed. Nothing is lost.");
    server.clearFaults();
    await pressButton("Retry");

    expect(await screen.findByText("Last sync just now")).toBeOnTheScreen();
  });

  test("advances the time since the last sync while the screen is open", async () => {
    const { services, openApp } = await createSharedWordbook("edit");
    await openApp();
    await screen.findByText("Last sync just now");

    services.system.advanceTime(120_000);
    await act(() => jest.advanceTimersByTime(60_000));

    expect(screen.getByText("Last sync 2 min ago")).toBeOnTheScreen();
  });

  test.each([
    ["Keep", ["reimburse", "tentative", "itinerary", "warranty"]],
    ["Delete", ["reimburse", "itinerary", "warranty"]],
  ])("resolves a conflict with %s", async (choice, headwords) => {
    const shared = await createSharedWordbook("edit");
    await seedConflict(shared);
    await shared.openApp();
    await pressButton("Resolve");
    await screen.findByText(/^Ken edited this word while Mio deleted it/);
    await pressButton(choice);
    await waitFor(() => expect(screen.queryByText("Mio deleted")).toBeNull());

    expect(screen.queryByText("1 word needs your decision")).toBeNull();
    expect(getListedHeadwords()).toEqual(headwords);
  });

  test("restores replaced text from the notice's history", async () => {
    const { yuki, ken, advanceTime, openApp } = await createSharedWordbook("edit");
    await yuki.editMeaning("itinerary", "旅行の予定");
    await yuki.sync();
    advanceTime(60_000);
    await ken.editMeaning("itinerary", "旅行日程表");
    await ken.sync();
    await openApp();
    await screen.findByText(/^Ken replaced your edit of “itinerary” in Weak/);
    await pressButton("History");
    await pressButton("Restore “旅行の予定”");
    await screen.findByText("Restored “itinerary”");
    await pressButton("Back");

    expect(await screen.findByRole("button", { name: /^itinerary ?旅行の予定/ })).toBeOnTheScreen();
  });

  test("restores a deleted word", async () => {
    const { mio, openApp } = await createSharedWordbook("edit");
    await mio.deleteEntry("tentative");
    await mio.sync();
    await openApp();
    await screen.findByText("3 words · Can edit");
    await pressButton("Menu");
    await pressRow("Deleted words");
    await pressButton("Restore tentative");
    await screen.findByText("Restored “tentative”");
    await pressButton("Back");

    expect(await screen.findByText("4 words · Can edit")).toBeOnTheScreen();
  });

  test.each(["read", "none"] as const)(
    "moves an open draft to a recovery wordbook when the grant becomes %s",
    async (role) => {
      const { wordbookId, services, setYukiRole, openApp } = await createSharedWordbook("edit");
      await openApp(`/entry?wordbookId=${wordbookId}`);
      await fillField("Word", "adjacent");
      await setYukiRole(role);
      await act(() => services.system.enterForeground());
      await pressButton("Open");

      expect(await screen.findByText("Weak (unsent changes)")).toBeOnTheScreen();
      await waitFor(() => expect(getListedHeadwords()).toEqual(["adjacent"]));
    },
  );

  test("leaves the wordbook", async () => {
    const { openApp } = await createSharedWordbook("edit");
    await openApp("/wordbooks");
    await pressButton("Options for Weak");
    await pressRow("Leave");
    await pressButton("Leave");

    expect(await screen.findByText("You left Weak")).toBeOnTheScreen();
    expect(screen.getByText(/^No wordbooks yet/)).toBeOnTheScreen();
  });
});

describe("owner role", () => {
  test.each([
    ["Remove from this phone", "Removed Weak from this phone", undefined],
    ["Delete for everyone", "Deleted Weak for everyone", "forbidden"],
  ])("chooses %s", async (choice, message, memberErrorCode) => {
    const { ken, openApp } = await createSharedWordbook("owner");
    await openApp();
    await pressButton("Menu");
    await pressRow(choice);
    await pressButton(choice);
    await screen.findByText(message);

    expect((await ken.sync()).error?.code).toBe(memberErrorCode);
  });
});

describe("read role", () => {
  const EDIT_CONTROL_PATTERN =
    /^\W*(Add a word|Reorder|Share$|Edit|Delete$|Move|Rename|Import|Resolve|Keep|Restore)/;

  test.each([
    ["the list", [], "4 words · Read only"],
    ["an entry's sheet", [/^reimburse/], "Study from this word"],
    ["the conflict sheet", ["View"], "Mio deleted"],
    ["the menu", ["Menu"], "Leave"],
    ["an entry's history", [/^tentative/, /History$/], "Current"],
  ])("has no edit control in %s", async (_area, buttonNames, text) => {
    const shared = await createSharedWordbook("read");
    await seedConflict(shared);
    await shared.openApp();
    await screen.findByText("Conflict");
    for (const name of buttonNames) await pressButton(name);
    await screen.findByText(text);

    expect(screen.queryAllByRole("button", { name: EDIT_CONTROL_PATTERN })).toEqual([]);
  });

  test("has no form in an editor opened by a link", async () => {
    const { wordbookId, yuki, openApp } = await createSharedWordbook("read");
    await openApp(`/entry?wordbookId=${wordbookId}&entryId=${yuki.getEntry("tentative").id}`);

    expect(await screen.findByText(/^You can study this wordbook but not/)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Meaning")).toBeNull();
  });

  test("is not offered the wordbook in the picker", async () => {
    const { openApp } = await createSharedWordbook("read");
    await openApp("/entry?headword=adjacent");
    await fillField("Meaning", "隣接した");
    await pressButton("Save");

    expect(await screen.findByText("New wordbook")).toBeOnTheScreen();
    expect(screen.queryByText("Weak")).toBeNull();
  });
});
