import { APP_LINKS } from "@savana/core";
import { screen } from "@testing-library/react-native";
import { playingAt, savedSec } from "../support/listening";
import { press, settle, showApp } from "../support/screens";
import { startPhone } from "../support/testPhone";

/** React refuses to draw an object, and logs that it did. */
async function crashScreen({ services }) {
  const log = jest.spyOn(console, "error").mockImplementation(() => undefined);
  await settle(() => services.overlays.store.setState({ toast: { not: "text" } }));
  await settle(() => services.overlays.store.setState({ toast: null }));
  log.mockRestore();
}

async function openSettings(phone) {
  await showApp(phone);
  await press("Me", "tab");
  await press("Settings");
}

test("a crash is reported while the talk plays on, with its place saved", async () => {
  const { phone, player, talk } = await playingAt(750);
  await showApp(phone);
  await settle(undefined, 6);
  await crashScreen(phone);

  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  expect([player.store.getState().status, savedSec(phone, talk)]).toEqual(["playing", 756]);
  expect(phone.server.crashReports).toMatchObject([{ kind: "screen" }]);
});

test("the recovery screen leads back to Home, in the listener's language", async () => {
  const phone = await startPhone({ language: "si" });
  await showApp(phone);
  await crashScreen(phone);
  await press("ඉදිරියට");
  expect(screen.getByRole("tab", { name: "මුල් පිටුව" })).toBeSelected();
});

test("the link that started the app is not opened again after a crash", async () => {
  const { phone, player } = await playingAt(750);
  await showApp(phone);
  await crashScreen(phone);
  phone.services.device.lifecycle.onLink = (listener) => listener(APP_LINKS.pause, true);
  await press("Continue");
  expect(player.store.getState().status).toBe("playing");
});

test("a start that fails says so in both languages, is reported, and can be tried again", async () => {
  const phone = await startPhone();
  jest.spyOn(phone.storage, "getAllKeys").mockRejectedValueOnce(new Error("Database is locked"));
  phone.relaunch();
  await showApp(phone);
  expect(screen.getByText("සවන විවෘත කළ නොහැකි විය")).toBeOnTheScreen();
  expect(phone.server.crashReports).toMatchObject([{ kind: "start" }]);

  await press(/Try again/);
  expect(screen.getByRole("tab", { name: "Home" })).toBeOnTheScreen();
});

test("About writes to the monastery's address, which it keeps for offline", async () => {
  const phone = await startPhone();
  phone.server.setContactEmail("office@example.org");
  await openSettings(phone);
  await press("Privacy");
  screen.unmount();
  phone.setNetwork("none");
  await phone.restart();

  await openSettings(phone);
  await press(/About Savana/);
  await press(/Write to the monastery/);
  expect(phone.openedUrls).toEqual(["mailto:office@example.org"]);
});

test("About offers no address when the monastery has given none", async () => {
  await openSettings(await startPhone());
  await press(/About Savana/);
  expect(screen.getByText("Version 1.0.0")).toBeOnTheScreen();
  expect(screen.queryByText("Write to the monastery")).toBeNull();
});

test("a font's licence opens with its copyright notice", async () => {
  await openSettings(await startPhone());
  await press(/About Savana/);
  await press("Licences");
  await press(/^Abhaya Libre/);
  expect(
    screen.getByText(/Abhaya Libre Project Authors.*SIL Open Font License/s),
  ).toBeOnTheScreen();
});
