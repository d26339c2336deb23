import { createRouteClient } from "@/dev/api/route-client";
import { createUniqueEmail, SEED_PASSWORD, signUpUser } from "@/test/support/seed-accounts";
import type { Seed } from "@/test/support/seed-storage";
import type { Scene } from "../scene";
import { createScene, fillField, pressButton, waitForText, type Step } from "../scene-steps";

const seedAccount: Seed = (store) => signUpUser(store, "Yuki");
const selectSignUp: Step = ({ page }) => page.getByRole("radio").last().click();

/** Starts the app from a mailed link for a new address, or for an unconfirmed account. */
function openLink(account: "new" | "unconfirmed"): Step {
  return async ({ harness, launchApp }) => {
    const email = createUniqueEmail("Ken");
    const client = createRouteClient({ url: harness.api.url });
    if (account === "new") await client.call("sendMagicLink", { body: { email } });
    else await client.call("signUp", { body: { email, password: SEED_PASSWORD } });
    const mail = harness.api.mails.find(({ to }) => to === email);
    await launchApp(`/verify?code=${mail?.code}`);
  };
}

const askForReset = [openLink("unconfirmed"), pressButton("account.link.noPassword")];

export const scenes: Scene[] = [
  createScene("sign-in", "/sign-in"),
  createScene(
    "sign-in-refused",
    "/sign-in",
    undefined,
    fillField("account.field.email", "yuki@example.test"),
    fillField("account.field.password", "not the password"),
    pressButton("account.signIn.title"),
    waitForText("account.requestError.invalidCredentials"),
  ),
  createScene(
    "sign-up-invalid",
    "/sign-in",
    undefined,
    selectSignUp,
    fillField("account.field.email", "yuki@"),
    fillField("account.field.password", "short"),
    pressButton("account.signIn.signUp"),
  ),
  createScene("link-paste", "/sign-in", undefined, pressButton("account.link.paste")),
  createScene(
    "link-sent",
    "/sign-in",
    undefined,
    fillField("account.field.email", "yuki@example.test"),
    pressButton("account.signIn.forgotPassword"),
    waitForText("account.link.sentTitle"),
  ),
  createScene("link-expired", "/verify?code=x", undefined, waitForText("account.link.sendNew")),
  { ...createScene("link-offline", "/verify?code=x"), isOffline: true },
  createScene("link-switch", "/", seedAccount, openLink("new"), waitForText("account.link.stay")),
  createScene(
    "link-new-account",
    "/",
    undefined,
    openLink("new"),
    waitForText("account.link.continue"),
  ),
  createScene(
    "link-password",
    "/",
    undefined,
    openLink("unconfirmed"),
    waitForText("account.link.noPassword"),
  ),
  createScene("link-reset-question", "/", undefined, ...askForReset),
  createScene(
    "link-reset-result",
    "/",
    undefined,
    ...askForReset,
    pressButton("account.link.reset"),
    waitForText("account.link.result.reset.title"),
  ),
  createScene("profile", "/profile", seedAccount),
  createScene("profile-signed-out", "/profile"),
  createScene("profile-password", "/profile", seedAccount, ({ page, t }) =>
    page.getByText(t("account.password.change")).click(),
  ),
  createScene("profile-delete", "/profile", seedAccount, pressButton("account.profile.delete")),
];
