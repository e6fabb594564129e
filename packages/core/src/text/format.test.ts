import { expect, test } from "vitest";
import { formatBytes, formatClock, formatDate } from "./format";

test("writes a Sinhala date with the calendar month, not the lunar one", () => {
  expect(formatDate("2027-01-03", "si")).toBe("2027 ජනවාරි 3");
});

test("writes an English date with the day first", () => {
  expect(formatDate("2027-01-03", "en")).toBe("3 January 2027");
});

test("writes a Sinhala time with its half of the day first", () => {
  expect(formatDate(new Date(2027, 0, 3, 17, 30), "si", "time")).toBe("ප.ව. 5:30");
});

test.each([
  [310, "05:10"],
  [3599.9, "59:59"],
  [3910, "1:05:10"],
])("shows the position %d s as %s", (seconds, shown) => {
  expect(formatClock(seconds)).toBe(shown);
});

test.each([
  [0, "0\u00A0MB"],
  [9000, "0.1\u00A0MB"],
  [25_920_000, "26\u00A0MB"],
  [1_240_000_000, "1.2\u00A0GB"],
])("shows %d bytes as %s", (bytes, shown) => {
  expect(formatBytes(bytes)).toBe(shown);
});
