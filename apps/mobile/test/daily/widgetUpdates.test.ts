import { PLAYING_BELIEVED_MS } from "../../src/device/widgets";
import { playingAt } from "../support/listening";
import { signIn } from "../support/signIn";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";

const TODAY = "2027-01-07";

async function withQuote(fields = {}) {
  const phone = await startPhone();
  phone.server.addQuote({ showOn: TODAY, textEn: "Be kind.", ...fields });
  await phone.services.quotes.refresh(TODAY);
  return phone;
}

test("the quote widget follows a change of language", async () => {
  const phone = await withQuote({ textSi: "මෙත් වඩන්න." });
  phone.services.settings.setState({ language: "si" });
  expect(phone.widgets.quotes).toMatchObject({
    heading: "දවසේ දහම් පදය",
    quotes: [{ text: "මෙත් වඩන්න." }],
  });
});

test("a start with no network leaves the widget its quotes", async () => {
  const phone = await withQuote();
  phone.setNetwork("none");
  await phone.restart();
  expect(phone.widgets.quotes.quotes).toMatchObject([{ text: "Be kind." }]);
});

test("a quote that an editor deleted leaves the widget", async () => {
  const phone = await withQuote();
  phone.server.deleteQuote(TODAY);
  await phone.services.quotes.refresh(TODAY);
  expect(phone.widgets.quotes.quotes).toEqual([]);
});

test("the player widget shows the talk that is playing", async () => {
  const { phone } = await playingAt(60, { titleEn: "On patience" });
  expect(phone.widgets.player).toMatchObject({ status: "playing", title: "On patience" });
});

test("the player widget is drawn again only when 'playing' is about to lapse", async () => {
  const { phone } = await playingAt(60);
  const timesBefore = phone.widgets.timesPlayerDrawn;
  await pass(PLAYING_BELIEVED_MS / 1000 - 1);
  expect(phone.widgets.timesPlayerDrawn).toBe(timesBefore + 1);
});

test("the widget's Pause pauses the talk", async () => {
  const { phone, player } = await playingAt(60);
  phone.widgets.pressPause();
  await pass();
  expect(player.store.getState().status).toBe("paused");
  expect(phone.widgets.player.status).toBe("paused");
});

test("after a restart the widget offers the last talk, paused", async () => {
  const { phone } = await playingAt(60, { titleEn: "On patience" });
  await phone.restart();
  expect(phone.widgets.player).toMatchObject({ status: "paused", title: "On patience" });
});

test("an account's talk leaves the widget with the account", async () => {
  const phone = await startPhone();
  await signIn(phone);
  phone.services.playback.player.play(phone.server.addItem());
  await pass(5);
  await phone.services.account.signOut();
  expect(phone.widgets.player).toMatchObject({ status: "empty", title: "Choose a talk" });
});
