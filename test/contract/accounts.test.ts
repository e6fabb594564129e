import { signInReplySchema } from "@savana/core";
import { describe, expect, test } from "vitest";
import { anAddress } from "../../apps/server/test/support/builders";
import { aNote } from "../../apps/server/test/support/records";
import { startBackends } from "./backends";

const { backends } = await startBackends();

const otherThan = (code) => (code === "000000" ? "000001" : "000000");
const times = (count, act) => Promise.all(Array.from({ length: count }, act));
const statuses = (replies) => replies.map((reply) => reply.status).sort();

function callsTo({ guest, requestCode }) {
  const ask = (email) => guest.post("/auth/code/request", { email });
  const verify = (email, code) => guest.post("/auth/code/verify", { email, code });
  const refresh = (refreshToken) => guest.post("/auth/refresh", { refreshToken });
  const signIn = async (email = anAddress()) =>
    (await verify(email, await requestCode(email, "en"))).body;
  return { ask, verify, refresh, signIn };
}

describe.each(backends)("$name", (backend) => {
  const { guest, withToken, member, addItem, requestCode } = backend;
  const { ask, verify, refresh, signIn } = callsTo(backend);

  describe("codes", () => {
    test("a first sign-in makes a listener with a neutral name, in the language asked for", async () => {
      const email = anAddress();
      expect(signInReplySchema.parse(await signIn(email))).toMatchObject({
        isNewAccount: true,
        profile: { email, displayName: "Dhamma friend", language: "en", role: "listener" },
      });
    });

    test("an address with capitals and spaces reaches the same account", async () => {
      const { id, email } = await member();
      const reply = await verify(` ${email.toUpperCase()} `, await requestCode(email));
      expect(reply.body).toMatchObject({ isNewAccount: false, profile: { id } });
    });

    test("a code request does not tell whether an account exists", async () => {
      const known = await ask((await member()).email);
      expect(await ask(anAddress())).toMatchObject({ status: known.status, body: known.body });
    });

    test.each(["nobody", "a@example.org, b@example.org", "a@example.org\r\nBcc: b@example.org", 7])(
      "%j is refused as an address",
      async (email) => {
        expect(await ask(email)).toMatchObject({
          status: 422,
          body: { fields: { email: "invalid" } },
        });
      },
    );

    test("a code works only for its own address", async () => {
      const reply = await verify(anAddress(), await requestCode(anAddress()));
      expect(reply).toMatchObject({ status: 401, body: { code: "wrong_code" } });
    });

    test("a code sent three times at once works once", async () => {
      const email = anAddress();
      const code = await requestCode(email);
      expect(statuses(await times(3, () => verify(email, code)))).toEqual([200, 401, 401]);
    });

    test("using one code ends the others", async () => {
      const email = anAddress();
      const [first, second] = [await requestCode(email), await requestCode(email)];
      await verify(email, first);
      expect((await verify(email, second)).status).toBe(401);
    });
  });

  describe("tokens", () => {
    test("a refresh gives an access token for the same account", async () => {
      const { profile, refreshToken } = await signIn();
      const { accessToken } = (await refresh(refreshToken)).body;
      expect((await withToken(accessToken).get("/account")).body).toEqual(profile);
    });

    test("a repeated refresh gives the same successor, so a lost reply costs nothing", async () => {
      const { refreshToken } = await signIn();
      const replies = await times(5, () => refresh(refreshToken));
      const successors = new Set(replies.map((reply) => reply.body.refreshToken));
      expect(successors.size).toBe(1);
      expect((await refresh([...successors][0])).status).toBe(200);
    });

    test("a refresh token gets 401 once its successor has been used", async () => {
      const { refreshToken } = await signIn();
      await refresh((await refresh(refreshToken)).body.refreshToken);
      expect((await refresh(refreshToken)).status).toBe(401);
    });

    test("signing out ends that phone's sign-in and no other", async () => {
      const first = await signIn();
      const second = await signIn(first.profile.email);
      await guest.post("/auth/sign-out", { refreshToken: first.refreshToken });
      expect((await refresh(first.refreshToken)).status).toBe(401);
      expect((await refresh(second.refreshToken)).status).toBe(200);
    });
  });

  describe("the account", () => {
    test("a change leaves the other settings as they are", async () => {
      const listener = await member();
      const settings = { reminderTime: "05:30", wifiOnly: false, language: "en" };
      await listener.patch("/account", settings);
      const { body } = await listener.patch("/account", { displayName: " ශ්‍රාවිකාව " });
      expect(body).toMatchObject({ ...settings, displayName: "ශ්‍රාවිකාව" });
    });

    test("a change is dated by the server", async () => {
      const { body } = await (await member()).patch("/account", { wifiOnly: false });
      expect(Date.parse(body.changedAt)).toBeGreaterThanOrEqual(Date.parse(body.createdAt));
    });

    test("a change that is sent again keeps its first time", async () => {
      const change = { wifiOnly: false, changedAt: "2025-03-03T00:00:00.000Z" };
      expect((await (await member()).patch("/account", change)).body).toMatchObject(change);
    });

    test("null switches the reminder off", async () => {
      const listener = await member();
      await listener.patch("/account", { reminderTime: "05:30" });
      expect(
        (await listener.patch("/account", { reminderTime: null })).body.reminderTime,
      ).toBeNull();
    });

    test("nobody changes their own role or address", async () => {
      const listener = await member();
      const { body } = await listener.patch("/account", { role: "editor", email: anAddress() });
      expect(body).toMatchObject({ role: "listener", email: listener.email });
    });

    test.each([
      ["displayName", "a", "too_short"],
      ["displayName", "අ".repeat(41), "too_long"],
      ["displayName", "a\u0000b", "invalid"],
      ["reminderTime", "24:00", "invalid"],
    ])("%s %j is %s", async (field, value, problem) => {
      const reply = await (await member()).patch("/account", { [field]: value });
      expect(reply).toMatchObject({ status: 422, body: { fields: { [field]: problem } } });
    });

    test("after deletion, the second phone gets 401 and recreates nothing", async () => {
      const first = await signIn();
      const second = await signIn(first.profile.email);
      const notes = [aNote((await addItem()).id)];
      await withToken(first.accessToken).delete("/account");

      expect((await withToken(second.accessToken).post("/sync/push", { notes })).status).toBe(401);
      expect((await refresh(second.refreshToken)).status).toBe(401);
      expect((await signIn(first.profile.email)).isNewAccount).toBe(true);
    });
  });
});

