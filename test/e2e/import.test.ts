import { randomUUID } from "node:crypto";

import { selectWordbook } from "@/src/lib/store/wordbook-selectors";
import { createWordbook } from "@/src/lib/store/wordbook-thunks";
import { downloadWordbook } from "@/src/lib/sync/download-wordbook";
import { addFriend } from "@/src/lib/sync/friends";
import { setGrant } from "@/src/lib/sync/grants";
import { signIn, signUp } from "@/src/lib/sync/sign-in";
import { uploadWordbook } from "@/src/lib/sync/upload-wordbook";
import { createRouteClient } from "@/dev/api/route-client";
import { setUpDevices } from "@/test/support/browser/set-up-devices";

const { openDevice, getHarness } = setUpDevices();

const createCredentials = () => ({ email: `${randomUUID()}@example.com`, password: randomUUID() });

/** Opens an owner's and an editor's device, each with the same empty shared wordbook. */
async function openSharedWordbook() {
  const editorCredentials = createCredentials();
  const { profile } = await createRouteClient({ url: getHarness().api.url }).call("signUp", {
    body: editorCredentials,
  });
  const ids = {};
  const owner = await openDevice({
    async seed({ dispatch, getState }) {
      await dispatch(signUp(createCredentials()));
      ids.owner = await dispatch(createWordbook("Study group"));
      await dispatch(uploadWordbook(ids.owner));
      await dispatch(addFriend(profile.shareCode));
      await dispatch(setGrant(ids.owner, profile.userId, "edit"));
      ids.cloud = selectWordbook(getState(), ids.owner).cloud.cloudId;
    },
  });
  const editor = await openDevice({
    async seed({ dispatch }) {
      await dispatch(signIn(editorCredentials));
      ids.editor = (await dispatch(downloadWordbook(ids.cloud))).data;
    },
  });
  return { owner, editor, ids };
}

test("a list that an editor imports into a shared wordbook appears on the owner's device", async () => {
  const { owner, editor, ids } = await openSharedWordbook();

  await editor.launchApp(`/wordbook/${ids.editor}`);
  await editor.page.getByRole("button", { name: "Menu" }).click();
  await editor.page.getByRole("dialog").getByRole("button", { name: "Import words" }).click();
  const [chooser] = await Promise.all([
    editor.page.waitForEvent("filechooser"),
    editor.page.getByRole("button", { name: "Choose a file" }).click(),
  ]);
  await chooser.setFiles("test/fixtures/word-lists/anki_notes_full_html.txt");
  await Promise.all([
    editor.page.waitForResponse(
      (response) => response.request().method() === "PUT" && response.ok(),
    ),
    editor.page.getByRole("button", { name: "Import 7 words" }).click(),
  ]);
  await owner.launchApp(`/wordbook/${ids.owner}`);

  await owner.page.getByText("R&D", { exact: true }).waitFor();
  expect(await owner.page.getByText(/^\d+ words/).textContent()).toMatch(/^7 words/);
});
