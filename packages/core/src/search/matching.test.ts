import { expect, test } from "vitest";
import { nearestItems, searchEntry, searchItems } from "./matching";

const find = (query, titles) => searchItems(titles, query, (title) => searchEntry([title]));

const spellings = ["සතිපට්ඨාන", "sathipattana", "satipaṭṭhāna"];

test.each(spellings)("%s finds its other spellings", (query) => {
  expect(find(query, spellings)).toEqual(spellings);
});

test.each([
  ["without its joiner", "සූත්රය", "මංගල සූත්\u200Dරය"],
  ["with න for ණ", "කරනීය", "කරණීය මෙත්ත"],
  ["with two kombuwas for ෛ", "ම\u0DD9\u0DD9ත්\u200Dරී", "මෛත්\u200Dරී භාවනාව"],
  ["in Latin letters", "maithree bhawanawa", "මෛත්\u200Dරී භාවනා"],
  ["with a compound split", "dhamma chakka", "ධම්මචක්කප්පවත්තන"],
  ["with m for ṃ within a word", "samyutta", "සංයුත්ත නිකාය"],
  ["with m for ṃ at the end of a word", "buddham saranam gacchami", "Buddhaṃ saraṇaṃ gacchāmi"],
  ["with words joined", "mahamangala", "මහා මංගල සූත්\u200Dරය"],
  ["in another order and letter case", "BREATHING mindfulness", "Mindfulness of Breathing"],
])("finds a title typed %s", (_how, query, title) => {
  expect(find(query, [title, "Something else"])).toEqual([title]);
});

test("a query with no terms finds nothing", () => {
  expect(find("%", ["100% present"])).toEqual([]);
});

test("every term must occur", () => {
  expect(find("metta walking", ["Metta sutta"])).toEqual([]);
});

test("keeps the digits of a number apart from doubled letters", () => {
  expect(find("talk 11", ["Talk 1", "Talk 11"])).toEqual(["Talk 11"]);
});

test("ranks prefix matches first, then shorter titles", () => {
  expect(find("metta", ["On metta", "Metta for hard days", "Metta today"])).toEqual([
    "Metta today",
    "Metta for hard days",
    "On metta",
  ]);
});

test.each([
  ["MN 10", "Mindfulness (MN 10)"],
  ["mn10", "Mindfulness (MN 10)"],
  ["part 3", "The path, part 03"],
])("%s matches only that number", (query, title) => {
  expect(find(query, ["MN 100", "MN 110", "Part 13", "Part 30", title])).toEqual([title]);
});

test("numbers in the order typed come first", () => {
  expect(find("SN 56.11", ["SN 11.56", "The wheel, SN 56.11"])[0]).toBe("The wheel, SN 56.11");
});

test.each([
  ["mangala suthraya", "Maṅgala Sutta"],
  ["feeling the moon", "Feeling the moon"],
  ["samsara", "සංසාරය"],
  ["pragnawa", "ප්\u200Dරඥාව"],
  ["maithree bhawanawa", "මෛත්\u200Dරී භාවනා"],
  ["සතිපට්ඨාන සූත්\u200Dරය", "Satipaṭṭhāna Sutta"],
])("%s keeps its result at every letter typed", (query, title) => {
  const typed = Array.from(query, (_letter, index) => query.slice(0, index + 1));
  expect(typed.filter((start) => find(start, [title]).length === 0)).toEqual([]);
});

const findDescribed = (query, talks) =>
  searchItems(talks, query, ([title, description]) => searchEntry([title], [], [description]));

test("a match in a description ranks after a match in a title", () => {
  const talks = [
    ["Joy", "About metta"],
    ["A very long talk on metta", null],
  ];
  expect(findDescribed("metta", talks)).toEqual(talks.toReversed());
});

test("a term does not match across two words of a description", () => {
  expect(findDescribed("metta", [["Joy", "Some talks"]])).toEqual([]);
});

test.each([
  ["medtation", ["Walking meditation"]],
  ["patiense", ["The gift of patience"]],
  ["zzz", []],
])("the titles nearest to %s are %j", (query, nearest) => {
  const titles = ["Walking meditation", "The gift of patience"];
  expect(nearestItems(titles, query, (title) => searchEntry([title]))).toEqual(nearest);
});
