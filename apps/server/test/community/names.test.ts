import { NEUTRAL_NAMES } from "@savana/core";
import { expect, test } from "vitest";
import { startTestServer } from "../support/testServer";

const { member } = await startTestServer();
const editor = await member("editor", { displayName: "Monastery office" });
await member("moderator", { displayName: "ආරාම සහායක" });

const rename = (account, displayName) => account.patch("/account", { displayName });

test.each([
  "Monastery office",
  "monastery  OFFICE.",
  "Mónastery\u200D office",
  "ආරාම සහායක",
  "Former member",
  "හිටපු සාමාජිකයෙක්",
])("a listener cannot take the name %j", async (name) => {
  expect(await rename(await member(), name)).toMatchObject({
    status: 409,
    body: { code: "name_taken" },
  });
});

test("an editor can save their own name again", async () => {
  expect((await rename(editor, "Monastery office")).status).toBe(200);
});

test("two listeners can share a name", async () => {
  await member("listener", { displayName: "A lay follower" });
  expect((await rename(await member(), "A lay follower")).status).toBe(200);
});

test("a moderator who never chose a name does not reserve the neutral one", async () => {
  await member("moderator", { displayName: NEUTRAL_NAMES.en });
  expect((await rename(await member(), NEUTRAL_NAMES.en)).status).toBe(200);
});
