import { act, fireEvent, screen } from "@testing-library/react-native";
import type { Role } from "@/protocol/roles";
import { deleteWordbook, removeCloudCopy } from "@/src/lib/sync/remove-wordbook";
import { backUpAll } from "@/src/lib/sync/transfer";
import { createCloudApp } from "@/test/support/cloud-app";
import { createOtherUser, SEED_PASSWORD, signUpUser } from "@/test/support/seed-accounts";
import { seedSharedWordbook, seedWordbook } from "@/test/support/seed-wordbooks";
import { fillField, pressButton, pressRow } from "@/test/support/screen-actions";

const CLOUD_ROUTES = ["/friends", "/shared-storage", "/transfer"];

async function createSignedInApp() {
  const app = await createCloudApp();
  return { ...app, ...(await signUpUser(app.store, "Yuki")) };
}

async function chooseRole(name: string) {
  const [radio] = await screen.findAllByRole("radio", { name });
  await fireEvent.press(radio!);
}

async function submitShareCode(text: string) {
  await fillField("Friend’s share code", text);
  await pressButton("Add");
}

describe.each(CLOUD_ROUTES)("%s", (route) => {
  test("shows the offline message", async () => {
    const { services, openApp } = await createSignedInApp();
    services.network.setConnected(false);
    await openApp(route);

    expect(await screen.findByText("Offline — changes will sync later")).toBeOnTheScreen();
  });

  test("loads on Retry after a server error", async () => {
    const { server, openApp } = await createSignedInApp();
    server.addFault({ error: "internal_error" });
    await openApp(route);
    await screen.findByText(/^The service is not available/);
    server.clearFaults();
    await pressButton("Retry");

    const emptyText = /^(No friends yet|Nothing here yet|No backup yet)/;
    expect(await screen.findByText(emptyText)).toBeOnTheScreen();
  });
});

describe("friends", () => {
  test.each([
    ["in lower case with a hyphen", (code: string) => code.toLowerCase().replace(/^..../, "$&-")],
    ["inside a pasted invitation", (code: string) => `Add me! https://api.test/invite/${code}`],
  ])("accepts a share code %s", async (_description, formatCode) => {
    const { services, openApp } = await createSignedInApp();
    const ken = await createOtherUser(services, "Ken");
    await openApp("/friends");
    await submitShareCode(formatCode(ken.profile.shareCode));

    expect(await screen.findByRole("button", { name: "Remove Ken" })).toBeOnTheScreen();
  });

  test("refuses the user's own share code", async () => {
    const { profile, openApp } = await createSignedInApp();
    await openApp("/friends");
    await submitShareCode(profile.shareCode);

    expect(await screen.findByText(/^That is your own code/)).toBeOnTheScreen();
  });

  test("keeps an invitation's code through sign-in", async () => {
    const { services, openApp } = await createCloudApp();
    const { profile } = await createOtherUser(services, "Yuki");
    await openApp("/friends?code=K7M2PQ9X");
    await pressButton("Sign in");
    await fillField("Email address", profile.email);
    await fillField("Password", SEED_PASSWORD);
    await pressButton("Sign in");

    expect(await screen.findByLabelText("Friend’s share code")).toHaveDisplayValue("K7M2PQ9X");
  });

  test("removes a friend after explaining the loss of access", async () => {
    const { store, services, openApp } = await createCloudApp();
    await seedSharedWordbook(store, services, "owner");
    await openApp("/friends");
    await pressButton("Remove Ken");
    await screen.findByText(/^Ken loses access to all your wordbooks/);
    await pressButton("Remove");

    await screen.findByText("Removed Ken");
    expect(screen.queryByText("Ken")).toBeNull();
  });
});

