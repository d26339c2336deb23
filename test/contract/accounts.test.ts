import { createRouteClient } from "@/dev/api/route-client";

import { describeContract } from "./support/backends";
import {
  createEmail,
  createUsers,
  getLastCode,
  getResult,
  PASSWORD,
  requestCode,
  signInByLink,
  signUp,
  toUser,
} from "./support/users";
import { createUpsert, createWordbook } from "./support/wordbooks";

const MINUTE_MS = 60 * 1000;

describeContract((backend) => {
  const sendAnonymously = (name, body) => createRouteClient(backend).send(name, { body });
  const logIn = (email, password = PASSWORD) => sendAnonymously("logIn", { email, password });

  describe("passwords", () => {
    test("signs up with a normalized address and returns the profile", async () => {
      const { body } = await sendAnonymously("signUp", {
        email: " Ｙui.T@Example.com ",
        password: PASSWORD,
        displayName: "ゆい",
      });

      expect(body.profile).toEqual({
        userId: expect.any(String),
        displayName: "ゆい",
        shareCode: expect.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/),
        email: "yui.t@example.com",
        hasPassword: true,
        isEmailConfirmed: false,
      });
    });

    test("refuses a second account for an address", async () => {
      const { email } = await signInByLink(backend);
      const request = sendAnonymously("signUp", { email: email.toUpperCase(), password: PASSWORD });

      expect(await getResult(request)).toBe("409 email_taken");
    });

    test("answers alike for a wrong password, no password and no account", async () => {
      const emails = [
        (await signUp(backend)).email,
        (await signInByLink(backend)).email,
        createEmail(),
      ];

      for (const email of emails)
        expect(await getResult(logIn(email, "wrong"))).toBe("401 invalid_credentials");
    });

    test("revokes only the token that signs out", async () => {
      const user = await signUp(backend);
      const otherSession = toUser(backend, (await logIn(user.email)).body);

      await user.call("logOut");

      expect((await otherSession.call("getProfile")).profile.userId).toBe(user.userId);
    });

    test("revokes only the other tokens on a password change", async () => {
      const user = await signUp(backend);
      const otherSession = toUser(backend, (await logIn(user.email)).body);

      await user.call("setPassword", {
        body: { password: "new password", currentPassword: PASSWORD },
      });

      expect(await getResult(user.send("getProfile"))).toBe("200");
      expect(await getResult(otherSession.send("getProfile"))).toBe("401 unauthorized");
    });

    test("accepts only the new password after a password change", async () => {
      const user = await signUp(backend);

      await user.call("setPassword", {
        body: { password: "new password", currentPassword: PASSWORD },
      });

      expect(await getResult(logIn(user.email))).toBe("401 invalid_credentials");
      expect(await getResult(logIn(user.email, "new password"))).toBe("200");
    });

    test.each([
      [undefined, "400 current_password_required"],
      ["wrong", "400 wrong_password"],
    ])("refuses a password change with currentPassword %s", async (currentPassword, result) => {
      const user = await signUp(backend);
      expect(
        await getResult(
          user.send("setPassword", { body: { password: "new password", currentPassword } }),
        ),
      ).toBe(result);
    });

    test.each([
      [59, "200"],
      [60, "400 current_password_required"],
    ])(
      "answers a password reset %i minutes after a magic link with %s",
      async (minuteCount, result) => {
        const user = await signInByLink(backend);
        await user.call("setPassword", { body: { password: PASSWORD } });
        await backend.advanceTime(minuteCount * MINUTE_MS);

        expect(
          await getResult(user.send("setPassword", { body: { password: "new password" } })),
        ).toBe(result);
      },
    );
  });

  describe("previousUserId", () => {
    async function signUpAfter({ userId }) {
      const request = { email: createEmail(), password: PASSWORD, previousUserId: userId };
      return (await sendAnonymously("signUp", request)).body;
    }

    test("is reported as missing after that account is deleted", async () => {
      const previous = await signUp(backend);
      await previous.call("deleteAccount", {});

      expect((await signUpAfter(previous)).missingUserId).toBe(previous.userId);
    });

    test("is not reported while that account exists", async () => {
      expect((await signUpAfter(await signUp(backend))).missingUserId).toBeUndefined();
    });
  });

  describe("magic links", () => {
    test("creates a confirmed account for a new address", async () => {
      const code = await requestCode(backend, createEmail());

      expect((await sendAnonymously("verifyCode", { code })).body).toMatchObject({
        isNewAccount: true,
        wasAccountReset: false,
        profile: {
          displayName: expect.stringMatching(/^Learner \w{4}$/),
          hasPassword: false,
          isEmailConfirmed: true,
        },
      });
    });

    test("signs in to the existing account", async () => {
      const user = await signInByLink(backend);
      expect(await signInByLink(backend, user.email)).toMatchObject({
        userId: user.userId,
        shareCode: user.shareCode,
      });
    });

    test("answers alike whether or not the account exists", async () => {
      for (const email of [(await signInByLink(backend)).email, createEmail()]) {
        expect(await createRouteClient(backend).call("sendMagicLink", { body: { email } })).toEqual(
          {},
        );
      }
    });

    test("works once, however often it is inspected", async () => {
      const email = createEmail();
      const code = await requestCode(backend, email);

      expect((await sendAnonymously("inspectCode", { code })).body).toEqual({
        email,
        needsPassword: false,
      });
      expect(await getResult(sendAnonymously("verifyCode", { code }))).toBe("200");
      expect(await getResult(sendAnonymously("verifyCode", { code }))).toBe(
        "400 invalid_magic_code",
      );
    });

    test.each([
      [14, "200"],
      [15, "400 invalid_magic_code"],
    ])("answers after %i minutes with %s", async (minuteCount, result) => {
      const code = await requestCode(backend, createEmail());
      await backend.advanceTime(minuteCount * MINUTE_MS);

      expect(await getResult(sendAnonymously("verifyCode", { code }))).toBe(result);
    });
  });

  describe("the first link of an unconfirmed account", () => {
    let user, code;
    beforeEach(async () => {
      user = await signUp(backend);
      code = getLastCode(backend, user.email);
    });

    test("needs the password unless the request has the account's token", async () => {
      expect((await sendAnonymously("inspectCode", { code })).body.needsPassword).toBe(true);
      expect((await user.call("inspectCode", { body: { code } })).needsPassword).toBe(false);
    });

    test("confirms the account with its own token", async () => {
      expect(await user.call("verifyCode", { body: { code } })).toMatchObject({
        wasAccountReset: false,
        profile: { hasPassword: true, isEmailConfirmed: true, shareCode: user.shareCode },
      });
    });

    test("stays usable after a wrong password and confirms with the correct one", async () => {
      expect(await getResult(sendAnonymously("verifyCode", { code, password: "wrong" }))).toBe(
        "400 wrong_password",
      );
      expect(
        (await sendAnonymously("verifyCode", { code, password: PASSWORD })).body.wasAccountReset,
      ).toBe(false);
      expect(await getResult(user.send("getProfile"))).toBe("200");
    });

    test("otherwise resets the account and rotates its share code", async () => {
      const otherUser = await signInByLink(backend);

      const { profile, wasAccountReset } = await otherUser.call("verifyCode", { body: { code } });

      expect(wasAccountReset).toBe(true);
      expect(profile.shareCode).not.toBe(user.shareCode);
    });

    test("revokes the tokens and the password in a reset", async () => {
      await signInByLink(backend, user.email);

      expect(await getResult(user.send("getProfile"))).toBe("401 unauthorized");
      expect(await getResult(logIn(user.email))).toBe("401 invalid_credentials");
    });

    test("clears grants in both directions and keeps wordbooks in a reset", async () => {
      const friend = await signInByLink(backend);
      const owned = await createWordbook(user, [[friend, "edit"]]);
      const friendsWordbook = await createWordbook(friend, [[user, "edit"]]);

      const addressOwner = await signInByLink(backend, user.email);

      expect((await addressOwner.call("listWordbooks")).wordbooks).toMatchObject([
        { id: owned.id },
      ]);
      expect((await friend.call("listWordbooks")).wordbooks).toMatchObject([
        { id: friendsWordbook.id },
      ]);
    });

    test("clears friends in both directions in a reset", async () => {
      const friend = await signInByLink(backend);
      await user.call("addFriend", { body: { shareCode: friend.shareCode } });
      await friend.call("addFriend", { body: { shareCode: user.shareCode } });

      const addressOwner = await signInByLink(backend, user.email);

      expect(await addressOwner.call("listFriends")).toEqual({ friends: [] });
      expect(await friend.call("listFriends")).toEqual({ friends: [] });
    });
  });

  describe("profile", () => {
    let user, friend;
    beforeEach(async () => {
      [user, friend] = await createUsers(backend, 2);
    });

    test("shows a new display name to members", async () => {
      const wordbook = await createWordbook(user, [[friend, "read"]]);
      await user.call("updateProfile", { body: { displayName: " Yui " } });

      expect((await wordbook.getChanges(friend)).members[0].displayName).toBe("Yui");
    });

    test("revokes a deleted account's token", async () => {
      await user.call("deleteAccount");

      expect(await getResult(user.send("getProfile"))).toBe("401 unauthorized");
    });

    test("refuses a member's upload of a deleted account's wordbook", async () => {
      const owned = await createWordbook(user, [[friend, "edit"]]);

      await user.call("deleteAccount");

      expect(
        await getResult(owned.sendSync(friend, [], { shouldCreate: true, name: "Weak" })),
      ).toBe("403 forbidden");
    });

    test("removes a deleted account from friend lists", async () => {
      await friend.call("addFriend", { body: { shareCode: user.shareCode } });

      await user.call("deleteAccount");

      expect(await friend.call("listFriends")).toEqual({ friends: [] });
    });

    test("creates a new account for a deleted account's address", async () => {
      await user.call("deleteAccount");

      expect((await signInByLink(backend, user.email)).userId).not.toBe(user.userId);
    });

    test("keeps a deleted account's entries in other wordbooks, without their author", async () => {
      const wordbook = await createWordbook(friend, [[user, "edit"]]);
      const upsert = createUpsert({ headword: "budget" });
      const { version, commitId } = await wordbook.sync(user, [upsert]);

      await user.call("deleteAccount");

      const changes = await wordbook.getChanges(friend, version, commitId);
      const history = await wordbook.getHistory(upsert.entryId);
      expect(changes).toMatchObject({ isReset: false, entries: [{ headword: "budget" }] });
      expect(history).toMatchObject([{ entry: { headword: "budget" } }]);
      expect(JSON.stringify([changes, history])).not.toContain(user.userId);
    });
  });
});
