import { RECORD_KINDS, recordKey } from "@savana/core";
import fc from "fast-check";
import { loggedSec } from "../support/listening";
import { pass } from "../support/time";
import { aMember, reopen, rewriteNote, secondPhoneOf, writeNote } from "./support";

const lost = () => Promise.reject(new Error("Lost on the way"));

const FAULTS = {
  none: (deliver) => deliver(),
  requestLost: lost,
  replyLost: (deliver) => deliver().then(lost),
  repeated: (deliver) => deliver().then(deliver),
  repeatedLate(deliver) {
    setTimeout(deliver, 20_000);
    return deliver();
  },
  replyLate: (deliver) =>
    deliver().then((reply) => new Promise((arrive) => setTimeout(arrive, 8000, reply))),
};

function changeNote({ phone, amount, texts }, text) {
  const notes = phone.services.records.notes.all().filter((note) => !note.deletedAt);
  const note = notes[amount % notes.length];
  if (!note) return;
  rewriteNote(phone, note, text);
  texts.get(note.id).push(text);
}

const ACTIONS = {
  writeNote({ phone, talk, amount, texts }) {
    texts.set(writeNote(phone, talk, `note ${amount}`).id, [`note ${amount}`]);
  },
  editNote: (turn) => changeNote(turn, `edit ${turn.amount}`),
  deleteNote: (turn) => changeNote(turn, ""),
  async listen({ phone, talk, amount, totals }) {
    phone.services.playback.player.play(talk);
    await pass(amount);
    phone.services.playback.player.pause();
    totals.listenedSec += amount;
  },
  sit({ phone: { services }, amount, totals }) {
    const times = { plannedSec: amount, actualSec: amount, endedAt: services.clock.stamp() };
    const sitting = { id: services.device.newId(), itemId: null, day: "2027-01-07", ...times };
    services.records.meditationSessions.save(sitting);
    totals.satSec += amount;
  },
  read({ phone: { services }, book, amount }) {
    const places = services.records.readingPositions;
    const updatedAt = services.clock.stamp(places.get(book.id)?.updatedAt);
    places.save({ itemId: book.id, locator: `page ${amount}`, updatedAt });
  },
  skewClock({ phone, amount }) {
    const wrongDate = new Date(Date.now() + (amount - 13) * 3_600_000);
    phone.services.clock.correct(wrongDate.toUTCString(), Date.now());
  },
  restart: ({ phone }) => phone.restart(),
  reopen: ({ phone }) => reopen(phone),
  wait: ({ amount }) => pass(amount),
};

const stepsArbitrary = fc.array(
  fc.record({
    who: fc.nat(2),
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    amount: fc.integer({ min: 1, max: 25 }),
  }),
  { minLength: 20, maxLength: 40 },
);
const faultsArbitrary = fc.array(fc.constantFrom(...Object.keys(FAULTS)), { minLength: 40 });

function recordsOn({ services }) {
  const entries = RECORD_KINDS.flatMap((kind) =>
    Object.values(services.records[kind].store.getState()).map((entry) => [
      kind + recordKey(kind, entry.record),
      entry,
    ]),
  );
  // A title that is absent and one that is null are the same.
  const json = JSON.stringify(Object.fromEntries(entries), (_key, value) => value ?? undefined);
  return JSON.parse(json);
}

async function play(steps, faults) {
  const { phone: first, talk } = await aMember();
  const phones = [first, await secondPhoneOf(first), await secondPhoneOf(first)];
  const book = first.server.addItem({ kind: "book" });
  const world = { talk, book, texts: new Map(), totals: { listenedSec: 0, satSec: 0 } };
  for (const phone of phones) {
    phone.wire = (request) => {
      const fault = request.path.startsWith("/sync") ? faults.pop() : undefined;
      return FAULTS[fault ?? "none"](() => phone.server.handle(request));
    };
  }

  for (const { who, action, amount } of steps) {
    await ACTIONS[action]({ ...world, phone: phones[who], amount });
  }
  faults.length = 0;
  await pass(30);
  for (const phone of [...phones, ...phones]) await reopen(phone);
  jest.clearAllTimers();
  return { ...world, phones };
}

test("three phones on a bad network with wrong clocks end equal, losing and doubling nothing", async () => {
  const property = fc.asyncProperty(stepsArbitrary, faultsArbitrary, async (steps, faults) => {
    const { phones, texts, totals } = await play(steps, [...faults]);
    const [first, second, third] = phones.map(recordsOn);
    expect([second, third]).toEqual([first, first]);

    const { notes, meditationSessions } = phones[0].services.records;
    expect(notes.all()).toHaveLength(texts.size);
    for (const note of notes.all()) expect(texts.get(note.id)).toContain(note.text);
    const satSec = meditationSessions.all().reduce((sum, { actualSec }) => sum + actualSec, 0);
    expect({ listenedSec: loggedSec(phones[0]), satSec }).toEqual(totals);
  });
  await fc.assert(property, { seed: 2570, numRuns: 20 });
}, 60_000);
