import { screen } from "@testing-library/react-native";
import { download, MB, withTalk } from "../support/downloading";
import { openTab, press, settle } from "../support/screens";
import { pass } from "../support/time";
import { runTask } from "./support";

/** The download takes ten seconds. */
async function downloading(network = "wifi") {
  const { phone, link, talk } = await withTalk();
  link.bytesPerSec = MB / 10;
  phone.setNetwork(network);
  await download(phone, talk);
  return { phone, link, talk };
}

describe("the display", () => {
  test("stays on while a download runs", async () => {
    const { phone } = await downloading();
    expect(phone.isDisplayKeptOn).toBe(true);
  });

  test("may go off once the download has arrived", async () => {
    const { phone } = await downloading();
    await pass(11);
    expect(phone.isDisplayKeptOn).toBe(false);
  });

  test("may go off while a download waits for Wi-Fi", async () => {
    const { phone } = await downloading("mobileData");
    expect(phone.isDisplayKeptOn).toBe(false);
  });

  test("may go off while a talk plays", async () => {
    const { phone, talk } = await downloading();
    phone.services.playback.player.play(talk);
    await pass(1);
    expect(phone.isDisplayKeptOn).toBe(false);
  });
});

test("a download goes on behind a locked screen while a talk plays", async () => {
  const { phone, link, talk } = await downloading();
  phone.services.playback.player.play(talk);
  phone.setForeground(false);
  await pass(11);
  expect(link.hasArrivedWhole(talk)).toBe(true);
});

describe("the background task", () => {
  test("is scheduled while a download waits", async () => {
    const { phone } = await downloading("mobileData");
    expect(phone.backgroundTask.isScheduled).toBe(true);
  });

  test("is no longer scheduled once the queue is empty", async () => {
    const { phone } = await downloading();
    await runTask(phone);
    await pass(10);
    expect(phone.backgroundTask.isScheduled).toBe(false);
  });

  test("returns only once a download that a kill cut short has arrived", async () => {
    const { phone, link, talk } = await downloading();
    await pass(3);
    phone.setForeground(false);
    await phone.restart();
    const run = await runTask(phone);
    expect(run.hasReturned).toBe(false);
    await pass(10);
    expect([run.hasReturned, link.hasArrivedWhole(talk)]).toEqual([true, true]);
  });

  test("spends no mobile data on a download that waits for Wi-Fi", async () => {
    const { phone, link } = await downloading("mobileData");
    expect((await runTask(phone)).hasReturned).toBe(true);
    expect(link.starts).toEqual([]);
  });
});

test("the Downloads screen says what will happen as the network changes", async () => {
  const { phone } = await downloading("mobileData");
  await openTab(phone, "Me");
  await press(/^Downloads/);
  expect(screen.getByText(/start as soon as the network allows/)).toBeOnTheScreen();
  await settle(() => phone.setNetwork("wifi"));
  expect(screen.getByText(/The screen stays on/)).toBeOnTheScreen();
});
