import path from "node:path";
import { LOCAL_DIRECTORY } from "../../dev/paths";
import { test } from "../support/fixtures";
import { PHONES_PHOTOGRAPHED } from "../support/phone";

async function photographSharing(phone, name) {
  await phone.control("button", phone.t("quote.share")).waitFor();
  await phone.photograph(name);
  await phone.press(phone.t("quote.share"));
  await phone.photograph(`${name}-sharing`);
  const download = phone.page.waitForEvent("download");
  await phone.press(phone.t("quote.sharePicture"));
  const file = `${name}-picture.${phone.language}.png`;
  await (await download).saveAs(path.join(LOCAL_DIRECTORY, "screens", file));
}

for (const options of PHONES_PHOTOGRAPHED) {
  const where = `in ${options.language} at ${options.width}`;

  test(`the daily quote ${where}`, async ({ openPhone, stack }) => {
    const phone = await openPhone(options);
    await photographSharing(phone, "quote");

    await stack.sql.run(
      "UPDATE quotes SET text_si = repeat(text_si || ' ', 12), text_en = repeat(text_en || ' ', 4)",
    );
    await phone.page.reload();
    await phone.text(phone.t("quote.readAll")).waitFor();
    await photographSharing(phone, "quote-long");

    await stack.sql.run("DELETE FROM quotes");
    await phone.page.reload();
    await phone.text(phone.t("quote.none")).waitFor();
    await phone.photograph("quote-none");

    await phone.page.route(`${stack.apiUrl}/**`, (route) => route.abort());
    await phone.page.reload();
    await phone.text(phone.t("quote.notLoaded")).waitFor();
    await phone.photograph("quote-offline");
  });

  test(`the reminder and widget help ${where}`, async ({ openPhone }) => {
    const phone = await openPhone(options);
    const { t } = phone;
    await phone.press(new RegExp(`^${t("library.playItem", { title: ".+" })}$`));
    await phone.openTab("Me");
    await phone.press(t("settings.title"));

    await phone.control("switch", new RegExp(t("reminder.name"))).click();
    await phone.text(t("reminder.denied.remedy")).scrollIntoViewIfNeeded();
    await phone.photograph("reminder-refused");
    phone.page.once("dialog", (question) => question.accept());
    await phone.press(t("reminder.denied.remedy"));
    await phone.photograph("reminder-on");
    await phone.press(/6:00/);
    await phone.photograph("reminder-time");
    await phone.press(t("common.save"));

    await phone.press(t("widgets.title"));
    await phone.photograph("widget-help");
    await phone.text(t("widgets.android.place")).scrollIntoViewIfNeeded();
    await phone.photograph("widget-help-steps");
  });
}
