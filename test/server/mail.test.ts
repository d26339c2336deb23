import { createRouteClient } from "@/dev/api/route-client";
import {
  createEmail,
  getResult,
  PASSWORD,
  requestCode,
  signUp,
} from "@/test/contract/support/users";

import { PUBLIC_URL, startTestServer } from "./support/start-test-server";

let server, client;
beforeAll(async () => {
  server = await startTestServer();
  client = createRouteClient(server);
});
afterAll(() => server.stop());

async function loadPage(path, headers = {}) {
  const response = await fetch(`${server.url}${path}`, { headers });
  const html = await response.text();
  return {
    status: response.status,
    headers: response.headers,
    html,
    link: /href="(.*?)"/.exec(html)?.[1],
  };
}

describe("mails", () => {
  test.each([
    ["sendMagicLink", "en", "Sign in to Tanren", "15 minutes"],
    ["sendMagicLink", "ja", "Tanren にログイン", "15分"],
    ["signUp", "en", "Confirm your e-mail address for Tanren", "15 minutes"],
    ["signUp", "ja", "Tanren のメールアドレス確認", "15分"],
  ])("%s sends an https link in the locale %s", async (name, locale, subject, lifetime) => {
    const email = createEmail();
    await client.call(name, { body: { email, locale, password: PASSWORD } });

    const mail = server.mails.at(-1);
    expect(mail).toMatchObject({
      to: email,
      subject,
      from: expect.stringContaining("no-reply@tanren.test"),
      text: expect.stringContaining(lifetime),
      code: expect.stringMatching(/^[\w-]{43}$/),
      link: `https://api.tanren.test/auth/link?code=${mail.code}&lang=${locale}`,
      html: expect.stringContaining(`/auth/link?code=${mail.code}&amp;lang=${locale}`),
    });
  });

  test("holds no text of the user who signed up", async () => {
    await signUp(server, "<a href=x>Prize</a>");
    expect(JSON.stringify(server.mails.at(-1))).not.toContain("Prize");
  });
});

describe("the mailed page", () => {
  test("opens the app and leaves the code usable after a mail scanner has loaded it", async () => {
    const code = await requestCode(server, createEmail());
    const path = server.mails.at(-1).link.replace(PUBLIC_URL, "");
    await fetch(`${server.url}${path}`, { method: "HEAD" });
    await loadPage(path);

    expect((await loadPage(path)).link).toBe(`tanren://verify?code=${code}`);
    expect(await getResult(client.send("verifyCode", { body: { code } }))).toBe("200");
  });

  test("keeps the code out of caches and referrers", async () => {
    const { headers } = await loadPage("/auth/link?code=abc");
    expect([headers.get("cache-control"), headers.get("referrer-policy")]).toEqual([
      "no-store",
      "no-referrer",
    ]);
  });

  test("renders markup in the code as text", async () => {
    const { link } = await loadPage(`/auth/link?code=${encodeURIComponent('"><b>')}`);
    expect(link).toBe("tanren://verify?code=%22%3E%3Cb%3E");
  });

  test("explains a link without a code", async () => {
    expect(await loadPage("/auth/link")).toMatchObject({
      status: 400,
      html: expect.stringContaining("This link is incomplete"),
    });
  });
});

describe("the invite page", () => {
  test("opens the friends screen with the normalized code", async () => {
    expect((await loadPage("/invite/abcd-2345")).link).toBe("tanren://friends?code=ABCD2345");
  });

  test("uses the browser's language", async () => {
    const { html } = await loadPage("/invite/ABCD2345", { "accept-language": "ja-JP,ja;q=0.9" });
    expect(html).toContain("Tanren で単語帳を共有");
  });

  test("refuses an invalid code", async () => {
    expect(await loadPage("/invite/%3Cb%3E")).toMatchObject({ status: 400, link: undefined });
  });

  test("uses APP_LINK_BASE", async () => {
    const { url } = await server.addProcess({ APP_LINK_BASE: "exp://127.0.0.1:8081/--/" });
    const html = await (await fetch(`${url}/invite/ABCD2345`)).text();

    expect(html).toContain('href="exp://127.0.0.1:8081/--/friends?code=ABCD2345"');
  });
});
