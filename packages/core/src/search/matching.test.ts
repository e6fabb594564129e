import { expect, test } from "vitest";
import { searchEntry, searchItems } from "./matching";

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
