import { fireEvent, screen, within } from "@testing-library/react-native";
import { refuse } from "../../../../test/fakeApi";
import { download, withDownload } from "../support/downloading";
import { playingAt } from "../support/listening";
import { openTab, press, settle } from "../support/screens";
import { startPhone } from "../support/testPhone";
import { aLabel, aTeacher, replyWithFacets } from "./support";

async function openLibrary(items, facets = {}) {
  const phone = await startPhone();
  items.forEach((item) => phone.server.addItem(item));
  replyWithFacets(phone, facets);
  await openTab(phone, "Library");
  return phone;
}

async function choose(option, role = "radio") {
  await press("Filter");
  await press(option, role);
  await press("Close");
}

const listedTitles = () =>
  screen
    .queryAllByRole("button", { name: /^Play / })
    .map((button) => button.props.accessibilityLabel.replace("Play ", ""));

const rowOf = (title) => screen.getByRole("button", { name: new RegExp(`^${title}`) });

test("a teacher's talks of one year are four taps from Home", async () => {
  const talks = [
    { titleEn: "Hers of 2019", speaker: "A nun", givenOn: "2019-05-01" },
    { titleEn: "Hers of 2020", speaker: "A nun", givenOn: "2020-05-01" },
    { titleEn: "His of 2019", givenOn: "2019-05-01" },
  ];
  await openLibrary(talks, { teachers: [aTeacher("A nun")], years: [{ year: 2019, count: 1 }] });
  await press(/^Teachers/);
  await press(/^A nun/);
  await press("2019", "radio");
  expect(listedTitles()).toEqual(["Hers of 2019"]);
});

test("a topic narrows the list", async () => {
  const talks = [{ titleEn: "Kindness", topics: ["metta"] }, { titleEn: "Giving" }];
  await openLibrary(talks, { topics: [aLabel("metta")] });
  await choose("metta");
  expect(listedTitles()).toEqual(["Kindness"]);
});

test("a chosen filter's pill takes the choice back", async () => {
  await openLibrary([{ titleEn: "An hour long" }]);
  await choose("Under 20 min");
  await press("Remove the filter: Under 20 min");
  expect(listedTitles()).toEqual(["An hour long"]);
});

test("the list says how many match", async () => {
  const phone = await startPhone();
  phone.server.addItem();
  phone.server.reply("GET /content-count", { count: 2022 });
  await openTab(phone, "Library");
  expect(screen.getByText("2,022 talks")).toBeOnTheScreen();
});

test("the spoken language is remembered after a restart", async () => {
  const phone = await openLibrary([
    { titleEn: "Chanting", spokenLanguage: "pi" },
    { titleEn: "A sermon", spokenLanguage: "si" },
  ]);
  await choose("In Pali");
  screen.unmount();
  await phone.restart();
  await openTab(phone, "Library");
  expect(listedTitles()).toEqual(["Chanting"]);
});

test("Downloaded lists only what is on the phone", async () => {
  const { phone, link } = await withDownload({ titleEn: "On the phone" });
  link.publish({ titleEn: "On the server" });
  await openTab(phone, "Library");
  await choose("Downloaded", "checkbox");
  expect(listedTitles()).toEqual(["On the phone"]);
});

test("offline, the teachers are those of the downloads", async () => {
  const { phone, link } = await withDownload({ speaker: "A nun" });
  await download(phone, link.publish({ speaker: "A nun" }));
  phone.setNetwork("none");
  await openTab(phone, "Library");
  await press(/^Teachers/);
  expect(rowOf("A nun")).toHaveTextContent(/2 talks/);
});

test("offline with no downloads, the Library does not say that it shows them", async () => {
  const phone = await startPhone();
  phone.setNetwork("none");
  await openTab(phone, "Library");
  expect(screen.getByText("Nothing downloaded here")).toBeVisible();
  expect(screen.queryByText("Showing what you have downloaded.")).toBeNull();
});

describe("Unheard, for a guest who has finished one talk of three", () => {
  let phone, talks;

  beforeEach(async () => {
    const finished = await playingAt(3500, { titleEn: "Heard" });
    phone = finished.phone;
    talks = ["First", "Second"].map((titleEn, index) =>
      phone.server.addItem({ titleEn, givenOn: `${2020 - index}-01-01` }),
    );
    phone.server.reply("GET /content-ids", { ids: [finished.talk, ...talks].map(({ id }) => id) });
    await openTab(phone, "Library");
    phone.server.reply("GET /content", ({ query }) => ({
      items: [finished.talk, ...talks].filter(({ id }) => query.ids.includes(id)),
      nextCursor: null,
    }));
    await press("Unheard", "checkbox");
    await settle();
  });

  test("lists the other two", () => {
    const rows = screen.getAllByRole("button", { name: /^More options: / });
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      "More options: First",
      "More options: Second",
    ]);
  });

  test("counts the other two", () => {
    expect(screen.getByText("2 talks")).toBeOnTheScreen();
  });

  test("drops a talk once it is finished", async () => {
    const updatedAt = new Date().toISOString();
    const state = { itemId: talks[0].id, positionSec: 3600, completed: true, updatedAt };
    await settle(() => phone.services.records.playbackStates.save(state));
    await settle();
    expect(listedTitles()).toEqual(["Second"]);
  });
});

