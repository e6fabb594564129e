import { test } from "../support/fixtures";
import { PHONES_PHOTOGRAPHED } from "../support/phone";

async function scrollDown({ page }, pixels) {
  await page.mouse.move(150, 300);
  await page.mouse.wheel(0, pixels);
}

for (const options of PHONES_PHOTOGRAPHED) {
  test(`browsing the archive in ${options.language} at ${options.width}`, async ({ openPhone }) => {
    const phone = await openPhone(options);
    const { t } = phone;
    const openTile = (facet) => phone.press(new RegExp(`^${t(`library.facets.${facet}`)} \\d`));
    await phone.openTab("Library");
    await phone.photograph("browse-library");

    await phone.press(t("filter.title"));
    await phone.control("radio", t("library.spokenIn.si")).click();
    await phone.photograph("browse-filter-sheet");
    await phone.press(t("common.close"));
    await phone.control("checkbox", t("filter.isUnheard")).first().click();
    await phone.photograph("browse-filtered");
    await phone.press(t("filter.remove", { label: t("library.spokenIn.si") }));

    for (const facet of ["series", "topics", "years"]) {
      await openTile(facet);
      await phone.photograph(`browse-${facet}`);
      await phone.press(/\d/);
      await phone.photograph(`browse-${facet}-one`);
      await phone.press(t("common.back"));
      await phone.press(t("common.back"));
    }

    await openTile("teachers");
    await phone.photograph("browse-teachers");
    await phone.press(/\d/);
    await phone.photograph("browse-teacher");
    await scrollDown(phone, 500);
    await phone.photograph("browse-teacher-scrolled");
    await phone.press(t("common.back"));
    await phone.press(t("common.back"));

    await scrollDown(phone, 700);
    await phone.photograph("browse-library-scrolled");
    await phone.control("tab", t("library.kinds.book")).click();
    await phone.photograph("browse-books");
  });

  test(`searching in ${options.language} at ${options.width}`, async ({ openPhone }) => {
    const phone = await openPhone(options);
    const { t } = phone;
    await phone.openTab("Library");
    await phone.press(t("search.title"));
    await phone.photograph("search-first");

    for (const [name, query, heading] of [
      ["series", "maha piritha", "library.facets.series"],
      ["teacher", "meditation", "library.facets.teachers"],
      ["near", "anapansathi", "search.nearMatches"],
      ["nothing", "zzz", "library.noMatches"],
      ["recent", "", "search.recent"],
    ]) {
      await phone.control("searchbox", t("library.search")).fill(query);
      await phone.text(t(heading)).waitFor();
      await phone.photograph(`search-${name}`);
    }
  });
}
