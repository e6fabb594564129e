import { test } from "../support/fixtures";
import { PHONES_PHOTOGRAPHED } from "../support/phone";

for (const options of PHONES_PHOTOGRAPHED) {
  const where = `in ${options.language} at ${options.width}`;

  test(`About, Licences and Privacy ${where}`, async ({ openPhone, stack }) => {
    const phone = await openPhone(options);
    const { t } = phone;
    await phone.openTab("Me");
    await phone.press(t("settings.title"));
    const privacy = phone.control("button", /^(Privacy|පෞද්ගලිකත්වය)$/);
    await privacy.scrollIntoViewIfNeeded();
    await phone.photograph("about-settings");

    await privacy.click();
    await phone.photograph("about-privacy");
    await phone.text(/@/).scrollIntoViewIfNeeded();
    await phone.photograph("about-privacy-end");
    await phone.press(t("common.back"));

    await phone.press(new RegExp(t("about.title")));
    await phone.photograph("about");
    await phone.press(t("licences.title"));
    await phone.photograph("about-licences");
    await phone.press(/^Inter/);
    await phone.photograph("about-notice");

    await phone.page.goto(`${stack.apiUrl}/privacy`);
    await phone.photograph("about-privacy-page");
  });

  test(`recovering from a crash ${where}`, async ({ openPhone }) => {
    const phone = await openPhone(options);
    await phone.openTab("Me");
    // Drawing any text calls this, so Settings now fails to draw.
    await phone.page.evaluate((title) => {
      const { test } = RegExp.prototype;
      RegExp.prototype.test = function (text) {
        if (text === title) throw new TypeError("A screen failed");
        return test.call(this, text);
      };
    }, phone.t("about.thisApp"));
    await phone.press(phone.t("settings.title"));
    await phone.text(phone.t("recovery.screen.title")).waitFor();
    await phone.photograph("recovery");

    await phone.page.addInitScript("Storage.prototype.key = () => { throw new Error('Locked') }");
    await phone.page.reload();
    await phone.text(phone.t("recovery.start.title")).waitFor();
    await phone.photograph("recovery-start");
  });
}
