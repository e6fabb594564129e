import { createI18n } from "../../src/i18n/createI18n";
import { timeAgo } from "../../src/services/community/timeAgo";

const NOW_MS = Date.parse("2027-01-20T09:00");

test.each([
  ["2027-01-20T09:03", "Just now"],
  ["2027-01-20T08:59", "1 minute ago"],
  ["2027-01-19T23:00", "10 hours ago"],
  ["2027-01-19T01:00", "Yesterday"],
  ["2027-01-18T23:00", "2 days ago"],
  ["2027-01-03T09:00", "3 January"],
  ["2026-12-30T09:00", "30 December 2026"],
])("at nine on 20 January, %s reads as %s", (moment, words) => {
  const { t } = createI18n("en");
  expect(timeAgo(moment, NOW_MS, { t, language: "en", length: "long" })).toBe(words);
});
