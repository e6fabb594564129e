import { describe, expect, test } from "vitest";
import { anAddress } from "../support/builders";
import { mailedCode } from "../support/mailedCode";
import { runCommand } from "../support/runCommand";
import { startTestServer } from "../support/testServer";

const { settings, inbox, guest, member } = await startTestServer();

describe("set-role", () => {
  const setRole = (...values) => runCommand(settings, "set-role", ...values);

  test("changes a role from the very next request", async () => {
    const account = await member();
    await setRole(account.email.toUpperCase(), "moderator");
    expect((await account.get("/account")).body.role).toBe("moderator");
  });

  test("makes the account when there is none", async () => {
    const email = anAddress();
    await setRole(email, "editor");
    const code = await mailedCode(inbox, email, () => guest.post("/auth/code/request", { email }));
    const { body } = await guest.post("/auth/code/verify", { email, code });
    expect(body.profile.role).toBe("editor");
  });

  test("answers an unknown role with its usage", async () => {
    await expect(setRole(anAddress(), "abbot")).rejects.toThrow("<listener|moderator|editor>");
  });
});
