import type { Sql } from "../../../apps/server/src/database/sql";
import { insertRow } from "../../../apps/server/test/support/builders";
import { dayOf, daysFromNow } from "./days";
import { SAMPLE_ITEMS } from "./items";

const POYAS_EN = "Duruthu Navam Medin Bak Vesak Poson Esala Nikini Binara Vap Il Unduvap".split(
  " ",
);
const POYAS_SI = "දුරුතු නවම් මැදින් බක් වෙසක් පොසොන් ඇසළ නිකිණි බිනර වප් ඉල් උඳුවප්".split(" ");

/** In days from today, so that Home always has one to show. These are not the official dates. */
const POYA_DAYS = [-56, -26, 3, 33, 62];

export async function seedMonasteryDays(sql: Sql): Promise<void> {
  const talk = Object.values(SAMPLE_ITEMS).find((item) => item.kind === "talk");
  for (const date of POYA_DAYS.map(daysFromNow)) {
    await insertRow(sql, "monastery_days", {
      heldOn: dayOf(date),
      isPoya: true,
      titleSi: `${POYAS_SI[date.getMonth()]} පොහොය`,
      titleEn: `${POYAS_EN[date.getMonth()]} Poya`,
      descriptionSi: "උදෑසන 6:00 සිට සීල වැඩසටහන\nසවස ධර්ම දේශනාවට සියලු දෙනාට ආරාධනා.",
      descriptionEn: "Sil programme from 6:00\nAll are welcome at the evening talk.",
      itemId: talk?.id,
    });
  }
  await insertRow(sql, "monastery_days", {
    heldOn: dayOf(daysFromNow(16)),
    isPoya: false,
    titleSi: "එක්දින භාවනා වැඩසටහන",
    titleEn: "A day of meditation",
  });
}
