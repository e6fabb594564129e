import { test } from "../support/fixtures";
import { PHONES_PHOTOGRAPHED } from "../support/phone";

for (const options of PHONES_PHOTOGRAPHED) {
  test(`home, library and settings in ${options.language} at ${options.width}`, async ({
    openPhone,
  }) => {
    const phone = await openPhone(options);
    const { t } = phone;
    const playButtons = phone.control(
      "button",
      new RegExp(`^${t("library.playItem", { title: ".+" })}$`),
    );
    await playButtons.first().waitFor();
    await phone.photograph("home-first-visit");

    await phone.openTab("Library");
    for (const row of [2, 1, 0]) {
      await playButtons.nth(row).click();
      await phone.press(new RegExp(t("player.open", { title: "" })));
      await phone.control("button", t("player.skipForward")).click({ clickCount: 8 });
      await phone.press(t("player.close"));
    }
    await phone.photograph("library");

    await phone.openTab("Me");
    await phone.press(t("settings.title"));
    await phone.photograph("settings");

    for (const [name, time] of [
      ["home-morning", "07:00"],
      ["home-night", "20:00"],
    ]) {
      await phone.page.clock.setFixedTime(`${new Date().toISOString().slice(0, 10)}T${time}+05:30`);
      await phone.page.reload();
      await phone.text(t("home.continueListening")).waitFor();
      await phone.photograph(name);
    }
  });
}
