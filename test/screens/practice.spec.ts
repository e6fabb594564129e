import { aLog, aSitting } from "../../apps/server/test/support/records";
import { LOGINS } from "../../dev/logins";
import { SAMPLE_ITEMS } from "../../dev/sample/library/items";
import { setAirplaneMode } from "../support/airplaneMode";
import { expect, test } from "../support/fixtures";
import { PHONES_PHOTOGRAPHED } from "../support/phone";
import { signIn } from "../support/signIn";

// Minutes on each of the last days, yesterday first: a streak of six.
const LISTENED = [41, 28, 57, 19, 50, 32, 0, 48, 65, 0];
const MEDITATED = [0, 15, 20, 10, 15, 15, 0, 20, 0, 30];

function dayBefore(index) {
  const date = new Date(Date.now() - (index + 1) * 86_400_000);
  return date.toLocaleDateString("sv", { timeZone: "Asia/Colombo" });
}

async function signInWithPractice(phone, stack) {
  const verified = phone.page.waitForResponse(
    (reply) => reply.url().endsWith("/auth/code/verify") && reply.request().method() === "POST",
  );
  await signIn(phone, stack, LOGINS.listener.email);
  const talkId = SAMPLE_ITEMS.mindfulnessOfBreathing.id;
  await phone.page.request.post(`${stack.apiUrl}/sync/push`, {
    headers: { authorization: `Bearer ${(await (await verified).json()).accessToken}` },
    data: {
      listeningLogs: LISTENED.map((minutes, index) =>
        aLog(talkId, { day: dayBefore(index), seconds: minutes * 60 }),
      ),
      meditationSessions: MEDITATED.map((minutes, index) =>
        aSitting({ day: dayBefore(index), actualSec: minutes * 60 }),
      ),
    },
  });
  await phone.page.reload();
}

for (const options of PHONES_PHOTOGRAPHED) {
  const where = `in ${options.language} at ${options.width}`;

  test(`a sitting and the progress it makes ${where}`, async ({ openPhone, stack }) => {
    const phone = await openPhone(options);
    const { t } = phone;
    await phone.openTab("Me");
    await phone.photograph("progress-new-guest");
    await signInWithPractice(phone, stack);
    await phone.text(t("progress.streak", { count: 6 })).waitFor();
    await phone.photograph("progress-on-home");

    await phone.openTab("Meditate");
    await phone.press(t("practice.longer"));
    await phone.press(t("practice.longer"));
    await phone.control("radio", t("practice.intervalSpoken", { count: 5 })).click();
    await phone.photograph("meditate");

    await phone.press(t("practice.begin"));
    await expect.poll(() => phone.sound()).toMatchObject({ isPlaying: true });
    await phone.page.locator("audio#player").evaluate((audio) => (audio.currentTime = 443));
    await phone.text(t("sitting.endAndSave", { count: 7 })).waitFor();
    await phone.photograph("sitting");
    await phone.press(t("sitting.pause"));
    await phone.photograph("sitting-paused");
    await phone.press(t("sitting.endAndSave", { count: 7 }));
    await phone.photograph("sitting-closing");
    await phone.press(t("common.done"));
    await phone.photograph("progress-award");
    await phone.press(t("milestones.acknowledge"));

    await phone.openTab("Me");
    await phone.photograph("progress");
    await phone.press(t("progress.earlierWeek"));
    await phone.control("button", t("progress.downloads")).scrollIntoViewIfNeeded();
    await phone.photograph("progress-earlier-week");
    await phone.press(t("common.seeAll", { title: t("milestones.title") }));
    await phone.photograph("progress-milestones");
  });

  test(`Meditate offline, and a sitting that cannot play, ${where}`, async ({ openPhone }) => {
    const phone = await openPhone(options);
    const { t } = phone;
    await phone.openTab("Meditate");
    await phone.page.route(/bell.*\.mp3/, (route) => route.abort());
    await phone.press(t("practice.begin"));
    await phone.text(t("sitting.failed")).waitFor();
    await phone.photograph("sitting-failed");
    await phone.press(t("sitting.end"));

    await setAirplaneMode(phone, true);
    await phone.text(t("practice.noneDownloadedHint")).scrollIntoViewIfNeeded();
    await phone.photograph("meditate-offline");
  });
}
