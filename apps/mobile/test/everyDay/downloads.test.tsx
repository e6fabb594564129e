import { screen } from "@testing-library/react-native";
import { download, withDownload } from "../support/downloading";
import { openTab, press } from "../support/screens";
import { playingId } from "./support";

async function openDownloads(phone) {
  await openTab(phone, "Me");
  await press("Downloads");
}

test("a download plays from its row", async () => {
  const { phone, talk } = await withDownload({ kind: "short_talk", titleEn: "Patience" });
  await openDownloads(phone);
  await press("Play Patience");
  expect(playingId(phone)).toBe(talk.id);
});

test("a downloaded part stands under its series' name offline", async () => {
  const series = {
    seriesId: crypto.randomUUID(),
    seriesTitleEn: "Rains retreat",
    seriesPosition: 400,
  };
  const { phone } = await withDownload(series);
  phone.setNetwork("none");
  await phone.restart();
  await openDownloads(phone);
  expect(screen.getByRole("heading", { name: "Rains retreat" })).toBeVisible();
});

test("a part that was downloaded without its series' name learns it", async () => {
  const { phone, talk } = await withDownload({ seriesId: crypto.randomUUID(), seriesPosition: 1 });
  phone.server.addItem({ ...talk, seriesTitleEn: "Rains retreat" });
  await openDownloads(phone);
  expect(await screen.findByRole("heading", { name: "Rains retreat" })).toBeVisible();
});

test("Remove finished keeps favourites and unheard talks", async () => {
  const { phone, link, talk: unheard } = await withDownload();
  const { downloads, favourites, playback } = phone.services;
  const [heard, favourite] = [link.publish(), link.publish()];
  await download(phone, heard, favourite);
  for (const talk of [heard, favourite]) playback.player.markHeard(talk);
  favourites.set(favourite.id, true);
  await openDownloads(phone);
  await press("Remove finished (1)");
  await press("Delete");
  expect(Object.keys(downloads.state.finished)).toEqual([unheard.id, favourite.id]);
});