describe("access settings", () => {
  test("uploads a local wordbook, adds a friend and grants a role", async () => {
    const { store, services, openApp } = await createSignedInApp();
    const ken = await createOtherUser(services, "Ken");
    await openApp(`/wordbook/${await seedWordbook(store, "Weak")}/access`);
    await pressButton("Upload and choose friends");
    await pressButton("Add a friend by share code");
    await submitShareCode(ken.profile.shareCode);
    await chooseRole("Edit");

    await screen.findByText("Can add, edit and delete words");
    expect(screen.getByText("4 words · shared with 1 friend")).toBeOnTheScreen();
  });

  test("shows the previous role when a change fails", async () => {
    const { server, store, services, openApp } = await createCloudApp();
    const { wordbookId } = await seedSharedWordbook(store, services, "owner");
    server.addFault({ route: "setGrants", error: "internal_error" });
    await openApp(`/wordbook/${wordbookId}/access`);
    await chooseRole("None");

    await screen.findByText(/^The service is not available/);
    expect(screen.getAllByRole("radio", { name: "Edit", checked: true })).toHaveLength(2);
  });

  test("offers no controls to an editor", async () => {
    const { store, services, openApp } = await createCloudApp();
    const { wordbookId } = await seedSharedWordbook(store, services, "edit");
    await openApp(`/wordbook/${wordbookId}/access`);

    await screen.findByText("Only the owner, Ken, can choose who uses this wordbook.");
    expect(screen.queryAllByRole("radio")).toEqual([]);
  });
});

describe("shared storage", () => {
  test("keeps an uploaded wordbook private", async () => {
    const { store, openApp } = await createSignedInApp();
    await seedWordbook(store, "Weak");
    await openApp("/shared-storage");
    await pressButton("Upload Weak");

    await screen.findByText("Uploaded Weak");
    expect(screen.getByText("Only you")).toBeOnTheScreen();
  });

  test("sends an offline upload after reconnecting", async () => {
    const { store, services, openApp } = await createSignedInApp();
    await seedWordbook(store, "Weak");
    services.network.setConnected(false);
    await openApp("/shared-storage");
    await pressButton("Upload Weak");
    await screen.findByText("Waiting to sync");
    await act(() => services.network.setConnected(true));

    expect(await screen.findByText("Synced")).toBeOnTheScreen();
  });

  test("drops a revoked wordbook on Sync now", async () => {
    const { store, services, openApp } = await createCloudApp();
    const { setYukiRole } = await seedSharedWordbook(store, services, "read");
    await openApp("/shared-storage");
    await screen.findByText("Up to date");
    await screen.findByText("From Ken · Read only");
    await setYukiRole("none");
    await pressButton("Sync now");

    await screen.findByText("Weak is no longer shared with you.");
    expect(screen.queryByText(/^From Ken/)).toBeNull();
  });

  describe("a wordbook that is not downloaded", () => {
    async function openRemoteMenu(role: Role) {
      const { store, services, openApp } = await createCloudApp();
      const shared = await seedSharedWordbook(store, services, role);
      await store.dispatch(removeCloudCopy(shared.wordbookId));
      await openApp("/shared-storage");
      await pressRow("Weak");
      return shared;
    }

    test("can be left by a member", async () => {
      await openRemoteMenu("read");
      await pressRow("Leave");
      await pressButton("Leave");

      expect(await screen.findByText("Nothing here yet")).toBeOnTheScreen();
    });

    test("leaves the list on Leave when its grant is already revoked", async () => {
      const { setYukiRole } = await openRemoteMenu("read");
      await setYukiRole("none");
      await pressRow("Leave");
      await pressButton("Leave");

      expect(await screen.findByText("Nothing here yet")).toBeOnTheScreen();
    });

    test("can be deleted for everyone by its owner", async () => {
      await openRemoteMenu("owner");
      await pressRow("Delete for everyone");
      await pressButton("Delete for everyone");

      expect(await screen.findByText("Nothing here yet")).toBeOnTheScreen();
    });
  });
});

describe("transfer", () => {
  test("shows the wordbook in progress, then the totals", async () => {
    const { server, store, openApp } = await createSignedInApp();
    await seedWordbook(store, "Weak");
    server.addFault({ route: "syncWordbook", delay: 10_000 });
    await openApp("/transfer");
    await pressButton("Back up all wordbooks");
    await screen.findByText("Weak");
    await act(() => jest.advanceTimersByTimeAsync(10_000));

    await screen.findByText("Backup complete");
    expect(screen.getByLabelText("Words: 4")).toBeOnTheScreen();
  });

  test("names a wordbook that the restore renamed", async () => {
    const { store, openApp } = await createSignedInApp();
    const wordbookId = await seedWordbook(store, "Weak");
    await store.dispatch(backUpAll());
    await store.dispatch(deleteWordbook(wordbookId));
    await seedWordbook(store, "Weak", []);
    await openApp("/transfer");
    await pressButton("Restore all");

    expect(await screen.findByText(/^Restored as “Weak \(restored\)”/)).toBeOnTheScreen();
  });
});
