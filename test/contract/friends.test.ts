import { describeContract } from "./support/backends";
import { createUsers, getResult } from "./support/users";
import { createWordbook } from "./support/wordbooks";

describeContract((backend) => {
  let owner, friend, otherUser;
  beforeEach(async () => {
    [owner, friend, otherUser] = await createUsers(backend, 3);
  });

  function addFriend(shareCode) {
    return owner.send("addFriend", { body: { shareCode } });
  }

  describe("friends", () => {
    test("adds a friend by a code in lower case with a hyphen, in one direction", async () => {
      await addFriend(friend.shareCode.toLowerCase().replace(/^..../, " $&-"));

      expect(await owner.call("listFriends")).toEqual({
        friends: [
          { userId: friend.userId, displayName: friend.displayName, addedAt: expect.any(String) },
        ],
      });
      expect(await friend.call("listFriends")).toEqual({ friends: [] });
    });

    test("adds the same friend once", async () => {
      const { body } = await addFriend(friend.shareCode);
      await addFriend(friend.shareCode);

      expect(await owner.call("listFriends")).toEqual({ friends: [body.friend] });
    });

    test("refuses the user's own code", async () => {
      expect(await getResult(addFriend(owner.shareCode))).toBe("400 own_share_code");
    });

    test("finds only the new code after a rotation", async () => {
      const { profile } = await friend.call("rotateShareCode");

      expect(await getResult(addFriend(friend.shareCode))).toBe("404 share_code_not_found");
      expect(await getResult(addFriend(profile.shareCode))).toBe("200");
    });

    test("does not let a late duplicate remove a friend who was added again", async () => {
      const { addedAt } = (await addFriend(friend.shareCode)).body.friend;
      const request = { params: { userId: friend.userId }, query: { addedAt } };
      await owner.call("removeFriend", request);
      await backend.advanceTime(1000);
      await addFriend(friend.shareCode);

      await owner.call("removeFriend", request);

      expect((await owner.call("listFriends")).friends).toMatchObject([{ userId: friend.userId }]);
    });

    test("revokes the owner's grants when a friend is removed", async () => {
      const first = await createWordbook(owner, [
        [friend, "edit"],
        [otherUser, "read"],
      ]);
      await createWordbook(owner, [[friend, "read"]]);

      await owner.call("removeFriend", { params: { userId: friend.userId } });

      expect((await friend.call("listWordbooks")).wordbooks).toEqual([]);
      expect(await first.getChanges()).toMatchObject({
        grantsVersion: 2,
        members: [{ role: "owner" }, { userId: otherUser.userId }],
      });
      expect((await owner.call("listFriends")).friends).toMatchObject([
        { userId: otherUser.userId },
      ]);
    });

    test("keeps the grants that a removed friend gave", async () => {
      const wordbook = await createWordbook(friend, [[owner, "read"]]);
      await addFriend(friend.shareCode);

      await owner.call("removeFriend", { params: { userId: friend.userId } });

      expect((await wordbook.getChanges(owner)).role).toBe("read");
    });
  });

  describe("grants", () => {
    test("changes only the listed users", async () => {
      const wordbook = await createWordbook(owner, [
        [friend, "edit"],
        [otherUser, "edit"],
      ]);

      const { body } = await wordbook.setRoles([[friend, "read"]]);

      expect(body.grantsVersion).toBe(2);
      expect(Object.fromEntries(body.members.map(({ userId, role }) => [userId, role]))).toEqual({
        [owner.userId]: "owner",
        [friend.userId]: "read",
        [otherUser.userId]: "edit",
      });
    });

    test("refuses all changes when one user is not a friend", async () => {
      const wordbook = await createWordbook(owner, [[friend, "read"]]);

      expect(
        await getResult(
          wordbook.setRoles([
            [friend, "edit"],
            [otherUser, "read"],
          ]),
        ),
      ).toBe("400 not_a_friend");
      expect((await wordbook.getChanges(friend)).role).toBe("read");
    });

    test("does not let a late duplicate restore access", async () => {
      const wordbook = await createWordbook(owner, [[friend, "edit"]]);
      await wordbook.setRoles([[friend, "none"]]);
      const body = { grantsVersion: 0, grants: [{ userId: friend.userId, role: "edit" }] };

      expect(await getResult(owner.send("setGrants", { params: wordbook.params, body }))).toBe(
        "409 grants_changed",
      );
      expect((await friend.call("listWordbooks")).wordbooks).toEqual([]);
    });

    test("does not let a late duplicate of leaving remove a new grant", async () => {
      const wordbook = await createWordbook(owner, [[friend, "edit"]]);
      await wordbook.setRoles([[friend, "none"]], friend);
      await wordbook.setRoles([[friend, "read"]]);
      const body = { grantsVersion: 1, grants: [{ userId: friend.userId, role: "none" }] };

      expect(await getResult(friend.send("setGrants", { params: wordbook.params, body }))).toBe(
        "409 grants_changed",
      );
    });

    test("removes only the leaving member", async () => {
      const wordbook = await createWordbook(owner, [[friend, "edit"]]);

      expect((await wordbook.setRoles([[friend, "none"]], friend)).body).toEqual({
        grantsVersion: 2,
        members: [],
      });
      expect(await wordbook.getChanges()).toMatchObject({
        entryCount: 1,
        members: [{ role: "owner" }],
      });
    });
  });
});
