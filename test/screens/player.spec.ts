import { talkLink, talkPagePath } from "@savana/core";
import { SAMPLE_ITEMS } from "../../dev/sample/library/items";
import { setAirplaneMode } from "../support/airplaneMode";
import { test } from "../support/fixtures";
import { PHONES_PHOTOGRAPHED } from "../support/phone";
import { dragSeekBar } from "../support/seekBar";

const {
  mindfulnessOfBreathing,
  caringForParents,
  joyOfGiving,
  walkingMeditation,
  unpublishedTalk,
} = SAMPLE_ITEMS;

async function openTalk(phone, talk, atSec) {
  await phone.openLink(talkLink(talk.id, atSec));
  await phone.control("heading", phone.language === "si" ? talk.titleSi : talk.titleEn).waitFor();
}

async function listenTo(phone, talk, atSec) {
  await openTalk(phone, talk, atSec);
  await phone.press(phone.t("player.play"));
}

for (const options of PHONES_PHOTOGRAPHED) {
  const size = `in ${options.language} at ${options.width}`;

  test(`the player and its sheets ${size}`, async ({ openPhone }) => {
    const phone = await openPhone(options);
    const { t, page } = phone;
    await listenTo(phone, mindfulnessOfBreathing, 747);
    await phone.press(t("player.speedNow", { speed: 1 }));
    await phone.photograph("player-speed");
    await phone.control("radio", /^1\.25×/).click();
    await phone.photograph("player");

    await phone.press(new RegExp(`^${t("sleep.title")}`));
    await phone.photograph("player-sleep");
    await phone.control("radio", t("sleep.minutes", { count: 30 })).click();
    await phone.press(new RegExp(`^${t("repeat.title")}`));
    await phone.photograph("player-repeat");
    await phone.control("radio", t("repeat.times", { count: 3 })).click();
    await phone.press(t("common.share"));
    await phone.photograph("player-share");
    await page.keyboard.press("Escape");
    await phone.control("button", t("shareTalk.whole")).waitFor({ state: "hidden" });

    await dragSeekBar(phone, 0.7);
    await phone.photograph("player-dragging");
    await page.mouse.up();
    await phone.press(new RegExp(`^${t("sleep.title")}`));
    await phone.control("radio", t("sleep.endOfTalk")).click();
    await phone.control("radio", t("sleep.off")).waitFor({ state: "hidden" });
    await dragSeekBar(phone, 1.02);
    await page.mouse.up();
    await phone.text(t("player.next.series")).waitFor();
    await phone.photograph("player-ended");
    await phone.press(t("player.close"));
    await phone.photograph("player-mini-next-part");
  });

  test(`the player's other states ${size}`, async ({ openPhone, stack }) => {
    const phone = await openPhone(options);
    const { t, page } = phone;
    await openTalk(phone, walkingMeditation);
    await phone.photograph("player-meditation");
    await openTalk(phone, caringForParents);
    await phone.photograph("player-long-title");
    await listenTo(phone, mindfulnessOfBreathing, 747);
    await page.getByRole("tab").last().click();
    await page.waitForLoadState("networkidle");
    await phone.photograph("player-reflections");
    await page.mouse.move(100, 300);
    await page.mouse.wheel(0, 900);
    await phone.photograph("player-scrolled");

    await page.route("**/media/*.mp3", (route) => route.abort());
    await listenTo(phone, joyOfGiving);
    await phone.photograph("player-buffering");
    await phone.text(t("player.cannotPlay")).waitFor();
    await phone.photograph("player-failed");
    await phone.openLink(talkLink(unpublishedTalk.id));
    await phone.text(t("listening.gone")).waitFor();
    await phone.photograph("player-gone");

    await page.goto(stack.apiUrl + talkPagePath(mindfulnessOfBreathing.id, options.language, 747));
    await phone.photograph("player-public-page");
  });

  test(`series, Up next and Continue listening ${size}`, async ({ openPhone }) => {
    const phone = await openPhone(options);
    const { t } = phone;
    const menus = phone.control("button", new RegExp(`^${t("common.more")}: `));
    await listenTo(phone, caringForParents, 1500);
    await listenTo(phone, mindfulnessOfBreathing, 747);
    await phone.press(t("upNext.title"));
    await phone.photograph("listening-up-next-empty");
    await phone.press(t("common.back"));

    await phone.control("link", /3/).click();
    await menus.first().click();
    await phone.photograph("listening-menu");
    await phone.press(t("listening.markFinished"));
    await phone.text(t("listening.markedFinished")).waitFor({ state: "hidden" });
    await phone.photograph("listening-series");
    for (const row of [1, 3]) {
      await menus.nth(row).click();
      await phone.press(t("upNext.add"));
    }
    await openTalk(phone, joyOfGiving);
    await phone.press(`${t("upNext.title")}: 2`);
    await phone.text(t("upNext.added")).waitFor({ state: "hidden" });
    await phone.photograph("listening-up-next");
    await phone.press(t("common.back"));

    await phone.openLink("savana://home");
    await phone.press(t("common.seeAll", { title: t("home.continueListening") }));
    await phone.press(t("player.pause"));
    await phone.photograph("listening-continue");
    await setAirplaneMode(phone, true);
    await phone.photograph("listening-continue-offline");
  });
}
