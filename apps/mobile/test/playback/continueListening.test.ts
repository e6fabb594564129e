import { download, withDownload, withTalk } from "../support/downloading";
import { playingAt, savedSec } from "../support/listening";
import { requestsTo } from "../support/network";
import { signIn } from "../support/signIn";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";

const listedOn = (phone) => phone.services.playback.continueListening.store.getState().underWay;
const titlesOn = (phone) => listedOn(phone).map((talk) => talk.titleEn);
const idCountsAskedFor = (phone) =>
  requestsTo(phone, "/content").map(({ query }) => query.ids.split(",").length);

/** Positions in these talks arrive by sync, the last being the newest. */
async function pullPositions(phone, talks) {
  phone.services.records.playbackStates.applyPulled(
    talks.map(({ id: itemId }, index) => ({
      itemId,
      positionSec: 600,
      completed: false,
      updatedAt: new Date(Date.UTC(2026, 0, 1, 0, index)).toISOString(),
    })),
  );
  await pass();
}

test("the talk heard last comes first", async () => {
  const { phone, player } = await playingAt(600, { titleEn: "Giving" });
  player.play(phone.server.addItem({ titleEn: "Patience" }));
  await pass(10);
  expect(titlesOn(phone)).toEqual(["Patience", "Giving"]);
});

test("the list does not change with each save", async () => {
  const { phone } = await playingAt(600);
  const before = listedOn(phone);
  await pass(60);
  expect(listedOn(phone)).toBe(before);
});

test("shows a talk that was begun on another phone", async () => {
  const { phone: first } = await playingAt(600, { titleEn: "Giving" });
  const { email } = await signIn(first);
  const second = await startPhone({ server: first.server });
  await signIn(second, { email });
  expect(titlesOn(second)).toEqual(["Giving"]);
});

test("a synced talk that is unpublished is not listed", async () => {
  const phone = await startPhone();
  const talks = [{ titleEn: "Giving" }, { status: "unpublished" }].map(phone.server.addItem);
  await pullPositions(phone, talks);
  await phone.restart();
  expect(titlesOn(phone)).toEqual(["Giving"]);
});

test("asks once for a synced talk's details, whether or not it is still published", async () => {
  const phone = await startPhone();
  const talks = [{ titleEn: "Giving" }, { status: "unpublished" }].map(phone.server.addItem);
  await pullPositions(phone, talks);
  await phone.restart();
  expect(idCountsAskedFor(phone)).toEqual([2]);
});

test("details that could not be fetched come when the network returns", async () => {
  const phone = await startPhone();
  phone.setNetwork("none");
  await pullPositions(phone, [phone.server.addItem({ titleEn: "Giving" })]);
  phone.setNetwork("wifi");
  await pass();
  expect(titlesOn(phone)).toEqual(["Giving"]);
});

test("of 3,000 positions, fetches and lists only the newest hundred", async () => {
  const phone = await startPhone();
  const talks = Array.from({ length: 3000 }, () => phone.server.addItem());
  await pullPositions(phone, talks);
  const ids = (items) => items.map((item) => item.id);
  expect(ids(listedOn(phone))).toEqual(ids(talks.slice(-100).reverse()));
  expect(idCountsAskedFor(phone)).toEqual([100]);
});

describe("a talk found to be unpublished", () => {
  async function unpublish({ phone, player, talk }) {
    player.pause();
    phone.server.unpublish(talk.id);
    await phone.services.playback.checks.check(talk.id);
  }

  test("leaves the list", async () => {
    const listener = await playingAt(600);
    await unpublish(listener);
    expect(listedOn(listener.phone)).toEqual([]);
  });

  test("leaves the mini player", async () => {
    const listener = await playingAt(600);
    await unpublish(listener);
    expect(listener.player.store.getState().item).toBeNull();
  });

  test("stays if it is downloaded", async () => {
    const { phone, talk } = await withDownload({ titleEn: "Giving" });
    const { player } = phone.services.playback;
    player.play(talk, 600);
    await unpublish({ phone, player, talk });
    expect(titlesOn(phone)).toEqual(["Giving"]);
  });

  async function publishAgainAndRefresh({ phone, talk }) {
    phone.server.addItem({ ...talk, status: "published" });
    await pass(10);
    await phone.services.queryClient.fetchQuery({
      queryKey: ["content", "any"],
      queryFn: () => [],
    });
    await pass(10);
  }

  test("returns to the list once it is published again and the library is refreshed", async () => {
    const listener = await playingAt(600, { titleEn: "Giving" });
    await unpublish(listener);
    await publishAgainAndRefresh(listener);
    expect(titlesOn(listener.phone)).toEqual(["Giving"]);
  });

  test("is downloaded once it is published again, if its download was waiting", async () => {
    const { phone, talk } = await withTalk();
    phone.server.unpublish(talk.id);
    await download(phone, talk);
    await publishAgainAndRefresh({ phone, talk });
    expect(phone.services.downloads.isDownloaded(talk.id)).toBe(true);
  });
});

test("a talk marked as heard leaves the list", async () => {
  const { phone, player, talk } = await playingAt(600);
  player.markHeard(talk);
  expect(listedOn(phone)).toEqual([]);
});

test("a mini player that was put away stays away after a restart", async () => {
  const { phone } = await playingAt(600);
  await pass(4);
  phone.services.playback.player.putAway();
  await phone.restart();
  expect(phone.services.playback.player.store.getState().item).toBeNull();
});

test("putting the mini player away saves the position", async () => {
  const { phone, talk } = await playingAt(600);
  await pass(4);
  phone.services.playback.player.putAway();
  await phone.restart();
  expect(savedSec(phone, talk)).toBe(604);
});
