import { DAY_MS, localDay } from "@savana/core";
import { aLog, aPosition, aSitting } from "../../apps/server/test/support/records";
import { LOGINS } from "../../dev/logins";
import { setAirplaneMode } from "../support/airplaneMode";
import { test } from "../support/fixtures";
import { clientOf } from "../support/member";
import { PHONES_PHOTOGRAPHED } from "../support/phone";

const { email } = LOGINS.listener;

/** Gives the listener some weeks of listening, two talks under way and a few favourites. */
async function addHabits(stack) {
  const client = await clientOf(stack, email);
  const talks = (await client.get("/content?kind=talk")).body.items;
  const chants = (await client.get("/content?kind=short_talk&limit=4")).body.items;
  const part = talks.find(({ seriesPosition }) => seriesPosition === 1);
  const updatedAt = new Date(Date.now() - 60_000).toISOString();
  await client.post("/sync/push", {
    listeningLogs: talks.map(({ id }, ago) =>
      aLog(id, { day: localDay(Date.now() - ago * DAY_MS), seconds: 900 }),
    ),
    meditationSessions: [0, 2, 5].map((ago) =>
      aSitting({ day: localDay(Date.now() - ago * DAY_MS), actualSec: 1200 }),
    ),
    favourites: chants.map(({ id }) => ({ itemId: id, isFavourite: true, updatedAt })),
    playbackStates: [
      aPosition(talks.find(({ seriesId }) => !seriesId).id, { positionSec: 200, updatedAt }),
      aPosition(part.id, { positionSec: Math.round(part.durationSec / 2) }),
    ],
  });
  return part;
}

for (const options of PHONES_PHOTOGRAPHED) {
  test(`listening day after day in ${options.language} at ${options.width}`, async ({
    openPhone,
    stack,
  }) => {
    const part = await addHabits(stack);
    const phone = await openPhone({ ...options, signedInAs: email });
    const { t } = phone;
    await phone.text(t("favourites.title")).waitFor();
    await phone.text(t("home.continueListening")).waitFor();
    await phone.photograph("home-resume");

    await phone.openLink(`savana://talk/${part.id}`);
    await phone.control("link", /·/).first().click();
    await phone.photograph("series-pack");
    await phone.setMobileData(true);
    await phone.press(new RegExp(t("upNext.queueNextParts", { count: 0 }).replace("0", "\\d")));
    await phone.press(t("downloads.cancel"));
    await phone.setMobileData(false);
    await phone.openLink("savana://home");
    await phone.press(new RegExp(`^${t("library.playItem", { title: ".+" })}$`));
    await phone.press(t("common.seeAll", { title: t("upNext.title") }));
    await phone.text(t("upNext.added")).waitFor({ state: "hidden" });
    await phone.photograph("up-next");
    await phone.press(/MB\)$/);
    await phone.text(t("upNext.allOnPhone")).waitFor({ timeout: 90_000 });
    await phone
      .control("button", new RegExp(t("common.more")))
      .last()
      .click();
    await phone.photograph("row-menu");
    await phone.press(t("listening.markFinished"));

    await phone.openTab("Me");
    await phone.press(t("myDays.title"));
    await phone.text(t("listening.markedFinished")).waitFor({ state: "hidden" });
    await phone.photograph("my-days");
    await phone.press(t("myDays.addSitting"));
    await phone.photograph("my-days-add-sitting");
    await phone.press(t("common.save"));
    await phone.text(t("myDays.yesterday")).scrollIntoViewIfNeeded();
    await phone.photograph("my-days-list");
    await phone.press(t("common.back"));
    await phone.press(t("favourites.title"));
    await phone.photograph("favourites");
    await phone.press(t("common.back"));
    await setAirplaneMode(phone, true);
    await phone.press(t("progress.downloads"));
    await phone.photograph("downloads-by-series");
  });
}
