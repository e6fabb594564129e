import { screen } from "@testing-library/react-native";
import { savePlace, stoppedAt } from "../support/listening";
import { press, showApp } from "../support/screens";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";
import { addParts, playingId } from "./support";

test("the talk under way resumes with one tap from a cold start", async () => {
  const { phone } = await stoppedAt(750, { titleEn: "Patience" });
  await phone.restart();
  await showApp(phone);
  await press("Play Patience");
  expect(phone.audio.track.startSec).toBe(747);
});

test("a favourite plays with one tap from a cold start", async () => {
  const phone = await startPhone();
  const chant = phone.server.addItem({ kind: "short_talk", titleEn: "Morning chanting" });
  phone.services.favourites.set(chant.id, true);
  await phone.restart();
  await showApp(phone);
  await press("Play Morning chanting");
  expect(playingId(phone)).toBe(chant.id);
});

test("Home leads with a series' next part once a part is over", async () => {
  const phone = await startPhone();
  const [first, second] = addParts(phone, 2, { kind: "short_talk" });
  savePlace(phone, first, first.durationSec);
  await phone.restart();
  await showApp(phone);
  expect(await screen.findByRole("button", { name: /Next in your series/ })).toHaveTextContent(
    RegExp(second.titleEn),
  );
});

/** Hears each talk up to its second, in turn, and opens the app again. */
async function reopenAfter(phone, places) {
  for (const [talk, positionSec] of places) {
    savePlace(phone, talk, positionSec);
    await pass(1);
  }
  await phone.restart();
  await showApp(phone);
}

test("after a chant, the next part still comes before a talk left long ago", async () => {
  const phone = await startPhone();
  const [first] = addParts(phone, 2, { kind: "short_talk" });
  const [oldTalk, chant] = [phone.server.addItem(), phone.server.addItem()];
  await reopenAfter(phone, [
    [oldTalk, 600],
    [first, 3600],
    [chant, 3600],
  ]);
  expect(await screen.findByRole("button", { name: /Next in your series/ })).toHaveTextContent(
    /Part 2/,
  );
});

test("someone who follows two series is offered the next part of each", async () => {
  const phone = await startPhone();
  const firstParts = [1, 2].map(() => addParts(phone, 2, { kind: "short_talk" })[0]);
  await reopenAfter(
    phone,
    firstParts.map((part) => [part, 3600]),
  );
  expect(screen.getAllByRole("button", { name: "Play Part 2" })).toHaveLength(2);
});

test("Home offline with no downloads does not say that it shows them", async () => {
  const phone = await startPhone();
  phone.setNetwork("none");
  await showApp(phone);
  expect(screen.getByText("Nothing downloaded here")).toBeVisible();
  expect(screen.queryByText("Showing what you have downloaded.")).toBeNull();
});
