import { download, MB, progressOf, withDownload, withTalk } from "../support/downloading";
import { signIn } from "../support/signIn";
import { pass } from "../support/time";

async function withReplacedAudio() {
  const { phone, link, talk } = await withDownload({ titleEn: "Old title" });
  const fields = {
    titleEn: "New title",
    mediaKey: "new.mp3",
    mediaBytes: 2 * MB,
    durationSec: 1800,
  };
  const replaced = link.publish({ id: talk.id, ...fields });
  phone.services.downloads.refresh(replaced);
  return { phone, link, talk, replaced, downloads: phone.services.downloads };
}

test("the player takes the file on the phone even while online", async () => {
  const { phone, talk } = await withDownload();
  phone.services.playback.player.play(talk);
  expect(phone.audio.track.url).toMatch(/^file:.*\.mp3$/);
});

test("a download keeps its details and cover for a start with no network", async () => {
  const { phone, talk } = await withDownload({ descriptionEn: "On giving", coverKey: "cover.jpg" });
  phone.setNetwork("none");
  await phone.restart();
  expect(phone.services.downloads.downloadedItem(talk.id)).toEqual(talk);
  expect(phone.services.downloads.coverUrl(talk)).toMatch(/^file:.*\.jpg$/);
});

test("a cover that the server has lost does not fail the download", async () => {
  const { phone, link, talk } = await withTalk({ coverKey: "cover.jpg" });
  link.files.delete("/media/cover.jpg");
  await download(phone, talk);
  expect(link.hasArrivedWhole(talk)).toBe(true);
});

test("a talk is kept when the signal goes just as its cover is asked for", async () => {
  const { phone, link, talk } = await withTalk({ coverKey: "cover.jpg" });
  const { wire } = phone;
  phone.wire = (request) =>
    request.path.endsWith("cover.jpg") ? Promise.reject(new Error("Cut off")) : wire(request);
  await download(phone, talk);
  expect(link.hasArrivedWhole(talk)).toBe(true);
});

test("downloads stay when the phone changes owner", async () => {
  const { phone, link, talk } = await withDownload();
  await signIn(phone);
  await pass();
  expect(link.hasArrivedWhole(talk)).toBe(true);
});

test("a book is read from the phone once it is downloaded, and not before", async () => {
  const { phone, link } = await withTalk();
  const text = { bodySi: "සූත්‍රය ".repeat(9000), bodyEn: null };
  const book = link.publish({ kind: "book" }, Buffer.from(JSON.stringify(text)));
  expect(await phone.services.downloads.readBook(book)).toBeNull();
  await download(phone, book);
  expect(await phone.services.downloads.readBook(book)).toEqual(text);
});

test("a series fetches only the talks that the phone lacks", async () => {
  const { phone, link, talk } = await withDownload({ mediaBytes: 1000 });
  const next = link.publish({ mediaBytes: 1000 });
  await download(phone, talk, next);
  expect(link.starts).toEqual([0, 0]);
  expect(progressOf(phone, talk, next).status).toBe("done");
});

test("deleting a download deletes its own files and no others", async () => {
  const { phone, link, talk } = await withDownload({ coverKey: "shared.jpg" });
  const other = link.publish({ coverKey: "shared.jpg" });
  await download(phone, other);
  await phone.services.downloads.remove([talk]);
  expect([...phone.files.stored.keys()]).toEqual(Array(2).fill(expect.stringContaining(other.id)));
});

test("a download whose file has gone is no longer shown as downloaded", async () => {
  const { phone, talk } = await withDownload();
  phone.files.stored.clear();
  await phone.restart();
  expect(progressOf(phone, talk).status).toBe("none");
});

test("a file that a kill left behind is deleted at the next start", async () => {
  const { phone } = await withTalk();
  await phone.files.append("downloads/stray.mp3.part", new Uint8Array(10));
  await phone.restart();
  expect(await phone.files.list("downloads")).toEqual([]);
});

describe("when an editor replaces the audio", () => {
  test("the old copy plays with its own length, under the new title", async () => {
    const { phone, link, talk, replaced } = await withReplacedAudio();
    phone.services.playback.player.play(replaced);
    expect(phone.audio.track).toMatchObject({ title: "New title", durationSec: 3600 });
    expect(link.hasArrivedWhole(talk)).toBe(true);
  });

  test("the old copy stays if fetching the new version is cancelled", async () => {
    const { link, talk, downloads } = await withReplacedAudio();
    link.bytesPerSec = 50_000;
    await downloads.addNewVersion(talk.id);
    await pass(10);
    await downloads.cancel([talk]);
    expect(link.hasArrivedWhole(talk)).toBe(true);
  });

  test("the new version takes the old one's place once it has arrived", async () => {
    const { phone, link, replaced, downloads } = await withReplacedAudio();
    await downloads.addNewVersion(replaced.id);
    await pass();
    expect(downloads.state.finished[replaced.id]).toMatchObject({
      item: replaced,
      newerBytes: null,
    });
    expect(link.hasArrivedWhole(replaced)).toBe(true);
    expect(phone.files.stored.size).toBe(1);
  });
});
