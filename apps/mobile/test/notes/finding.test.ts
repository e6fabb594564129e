import { groupByTalk, markPercents } from "../../src/services/notes/noteGroups";
import { NoteSearch } from "../../src/services/notes/noteSearch";
import { notesAsText } from "../../src/services/notes/noteText";
import { pass } from "../support/time";

const onDay = (day) => new Date(2027, 0, day).toISOString();
const aNote = (fields) => ({
  itemId: "a",
  positionSec: 0,
  text: "",
  createdAt: onDay(1),
  ...fields,
});
const texts = (notes) => notes.map((note) => note.text);

test("talks are listed by their newest note, and a talk's notes by their position", () => {
  const groups = groupByTalk([
    aNote({ itemId: "a", text: "a", createdAt: onDay(2) }),
    aNote({ itemId: "b", text: "b late", positionSec: 900, createdAt: onDay(1) }),
    aNote({ itemId: "b", text: "b early", positionSec: 60, createdAt: onDay(3) }),
  ]);
  expect(groups.map((group) => texts(group.notes))).toEqual([["b early", "b late"], ["a"]]);
});

describe("search", () => {
  const sinhala = "සතිපට්ඨාන සූත්‍රය නැවත කියවන්න";
  const notes = [
    aNote({ text: sinhala }),
    aNote({ text: "Satipaṭṭhāna has four parts" }),
    aNote({ text: "Wait one breath", itemTitleEn: "On patience" }),
    aNote({ text: "அன்பு is metta" }),
    aNote({ text: "🙏🏽 ❤️" }),
    aNote({ text: "Feel the feet, page 110" }),
    aNote({ text: "A bitter pill" }),
  ];

  test.each([
    ["sathipattana", [sinhala, "Satipaṭṭhāna has four parts"]],
    ["සතිපට්ඨාණ", [sinhala, "Satipaṭṭhāna has four parts"]],
    ["සූත්රය", [sinhala]],
    ["BREATH patience", ["Wait one breath"]],
    ["breath four", []],
    ["%", []],
    ["அன்பு", ["அன்பு is metta"]],
    ["அன்பு meththa", ["அன்பு is metta"]],
    ["அன்பு breath", []],
    ["🙏", ["🙏🏽 ❤️"]],
    ["❤", ["🙏🏽 ❤️"]],
    ["feel", ["Feel the feet, page 110"]],
    ["10", []],
  ])("%s finds %j", (query, expected) => {
    expect(texts(new NoteSearch().find(notes, query))).toEqual(expected);
  });

  test("an edited note is no longer found by its old words", () => {
    const search = new NoteSearch();
    const note = aNote({ id: "one", text: "anger" });
    search.find([note], "anger");
    expect(search.find([{ ...note, text: "kindness" }], "anger")).toEqual([]);
  });

  test("getting many notes ready lets other work run in between", async () => {
    const finished = [];
    const many = Array.from({ length: 100 }, () => aNote({ text: "calm" }));
    new NoteSearch().prepare(many, () => finished.push("search"));
    setTimeout(() => finished.push("other work"), 0);
    await pass(1);
    expect(finished).toEqual(["other work", "search"]);
  });
});

test("notes close together share a mark", () => {
  const notes = [0, 900, 905].map((positionSec) => aNote({ positionSec }));
  expect(markPercents(notes, 3600)).toEqual([0, 25]);
});

test("the mark of a note past the end stays on the bar", () => {
  expect(markPercents([aNote({ positionSec: 4000 })], 3600)).toEqual([100]);
});

test("shared text names the talk in the other language when it has no translation", () => {
  const [group] = groupByTalk([
    aNote({ positionSec: 3910, text: "later", itemTitleEn: "On patience" }),
    aNote({ positionSec: 310, text: "earlier", itemTitleEn: "On patience" }),
  ]);
  expect(notesAsText(group, "si")).toBe("On patience\n\n05:10\nearlier\n\n1:05:10\nlater");
});
