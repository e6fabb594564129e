import { expect, test } from "vitest";
import { splitText } from "./textParts";

const TWO_HOURS = 7200;
const found = (text, durationSec = TWO_HOURS) =>
  splitText(text, durationSec).filter(({ kind }) => kind !== "plain");

test.each([
  ["It is answered at 23:10.", 1390],
  ["(5:07)", 307],
  ["From 1:02:03 on", 3723],
  ["23:10දී කියනවා", 1390],
])("%j holds the moment %i", (text, positionSec) => {
  expect(found(text)).toMatchObject([{ kind: "moment", positionSec }]);
});

test.each(["I sit at 5:30 am", "at 5:30pm", "12:75", "2:00:01", "SN 56:111", "1:2"])(
  "%j holds no moment of a two-hour talk",
  (text) => expect(found(text)).toEqual([]),
);

test("there are no moments where no talk is linked", () => {
  expect(found("23:10", null)).toEqual([]);
});

test.each([
  ["See https://example.org/a?t=12:30.", "https://example.org/a?t=12:30", "example.org"],
  ["(www.example.org)", "https://www.example.org", "www.example.org"],
  ["Https://Example.org", "https://Example.org", "example.org"],
  ["https://example.org@example.net/", "https://example.org", "example.org"],
])("%j leads to %s", (text, url, host) => {
  expect(found(text)).toMatchObject([{ kind: "link", url, host }]);
});

test.each(["javascript:alert(1)", "savana://talk/1", "tel:0112345678"])(
  "%j is not a web address",
  (text) => {
    expect(found(text)).toEqual([]);
  },
);

test("the parts join to the text that was written", () => {
  const text = "සාධු 23:10, 999:00 and www.example.org.\nMore";
  expect(
    splitText(text, TWO_HOURS)
      .map((part) => part.text)
      .join(""),
  ).toBe(text);
});
