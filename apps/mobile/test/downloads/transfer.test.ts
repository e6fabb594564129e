import { download, MB, progressOf, withTalk } from "../support/downloading";
import { pass } from "../support/time";

const LOGIN_PAGE = {
  status: 200,
  headers: { "content-type": "text/html" },
  body: new ArrayBuffer(2000),
};

function cut() {
  throw new Error("The connection was cut");
}

/** A 10 MB talk of which about 40% has arrived. */
async function partWay() {
  const downloader = await withTalk({ mediaBytes: 10 * MB });
  const { phone, link, talk } = downloader;
  link.bytesPerSec = 50_000;
  await download(phone, talk);
  await pass(82);
  const { receivedBytes } = progressOf(phone, talk);
  expect(Math.floor(receivedBytes / 100_000)).toBe(40);
  link.starts.length = 0;
  link.bytesPerSec = Infinity;
  return { ...downloader, receivedBytes };
}

describe("a bad reply", () => {
  test("200 with 2 KB of HTML leaves no badge and no file, and fails after three retries", async () => {
    const { phone, link, talk } = await withTalk();
    link.meddle = () => LOGIN_PAGE;
    await download(phone, talk);
    await pass(600);
    expect(link.starts).toEqual([0, 0, 0, 0]);
    expect(progressOf(phone, talk).status).toBe("failed");
    expect(phone.services.downloads.isDownloaded(talk.id)).toBe(false);
    expect(phone.files.stored.size).toBe(0);
  });

  test("a login page that answers everything saves nothing, and the download goes on once it is gone", async () => {
    const { phone, link, talk } = await withTalk();
    const { wire } = phone;
    phone.wire = async () => ({ ...LOGIN_PAGE, body: "<html>Sign in</html>" });
    await download(phone, talk);
    await pass(600);
    expect(progressOf(phone, talk).status).toBe("waitingForConnection");
    expect(phone.files.stored.size).toBe(0);
    phone.wire = wire;
    await pass(30);
    expect(link.hasArrivedWhole(talk)).toBe(true);
  });

  test.each([
    ["too short", "bytes 0-999/1000", 999],
    ["from another place in the file", "bytes 1-1000/1001", 1000],
  ])("a range that is %s is never saved", async (_what, range, length) => {
    const { phone, link, talk } = await withTalk({ mediaBytes: 1000 });
    link.meddle = () => ({
      status: 206,
      headers: { "content-range": range },
      body: new ArrayBuffer(length),
    });
    await download(phone, talk);
    expect(progressOf(phone, talk).status).toBe("retrying");
    expect(phone.files.stored.size).toBe(0);
  });

  test("Retry finishes a download that had failed", async () => {
    const { phone, link, talk } = await withTalk();
    link.meddle = () => (link.starts.length <= 4 ? cut() : undefined);
    await download(phone, talk);
    await pass(60);
    phone.services.downloads.retry([talk]);
    await pass();
    expect(link.hasArrivedWhole(talk)).toBe(true);
  });

  test("a talk unpublished while it waited says so, and does not hold up the next", async () => {
    const { phone, link, talk } = await withTalk();
    const next = link.publish();
    phone.server.unpublish(talk.id);
    await download(phone, talk, next);
    expect([talk, next].map((item) => progressOf(phone, item).status)).toEqual([
      "withdrawn",
      "done",
    ]);
  });
});

