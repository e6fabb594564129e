import { test } from "../support/fixtures";
import { PHONES_PHOTOGRAPHED } from "../support/phone";

for (const options of PHONES_PHOTOGRAPHED) {
  test(`a day at the monastery in ${options.language} at ${options.width}`, async ({
    openPhone,
  }) => {
    const phone = await openPhone(options);
    const card = phone.control("button", /Sil programme|සීල වැඩසටහන/);
    await card.scrollIntoViewIfNeeded();
    await phone.photograph("monastery-day");
    await card.click();
    await phone.photograph("monastery-day-sheet");
  });
}
