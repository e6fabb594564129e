import { expect, test } from "vitest";
import { idSchema, listSchema } from "./values";

test("an oversize list is refused without a check of its items", () => {
  const { error } = listSchema(idSchema, 10).safeParse(Array(10_000).fill(0));
  expect(error.issues.map((issue) => issue.message)).toEqual(["too_long"]);
});
