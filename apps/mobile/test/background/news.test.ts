import { randomUUID } from "node:crypto";
import { APP_LINKS, talkLink } from "@savana/core";
import { refuse } from "../../../../test/fakeApi";
import { signIn } from "../support/signIn";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";
import { runTask } from "./support";

const pageOf = (...items) => ({ items, nextCursor: null });

const REPLY = {
  id: 7,
  kind: "reply",
  postId: randomUUID(),
  postStatus: "visible",
  postText: "My private worry",
  comment: null,
  isRead: false,
  createdAt: "2027-01-07T03:00:00.000Z",
};

async function accepting(...kinds) {
  const phone = await startPhone();
  await signIn(phone);
  for (const kind of kinds) await phone.services.news.switchOn(kind);
  phone.setForeground(false);
  await pass(5);
  return phone;
}

function publishTalk({ server }, titleEn = "On patience") {
  return server.addItem({ titleEn, publishedAt: new Date().toISOString() });
}

function putInInbox({ server }, entry = REPLY) {
  server.reply("GET /inbox", ({ query }) =>
    query.unreadAfter < entry.id ? pageOf(entry) : pageOf(),
  );
}

function planDay({ server }, heldOn) {
  const words = {
    titleSi: null,
    titleEn: "Duruthu Poya",
    descriptionSi: null,
    descriptionEn: null,
  };
  server.reply(
    "GET /days",
    pageOf({ id: randomUUID(), heldOn, isPoya: true, item: null, ...words }),
  );
}

/** What the next run of the task raises, if anything. */
async function nextNotice(phone) {
  await phone.newsNotices.dismiss();
  await runTask(phone);
  return phone.newsNotices.showing;
}

test("nothing is announced until the listener accepts its kind", async () => {
  const phone = await accepting("days");
  planDay(phone, "2027-02-01");
  publishTalk(phone);
  putInInbox(phone);
  expect(await nextNotice(phone)).toBeNull();
});

test("the task is scheduled only while a kind is accepted", async () => {
  const phone = await accepting("talks");
  expect(phone.backgroundTask.isScheduled).toBe(true);
  phone.services.news.switchOff("talks");
  await pass();
  expect(phone.backgroundTask.isScheduled).toBe(false);
});

test("a reply is announced with nobody's name or words, and opens the inbox", async () => {
  const phone = await accepting("replies");
  putInInbox(phone);
  expect(await nextNotice(phone)).toEqual({
    channelName: "News",
    title: "There is a new reply in the community",
    body: "",
    link: APP_LINKS.inbox,
  });
});

test("a moderator's decision is not announced as a reply", async () => {
  const phone = await accepting("replies");
  putInInbox(phone, { ...REPLY, kind: "hide" });
  expect(await nextNotice(phone)).toBeNull();
});

test("one new talk is announced by its title, and opens that talk", async () => {
  const phone = await accepting("talks");
  const talk = publishTalk(phone);
  expect(await nextNotice(phone)).toMatchObject({
    title: "A new talk: On patience",
    link: talkLink(talk.id),
  });
});

test("several new talks open Home", async () => {
  const phone = await accepting("talks");
  publishTalk(phone);
  publishTalk(phone, "On giving");
  expect(await nextNotice(phone)).toMatchObject({
    title: "There are new talks",
    link: APP_LINKS.home,
  });
});

test("a talk published before the app was last opened is not news", async () => {
  const phone = await accepting("talks");
  publishTalk(phone);
  await pass(5);
  phone.setForeground(true);
  phone.setForeground(false);
  expect(await nextNotice(phone)).toBeNull();
});

test("tomorrow's day at the monastery is announced with its date", async () => {
  const phone = await accepting("days");
  planDay(phone, "2027-01-08");
  expect(await nextNotice(phone)).toMatchObject({
    title: "8 January: Duruthu Poya",
    link: APP_LINKS.home,
  });
});

async function withAllKindsOfNews() {
  const phone = await accepting("talks", "days", "replies");
  publishTalk(phone);
  planDay(phone, "2027-01-08");
  putInInbox(phone);
  return phone;
}

test("several kinds share one notification, which opens the reply", async () => {
  expect(await nextNotice(await withAllKindsOfNews())).toMatchObject({
    body: "8 January: Duruthu Poya\nA new talk: On patience",
    link: APP_LINKS.inbox,
  });
});

test("nothing is announced twice, even after a restart", async () => {
  const phone = await withAllKindsOfNews();
  await nextNotice(phone);
  await phone.restart();
  expect(await nextNotice(phone)).toBeNull();
});

test("one kind that fails does not hold the others back", async () => {
  const phone = await withAllKindsOfNews();
  phone.server.reply("GET /inbox", () => refuse(500, "internal"));
  expect(await nextNotice(phone)).toMatchObject({ title: "8 January: Duruthu Poya" });
});

test.each(["2027-01-07T21:00", "2027-01-08T06:59"])(
  "news found at %s waits for the morning",
  async (time) => {
    const phone = await accepting("talks");
    publishTalk(phone);
    jest.setSystemTime(new Date(time));
    expect(await nextNotice(phone)).toBeNull();
    jest.setSystemTime(new Date("2027-01-08T07:00"));
    expect(await nextNotice(phone)).not.toBeNull();
  },
);

test("opening the app clears the notification", async () => {
  const phone = await withAllKindsOfNews();
  await nextNotice(phone);
  phone.setForeground(true);
  expect(phone.newsNotices.showing).toBeNull();
});

test("starting the app afresh clears the notification", async () => {
  const phone = await withAllKindsOfNews();
  await nextNotice(phone);
  phone.relaunch();
  phone.setForeground(true);
  await phone.restart();
  expect(phone.newsNotices.showing).toBeNull();
});

describe("after a member who accepted replies signs out", () => {
  async function signedOut() {
    const phone = await accepting("replies");
    const { email } = phone.services.owner.profile.get();
    await phone.services.account.signOut();
    await pass();
    return { phone, email };
  }

  test("the task is no longer scheduled", async () => {
    const { phone } = await signedOut();
    expect(phone.backgroundTask.isScheduled).toBe(false);
  });

  test("the next member's replies are not announced", async () => {
    const { phone } = await signedOut();
    await signIn(phone);
    putInInbox(phone);
    expect(await nextNotice(phone)).toBeNull();
  });

  test("her replies are announced again when she returns", async () => {
    const { phone, email } = await signedOut();
    await signIn(phone, { email });
    putInInbox(phone);
    expect(await nextNotice(phone)).toMatchObject({ link: APP_LINKS.inbox });
  });
});

describe("the offer after a post", () => {
  async function offer({ services }, answer) {
    void services.news.offerReplies();
    const { question } = services.overlays.store.getState();
    question?.answer(answer);
    await pass();
    return question;
  }

  test("switches replies on when it is accepted", async () => {
    const phone = await accepting();
    await offer(phone, true);
    expect(phone.services.news.acceptedKinds).toEqual(["replies"]);
  });

  test("is not made again once it has been declined", async () => {
    const phone = await accepting();
    await offer(phone, false);
    expect(await offer(phone, true)).toBeNull();
  });
});
