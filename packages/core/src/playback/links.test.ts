import { expect, test } from "vitest";
import { APP_LINKS, parseAppLink, talkLink, talkPagePath } from "./links";

const itemId = "50ad6055-44fc-4ee2-ac75-7340a934b622";

test.each(Object.entries(APP_LINKS))("reads the link to %s", (to, url) => {
  expect(parseAppLink(url)).toEqual({ to });
});

test("the playback notification leads to the player", () => {
  expect(parseAppLink("trackplayer://notification.click")).toEqual({ to: "player" });
});

test.each([undefined, 0, 747])("reads back a talk's link with the moment %s", (atSec) => {
  expect(parseAppLink(talkLink(itemId, atSec))).toEqual({ to: "talk", itemId, atSec });
});

test.each(["", "-5", "1.5", "1e3", "NaN", "%00", "99999999999"])(
  'keeps the talk and drops the moment "%s"',
  (moment) => {
    expect(parseAppLink(`savana://talk/${itemId}?t=${moment}`)).toEqual({ to: "talk", itemId });
  },
);

test.each([
  "savana://talk/",
  "savana://talk/../account",
  `savana://talk/${itemId}/more`,
  `other://talk/${itemId}`,
  "savana://player?action=erase",
])("refuses %s", (url) => {
  expect(parseAppLink(url)).toBeNull();
});

test("a talk's shared page opens that talk at its moment", () => {
  const url = `https://savana.example.org${talkPagePath(itemId, "si", 747)}`;
  expect(parseAppLink(url)).toEqual({ to: "talk", itemId, atSec: 747 });
});
