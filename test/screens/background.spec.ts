import { LOGINS } from "../../dev/logins";
import { SAMPLE_ITEMS } from "../../dev/sample/library/items";
import { test } from "../support/fixtures";
import { PHONES_PHOTOGRAPHED } from "../support/phone";

for (const options of PHONES_PHOTOGRAPHED) {
  test(`the theme and notifications in ${options.language} at ${options.width}`, async ({
    openPhone,
    stack,
  }) => {
    const phone = await openPhone({ ...options, signedInAs: LOGINS.listener.email });
    const { page, t } = phone;
    await phone.openTab("Me");
    await phone.press(t("settings.title"));
    await phone.photograph("settings-theme");

    page.once("dialog", (permission) => void permission.dismiss());
    await phone.control("switch", t("news.talks.name")).click();
    await phone.text(t("news.hint")).scrollIntoViewIfNeeded();
    await phone.photograph("settings-news-refused");

    page.on("dialog", (permissionOrNotice) => void permissionOrNotice.accept());
    await phone.press(t("reminder.denied.remedy"));
    await phone.control("radio", t("theme.dark")).click();
    await stack.sql.run(
      "UPDATE content_items SET published_at = now() + '1 minute' WHERE id = $1",
      [SAMPLE_ITEMS.mindfulnessOfBreathing.id],
    );
    await page.evaluate("runBackgroundTask()");
    await phone.control("slider", t("player.position")).waitFor();
    await phone.photograph("player-from-notification");
  });
}
