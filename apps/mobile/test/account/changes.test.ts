import { z } from "zod";
import { StorageArea } from "../../src/stores/storage/storageArea";
import { createFakeStorage } from "../support/fakeStorage";

async function watchedCollection() {
  const stored = { "mother/words/a": '"one"', "mother/words/b": '"two"', "son/words/a": '"three"' };
  const area = new StorageArea(createFakeStorage(new Map(Object.entries(stored))));
  const words = area.collection("words", z.string());
  await area.open("mother");
  const changes = [];
  words.changed.subscribe((change) => changes.push(change));
  return { area, words, changes };
}

test("a save reports its own record and no other", async () => {
  const { words, changes } = await watchedCollection();
  words.put("a", "edited");
  expect(changes).toEqual([{ before: ["one"], after: ["edited"] }]);
});

test("a change of owner reports all that left and all that came, at once", async () => {
  const { area, changes } = await watchedCollection();
  await area.open("son");
  expect(changes).toEqual([{ before: ["one", "two"], after: ["three"] }]);
});
