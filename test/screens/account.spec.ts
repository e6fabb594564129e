import { setAirplaneMode } from "../support/airplaneMode";
import { test } from "../support/fixtures";
import { PHONES_PHOTOGRAPHED } from "../support/phone";
import { askForCode } from "../support/signIn";

const EMAIL = "a.newcomer.with.a.rather.long.address@savana.test";

for (const options of PHONES_PHOTOGRAPHED) {
  test(`onboarding, sign-in and the account in ${options.language} at ${options.width}`, async ({
    openPhone,
    stack,
  }) => {
    const phone = await openPhone({ ...options, isFreshInstall: true });
    const { page, t } = phone;
    await phone.control("radio", options.language === "en" ? /English/ : /සිංහල/).click();
    await phone.photograph("account-01-language");
    await phone.press(t("common.continue"));
    await phone.photograph("account-02-sign-in-or-guest");
    await phone.press(t("account.continueAsGuest"));

    await phone.openTab("Me");
    await phone.control("button", t("account.signIn")).scrollIntoViewIfNeeded();
    await phone.photograph("account-03-guest");
    await phone.press(t("account.signIn"));
    await phone.control("textbox", t("signIn.email")).fill("newcomer@");
    await phone.press(t("signIn.sendCode"));
    await phone.photograph("account-04-address");

    const code = await askForCode(phone, stack, EMAIL);
    const boxes = phone.control("textbox", t("signIn.code"));
    await boxes.pressSequentially("0042");
    await phone.photograph("account-05-code");
    await page.clock.setSystemTime(Date.now() + 61_000);
    await boxes.fill(code === "000000" ? "111111" : "000000");
    await phone.control("button", t("signIn.resend")).waitFor();
    await phone.photograph("account-06-wrong-code");
    await boxes.fill(code);

    const name = options.language === "en" ? "A newcomer" : "අලුත් ශ්‍රාවිකාවක්";
    await phone.control("textbox", t("account.nameLabel")).fill(name);
    await phone.photograph("account-07-name");
    await phone.press(t("common.save"));
    await phone.text(name).scrollIntoViewIfNeeded();
    await phone.photograph("account-08-card");
    await phone.text(name).click();
    const lastRow = phone.control("button", t("deleteAccount.title"));
    await lastRow.scrollIntoViewIfNeeded();
    await phone.photograph("account-08-settings");

    await setAirplaneMode(phone, true);
    await page
      .getByRole("switch", { name: t("downloads.wifiOnly") })
      .first()
      .click();
    await phone.text(t("sync.waitingForConnection")).waitFor();
    await lastRow.scrollIntoViewIfNeeded();
    await phone.photograph("account-09-waiting");
    await phone.press(t("account.signOut"));
    await phone.photograph("account-10-sign-out");
    await phone.press(t("common.cancel"));
    await lastRow.click();
    await phone.photograph("account-11-delete");
    await phone.press(t("deleteAccount.action"));
    await phone.photograph("account-12-delete-question");
    await phone.press(t("deleteAccount.confirm"));
    await phone.text(t("errors.unreachable")).waitFor();
    await phone.photograph("account-13-delete-offline");
    await phone.press(t("deleteAccount.keep"));

    await stack.sql.run("DELETE FROM users WHERE email = $1", [EMAIL]);
    await setAirplaneMode(phone, false);
    await phone.text(t("account.deletedHeading")).scrollIntoViewIfNeeded();
    await phone.photograph("account-14-deleted-elsewhere");
  });
}
