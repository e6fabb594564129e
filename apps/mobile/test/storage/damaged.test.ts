import { labelSchema } from "@savana/core";
import { playingAt, savedSec, savePlace, stoppedAt } from "../support/listening";
import { signIn } from "../support/signIn";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";

const TOPIC = { name: "mindfulness", nameSi: "සතිය", nameEn: "Mindfulness" };

const keyWith = (phone, part) => [...phone.stored.keys()].find((key) => key.includes(part));

function failReadsOf(phone, badKey) {
  const { multiGet } = phone.storage;
  phone.storage.multiGet = (keys) =>
    keys.includes(badKey) ? Promise.reject(new Error("Row too big")) : multiGet(keys);
}

const topicQuery = (phone) =>
  phone.services.savedQueries.options(["content", "topic"], labelSchema);

async function withSavedReply(changes) {
  const phone = await startPhone();
  await phone.services.queryClient.fetchQuery({ ...topicQuery(phone), queryFn: () => TOPIC });
  const key = keyWith(phone, "/queries/");
  phone.stored.set(key, JSON.stringify({ ...JSON.parse(phone.stored.get(key)), ...changes }));
  await phone.restart();
  return phone;
}

test("one unreadable record costs none of the others", async () => {
  const { phone, talk: damaged } = await stoppedAt(100);
  const whole = phone.server.addItem();
  savePlace(phone, whole, 750);
  phone.stored.set(keyWith(phone, `playbackStates/${damaged.id}`), '{"rec');

  await phone.restart();
  expect([savedSec(phone, damaged), savedSec(phone, whole)]).toEqual([undefined, 750]);
});

test("a row that fails every read it is in costs none of the others", async () => {
  const phone = await startPhone();
  const talks = Array.from({ length: 9 }, () => phone.server.addItem());
  for (const talk of talks) savePlace(phone, talk, 750);
  failReadsOf(phone, keyWith(phone, `playbackStates/${talks[4].id}`));

  await phone.restart();
  expect(talks.filter((talk) => savedSec(phone, talk) !== 750)).toEqual([talks[4]]);
});

test("storage that is down fails the start, and signs nobody out", async () => {
  const { phone, talk } = await stoppedAt(750);
  await signIn(phone);
  const { multiGet } = phone.storage;
  phone.storage.multiGet = () => Promise.reject(new Error("Database is locked"));
  await expect(phone.restart()).rejects.toThrow("locked");

  phone.storage.multiGet = multiGet;
  phone.services = await phone.supervisor.start();
  await pass(5);
  expect([phone.services.owner.isGuest, savedSec(phone, talk)]).toEqual([false, 750]);
});

test.each(['{"rec', "null", "7", "[]", "{}"])(
  "whichever other record is replaced by %s, the app starts with a saved place whole",
  async (damage) => {
    const { phone } = await playingAt(100);
    const kept = phone.server.addItem();
    savePlace(phone, kept, 750);
    await pass(15);
    await signIn(phone);
    await pass(15);
    phone.setNetwork("none");
    const whole = new Map(phone.stored);

    for (const key of [...whole.keys()].filter((each) => !each.includes(kept.id))) {
      phone.stored.clear();
      whole.forEach((json, each) => phone.stored.set(each, each === key ? damage : json));
      await phone.restart();
      // Without the record of who was signed in, the account's data waits for them to sign in again.
      if (phone.services.owner.isGuest) expect(key).toBe("phone/owner/value");
      else expect([key, savedSec(phone, kept)]).toEqual([key, 750]);
    }
  },
);

test("a saved reply is there after a restart", async () => {
  expect(topicQuery(await withSavedReply({})).initialData()).toEqual(TOPIC);
});

test.each(['{"name":7}', "null", '{"na'])("a saved reply of %s is passed over", async (json) => {
  expect(topicQuery(await withSavedReply({ json })).initialData()).toBeUndefined();
});

test("a saved reply with a damaged key does not stop a guest from signing in", async () => {
  const phone = await withSavedReply({ hash: '["cont' });
  await signIn(phone);
  expect(phone.services.owner.isGuest).toBe(false);
});
