import Papa from "papaparse";
import { expect, test } from "vitest";
import { writeCatalogue } from "./columns";
import { previewImport } from "./previewImport";

const names = {
  labels: [{ type: "speaker", name: "A nun", nameSi: "මෙහෙණින් වහන්සේ", nameEn: "A nun" }],
  series: [{ id: crypto.randomUUID(), titleSi: "වස් කාලය", titleEn: "Rains" }],
};

const aTalk = (number, fields) => ({
  id: `talk-${number}`,
  version: 2,
  status: "published",
  scheduledFor: null,
  kind: "talk",
  titleSi: null,
  titleEn: `Talk ${number}`,
  descriptionSi: null,
  descriptionEn: null,
  speaker: "The Abbot",
  topics: ["Joy", "Virtue"],
  givenOn: "2018-02-03",
  spokenLanguage: "si",
  seriesId: names.series[0].id,
  seriesPosition: number,
  fileName: `${number}.mp3`,
  ...fields,
});
const TALKS = [aTalk(1), aTalk(2), aTalk(3, { seriesId: null, seriesPosition: null })];

const FORMULAS = ["=1+1", "+94 11", "-A1", "@SUM(A1)", "TRUE"];
const NUMBERS = ["007", "1/2", "(5)", "1e5", "May 2016", "14 February 2018", "6:30 PM"];
const AWKWARD_TEXTS = [
  ...FORMULAS,
  ...NUMBERS,
  "'=1",
  "'Tis",
  'Say "no", twice; then\tgo',
  "a\r\nb",
  "සූත්‍රය",
  "???",
];

const preview = (text, items = TALKS, order) =>
  previewImport(new File([text], "a.csv"), { items, names }, order);
const editsIn = async (...sheet) => (await preview(...sheet)).changed.map((row) => row.edits);

test.each(["en", "si"])(
  "exporting 2,000 items in %s and importing them changes nothing",
  async (language) => {
    const items = Array.from({ length: 2000 }, (_, index) => {
      const text = AWKWARD_TEXTS[index % AWKWARD_TEXTS.length];
      return aTalk(index + 1, {
        titleSi: text,
        descriptionEn: text,
        speaker: text,
        topics: [text],
      });
    });
    expect(await preview(writeCatalogue(items, names, language), items)).toEqual({
      changed: [],
      refused: [],
      unchangedCount: 2000,
      missingColumns: [],
    });
  },
);

test.each([...FORMULAS, ...NUMBERS])("%s is exported as text", (text) => {
  const talk = aTalk(1, { titleEn: text, speaker: text, topics: [text], fileName: text });
  const [, cells] = Papa.parse(writeCatalogue([talk], names, "en")).data;
  expect(cells.filter((cell) => cell.includes(text))).toEqual(Array(4).fill(`'${text}`));
});

test.each([
  ["semicolons", "ID;Title (Sinhala)\ntalk-1;සතිය"],
  ["tabs and another order", "title (sinhala)\tid\nසතිය\ttalk-1"],
  ["no-break spaces", "ID,Title (Sinhala),Speaker\ntalk-1,සතිය,The\u00A0Abbot"],
  ["a title and empty rows", "Our catalogue\n\nID,Title (Sinhala)\n,\ntalk-1,සතිය\n"],
  ["Sinhala headings and a column of notes", "ID,මාතෘකාව (සිංහල),Notes\ntalk-1,සතිය,Done"],
  ["another spelling of the same date", "ID,Title (Sinhala),Day taught\ntalk-1,සතිය,3 Feb 2018"],
])("reads a sheet with %s", async (_what, text) => {
  expect(await editsIn(text)).toEqual([{ titleSi: "සතිය" }]);
});

test.each([
  ["Speaker", "මෙහෙණින් වහන්සේ", { speaker: "A nun" }],
  ["Topics", "Giving; Joy;", { topics: ["Giving", "Joy"] }],
  ["Kind", "short talk", { kind: "short_talk" }],
  ["Spoken language", "පාලි", { spokenLanguage: "pi" }],
  ["Day taught", "14.02.2018", { givenOn: "2018-02-14" }],
  ["Day taught", "", { givenOn: null }],
  ["Series", "", { seriesId: null, seriesPosition: null }],
])("reads %s “%s” as %j", async (heading, cell, edits) => {
  expect(await editsIn(`ID,${heading}\ntalk-1,${cell}`)).toEqual([edits]);
});

test.each([
  ["Title (Sinhala)", "???? ??", "lostLetters"],
  ["Title (English)", "#NAME?", "lostLetters"],
  ["Title (Sinhala)", "O¾u foaYkdj", "notSinhala"],
  ["Title (English)", "a".repeat(201), "tooLong"],
  ["Title (English)", "", "neededToPublish"],
  ["Title (English)", "One, two", "broken"],
  ["Day taught", "03/02/2018", "ambiguousDate"],
  ["Day taught", "2018", "badDate"],
  ["Series", "Winter", "unknownSeries"],
  ["Place in the series", "2", "positionTaken"],
  ["Place in the series", "first", "invalid"],
  ["Kind", "Book", "kind"],
])("names the row when %s is wrong (case %#)", async (heading, cell, problem) => {
  const { refused } = await preview(`ID,${heading}\ntalk-1,${cell}`);
  expect(refused).toMatchObject([{ number: 2, problem }]);
});

test("refuses a title whose Pali letters have become question marks", async () => {
  const talk = aTalk(1, { titleEn: "Mettā Sutta" });
  const { refused } = await preview("ID,Title (English)\ntalk-1,Mett? Sutta", [talk]);
  expect(refused).toMatchObject([{ problem: "lostLetters" }]);
});

test.each([
  ["talk-9", "unknownId"],
  ["talk-1", "repeatedId"],
])("leaves out a second row for %s as %s", async (id, problem) => {
  const { refused } = await preview(`ID,Speaker\ntalk-1,A nun\n${id},A nun`);
  expect(refused).toEqual([{ number: 3, problem }]);
});

test("the editor's answer settles an ambiguous date", async () => {
  const edits = await editsIn("ID,Day taught\ntalk-1,03/02/2018", TALKS, "monthFirst");
  expect(edits).toEqual([{ givenOn: "2018-03-02" }]);
});

test("two parts can swap positions", async () => {
  const edits = await editsIn("ID,Place in the series\ntalk-1,2\ntalk-2,1");
  expect(edits).toEqual([{ seriesPosition: 2 }, { seriesPosition: 1 }]);
});

test("an item with a series and no position goes to its end", async () => {
  expect(await editsIn("ID,Series\ntalk-3,වස් කාලය")).toEqual([
    { seriesId: names.series[0].id, seriesPosition: 3 },
  ]);
});

test("marks a change to an item that was saved after the export", async () => {
  const { changed } = await preview("ID,Speaker,Version\ntalk-1,A nun,1\ntalk-2,A nun,2");
  expect(changed.map((row) => row.isStale)).toEqual([true, false]);
});