describe("a row", () => {
  const part = {
    seriesId: "00000000-0000-4000-8000-000000000001",
    seriesPosition: 3,
    speaker: "A nun",
  };

  test.each([
    ["its part number", {}, /Part 3/],
    ["its date", { givenOn: "2019-01-06" }, /6 Jan 2019/],
    ["a spoken language that is not the app's", { spokenLanguage: "si" }, /Sinhala\s*A nun$/],
    ["no spoken language that is the app's", { spokenLanguage: "en" }, /60 min\s*A nun$/],
  ])("shows %s", async (_what, fields, text) => {
    await openLibrary([{ titleEn: "On patience", ...part, ...fields }]);
    expect(rowOf("On patience")).toHaveTextContent(text);
  });

  test("leads from its teacher's name to their talks", async () => {
    const talks = [{ titleEn: "Kindness", speaker: "A nun" }, { titleEn: "Giving" }];
    await openLibrary(talks, { teachers: [aTeacher("A nun")] });
    await press("A nun", "link");
    await settle();
    expect(listedTitles()).toEqual(["Kindness"]);
  });
});

describe("a series whose second part is missing", () => {
  async function openSeries(lastSpeaker = "A nun") {
    const phone = await startPhone();
    const seriesId = phone.server.addSeries({ titleEn: "The path" }).id;
    const part = { seriesId, seriesTitleEn: "The path" };
    phone.server.addItem({ ...part, titleEn: "Virtue", seriesPosition: 1, speaker: "A nun" });
    phone.server.addItem({ ...part, titleEn: "Wisdom", seriesPosition: 3, speaker: lastSpeaker });
    await openTab(phone, "Library");
    await press("More options: Wisdom");
    await press("The path");
    await settle();
  }

  test("numbers the next part 3 on its page", async () => {
    await openSeries();
    expect(within(rowOf("Wisdom")).getByText("3")).toBeOnTheScreen();
  });

  test("numbers the next part 3 on the Player", async () => {
    await openSeries();
    await press(/^Wisdom/);
    expect(screen.getByText("The path · Talk 3 of 3")).toBeOnTheScreen();
  });

  test.each([
    ["its only teacher once", "A nun", 1],
    ["each part's teacher when they differ", "A monk", 2],
  ])("names %s", async (_what, lastSpeaker, count) => {
    await openSeries(lastSpeaker);
    expect(screen.getAllByRole("link", { name: /^A (nun|monk)/ })).toHaveLength(count);
  });
});

test.each([
  [50, "About 50 min"],
  [830, "About 14 hours"],
])('a book of %i minutes says "%s"', async (readingMinutes, label) => {
  await openLibrary([{ kind: "book", readingMinutes }]);
  await press("Books", "tab");
  expect(screen.getByText(label)).toBeOnTheScreen();
});

describe("once the list is scrolled", () => {
  beforeEach(async () => {
    await openLibrary([{}]);
    const nativeEvent = {
      contentOffset: { x: 0, y: 300 },
      contentSize: { width: 390, height: 2000 },
      layoutMeasurement: { width: 390, height: 600 },
    };
    await settle(() => fireEvent.scroll(screen.getByText("Filter"), { nativeEvent }));
  });

  test("the header gives up its search bar", () => {
    expect(screen.queryByText("Talks, teachers, series")).toBeNull();
  });

  test("another tab starts with the search bar again", async () => {
    await press("Books", "tab");
    expect(screen.getByText("Talks, teachers, series")).toBeOnTheScreen();
  });
});

describe("a list at its end", () => {
  async function cursorsAskedAfter(action) {
    const phone = await openLibrary(Array.from({ length: 100 }, () => ({})));
    const row = screen.getAllByText("A talk")[0];
    await action();
    const cursors = [];
    phone.server.reply("GET /content", ({ query }) => {
      cursors.push(query.cursor);
      return { items: [], nextCursor: null };
    });
    await settle(() => fireEvent(row, "endReached"));
    return cursors;
  }

  test("fetches the next page", async () => {
    expect(await cursorsAskedAfter(settle)).toHaveLength(1);
  });

  test("fetches nothing while another screen covers it", async () => {
    expect(await cursorsAskedAfter(() => press("Search"))).toEqual([]);
  });
});

describe("on the Player", () => {
  beforeEach(async () => {
    const nuns = { speaker: "A nun", topics: ["metta"] };
    const talks = [{ titleEn: "Kindness", ...nuns }, { titleEn: "Giving" }];
    await openLibrary(talks, { teachers: [aTeacher("A nun")] });
    await settle(() => fireEvent.press(screen.getByText("Kindness")));
  });

  test("the teacher's name leads to their talks", async () => {
    await press(/^A nun/, "link");
    await settle();
    expect(listedTitles()).toEqual(["Kindness"]);
  });

  test("a topic's name leads to its talks", async () => {
    await press("metta");
    expect(listedTitles()).toEqual(["Kindness"]);
  });
});

test("offline, a series that was never opened lists its downloaded parts", async () => {
  const series = { seriesId: "00000000-0000-4000-8000-000000000001", seriesTitleEn: "The path" };
  const { phone } = await withDownload({ titleEn: "Virtue", ...series, seriesPosition: 1 });
  phone.setNetwork("none");
  await openTab(phone, "Library");
  await press(/^Series/);
  await press(/^The path/);
  expect(listedTitles()).toEqual(["Virtue"]);
});

test("Retry lists the unheard talks after their ids could not be fetched", async () => {
  const phone = await startPhone();
  const { id } = phone.server.addItem({ titleEn: "Virtue" });
  phone.server.reply("GET /content-ids", () => refuse(404, "not_found"));
  await openTab(phone, "Library");
  await press("Unheard", "checkbox");
  phone.server.reply("GET /content-ids", { ids: [id] });
  await press("Retry");
  await settle();
  expect(listedTitles()).toEqual(["Virtue"]);
});
