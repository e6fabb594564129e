import { expect, test } from "vitest";
import { checkRows, leaveOutTakenDays, quotesIn } from "./checkRows";
import { readQuoteSheet } from "./readQuoteSheet";

const HEADINGS = "Date,Sinhala,English,Source";
const ROW = '2027-02-03,සිත පෙරටු වේ.,"Mind leads, always.",Dhp 1';
const QUOTE = {
  showOn: "2027-02-03",
  textSi: "සිත පෙරටු වේ.",
  textEn: "Mind leads, always.",
  sourceSi: null,
  source: "Dhp 1",
};

const check = async (text, order) =>
  checkRows(await readQuoteSheet(new File([text], "a.csv")), order);
const sheetDated = (...dates) =>
  [HEADINGS, ...dates.map((date) => `"${date}",,Be kind.,Sn`)].join("\n");
const daysOf = (rows) => quotesIn(rows).map((quote) => quote.showOn);

test.each([
  ["nothing unusual", `${HEADINGS}\n${ROW}`],
  ["Excel's mark and line ends", `\uFEFF${HEADINGS}\r\n${ROW}\r\n`],
  ["a title and empty rows", `Quotes, by date\n\n${HEADINGS}\n,,,\n${ROW}\n \n`],
  ["Sinhala headings", `දිනය,සිංහල,ඉංග්‍රීසි,මූලාශ්‍රය\n${ROW}`],
  ["the API's names as headings", `showOn,textSi,textEn,source\n${ROW}`],
  ["an extra column", `No.,${HEADINGS}\n1,${ROW}`],
  ["another column of dates", `Date added,${HEADINGS}\n2026-12-01,${ROW}`],
  [
    "semicolons",
    "sep=;\nDATE;SINHALA;ENGLISH;SOURCE\n2027-02-03;සිත පෙරටු වේ.;Mind leads, always.;Dhp 1",
  ],
  [
    "tabs and another order",
    "Source\tQuote (English)\tSinhala\tDate\nDhp 1\tMind leads, always.\tසිත පෙරටු වේ.\t2027-02-03",
  ],
])("reads a sheet with %s", async (_what, text) => {
  expect(await check(text)).toMatchObject([{ quote: QUOTE }]);
});

test.each([
  "2027/2/3",
  "2027.02.03",
  "20270203",
  "2027-02-03 00:00:00",
  "3 Feb 2027",
  "03-Feb-27",
  "3rd February 2027",
  "Wednesday, February 3, 2027",
  "2027 පෙබරවාරි 3",
  "46421",
])("reads %s as 3 February 2027", async (date) => {
  expect(daysOf(await check(sheetDated(date)))).toEqual(["2027-02-03"]);
});

test.each([
  ["2027 අප්රේල් 3", "2027-04-03"],
  ["2027 අප්‍රියෙල් 3", "2027-04-03"],
  ["2027 ජුනි මස 3 වන දින", "2027-06-03"],
  ["2027 ජූලි 3", "2027-07-03"],
  ["2027 ඔක්තෝම්බර් 3", "2027-10-03"],
])("reads the Sinhala spelling %s as %s", async (date, day) => {
  expect(daysOf(await check(sheetDated(date)))).toEqual([day]);
});

test.each([
  ["සිත පෙරටු වේ.", { quote: { textSi: "සිත පෙරටු වේ.", textEn: null } }],
  ["Be kind.", { quote: { textSi: null, textEn: "Be kind." } }],
  ["??? ?????", { problem: "notSinhala" }],
])("under a heading that names no language, goes by the letters of %s", async (text, row) => {
  expect(await check(`Date,Quote,Source\n2027-02-03,${text},Sn`)).toMatchObject([row]);
});

test.each([
  ["25/03/2027", "2027-02-03"],
  ["3/25/27", "2027-03-02"],
])("a sheet that holds %s settles 03/02/2027 as %s", async (proof, day) => {
  expect(daysOf(await check(sheetDated("03/02/2027", proof)))).toEqual([day, "2027-03-25"]);
});

test.each(["Source (Sinhala),Source (English)", "මූලාශ්‍රය (සිංහල),මූලාශ්‍රය (ඉංග්‍රීසි)"])(
  "reads a source in both languages under %s",
  async (headings) => {
    const rows = await check(`Date,English,${headings}\n2027-02-03,Be kind.,ධම්මපදය 1,Dhp 1`);
    expect(quotesIn(rows)).toMatchObject([{ sourceSi: "ධම්මපදය 1", source: "Dhp 1" }]);
  },
);

test("names the row and both readings of a date that nothing settles", async () => {
  expect(await check(`Quotes\n\n${sheetDated("03/02/2027")}`)).toMatchObject([
    { number: 4, problem: "ambiguousDate", days: ["2027-02-03", "2027-03-02"] },
  ]);
});

test("a sheet that mixes both orders settles nothing", async () => {
  const [row] = await check(sheetDated("03/02/2027", "25/03/2027", "03/26/2027"));
  expect(row.problem).toBe("ambiguousDate");
});

test("the editor's answer settles an ambiguous date", async () => {
  expect(daysOf(await check(sheetDated("03.02.2027"), "monthFirst"))).toEqual(["2027-03-02"]);
});

test.each([
  ["badDate", "2027-02-30,,Be kind.,Sn"],
  ["badDate", "February 2027,,Be kind.,Sn"],
  ["badDate", "27.02.03,,Be kind.,Sn"],
  ["badDate", `2027${" ".repeat(200_000)}02 04,,Be kind.,Sn`],
  ["noDate", ",,Be kind.,Sn"],
  ["noText", "2027-02-04,,,Sn"],
  ["noSource", "2027-02-04,,Be kind.,"],
  ["notSinhala", "2027-02-04,??? ?????,Be kind.,Sn"],
  ["broken", "2027-02-04,,Be kind, always.,Sn"],
  ["broken", '2027-02-04,,"Be kind.,Sn'],
  ["unreadable", "2027-02-04,,Be kind.\0,Sn"],
  ["tooLong", `2027-02-04,,${"a".repeat(1001)},Sn`],
  ["repeatedDay", ROW],
])("leaves out a row as %s and keeps the others (case %#)", async (problem, row) => {
  const rows = await check(`${HEADINGS}\n${ROW}\n${row}`);
  expect(rows[1]).toMatchObject({ number: 3, problem });
  expect(quotesIn(rows)).toEqual([QUOTE]);
});

test("leaves out a row whose day is taken", async () => {
  const rows = leaveOutTakenDays(await check(sheetDated("2027-02-03", "2027-02-04")), [
    "2027-02-03",
  ]);
  expect(rows[0]).toMatchObject({ number: 2, problem: "takenDay" });
  expect(daysOf(rows)).toEqual(["2027-02-04"]);
});

test.each([
  ["no_headings", ROW],
  ["no_rows", HEADINGS],
  ["no_text", ""],
  ["not_utf8", Buffer.from(`\uFEFF${HEADINGS}\n${ROW}`, "utf16le")],
  ["too_many_rows", HEADINGS + `\n${ROW}`.repeat(1001)],
])("refuses a whole file as %s", async (code, content) => {
  await expect(check(content)).rejects.toMatchObject({ code });
});
