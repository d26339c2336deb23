import { createRouteClient } from "@/dev/api/route-client";
import { getResult, signInByLink } from "@/test/contract/support/users";

import { createFakeServer } from "./create-fake-server";

let server, user;
beforeEach(async () => {
  server = { url: "https://api.tanren.test", ...createFakeServer() };
  user = await signInByLink(server);
});

const changeDisplayName = () => user.send("updateProfile", { body: { displayName: "Yui" } });
const getDisplayName = async () => (await user.call("getProfile")).profile.displayName;

test("answers a fault's error on its route, count times", async () => {
  server.addFault({ route: "listWordbooks", error: "forbidden", count: 1 });

  expect(await getResult(user.send("getProfile"))).toBe("200");
  expect(await getResult(user.send("listWordbooks"))).toBe("403 forbidden");
  expect(await getResult(user.send("listWordbooks"))).toBe("200");
});

test.each([
  ["request", "Learner 0002"],
  ["response", "Yui"],
])("leaves the name after a dropped %s as %s", async (drop, displayName) => {
  server.addFault({ drop, count: 1 });

  await expect(changeDisplayName()).rejects.toThrow("Network request failed");
  expect(await getDisplayName()).toBe(displayName);
});

test("processes a delayed request only after its delay", async () => {
  let release;
  server.addFault({ delay: new Promise((resolve) => (release = resolve)), count: 1 });
  const request = changeDisplayName();
  expect(await getDisplayName()).toBe("Learner 0002");

  release();
  await request;

  expect(await getDisplayName()).toBe("Yui");
});

test("rejects a delayed request when its signal aborts", async () => {
  server.addFault({ delay: 60_000 });
  const controller = new AbortController();
  const request = createRouteClient(server).sendRaw("/profile", { signal: controller.signal });

  controller.abort();

  await expect(request).rejects.toMatchObject({ name: "AbortError" });
});
