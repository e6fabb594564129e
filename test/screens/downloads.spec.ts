import { setAirplaneMode } from "../support/airplaneMode";
import { test } from "../support/fixtures";
import { PHONES_PHOTOGRAPHED } from "../support/phone";

/** Matches a string of the app's, whatever fills its placeholder. */
function anyOf(phone, key) {
  const pattern = phone.t(key, { size: "@", title: "@" }).replace(/[()]/g, "\\$&");
  return new RegExp(`^${pattern.replace("@", ".+")}$`);
}

async function openTalk(phone, search) {
  await phone.press(phone.t("search.title"));
  await phone.control("searchbox", phone.t("library.search")).fill(search);
  const playButtons = phone.control("button", anyOf(phone, "library.playItem"));
  await playButtons.first().locator("xpath=../preceding-sibling::*").first().click();
}

async function closeTalk(phone) {
  await phone.press(phone.t("player.close"));
  await phone.press(phone.t("common.back"));
}

for (const options of PHONES_PHOTOGRAPHED) {
  test(`downloads in ${options.language} at ${options.width}`, async ({ openPhone }) => {
    const phone = await openPhone(options);
    const { t, page } = phone;
    const downloadButton = anyOf(phone, "downloads.download");
    await phone.openTab("Library");
    await phone.press(t("downloads.title"));
    await phone.photograph("downloads-empty");
    await phone.press(t("downloads.browse"));

    await openTalk(phone, "joy of giving");
    await phone.photograph("downloads-button");
    await phone.press(downloadButton);
    await phone.press(t("downloads.status.done"));
    await phone.photograph("downloads-sheet-done");
    await phone.press(t("downloads.delete"));
    await phone.photograph("downloads-delete");
    await phone.press(t("downloads.keep"));
    await closeTalk(phone);

    // Ranges from the fourth megabyte on are never answered.
    await page.route(/range=[3-9]\d{6}-/, () => undefined);
    await openTalk(phone, "four foundations");
    const stalled = page.waitForRequest(/range=[3-9]\d{6}-/);
    await phone.press(downloadButton);
    await stalled;
    await phone.photograph("downloads-button-progress");
    await closeTalk(phone);

    await phone.setMobileData(true);
    await openTalk(phone, "five hindrances");
    await phone.press(downloadButton);
    await phone.photograph("downloads-sheet-waiting");
    await phone.press(t("downloads.cancel"));
    await page.evaluate("navigator.storage.estimate = async () => ({ quota: 150e6, usage: 0 })");
    await phone.press(downloadButton);
    await phone.photograph("downloads-sheet-no-space");
    await phone.press(t("downloads.manage"));
    await phone.photograph("downloads-list");

    await setAirplaneMode(phone, true);
    await page.reload();
    await phone.text(t("library.offline")).scrollIntoViewIfNeeded();
    await phone.photograph("offline-home");
    await phone.openTab("Library");
    await phone.photograph("offline-library");
    await phone.control("tab", t("library.kinds.book")).click();
    await phone.photograph("offline-library-empty");
  });

  test(`a failing download in ${options.language} at ${options.width}`, async ({ openPhone }) => {
    const phone = await openPhone(options);
    const { t, page } = phone;
    await page.route(/\/media\/.*mp3/, (route) => route.abort());
    await phone.openTab("Library");
    await openTalk(phone, "five hindrances");
    await phone.press(t("player.play"));
    await phone.text(t("player.cannotPlay")).waitFor();
    await phone.photograph("downloads-instead");
    await phone.press(anyOf(phone, "downloads.download"));
    await phone.control("button", t("downloads.retry")).scrollIntoViewIfNeeded({ timeout: 60_000 });
    await phone.photograph("downloads-button-failed");
  });
}
