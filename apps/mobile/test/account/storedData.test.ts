import { loggedSec, playingAt, savedSec } from "../support/listening";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";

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

test("a new install notes the format that it stores in", async () => {
  const phone = await startPhone();
  expect(phone.stored.get("phone/format/value")).toBe("1");
});

test.each(Object.keys(RECORDS))("%s stored in format 1 open with every field", async (kind) => {
  const phone = await startPhone();
  Object.entries(FORMAT_1).forEach(([key, json]) => phone.stored.set(key, json));
  await phone.restart();
  const [record] = phone.services.records[kind].marked("queued");
  expect(record).toEqual(RECORDS[kind]);
});

test("the app starts and plays before its history is read, and then has all of it", async () => {
  const { phone, talk } = await playingAt(0);
  await pass(30);
  const { multiGet } = phone.storage;
  phone.storage.multiGet = async (keys) => {
    if (keys[0].includes("/logs/")) await new Promise((go) => setTimeout(go, 15_000));
    return multiGet(keys);
  };

  await phone.restart();
  expect(savedSec(phone, talk)).toBe(30);
  phone.services.playback.player.play(talk);
  await pass(20);
  expect(loggedSec(phone)).toBe(50);
});
