import { useFeed } from "../../src/hooks/community/useFeed";
import { fetchProfile } from "../../src/services/api/accountApi";
import { logListening, streak } from "../practice/support";
import { mount } from "../support/mount";
import { holdReplies } from "../support/network";
import { settle } from "../support/screens";
import { signIn } from "../support/signIn";
import { pass } from "../support/time";
import { aMember, noteTexts, reopen, secondPhoneOf, writeNote } from "./support";

const NOTHING = { notes: [], drafts: [], streak: 0, widgetTalk: null };

function seenOn(phone) {
  const { player } = phone.widgets;
  return {
    notes: noteTexts(phone),
    drafts: phone.services.community.posts.waitingDrafts().map(({ body }) => body),
    streak: streak(phone).current,
    widgetTalk: player.status === "empty" ? null : player.title,
  };
}

/** A member uses the app, and signs out with no network and two notes unsent. */
async function leftWithUnsentNotes() {
  const { phone, member, talk } = await aMember();
  const { account, community, playback } = phone.services;
  playback.player.play(talk);
  await pass(15);
  phone.setNetwork("none");
  for (const text of ["one", "two"]) writeNote(phone, talk, text);
  community.posts.keep({ ...community.posts.draftFor(), body: "Half a thought" });
  logListening(phone, [1, 0]);
  await account.signOut();
  phone.setNetwork("wifi");
  return { phone, member };
}

async function memberWhoReacted() {
  const { phone, member } = await aMember();
  phone.services.community.reactions.set(phone.server.addPost(member).id, "sadhu");
  await pass();
  return { phone, member };
}

const ownReactionsIn = (feed) => feed.current.items?.map((post) => post.myReaction);

test("the next account sees and receives none of the notes, drafts, streak or widget talk", async () => {
  const { phone } = await leftWithUnsentNotes();
  expect(seenOn(phone)).toEqual(NOTHING);
  await signIn(phone);
  await pass(60);
  await phone.restart();
  expect([seenOn(phone), seenOn(await secondPhoneOf(phone))]).toEqual([NOTHING, NOTHING]);
});

test("an account that returns finds everything, and its unsent notes sync", async () => {
  const { phone, member } = await leftWithUnsentNotes();
  await signIn(phone);
  await phone.services.account.signOut();
  await signIn(phone, member);
  expect(seenOn(phone)).toEqual({
    notes: ["one", "two"],
    drafts: ["Half a thought"],
    streak: 2,
    widgetTalk: "A talk",
  });
  expect(noteTexts(await secondPhoneOf(phone))).toEqual(["one", "two"]);
});

test("an account's reminder leaves with it, and comes back with it", async () => {
  const { phone, member } = await aMember();
  const { account, settings } = phone.services;
  settings.setState({ reminderTime: "04:45" });
  await account.signOut();
  expect(settings.getState().reminderTime).toBeNull();
  await signIn(phone, member);
  expect(settings.getState().reminderTime).toBe("04:45");
});

test("a pull that arrives after the next person signed in gives them nothing", async () => {
  const { phone, talk } = await aMember();
  writeNote(await secondPhoneOf(phone), talk, "private");
  await pass(2);
  const release = holdReplies(phone, "/sync/pull");
  await reopen(phone);
  await Promise.all([phone.services.account.signOut(), pass(5)]);
  await signIn(phone);
  await release();
  expect([...phone.stored.values()].join()).not.toMatch("private");
});

test("a request made for one account fails if its reply comes after the account left", async () => {
  const { phone } = await aMember();
  const release = holdReplies(phone, "/account");
  const outcome = fetchProfile(phone.services.api).catch((error) => error);
  await pass();
  await phone.services.account.signOut();
  await release();
  expect(await outcome).toMatchObject({ status: 401 });
});

test("no listener ever sees a mixture of two owners' data", async () => {
  const { phone, talk } = await aMember();
  const { account, owner, records } = phone.services;
  writeNote(phone, talk, "private");
  logListening(phone, [0]);
  const seen = new Set();
  const look = () => seen.add(`${noteTexts(phone).length} ${records.listeningLogs.all().length}`);
  await pass(2);
  for (const part of [owner.profile, records.notes, records.listeningLogs]) {
    part.store.subscribe(look);
  }
  await account.signOut();
  expect([...seen]).toEqual(["0 0"]);
});

test("an open feed is drawn anew for each owner", async () => {
  const { phone, member } = await memberWhoReacted();
  const feed = await mount(phone, () => useFeed({}));
  await settle(() => phone.services.account.signOut());
  expect(ownReactionsIn(feed)).toEqual([null]);

  const { account } = phone.services;
  await account.codes.send(member.email);
  await settle(() => account.signIn({ ...member, code: phone.server.lastCodeFor(member.email) }));
  expect(ownReactionsIn(feed)).toEqual(["sadhu"]);
});

test("a feed that began from an account's saved copy drops it at an offline sign-out", async () => {
  const { phone } = await memberWhoReacted();
  await mount(phone, () => useFeed({}));
  phone.setNetwork("none");
  await phone.restart();
  const feed = await mount(phone, () => useFeed({}));
  expect(ownReactionsIn(feed)).toEqual(["sadhu"]);
  await settle(() => phone.services.account.signOut());
  expect(ownReactionsIn(feed)).toBeUndefined();
});
