import { screen } from "@testing-library/react-native";
import { press, showApp } from "../support/screens";
import { startPhone } from "../support/testPhone";

const AS_WRITTEN = { normalizer: (text) => text };

async function read(bodyEn) {
  const phone = await startPhone();
  phone.server.addItem({ kind: "article", titleEn: "On patience", bodyEn });
  await showApp(phone);
  await press(/On patience/);
  return phone;
}

test.each([
  ["153. A\n\n154. B\n\n183. C", ["153.", "154.", "183."]],
  ["1. A\n1. B\n1. C", ["1.", "2.", "3."]],
  ["> 7) A\n> 9) B", ["7)", "9)"]],
])("the list %j shows the markers %j", async (markdown, markers) => {
  await read(markdown);
  const shown = await screen.findAllByText(/^\d+[.)]$/);
  expect(shown.map((marker) => marker.props.children)).toEqual(markers);
});

test("a table's cell keeps its lines", async () => {
  await read("| Pali |\n| - |\n| Sabbe sattā&#10;bhavantu |");
  expect(await screen.findByText("Sabbe sattā\nbhavantu", AS_WRITTEN)).toBeOnTheScreen();
});

test("a table with an empty header shows its first row as ordinary text", async () => {
  await read("| | |\n| - | - |\n| Sabbe | All |");
  expect(await screen.findByText("Sabbe")).toHaveStyle({ fontFamily: "NotoSerif_400Regular" });
});

test("imported emphasis that touches the next word shows no asterisks", async () => {
  await read("**Question:\u2060**Why?");
  expect(await screen.findByText("Question:\u2060Why?")).toBeOnTheScreen();
});

test.each(["https://example.org", "mailto:a@example.org"])("a link to %s opens", async (url) => {
  const phone = await read(`[more](${url})`);
  await press("more", "link");
  expect(phone.openedUrls).toEqual([url]);
});

test.each(["tel:1", "javascript:1", "savana://x"])("a link to %s is only words", async (url) => {
  await read(`[more](${url})`);
  await screen.findByText("more");
  expect(screen.queryByRole("link", { name: "more" })).toBeNull();
});

test.each([
  ["a picture shows as its description", "![A lotus](https://example.org/a.png)", "A lotus"],
  ["HTML shows as typed", "<b>bold</b>", "<b>bold</b>"],
  ["a verse keeps its line breaks", "first  \nsecond\nthird", "first\nsecond\nthird"],
])("%s", async (_rule, markdown, shown) => {
  await read(markdown);
  expect(await screen.findByText(shown, AS_WRITTEN)).toBeOnTheScreen();
});

test("emphasis carries across a line break", async () => {
  await read("*first  \nsecond*");
  expect(await screen.findByText("second")).toHaveStyle({
    fontFamily: "NotoSerif_400Regular_Italic",
  });
});
