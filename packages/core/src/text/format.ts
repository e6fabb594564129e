import dayjs from "dayjs";
import type { Language } from "./language";

const MONTHS = "ජනවාරි පෙබරවාරි මාර්තු අප්‍රේල් මැයි ජූනි ජූලි අගෝස්තු සැප්තැම්බර් ඔක්තෝබර් නොවැම්බර් දෙසැම්බර්";

// dayjs's own Sinhala locale names the lunar months, which calendar dates do not use.
const SINHALA_LOCALE = {
  name: "si",
  months: MONTHS.split(" "),
  monthsShort: "ජන පෙබ මාර්තු අප්‍රේල් මැයි ජූනි ජූලි අගෝ සැප් ඔක් නොවැ දෙසැ".split(" "),
  weekdays: "ඉරිදා සඳුදා අඟහරුවාදා බදාදා බ්‍රහස්පතින්දා සිකුරාදා සෙනසුරාදා".split(" "),
  weekdaysShort: "ඉරි සඳු අඟ බදා බ්‍රහ සිකු සෙන".split(" "),
  meridiem: (hour: number) => (hour < 12 ? "පෙ.ව." : "ප.ව."),
  formats: {},
  relativeTime: {},
};
dayjs.locale(SINHALA_LOCALE, undefined, true);

const PATTERNS = {
  date: { en: "D MMMM YYYY", si: "YYYY MMMM D" },
  shortDate: { en: "D MMM YYYY", si: "YYYY.MM.DD" },
  day: { en: "D", si: "D" },
  shortMonth: { en: "MMM", si: "MMM" },
  year: { en: "YYYY", si: "YYYY" },
  dayAndMonth: { en: "D MMMM", si: "MMMM D" },
  month: { en: "MMMM", si: "MMMM" },
  monthAndYear: { en: "MMMM YYYY", si: "YYYY MMMM" },
  time: { en: "h:mm a", si: "a h:mm" },
  weekday: { en: "dddd", si: "dddd" },
  shortWeekday: { en: "ddd", si: "ddd" },
};

export function formatDate(
  moment: string | number | Date,
  language: Language,
  pattern: keyof typeof PATTERNS = "date",
): string {
  return dayjs(moment).locale(language).format(PATTERNS[pattern][language]);
}

/** A position in a recording: "05:10", or "1:05:10" from an hour on. */
export function formatClock(totalSec: number): string {
  const wholeSec = Math.max(0, Math.floor(totalSec));
  const hours = Math.floor(wholeSec / 3600);
  const minutes = String(Math.floor(wholeSec / 60) % 60).padStart(2, "0");
  const seconds = String(wholeSec % 60).padStart(2, "0");
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}

/** A length in whole minutes. Anything shorter still reads as one. */
export function toMinutes(totalSec: number): number {
  return Math.max(1, Math.round(totalSec / 60));
}

/** A size as phones' own settings show it: "26 MB", "0.4 MB" or "1.2 GB", kept on one line. */
export function formatBytes(bytes: number): string {
  const megabytes = bytes / 1_000_000;
  if (megabytes >= 999.5) return `${(megabytes / 1000).toFixed(1)}\u00A0GB`;
  if (megabytes >= 9.95 || bytes === 0) return `${Math.round(megabytes)}\u00A0MB`;
  return `${Math.max(megabytes, 0.1).toFixed(1)}\u00A0MB`;
}
