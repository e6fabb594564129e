import { RECORD_KINDS, recordKey } from "@savana/core";
import fc from "fast-check";
import { loggedSec, offeredSecs } from "../support/listening";
import { signIn } from "../support/signIn";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";
import { noteTexts, reopen, rewriteNote, secondPhoneOf, writeNote } from "./support";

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

// The 20 s that are remembered, and the 3 s that a resume steps back.
const LONG_STRETCH_SEC = 24;
// A talk keeps this many return points, so listening then moves on to another.
const STRETCHES_A_TALK = 6;

/** Every text is unique. It stays wanted until someone who has it on screen replaces it. */
function newText({ texts }) {
  const text = `text ${(texts.count += 1)}`;
  texts.wanted.add(text);
  return text;
}

function changeNote({ phone, amount, texts }, textOf) {
  const notes = phone.services.records.notes.all().filter((note) => !note.deletedAt);
  const note = notes[amount % notes.length];
  if (!note) return;
  texts.wanted.delete(note.text);
  rewriteNote(phone, note, textOf());
}

async function chooseTalk({ phone, talks }) {
  // A talk stops when the phone finds that its sign-in has ended, so it finds that out first.
  await phone.services.account.refreshProfile();
  if (talks.length === 0 || talks.at(-1).stretchCount + 2 > STRETCHES_A_TALK) {
    talks.push({ item: phone.server.addItem(), stretchCount: 0, wantedSecs: [] });
  }
  return talks.at(-1);
}

/** Lets the talk play on. Where a long stretch ends stays wanted until it is listened past. */
async function hear({ player, totals }, talk, seconds) {
  await pass(seconds);
  const endSec = Math.floor(player.positionOf(talk.item));
  // A stretch of 20 s also passes what was skipped in the minute before it.
  const passedFromSec = endSec - seconds - (seconds >= 20 ? 60 : 0);
  talk.wantedSecs = talk.wantedSecs.filter((sec) => sec < passedFromSec || sec > endSec);
  if (seconds >= LONG_STRETCH_SEC) talk.wantedSecs.push(endSec);
  talk.stretchCount += 1;
  totals.listenedSec += seconds;
}

/** An address gets only five mails in fifteen minutes. */
function signInLater(phone, member) {
  jest.setSystemTime(Date.now() + 16 * 60_000);
  return signIn(phone, member);
}

const ACTIONS = {
  writeNote(turn) {
    if (!turn.phone.services.owner.isGuest) writeNote(turn.phone, turn.book, newText(turn));
  },
  editNote: (turn) => changeNote(turn, () => newText(turn)),
  editOnAllPhones(turn) {
    for (const phone of turn.phones) ACTIONS.editNote({ ...turn, phone });
  },
  deleteNote: (turn) => changeNote(turn, () => ""),
  async resume(turn) {
    const talk = await chooseTalk(turn);
    turn.player.play(talk.item);
    // Another phone's position may arrive in these first seconds, and move the talk.
    await hear(turn, talk, 20);
    turn.totals.resumeCount += 1;
    await hear(turn, talk, turn.amount * 2);
    turn.player.pause();
  },
  async playLink(turn) {
    const talk = await chooseTalk(turn);
    turn.player.cueAt(talk.item, turn.amount * 100);
    turn.player.play(talk.item);
    await hear(turn, talk, turn.amount * 2);
    turn.player.pause();
  },
  async seekThenSlip(turn) {
    const talk = await chooseTalk(turn);
    turn.player.play(talk.item, turn.amount * 100);
    await hear(turn, talk, LONG_STRETCH_SEC);
    turn.player.seek(talk.item, 3000 - turn.amount * 100);
    await hear(turn, talk, 2);
    turn.player.pause();
  },
  async signInOrOut({ phone, member }) {
    if (phone.services.owner.isGuest) return signInLater(phone, member);
    await Promise.all([phone.services.account.signOut(), pass(5)]);
  },
  endSignIns: ({ phone }) => phone.server.endSignIns(),
  backUp: ({ phone, backups }) => backups.push(phone.server.backUp()),
  restore: ({ backups, amount }) => backups[amount % backups.length](),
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
  const first = await startPhone();
  first.server.reply("POST /auth/deleted-accounts", { accountIds: [] });
  const backupWithoutAccount = first.server.backUp();
  const member = { email: (await signIn(first)).email };
  const book = first.server.addItem({ kind: "book" });
  writeNote(first, book, "a note that every phone starts with");
  await pass(2);
  const phones = [first, await secondPhoneOf(first), await secondPhoneOf(first)];
  const world = {
    phones,
    member,
    book,
    talks: [],
    texts: { count: 0, wanted: new Set() },
    totals: { listenedSec: 0, resumeCount: 0, satSec: 0 },
    backups: [backupWithoutAccount, first.server.backUp()],
  };
  for (const phone of phones) {
    phone.wire = (request) => {
      const fault = /sync|deleted-accounts/.test(request.path) ? faults.pop() : undefined;
      return FAULTS[fault ?? "none"](() => phone.server.handle(request));
    };
  }

  for (const { who, action, amount } of steps) {
    const phone = phones[who];
    await ACTIONS[action]({ ...world, phone, player: phone.services.playback.player, amount });
  }
  faults.length = 0;
  await pass(30);
  for (const phone of phones) {
    await reopen(phone);
    if (phone.services.owner.isGuest) await signInLater(phone, member);
  }
  for (const phone of [...phones, ...phones]) await reopen(phone);
  jest.clearAllTimers();
  return world;
}

/** The wanted positions that are over a minute from the phone's own and from all that it offers. */
function outOfReach(phone, { item, wantedSecs }) {
  const reachable = [phone.services.playback.player.positionOf(item), ...offeredSecs(phone, item)];
  return wantedSecs.filter((wanted) => reachable.every((sec) => Math.abs(sec - wanted) > 60));
}

test("three phones end equal, with every word, position and second, whatever goes wrong", async () => {
  const property = fc.asyncProperty(stepsArbitrary, faultsArbitrary, async (steps, faults) => {
    const { phones, talks, texts, totals } = await play(steps, [...faults]);
    const [first, second, third] = phones.map(recordsOn);
    expect([second, third]).toEqual([first, first]);

    const [phone] = phones;
    expect(noteTexts(phone).filter((text) => texts.wanted.has(text))).toEqual(
      [...texts.wanted].sort(),
    );
    expect(talks.flatMap((talk) => phones.flatMap((each) => outOfReach(each, talk)))).toEqual([]);
    const sessions = phone.services.records.meditationSessions.all();
    const satSec = sessions.reduce((sum, { actualSec }) => sum + actualSec, 0);
    expect(satSec).toBe(totals.satSec);
    // The engine reports once a second, so a move between two reports drops up to a second.
    expect(loggedSec(phone)).toBeGreaterThanOrEqual(totals.listenedSec - totals.resumeCount);
    expect(loggedSec(phone)).toBeLessThanOrEqual(totals.listenedSec);
  });
  await fc.assert(property, { seed: 2570, numRuns: 20, endOnFailure: true });
}, 60_000);
