import { describe, expect, test } from "vitest";
import { anAddress } from "../support/builders";
import { mailedCode } from "../support/mailedCode";
import { startTestServer } from "../support/testServer";

const { url, inbox, guest, member } = await startTestServer();

describe("the deletion page", () => {
  async function submit(action, fields) {
    const reply = await fetch(url + action, { method: "POST", body: new URLSearchParams(fields) });
    return { status: reply.status, page: await reply.text() };
  }
  const askOnPage = (email) => mailedCode(inbox, email, () => submit("/delete-account", { email }));

  test("is a plain form in both languages", async () => {
    const { body } = await guest.get("/delete-account");
    expect(body).toMatch(/ගිණුම මකන්න.*Delete your account.*<form/s);
    expect(body).not.toContain("<script");
  });

  test("sends a mail that says what its code is for", async () => {
    const { email } = await member();
    await askOnPage(email);
    expect(inbox.mailsTo(email)[0].subject).toContain("ගිණුම මැකීමේ කේතය");
  });

  test("says that the account is deleted once it is", async () => {
    const { email, get } = await member();
    const code = await askOnPage(email);
    const { page } = await submit("/delete-account/confirm", { email, code });
    expect(page).toContain("Your account has been deleted");
    expect((await get("/account")).status).toBe(401);
  });

  test("keeps the account after a wrong code", async () => {
    const { email, get } = await member();
    await submit("/delete-account/confirm", { email, code: "000000" });
    expect((await get("/account")).status).toBe(200);
  });

  test("asks again after a wrong code", async () => {
    const { page } = await submit("/delete-account/confirm", {
      email: anAddress(),
      code: "000000",
    });
    expect(page).toMatch(/name="code".*wrong or has expired/s);
  });

  test("tells only the address's owner that it has no account", async () => {
    const email = anAddress();
    const { page } = await submit("/delete-account/confirm", {
      email,
      code: await askOnPage(email),
    });
    expect(page).toContain("This address has no account");
  });

  test("shows a mistyped address again as text", async () => {
    const { status, page } = await submit("/delete-account", { email: '"><b>' });
    expect(status).toBe(422);
    expect(page).toContain('value="&quot;&gt;&lt;b&gt;"');
  });
});
