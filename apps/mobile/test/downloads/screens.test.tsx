import { screen } from "@testing-library/react-native";
import { download, MB, withDownload, withTalk } from "../support/downloading";
import { press, settle, showApp } from "../support/screens";

async function openLibrary(phone) {
  await showApp(phone);
  await press("Library", "tab");
}

async function offlineWithTwoTalks() {
  const { phone, link } = await withDownload({ titleEn: "Foundations", titleSi: "සතිපට්ඨානය" });
  await download(phone, link.publish({ titleEn: "Kindness", topics: ["metta"] }));
  phone.setNetwork("none");
  await openLibrary(phone);
}

test("acceptance check 5: in airplane mode a downloaded talk plays, and Library shows only downloads", async () => {
  const { phone, link } = await withTalk({ titleEn: "On patience" });
  link.publish({ titleEn: "On giving" });
  await openLibrary(phone);
  await press(/^On patience/);
  await press("Download (1.0 MB)");
  await press("Close the player");

  await settle(() => phone.setNetwork("none"));
  await press("Play On patience");
  expect(phone.audio.isPlaying).toBe(true);
  expect(screen.getByLabelText("Downloaded")).toBeOnTheScreen();
  expect(screen.queryByText("On giving")).toBeNull();
});

test("acceptance check 6: on mobile data a download stays queued until Wi-Fi returns", async () => {
  const { phone, link, talk } = await withTalk({ titleEn: "On patience", mediaBytes: 26 * MB });
  phone.setNetwork("mobileData");
  await openLibrary(phone);
  await press(/^On patience/);
  await press("Download (26 MB)");
  await settle(undefined, 600);
  expect(screen.getByText("Use mobile data (26 MB)")).toBeOnTheScreen();
  expect(link.starts).toEqual([]);

  await settle(() => phone.pressBack());
  await settle(() => phone.setNetwork("wifi"));
  expect(screen.getByRole("button", { name: "Downloaded" })).toBeOnTheScreen();
  expect(link.hasArrivedWhole(talk)).toBe(true);
});

test("offline, a topic narrows the downloads", async () => {
  await offlineWithTwoTalks();
  await press("Filter");
  await press("metta", "radio");
  await press("Close");
  expect(screen.getByText("Kindness")).toBeOnTheScreen();
  expect(screen.queryByText("Foundations")).toBeNull();
});

test("Home shows the downloads while the server is unreachable, and the rest once it is back", async () => {
  const { phone, link } = await withDownload({ titleEn: "On patience" });
  link.publish({ titleEn: "On giving" });
  const { wire } = phone;
  phone.wire = () => Promise.reject(new Error());
  await phone.restart();
  await showApp(phone);
  expect(await screen.findByText("On this phone")).toBeOnTheScreen();
  expect(screen.getByText("On patience")).toBeOnTheScreen();

  await settle(() => (phone.wire = wire), 30);
  expect(await screen.findByText("On giving")).toBeOnTheScreen();
});

test("a downloaded talk still opens with its description once it is unpublished", async () => {
  const { phone, talk } = await withDownload({
    titleEn: "On patience",
    descriptionEn: "Given at dawn",
  });
  phone.server.unpublish(talk.id);
  await openLibrary(phone);
  await press("Downloads");
  await press(/^On patience/);
  expect(screen.getByText("Given at dawn")).toBeOnTheScreen();
});

test("an unpublished talk that was never downloaded stops showing its saved details", async () => {
  const { phone, talk } = await withTalk({
    titleEn: "On patience",
    descriptionEn: "Given at dawn",
  });
  await openLibrary(phone);
  await press(/^On patience/);
  await screen.findByText("Given at dawn");
  await press("Close the player");
  await settle(() => phone.server.unpublish(talk.id), 120);
  await press(/^On patience/);
  expect(await screen.findByText(/no longer/)).toBeOnTheScreen();
  expect(screen.queryByText("Given at dawn")).toBeNull();
});

test("Downloads shows the total, and Delete all empties it after asking", async () => {
  const { phone, link } = await withDownload();
  await download(phone, link.publish({ mediaBytes: 2 * MB }));
  await openLibrary(phone);
  await press("Downloads");
  expect(screen.getByText("3.0 MB used")).toBeOnTheScreen();
  await press("Delete all");
  await press("Delete");
  expect(screen.getByText("No downloads yet")).toBeOnTheScreen();
  expect(phone.files.stored.size).toBe(0);
});

test("a stray tap on a row's cross does not throw away what has arrived", async () => {
  const { phone, link, talk } = await withTalk({ titleEn: "On patience" });
  link.bytesPerSec = 50_000;
  await download(phone, talk);
  await settle(undefined, 10);
  phone.setNetwork("mobileData");
  await openLibrary(phone);
  await press("Downloads");
  await press("Cancel the download of On patience");
  await press("Keep");
  expect(screen.getByText("0.5 MB of 1.0 MB")).toBeOnTheScreen();
});