describe("a poor link", () => {
  test("cut at 12 of 28 MB, the retry asks for the rest", async () => {
    const { phone, link, talk } = await withTalk({ mediaBytes: 28 * MB });
    link.meddle = (start) => (start >= 12 * MB ? cut() : undefined);
    await download(phone, talk);
    const cutAt = link.starts.splice(0).at(-1);
    link.meddle = () => undefined;
    await pass(2);
    expect(Math.floor(cutAt / MB)).toBe(12);
    expect(link.starts[0]).toBe(cutAt);
    expect(link.hasArrivedWhole(talk)).toBe(true);
  });

  test("many cuts do not fail a download that moves on between them", async () => {
    const { phone, link, talk } = await withTalk();
    link.meddle = () => (link.starts.length % 2 === 0 ? cut() : undefined);
    await download(phone, talk);
    await pass(60);
    expect(link.hasArrivedWhole(talk)).toBe(true);
  });

  test.each([400, 16])("at %d kbit/s nothing has to be asked for twice", async (kilobits) => {
    const { phone, link, talk } = await withTalk();
    link.bytesPerSec = kilobits * 125;
    await download(phone, talk);
    await pass(MB / link.bytesPerSec + 1);
    expect(link.hasArrivedWhole(talk)).toBe(true);
    expect(new Set(link.starts).size).toBe(link.starts.length);
  });

  test("an unreachable server is waited for, however long, and spends no retry", async () => {
    const { phone, link, talk } = await partWay();
    const { wire } = phone;
    phone.wire = async () => cut();
    await pass(3600);
    expect(progressOf(phone, talk).status).toBe("waitingForConnection");
    phone.wire = wire;
    await pass(30);
    expect(link.hasArrivedWhole(talk)).toBe(true);
  });

  test("a download under way when the app is killed goes on from where it was", async () => {
    const { phone, link, talk, receivedBytes } = await partWay();
    await phone.restart();
    expect(link.starts[0]).toBe(receivedBytes);
    expect(link.hasArrivedWhole(talk)).toBe(true);
  });

  test("audio replaced part way is fetched from its start, never joined to the old", async () => {
    const { phone, link, talk } = await partWay();
    link.files.clear();
    const replaced = link.publish({ id: talk.id, mediaKey: "new.mp3", mediaBytes: 10 * MB });
    await pass(10);
    expect(link.hasArrivedWhole(replaced)).toBe(true);
    expect(phone.files.stored.size).toBe(1);
  });
});

describe("Wi-Fi only", () => {
  test("when mobile data takes over at 40% it stops, and goes on from 40% on Wi-Fi", async () => {
    const { phone, link, talk, receivedBytes } = await partWay();
    phone.setNetwork("mobileData");
    await pass(3600);
    expect(progressOf(phone, talk)).toMatchObject({ status: "waitingForWifi", receivedBytes });
    expect(link.starts).toEqual([]);

    phone.setNetwork("wifi");
    await pass();
    expect(link.starts[0]).toBe(receivedBytes);
    expect(link.hasArrivedWhole(talk)).toBe(true);
  });

  test("using mobile data for one download leaves the others waiting", async () => {
    const { phone, link, talk } = await withTalk();
    const other = link.publish();
    phone.setNetwork("mobileData");
    await download(phone, other, talk);
    phone.services.downloads.allowMobileData([talk]);
    await pass();
    expect([other, talk].map((item) => progressOf(phone, item).status)).toEqual([
      "waitingForWifi",
      "done",
    ]);
  });

  test("turning the setting off starts what was waiting", async () => {
    const { phone, link, talk } = await withTalk();
    phone.setNetwork("mobileData");
    await download(phone, talk);
    phone.services.settings.setState({ wifiOnly: false });
    await pass();
    expect(link.hasArrivedWhole(talk)).toBe(true);
  });
});

describe("storage", () => {
  test.each([
    [201 * MB - 1, "noSpace"],
    [201 * MB, "done"],
  ])("with %d bytes free, a 1 MB talk ends as %s", async (freeBytes, status) => {
    const { phone, talk } = await withTalk();
    phone.files.capacityBytes = freeBytes;
    await download(phone, talk);
    expect(progressOf(phone, talk).status).toBe(status);
  });

  test("a series stops at the first talk that would leave under 200 MB", async () => {
    const { phone, link, talk } = await withTalk();
    const series = [talk, link.publish(), link.publish()];
    phone.files.capacityBytes = 202.5 * MB;
    await download(phone, ...series);
    expect(series.map((item) => progressOf(phone, item).status)).toEqual([
      "done",
      "done",
      "noSpace",
    ]);
  });

  test("a phone that fills up part way says so, and keeps what has arrived", async () => {
    const { phone, talk, receivedBytes } = await partWay();
    phone.files.capacityBytes = receivedBytes;
    await pass(10);
    expect(progressOf(phone, talk)).toMatchObject({ status: "noSpace", receivedBytes });
  });

  test("cancelling stops the requests and leaves no file", async () => {
    const { phone, link, talk } = await partWay();
    await phone.services.downloads.cancel([talk]);
    await pass(60);
    expect(link.starts).toEqual([]);
    expect(phone.files.stored.size).toBe(0);
  });

  test("a download cancelled and asked for again at once arrives whole", async () => {
    const { phone, link, talk } = await partWay();
    void phone.services.downloads.cancel([talk]);
    await download(phone, talk);
    await pass(10);
    expect(link.hasArrivedWhole(talk)).toBe(true);
  });
});
