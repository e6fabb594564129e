import { fireEvent, screen } from "@testing-library/react-native";
import { savePlace } from "../support/listening";
import { press, settle, showApp } from "../support/screens";
import { startPhone } from "../support/testPhone";
import { addParts, downloadingTitles, queuedTitles } from "./support";

/** Three hour-long talks are queued. On mobile data, their downloads would wait. */
async function withQueue() {
  const phone = await startPhone();
  const parts = addParts(phone, 3);
  phone.services.playback.upNext.addAll(parts);
  phone.setNetwork("mobileData");
  return { phone, parts };
}

async function openUpNext(phone) {
  await showApp(phone);
  await press("Up next: see all");
}

test("the total time counts the listener's speed and what she has heard", async () => {
  const { phone, parts } = await withQueue();
  phone.services.playback.player.setSpeed(parts[0], 1.25);
  savePlace(phone, parts[0], 1800);
  await openUpNext(phone);
  expect(screen.getByText("3 talks · 2 h 0 min at 1.25×")).toBeVisible();
});

test("one button downloads the whole queue", async () => {
  const { phone } = await withQueue();
  await openUpNext(phone);
  await press(/^Download all/);
  expect(downloadingTitles(phone)).toEqual(["Part 1", "Part 2", "Part 3"]);
});

test("that button also downloads the talk under way", async () => {
  const { phone, parts } = await withQueue();
  phone.services.playback.player.play(parts[0], 600);
  await openUpNext(phone);
  await press(/^Download all/);
  expect(downloadingTitles(phone)).toEqual(["Part 1", "Part 2", "Part 3"]);
});

test("a talk that is over is not listed as playing", async () => {
  const { phone, parts } = await withQueue();
  phone.services.playback.player.play(parts[0], 3590);
  await phone.restart();
  await openUpNext(phone);
  expect(screen.queryByRole("heading", { name: "Playing" })).toBeNull();
});

test("a screen reader can move a talk", async () => {
  const { phone } = await withQueue();
  await openUpNext(phone);
  const handle = screen.getByLabelText("Number 1: move Part 1");
  await settle(() =>
    fireEvent(handle, "accessibilityAction", { nativeEvent: { actionName: "down" } }),
  );
  expect(queuedTitles(phone)).toEqual(["Part 2", "Part 1", "Part 3"]);
});

test("a new order outlasts a restart", async () => {
  const { phone, parts } = await withQueue();
  phone.services.playback.upNext.move(parts[2].id, 0);
  await phone.restart();
  expect(queuedTitles(phone)).toEqual(["Part 3", "Part 1", "Part 2"]);
});

test("talks that do not all fit in Up next are not added", async () => {
  const { phone } = await withQueue();
  const isAdded = phone.services.playback.upNext.addAll(addParts(phone, 48));
  expect([isAdded, queuedTitles(phone).length]).toEqual([false, 3]);
});

describe('"Queue and download the next 7"', () => {
  const titlesOf = (numbers) => numbers.map((number) => `Part ${number}`);

  async function packSeries(listen) {
    const phone = await startPhone();
    const parts = addParts(phone, 10);
    await listen(phone.services.playback.player, parts);
    phone.setNetwork("mobileData");
    await showApp(phone);
    await settle(() => phone.openLink(`savana://talk/${parts[9].id}`));
    await press(/^Rains retreat/, "link");
    await press("Queue and download the next 7");
    return { queued: queuedTitles(phone), downloading: downloadingTitles(phone) };
  }

  test("passes over the parts that were heard", async () => {
    const packed = await packSeries((player, parts) => {
      for (const heard of [parts[2], parts[0]]) {
        jest.setSystemTime(Date.now() + 1000);
        player.markHeard(heard);
      }
    });
    const expected = titlesOf([2, 4, 5, 6, 7, 8, 9]);
    expect(packed).toEqual({ queued: expected, downloading: expected });
  });

  test("downloads the part under way too", async () => {
    expect(await packSeries((player, parts) => player.play(parts[2], 600))).toEqual({
      queued: titlesOf([4, 5, 6, 7, 8, 9]),
      downloading: titlesOf([3, 4, 5, 6, 7, 8, 9]),
    });
  });
});