describe("the server's limits, which the fake leaves out", () => {
  const [server] = backends;
  const { requestCode } = server;
  const { ask, verify, refresh, signIn } = callsTo(server);

  test("only the last three codes are valid", async () => {
    const email = anAddress();
    const codes = [];
    while (codes.length < 4) codes.push(await requestCode(email));
    expect((await verify(email, codes[0])).status).toBe(401);
    expect((await verify(email, codes[1])).status).toBe(200);
  });

  test("of twenty wrong codes at once, only five are tried", async () => {
    const email = anAddress();
    const wrongCode = otherThan(await requestCode(email));
    const replies = await times(20, () => verify(email, wrongCode));
    expect(statuses(replies)).toEqual([...Array(5).fill(401), ...Array(15).fill(429)]);
  });

  test("a new code does not reset the wrong tries, and the refusal says how long to wait", async () => {
    const email = anAddress();
    const wrongCode = otherThan(await requestCode(email));
    await times(5, () => verify(email, wrongCode));
    const { status, body } = await verify(email, await requestCode(email));
    expect(status).toBe(429);
    expect(body.retryAfterSec).toSatisfy((seconds) => seconds > 0 && seconds <= 600);
  });

  test("wrong tries while no code is outstanding do not lock the address", async () => {
    const email = anAddress();
    await times(6, () => verify(email, "000000"));
    expect(await signIn(email)).toHaveProperty("accessToken");
  });

  test("a right code is not counted as a wrong try", async () => {
    const email = anAddress();
    const wrongCode = otherThan(await requestCode(email));
    await times(4, () => verify(email, wrongCode));
    await signIn(email);
    expect(await signIn(email)).toHaveProperty("accessToken");
  });

  test("an address gets five mails in fifteen minutes", async () => {
    const email = anAddress();
    expect(statuses(await times(6, () => ask(email)))).toEqual([...Array(5).fill(204), 429]);
  });

  test("a locked address keeps its signed-in phones", async () => {
    const { profile, refreshToken } = await signIn();
    const wrongCode = otherThan(await requestCode(profile.email));
    await times(6, () => verify(profile.email, wrongCode));
    expect((await refresh(refreshToken)).status).toBe(200);
  });
});
