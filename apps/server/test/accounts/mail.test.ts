import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { anAddress } from "../support/builders";
import { createClient } from "../support/client";
import { mailedCode } from "../support/mailedCode";
import { startInstance, startTestServer } from "../support/testServer";

const { url, settings, database, inbox, guest } = await startTestServer();

const verify = (email, code) => guest.post("/auth/code/verify", { email, code });

const refuseRecipient = (responseCode, message) => ({
  onRcptTo: (_address, _session, done) => done(Object.assign(new Error(message), { responseCode })),
});

/** An instance whose mail server, which has no TLS, behaves as `options` say. */
async function startWithMailServer({ host = "127.0.0.1", acknowledges = true, ...options }) {
  const codes = [];
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, _session, acknowledge) {
      codes.push(/^Subject: .*?(\d{6})/m.exec(await text(stream))[1]);
      if (acknowledges) acknowledge();
    },
    ...options,
  });
  await once(smtp.listen(0, host), "listening");
  const smtpUrl = `smtp://${host}:${smtp.server.address().port}`;
  const instance = await startInstance({ ...settings, smtpUrl });
  onTestFinished(async () => {
    smtp.close();
    await instance.close();
  });

  const visitor = createClient(await instance.getUrl());
  const ask = (email) => visitor.post("/auth/code/request", { email, language: "en" });
  async function askSixTimes(email) {
    for (let tries = 1; tries < 6; tries += 1) await ask(email);
    return ask(email);
  }
  return { ask, askSixTimes, codes, smtp };
}

describe("an address that the mail server rejects", () => {
  const noMailbox = refuseRecipient(550, "5.1.1 No such mailbox");

  test("is reported as invalid", async () => {
    const { ask } = await startWithMailServer(noMailbox);
    expect((await ask(anAddress())).body.fields).toEqual({ email: "invalid" });
  });

  test("counts against the limit on mails", async () => {
    const { askSixTimes } = await startWithMailServer(noMailbox);
    expect((await askSixTimes(anAddress())).status).toBe(429);
  });
});

describe("a mail server that takes no mail from us", () => {
  const noRelay = refuseRecipient(550, "5.7.1 Relaying denied");

  test("counts against no limit", async () => {
    const { askSixTimes } = await startWithMailServer(noRelay);
    expect((await askSixTimes(anAddress())).body.code).toBe("mail_unavailable");
  });

  test("leaves an earlier code valid", async () => {
    const email = anAddress();
    const code = await mailedCode(inbox, email, () => guest.post("/auth/code/request", { email }));
    await (await startWithMailServer(noRelay)).askSixTimes(email);
    expect((await verify(email, code)).status).toBe(200);
  });
});

test("a code whose mail arrived unacknowledged is accepted", async () => {
  const { ask, codes, smtp } = await startWithMailServer({ acknowledges: false });
  const email = anAddress();
  const asked = ask(email);
  const code = await vi.waitUntil(() => codes[0], 10_000);
  smtp.close();
  await asked;
  expect((await verify(email, code)).status).toBe(200);
});

test("a mail server that is slow at every step is reported within the app's 15 s", async () => {
  const slowly = (_address, _session, done) => void setTimeout(done, 8000).unref();
  const { ask } = await startWithMailServer({ onMailFrom: slowly, onRcptTo: slowly });
  const startedAt = performance.now();
  expect((await ask(anAddress())).body.code).toBe("mail_unavailable");
  expect(performance.now() - startedAt).toBeLessThan(15_000);
}, 30_000);

test("40 requests at once all get their mail from a server with ten connections", async () => {
  const { ask } = await startWithMailServer({ maxClients: 10 });
  const replies = await Promise.all(Array.from({ length: 40 }, () => ask(anAddress())));
  expect(replies.map(({ status }) => status)).toEqual(Array(40).fill(204));
});

// Only Linux answers at this second loopback address, which stands in for another host.
test.runIf(process.platform === "linux")("no code goes to another host without TLS", async () => {
  const { ask, codes } = await startWithMailServer({ host: "127.0.0.2" });
  await ask(anAddress());
  expect(codes).toEqual([]);
});

test("phones behind a proxy on this machine each have their own limit", async () => {
  const askFrom = (ipAddress) =>
    fetch(`${url}/auth/code/request`, {
      method: "POST",
      headers: { "content-type": "application/json", "x-forwarded-for": ipAddress },
      body: JSON.stringify({ email: anAddress() }),
    });
  await askFrom("192.0.2.1");
  await database.run("UPDATE rate_limits SET points = 1000");
  onTestFinished(() => database.run("DELETE FROM rate_limits"));
  const replies = [await askFrom("192.0.2.1"), await askFrom("192.0.2.2")];
  expect(replies.map(({ status }) => status)).toEqual([429, 204]);
});
