import { expect, test } from "vitest";
import { Log } from "./log";

function logged(error) {
  const lines = [];
  new Log({ write: (line) => lines.push(line) }).error("Failed", error);
  return lines.join("");
}

test("leaves e-mail addresses out of a logged error", () => {
  expect(logged(new Error("550 <listener@example.org> unknown"))).toContain("550 <[address]>");
});

test("leaves the refused row out of a logged database error", () => {
  const error = Object.assign(new Error("check failed"), { detail: "Row holds a private note" });
  expect(logged(error)).not.toContain("private note");
});
