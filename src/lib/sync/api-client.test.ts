import { gunzipSync, strFromU8 } from "fflate";
import { createEmptyProgress } from "@/protocol/progress";
import { createFakeServer } from "@/test/fake-server/create-fake-server";
import { createFakeNetwork } from "@/test/fakes/network";
import { sendRequest } from "./api-client";

function createNetwork(body: string, status = 200) {
  return createFakeNetwork({ fetch: async () => new Response(body, { status }) });
}

afterEach(() => jest.useRealTimers());

test("sends the bearer token", async () => {
  const network = createNetwork('{"friends":[]}');

  await sendRequest(network, "listFriends", {}, "secret");

  expect(network.requests[0]?.init.headers).toEqual({ authorization: "Bearer secret" });
});

test("reports offline after 15 seconds without a response", async () => {
  jest.useFakeTimers();
  const server = createFakeServer();
  server.addFault({ delay: 60_000 });
  const onResult = jest.fn();
  void sendRequest(createFakeNetwork(server), "listFriends", {}, "secret").then(onResult);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onResult).toHaveBeenCalledWith({ error: { code: "offline" } });
});

test("reports offline when the timeout truncates the body", async () => {
  jest.useFakeTimers();
  const readText = (signal: RequestInit["signal"]) =>
    new Promise((resolve) => signal?.addEventListener("abort", () => resolve('{"friends":[')));
  const network = createFakeNetwork({
    fetch: async (_url, init) => ({ ok: true, text: () => readText(init?.signal) }) as Response,
  });

  const result = sendRequest(network, "listFriends", {}, "secret");
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual({ error: { code: "offline" } });
});

test("names an invalid field without sending the request", async () => {
  const network = createNetwork("{}");

  const result = await sendRequest(
    network,
    "sendMagicLink",
    { body: { email: "aiko@" } },
    undefined,
  );

  expect(result.error?.issues).toEqual([{ path: "email", code: "invalid_email" }]);
  expect(network.requests).toEqual([]);
});

test("compresses a large body", async () => {
  const network = createNetwork("{}");
  const counter = { id: "2027-01-15/phone", answerCount: 1, correctCount: 1 };
  const body = { progress: { ...createEmptyProgress(), dayCounters: Array(100).fill(counter) } };

  await sendRequest(network, "saveBackup", { body }, "secret");

  const { init } = network.requests[0]!;
  expect(init.headers).toMatchObject({ "content-encoding": "gzip" });
  expect(JSON.parse(strFromU8(gunzipSync(init.body as Uint8Array)))).toEqual(body);
});

test.each([
  [200, "<html>Wi-Fi login</html>", "invalid_response"],
  [200, '{"friends":[{"userId":1}]}', "invalid_response"],
  [401, "<html>Proxy</html>", "invalid_response"],
  [403, "<html>Firewall</html>", "invalid_response"],
  [502, "<html>Bad Gateway</html>", "service_unavailable"],
  [403, '{"error":{"code":"forbidden","message":""}}', "forbidden"],
])("reads status %i with body %s as %s", async (status, body, code) => {
  const result = await sendRequest(createNetwork(body, status), "listFriends", {}, "secret");

  expect(result.error?.code).toBe(code);
});
