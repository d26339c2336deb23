import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { signOut } from "@/src/lib/sync/session";
import { sendMagicLink, signIn } from "@/src/lib/sync/sign-in";
import { createCloudApp } from "@/test/support/cloud-app";
import { createOtherUser, SEED_PASSWORD, signUpUser } from "@/test/support/seed-accounts";
import { seedWordbook } from "@/test/support/seed-wordbooks";
import { fillField, pressButton } from "@/test/support/screen-actions";

const EMAIL = "yuki@example.test";

/** Yuki has an unconfirmed account, which she created on this device or on another one. */
async function createAccount({ isSignedIn }: { isSignedIn: boolean }) {
  const app = await createCloudApp();
  const { profile } = isSignedIn
    ? await signUpUser(app.store, "Yuki", EMAIL)
    : await createOtherUser(app.services, "Yuki", EMAIL);
  const openLatestLink = () => app.openApp(`/verify?code=${app.server.mails.at(-1)?.code}`);
  return { ...app, profile, openLatestLink };
}

async function submitCredentials(email: string, password: string, button = "Sign in") {
  await fillField("Email address", email);
  await fillField("Password", password);
  await pressButton(button);
}

describe("sign in", () => {
  test("returns to the prior screen", async () => {
    const { openApp } = await createAccount({ isSignedIn: false });
    await openApp("/profile");
    await pressButton("Sign in");
    await submitCredentials(" Yuki@Example.test ", SEED_PASSWORD);

    expect(await screen.findByText(EMAIL)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Password")).toBeNull();
  });

  test("keeps the typed address after a wrong password", async () => {
    const { openApp } = await createAccount({ isSignedIn: false });
    await openApp("/sign-in");
    await submitCredentials(EMAIL, "wrong");

    await screen.findByText("The email address or password is not correct.");
    expect(screen.getByLabelText("Email address")).toHaveDisplayValue(EMAIL);
  });

  test("names each invalid sign-up field without sending a request", async () => {
    const { server, openApp } = await createCloudApp();
    await openApp("/sign-in");
    await fireEvent.press(await screen.findByRole("radio", { name: "Create account" }));
    await submitCredentials("yuki@", "short", "Create account");

    await screen.findByText("Enter an address such as name@example.com.");
    expect(screen.getByText("Use at least 8 characters.")).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  test("marks the fields for password managers", async () => {
    const { openApp } = await createCloudApp();
    await openApp("/sign-in");

    expect(await screen.findByLabelText("Email address")).toHaveProp("autoComplete", "username");
    expect(screen.getByLabelText("Password")).toHaveProp("autoComplete", "current-password");
  });
});

describe("magic link", () => {
  test("returns to the prior screen after a pasted link", async () => {
    const { server, openApp } = await createCloudApp();
    await openApp("/profile");
    await pressButton("Sign in");
    await fillField("Email address", EMAIL);
    await pressButton("Email me a sign-in link");
    await screen.findByText("Check your email");
    await pressButton("Paste a link");
    await fillField("Link from the email", `Open this: ${server.mails[0]?.link} `);
    await pressButton("Continue");
    await screen.findByText("Your account is ready");
    await pressButton("Continue");

    expect(await screen.findByText("Your share code")).toBeOnTheScreen();
  });

  test("replaces an expired link with a new one", async () => {
    const { server, services, openLatestLink } = await createAccount({ isSignedIn: true });
    services.system.advanceTime(16 * 60_000);
    await openLatestLink();
    await pressButton("Send a new link");
    await pressButton("Paste a link");
    await fillField("Link from the email", server.mails[1]?.link ?? "");
    await pressButton("Continue");

    expect(await screen.findByText("You are signed in")).toBeOnTheScreen();
  });

  test("keeps the current account when a switch is declined", async () => {
    const { server, store, openLatestLink } = await createAccount({ isSignedIn: true });
    await store.dispatch(sendMagicLink("ken@example.test"));
    await openLatestLink();
    await pressButton("Keep my account");

    await waitFor(() => expect(screen).toHavePathname("/"));
    expect(server.requests.map(({ route }) => route)).not.toContain("verifyCode");
  });

  test("switches accounts after confirmation", async () => {
    const { store, openLatestLink } = await createAccount({ isSignedIn: true });
    await store.dispatch(sendMagicLink("ken@example.test"));
    await openLatestLink();
    await pressButton("Switch account");

    expect(await screen.findByText("Your account is ready")).toBeOnTheScreen();
  });

  test("accepts an unconfirmed account's password after a wrong one", async () => {
    const { openLatestLink } = await createAccount({ isSignedIn: false });
    await openLatestLink();
    await fillField("Password", "wrong");
    await pressButton("Sign in");
    await screen.findByText("This password is not correct.");
    await fillField("Password", SEED_PASSWORD);
    await pressButton("Sign in");

    expect(await screen.findByText("You are signed in")).toBeOnTheScreen();
  });

  test("explains the reset of an unconfirmed account", async () => {
    const { openLatestLink } = await createAccount({ isSignedIn: false });
    await openLatestLink();
    await pressButton("I don’t know the password");
    await pressButton("Reset and sign in");

    expect(await screen.findByText(/^Your wordbooks are still here/)).toBeOnTheScreen();
  });

  test("sets a new password without the forgotten one", async () => {
    const { store, openLatestLink } = await createAccount({ isSignedIn: true });
    await openLatestLink();
    await pressButton("Set a new password");
    await fillField("New password", "another password");
    await pressButton("Save");
    await screen.findByText("Password saved");

    const result = await store.dispatch(signIn({ email: EMAIL, password: "another password" }));
    expect(result).toEqual({ data: null });
  });
});

describe("profile", () => {
  test("saves the display name", async () => {
    const { openApp } = await createAccount({ isSignedIn: true });
    await openApp("/profile");
    await pressButton("Edit display name");
    await fillField("Display name", " ゆき ");
    await pressButton("Save");

    await screen.findByText("Name saved");
    expect(screen.getAllByText("ゆき")[0]).toBeOnTheScreen();
  });

  test("moves a toast into a dialog that opens", async () => {
    const { openApp } = await createAccount({ isSignedIn: true });
    await openApp("/profile");
    await pressButton("Copy");
    await pressButton("Edit display name");

    const [dialog] = screen.container.queryAll(({ type }) => type === "Modal");
    expect(within(dialog!).getByText("Share code copied")).toBeOnTheScreen();
  });

  test("shares an invitation link", async () => {
    const { services, profile, openApp } = await createAccount({ isSignedIn: true });
    await openApp("/profile");
    await pressButton("Send invite");

    expect(services.share.sharedTexts).toEqual([
      expect.stringContaining(`${services.network.apiUrl}/invite/${profile.shareCode}`),
    ]);
  });

  test("copies the new share code after a change", async () => {
    const { services, profile, openApp } = await createAccount({ isSignedIn: true });
    await openApp("/profile");
    await pressButton(/Change share code/);
    await pressButton(/Change share code/);
    await screen.findByText("You have a new share code");
    await pressButton("Copy");

    expect(services.share.copiedTexts).toEqual([expect.stringMatching(/^\w{8}$/)]);
    expect(services.share.copiedTexts).not.toContain(profile.shareCode);
  });

  test("requires the current password to change it", async () => {
    const { openApp } = await createAccount({ isSignedIn: true });
    await openApp("/profile");
    await pressButton(/Change password/);
    await fillField("New password", "another password");
    await pressButton("Save");

    expect(await screen.findByText("Enter your current password.")).toBeOnTheScreen();
  });

  test("keeps the device's wordbooks after deleting the account", async () => {
    const { store, openApp } = await createAccount({ isSignedIn: true });
    await seedWordbook(store, "Weak");
    await openApp("/profile");
    await pressButton(/Delete account/);
    await pressButton(/Delete account/);
    await screen.findByText("Your account was deleted");
    await screen.unmount();
    await openApp("/wordbooks");

    expect(await screen.findByText("Weak")).toBeOnTheScreen();
  });

  test("prefills the last address after signing out", async () => {
    const { store, openApp } = await createAccount({ isSignedIn: true });
    await store.dispatch(signOut());
    await openApp("/sign-in");

    expect(await screen.findByLabelText("Email address")).toHaveDisplayValue(EMAIL);
  });
});

describe("a 401", () => {
  const message = "You were signed out. Your changes are safe on this phone.";

  test("closes a screen that needs a session", async () => {
    const { server, openApp } = await createAccount({ isSignedIn: true });
    await openApp("/shared-storage");
    await screen.findByText("Up to date");
    server.revokeAllTokens();
    await pressButton("Sync now");

    await screen.findByText(message);
    await waitFor(() => expect(screen).toHavePathname("/"));
  });

  test("leaves another screen open", async () => {
    const { server, services, openApp } = await createAccount({ isSignedIn: true });
    await openApp("/settings");
    await screen.findByText("Settings");
    server.revokeAllTokens();
    await act(() => services.system.enterForeground());

    await screen.findByText(message);
    expect(screen).toHavePathname("/settings");
  });
});
