import { randomInt } from "node:crypto";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { ExpiryJob } from "../../src/accounts/expiry.job";
import { Mailer } from "../../src/platform/mailer";
import { anAddress, insertItem } from "../support/builders";
import { createClient } from "../support/client";
import { mailedCode } from "../support/mailedCode";
import { aLog, aNote, aPosition, aReadingPlace, aSitting } from "../support/records";
import { startTestServer } from "../support/testServer";

vi.mock("node:crypto", async (importOriginal) => {
  const crypto = await importOriginal();
  return { ...crypto, randomInt: vi.fn(crypto.randomInt) };
});

const { url, app, database, inbox, logLines, guest, member } = await startTestServer();

const ask = (email, language?) => guest.post("/auth/code/request", { email, language });
const requestCode = (email, language?) => mailedCode(inbox, email, () => ask(email, language));
const verify = (email, code) => guest.post("/auth/code/verify", { email, code });
const signIn = async (email) => (await verify(email, await requestCode(email))).body;

async function passTime(interval) {
  for (const table of ["sign_in_codes", "refresh_tokens"]) {
    await database.run(`UPDATE ${table} SET expires_at = expires_at - $1::interval`, [interval]);
  }
  await database.run(
    "UPDATE rate_limits SET expire = expire - extract(epoch FROM $1::interval) * 1000",
    [interval],
  );
}

/** Every row of every table, as text. */
async function everythingStored() {
  return (await database.oneRow("SELECT schema_to_xml('public', false, false, '') AS rows")).rows;
}

function breakMail(reason) {
  const send = vi.spyOn(app.get(Mailer), "send").mockRejectedValue(new Error(reason));
  onTestFinished(() => send.mockRestore());
}

describe("the mail", () => {
  test("a code such as 004217 keeps its zeros in the subject, the text and the HTML", async () => {
    const email = anAddress();
    vi.mocked(randomInt).mockReturnValueOnce(4217);
    await requestCode(email);

    const [{ subject, text, html }] = inbox.mailsTo(email);
    for (const part of [subject, text, html]) expect(part).toContain("004217");
  });

  test("a code with leading zeros signs in", async () => {
    const email = anAddress();
    vi.mocked(randomInt).mockReturnValueOnce(4217);
    await requestCode(email);
    expect((await verify(email, "004217")).status).toBe(200);
  });

  test("is in the language asked for", async () => {
    const { email } = await member("listener", { language: "en" });
    await requestCode(email, "si");
    expect(inbox.mailsTo(email)[0].subject).toContain("පිවිසීමේ කේතය");
  });

  test("is in the account's language when none is asked for", async () => {
    const { email } = await member("listener", { language: "en" });
    await requestCode(email);
    expect(inbox.mailsTo(email)[0].subject).toContain("sign-in code");
  });
});

describe("signing out", () => {
  const signOut = ({ refreshToken }) => guest.post("/auth/sign-out", { refreshToken });
  const readLibrary = ({ accessToken }) => createClient(url, accessToken).get("/editor/content");

  test("ends the access token at once", async () => {
    const tokens = await signIn((await member("editor")).email);
    await signOut(tokens);
    expect((await readLibrary(tokens)).status).toBe(401);
  });

  test("ends an access token from before the last refresh", async () => {
    const tokens = await signIn((await member("editor")).email);
    await signOut((await guest.post("/auth/refresh", tokens)).body);
    expect((await readLibrary(tokens)).status).toBe(401);
  });

  test("leaves the account's other access tokens valid", async () => {
    const editor = await member("editor");
    await signOut(await signIn(editor.email));
    expect((await readLibrary(editor)).status).toBe(200);
  });
});

describe("as time passes", () => {
  test.each([
    ["9 minutes", 200],
    ["10 minutes", 401],
  ])("a code that is %s old gets %i", async (age, status) => {
    const email = anAddress();
    const code = await requestCode(email);
    await passTime(age);
    expect((await verify(email, code)).status).toBe(status);
  });

  test.each([
    [59, 200],
    [61, 401],
  ])("an access token that is %i minutes old gets %i", async (minutes, status) => {
    const listener = await member();
    vi.setSystemTime(Date.now() + minutes * 60_000);
    onTestFinished(() => void vi.useRealTimers());
    expect((await listener.get("/account")).status).toBe(status);
  });

  test("an address gets thirty wrong tries a day", async () => {
    const email = anAddress();
    for (let tries = 1; tries <= 30; tries += 1) {
      if (tries % 5 === 1) await requestCode(email);
      expect((await verify(email, "000000")).status).toBe(401);
      if (tries % 5 === 0) await passTime("1 hour");
    }
    const { status, headers } = await verify(email, await requestCode(email));
    expect(status).toBe(429);
    expect(Math.round(headers.get("retry-after") / 3600)).toBe(18);
  });

  test("a phone stays signed in for a year after its last refresh", async () => {
    let { refreshToken } = await signIn(anAddress());
    const statuses = [];
    for (const unused of ["11 months", "11 months", "13 months"]) {
      await passTime(unused);
      const { status, body } = await guest.post("/auth/refresh", { refreshToken });
      refreshToken = body.refreshToken;
      statuses.push(status);
    }
    expect(statuses).toEqual([200, 200, 401]);
  });

  test("the clean-up deletes expired codes and tokens, and no others", async () => {
    await Promise.all([signIn(anAddress()), requestCode(anAddress())]);
    await passTime("2 years");
    const { profile } = await signIn(anAddress());
    await requestCode(profile.email);

    await app.get(ExpiryJob).run();

    expect(await database.rows("SELECT email FROM sign_in_codes")).toEqual([
      { email: profile.email },
    ]);
    expect(await database.rows("SELECT user_id FROM refresh_tokens")).toEqual([
      { user_id: profile.id },
    ]);
  });
});

describe("privacy", () => {
  test("codes and refresh tokens are stored only as hashes", async () => {
    const email = anAddress();
    const { refreshToken } = await signIn(email);
    const code = await requestCode(email);
    const stored = await everythingStored();
    expect(stored).toContain(email);
    expect(stored).not.toMatch(new RegExp(`${refreshToken}|\\b${code}\\b`));
  });

  test("all that is left of a deleted account is its id in deleted_accounts", async () => {
    const [account, { id: itemId }] = [await member(), await insertItem(database)];
    await signIn(account.email);
    await requestCode(account.email);
    await account.post("/sync/push", {
      notes: [aNote(itemId)],
      listeningLogs: [aLog(itemId, { seconds: 3600 })],
      meditationSessions: [aSitting()],
      playbackStates: [aPosition(itemId)],
      readingPositions: [aReadingPlace(itemId)],
    });

    await account.delete("/account");

    await database.run("DELETE FROM deleted_accounts");
    expect(await everythingStored()).not.toMatch(new RegExp(`${account.id}|${account.email}`));
  });

  test("the log holds no address, code, token or note text, even when things fail", async () => {
    const email = anAddress();
    const code = await requestCode(email);
    const { accessToken, refreshToken } = (await verify(email, code)).body;
    const note = aNote((await insertItem(database)).id, {
      text: "a private worry",
      positionSec: 13,
    });
    await database.run("ALTER TABLE notes ADD CONSTRAINT failing CHECK (position_sec <> 13)");
    breakMail(`550 <${email}>: no such mailbox`);

    await ask(email);
    await createClient(url, accessToken).post("/sync/push", { notes: [note] });

    const log = logLines.join("");
    expect(log).toMatch(/no such mailbox.*failing/s);
    expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
    for (const secret of [email, accessToken, refreshToken, note.text])
      expect(log).not.toContain(secret);
  });
});
