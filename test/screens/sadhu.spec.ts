import { LOGINS } from "../../dev/logins";
import { SAMPLE_ITEMS } from "../../dev/sample/library/items";
import { test } from "../support/fixtures";
import { PHONES_PHOTOGRAPHED } from "../support/phone";

for (const options of PHONES_PHOTOGRAPHED) {
  test(`Sadhu at a moment in ${options.language} at ${options.width}`, async ({ openPhone }) => {
    const phone = await openPhone({ ...options, signedInAs: LOGINS.listener.email });
    const { t } = phone;
    await phone.openTab("Me");
    await phone.openLink(`savana://talk/${SAMPLE_ITEMS.mindfulnessOfBreathing.id}?t=320`);
    await phone.text("05:20").waitFor();
    await phone.photograph("sadhu-1-player");

    await phone.page.getByRole("tab").last().click();
    await phone.control("radio", t("sadhu.byMoment")).click();
    await phone.photograph("sadhu-2-reflections");

    await phone.press(t("sadhu.sayHere"));
    await phone.control("tab", t("notes.titleWithCount", { count: 1 })).click();
    await phone.press(t("sadhu.options", { time: "05:20" }));
    await phone.photograph("sadhu-3-menu");
  });
}
