import { returnPointSchema } from "@savana/core";
import { savePlace, savedSec } from "../support/listening";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";
// Everything that release 1 stored on a member's phone. Never edit it.
import usedPhone from "./format1Phone.json";

const ID = "11111111-1111-4111-8111-111111111111";
const ITEM = "22222222-2222-4222-8222-222222222222";
const EARLIER = "2027-01-02T03:04:05.006Z";
const LATER = "2027-01-03T03:04:05.006Z";

// Phones hold these very bytes. A later format adds a fixture, and never edits this one.
const FORMAT_1 = {
  "phone/format/value": "1",
  [`guest/notes/${ID}`]: `[1,"${ITEM}",310,"අනිත්‍ය","${EARLIER}","${LATER}",null,"සති","Sati"]`,
  [`guest/logs/${ID}`]: `[1,"${ITEM}",200,"2027-01-02"]`,
  [`guest/sittings/${ID}`]: `[1,null,600,300,"${EARLIER}","2027-01-02"]`,
  [`guest/places/${ITEM}`]: `[1,750,false,"${LATER}","talk"]`,
  [`guest/reading/${ITEM}`]: `[1,"2:14","${LATER}"]`,
};

const RECORDS = {
  notes: {
    id: ID,
    itemId: ITEM,
    positionSec: 310,
    text: "අනිත්‍ය",
    createdAt: EARLIER,
    updatedAt: LATER,
    deletedAt: null,
    itemTitleSi: "සති",
    itemTitleEn: "Sati",
  },
  listeningLogs: { id: ID, itemId: ITEM, seconds: 200, day: "2027-01-02" },
  meditationSessions: {
    id: ID,
    itemId: null,
    plannedSec: 600,
    actualSec: 300,
    endedAt: EARLIER,
    day: "2027-01-02",
  },
  playbackStates: {
    itemId: ITEM,
    positionSec: 750,
    completed: false,
    updatedAt: LATER,
    kind: "talk",
  },
  readingPositions: { itemId: ITEM, locator: "2:14", updatedAt: LATER },
};

/** An offline phone that holds this data, with the new release installed and not yet started. */
async function upgradedPhone({ storage, secrets = {}, files = [] }) {
  const phone = await startPhone();
  phone.kill();
  phone.setNetwork("none");
  phone.stored.clear();
  for (const [key, json] of Object.entries(storage)) phone.stored.set(key, json);
  for (const [key, json] of Object.entries(secrets)) phone.storedSecrets.set(key, json);
  for (const path of files) await phone.files.append(path, new Uint8Array(4));
  return phone;
}

function queuedRecords({ services }) {
  const kinds = Object.keys(RECORDS);
  return Object.fromEntries(
    kinds.map((kind) => [kind, ...services.records[kind].withStatus("queued")]),
  );
}

/** Kills the app once it has changed this many keys. Resolves with false if it needed fewer. */
async function startAndKillAfter(phone, keyCount) {
  let left = keyCount;
  for (const method of ["multiSet", "multiRemove"]) {
    const change = phone.storage[method];
    jest.spyOn(phone.storage, method).mockImplementation(async (list) => {
      const allowed = list.slice(0, left);
      left -= allowed.length;
      await change(allowed);
      if (allowed.length < list.length) await new Promise(() => phone.kill());
    });
  }
  void phone.restart();
  await pass();
  jest.restoreAllMocks();
  return left === 0;
}

test("a new install notes the format that it stores in", async () => {
  const phone = await startPhone();
  expect(phone.stored.get("phone/format/value")).toBe("2");
});

test("each kind of record opens with every field", async () => {
  const phone = await upgradedPhone({ storage: FORMAT_1 });
  await phone.restart();
  expect(queuedRecords(phone)).toEqual(RECORDS);
});

test("a kill at any point of the migration loses no record", async () => {
  for (let keyCount = 0, wasKilled = true; wasKilled; keyCount += 1) {
    const phone = await upgradedPhone({ storage: FORMAT_1 });
    wasKilled = await startAndKillAfter(phone, keyCount);
    await phone.restart();
    expect(queuedRecords(phone)).toEqual(RECORDS);
  }
});

test("a guest's position becomes a return point that the server accepts", async () => {
  const phone = await upgradedPhone({ storage: FORMAT_1 });
  await phone.restart();
  const points = phone.services.records.returnPoints.all();
  expect(returnPointSchema.array().parse(points)).toMatchObject([{ positionSec: 750 }]);
});

test("a phone too full to migrate still opens its records", async () => {
  const phone = await upgradedPhone({ storage: FORMAT_1 });
  phone.storage.multiSet = () => Promise.reject(new Error("Full"));
  await phone.restart();
  await phone.restart();
  expect(queuedRecords(phone)).toEqual(RECORDS);
});

test("a migration that runs again keeps a position saved meanwhile", async () => {
  const phone = await upgradedPhone({ storage: FORMAT_1 });
  phone.storage.multiRemove = () => Promise.reject(new Error("Full"));
  await phone.restart();
  savePlace(phone, { id: ITEM }, 900);
  await phone.restart();
  expect(savedSec(phone, { id: ITEM })).toBe(900);
});

describe("a member's phone from release 1 keeps", () => {
  const KEPT = {
    "the sign-in": [({ owner }) => owner.profile.get(), { email: "member@example.org" }],
    "the settings": [
      ({ settings }) => settings.getState(),
      { hasOnboarded: true, language: "en", reminderTime: "05:30", wifiOnly: false },
    ],
    "the position": [({ records }) => records.playbackStates.all(), [{ positionSec: 750 }]],
    "the talk in the mini player": [
      ({ playback }) => playback.player.store.getState().item,
      { titleEn: "Patience" },
    ],
    "the position to go back to": [
      ({ records }) => records.returnPoints.withStatus("queued"),
      [{ itemId: ITEM, positionSec: 2400 }],
    ],
    "Up next": [({ playback }) => playback.upNext.items(), [{ titleEn: "Kindness" }]],
    "the downloads": [
      ({ downloads }) => downloads.state,
      { finished: { [ITEM]: {} }, queued: [{ item: { titleEn: "Kindness" } }] },
    ],
    "the practice time": [
      ({ practice }) => practice.progress.getState().total,
      { listeningSec: 40, meditationSec: 3600 },
    ],
    "the milestones": [({ records }) => records.milestones.all(), [{ code: "minutes_60" }]],
    "a note's draft": [({ notes }) => notes.drafts.all(), [{ text: "Half a note" }]],
    "a post's draft": [
      ({ community }) => community.posts.waitingDrafts(),
      [{ body: "Half a reflection", link: { positionSec: 310 } }],
    ],
    "a comment's draft": [
      ({ community }) => community.comments.drafts.newestFirst(),
      [{ body: "Half a comment" }],
    ],
  };

  test.each(Object.entries(KEPT))("%s", async (_name, [read, expected]) => {
    const phone = await upgradedPhone(usedPhone);
    await phone.restart();
    expect(read(phone.services)).toMatchObject(expected);
  });
});
