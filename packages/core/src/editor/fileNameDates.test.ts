import { expect, test } from "vitest";
import { dayInName } from "./fileNameDates";

test.each([
  ["2019-03-21 Evening talk.mp3", "2019-03-21"],
  ["REC_20190321_1830.wav", "2019-03-21"],
  ["Bana 14.02.2018.mp3", "2018-02-14"],
  ["14.02.2018 0630.mp3", "2018-02-14"],
  ["2-14-2018.mp3", "2018-02-14"],
  ["5_5_2018.mp3", "2018-05-05"],
  ["Part 2, 3rd Feb 2018.mp3", "2018-02-03"],
  ["20180214183000.m4a", "2018-02-14"],
  ["2018.2.4 Bana.mp3", "2018-02-04"],
  ["Vesak May 21, 2016.mp3", "2016-05-21"],
  ["බණ 2016 ජනවාරි 23.mp3", "2016-01-23"],
  ["Backup 2020-01-05/Bana.mp3", null],
  ["Part 2 May 2016.mp3", null],
  ["2016 May.3gp", null],
  ["2 Maras 2016.mp3", null],
  ["03-04-2019.mp3", null],
  ["31.02.2018.mp3", null],
  ["2019-13-40.mp3", null],
  ["10 talks 2019.mp3", null],
])("the day in %s is %s", (fileName, day) => {
  expect(dayInName(fileName)).toBe(day);
});
