import { withDownload } from "../support/downloading";
import { playingAt, stoppedAt } from "../support/listening";
import { pass } from "../support/time";

const KEYS = { mediaKey: "talk.mp3", smallMediaKey: "talk.small.mp3" };
const fileOf = ({ url }) => url.split("/").pop();

test.each([
  ["mobileData", true, "talk.small.mp3"],
  ["mobileData", false, "talk.mp3"],
  ["wifi", true, "talk.mp3"],
])("on %s with saving data set to %s, it streams %s", async (network, saveData, file) => {
  const { phone, player, talk } = await stoppedAt(600, KEYS);
  phone.setNetwork(network);
  phone.services.settings.setState({ saveData });
  player.play(talk);
  expect(fileOf(phone.audio.track)).toBe(file);
});

test("a talk whose small copy is not made yet streams in full", async () => {
  const { phone, player, talk } = await stoppedAt(600, { ...KEYS, smallMediaKey: null });
  phone.setNetwork("mobileData");
  player.play(talk);
  expect(fileOf(phone.audio.track)).toBe("talk.mp3");
});

test("leaving Wi-Fi changes to the small copy at the same second", async () => {
  const { phone } = await playingAt(600, KEYS);
  await pass(5);
  phone.setNetwork("mobileData");
  expect([fileOf(phone.audio.track), phone.audio.positionSec]).toEqual(["talk.small.mp3", 605]);
});

test("a download plays from its file on mobile data", async () => {
  const { phone, talk } = await withDownload({ smallMediaKey: "talk.small.mp3" });
  phone.setNetwork("mobileData");
  phone.services.playback.player.play(talk);
  expect(phone.audio.track.url).toMatch(/^file:/);
});
