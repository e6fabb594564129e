import { expect, test } from "vitest";
import { pictureOf, sceneFor } from "./scenes";

const part = { id: "000001", coverKey: null, seriesId: "000002", seriesCoverKey: "series.jpg" };

test("an item's own cover comes before its series'", () => {
  expect(pictureOf({ ...part, coverKey: "own.jpg" }).coverKey).toBe("own.jpg");
});

test("a part with no cover has its series' picture", () => {
  expect(pictureOf(part)).toEqual({ coverKey: "series.jpg", scene: sceneFor(part.seriesId) });
});
