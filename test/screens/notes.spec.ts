import { createClient } from "../../apps/server/test/support/client";
import { aNote, aSadhuMark } from "../../apps/server/test/support/records";
import { LOGINS } from "../../dev/logins";
import { SAMPLE_ITEMS } from "../../dev/sample/library/items";
import { setAirplaneMode } from "../support/airplaneMode";
import { test } from "../support/fixtures";
import { PHONES_PHOTOGRAPHED } from "../support/phone";
import { completeSignIn } from "../support/signIn";

const { fourFoundations, mindfulnessOfBreathing, unpublishedTalk } = SAMPLE_ITEMS;
const WORDS = {
  en: ["impermanence", "When the mind wanders, come back to the breath without scolding it. "],
  si: ["අනිත්‍යය", "සිත පිට ගිය විට, එයට දොස් නොකියා නැවත හුස්ම වෙත එන්න. "],
};

function sampleNotes(language) {
  const [word, sentence] = WORDS[language];
  return [
    [mindfulnessOfBreathing, 310, word],
    [mindfulnessOfBreathing, 580, sentence],
    [mindfulnessOfBreathing, 1900, sentence.repeat(8)],
    [fourFoundations, 3610, sentence],
    [unpublishedTalk, 95, word],
  ].map(([talk, positionSec, text], daysAgo) => {
    const createdAt = new Date(Date.now() - daysAgo * 86_400_000).toISOString();
    return aNote(talk.id, { positionSec, text, createdAt, isConflictCopy: daysAgo === 1 });
  });
}

for (const options of PHONES_PHOTOGRAPHED) {
  test(`notes in ${options.language} at ${options.width}`, async ({ openPhone, stack }) => {
    const phone = await openPhone(options);
    const { t, page } = phone;
    const [word, sentence] = WORDS[options.language];
    const firstNote = t("notes.playFrom", { time: "05:10", text: word });
    const search = phone.control("searchbox", t("notes.search"));

    await phone.openTab("Me");
    await phone.press(t("notes.title"));
    await phone.photograph("notes-guest");
    await phone.press(t("account.signIn"));
    const verified = page.waitForResponse(
      (reply) => reply.url().endsWith("/auth/code/verify") && reply.request().method() === "POST",
    );
    await completeSignIn(phone, stack, LOGINS.listener.email);
    await phone.text(t("notes.none")).waitFor();
    await phone.photograph("notes-empty");

    const { accessToken } = await (await verified).json();
    const otherPhone = createClient(stack.apiUrl, accessToken);
    await otherPhone.post("/sync/push", {
      notes: sampleNotes(options.language),
      sadhuMarks: [aSadhuMark(mindfulnessOfBreathing.id, { positionSec: 420 })],
    });
    await page.reload();
    await phone.openTab("Me");
    await phone.press(t("notes.title"));
    await search.waitFor();
    await phone.photograph("notes-list");
    await phone.press(t("notes.options", { time: "05:10" }));
    await phone.photograph("notes-menu");
    await phone.press(t("common.delete"));
    await phone.photograph("notes-delete");
    await phone.press(t("common.cancel"));

    await search.fill("zzz");
    await phone.text(t("notes.noMatches")).waitFor();
    await phone.photograph("notes-no-matches");
    await search.fill(word);
    await phone.text(t("notes.talkUnpublished")).waitFor();
    await phone.photograph("notes-unpublished");

    await phone.press(firstNote);
    await phone.control("tab", t("notes.titleWithCount", { count: 4 })).click();
    await phone.control("button", firstNote).scrollIntoViewIfNeeded();
    await phone.photograph("notes-player");
    await phone.press(t("notes.add"));
    await phone.control("textbox", t("notes.field")).fill(sentence);
    await phone.photograph("notes-editor");
    await phone.press(t("common.back"));
    await phone.photograph("notes-discard");

    await page.reload();
    await phone.openTab("Me");
    await phone.press(t("notes.title"));
    await phone.photograph("notes-unfinished");
    await setAirplaneMode(phone, true);
    await phone.text(t("notes.offline")).waitFor();
    await phone.press(firstNote);
    await phone.text(t("notes.talkNotDownloaded")).waitFor();
    await phone.photograph("notes-offline");
  });
}
