import { screen } from "@testing-library/react-native";
import { download, withDownload } from "../support/downloading";
import { openTab, press, settle, type } from "../support/screens";
import { signIn } from "../support/signIn";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";
import { aTeacher, replyWithFacets } from "./support";

async function openSearch(phone) {
  await openTab(phone, "Library");
  await press("Search");
}

async function search(text) {
  await type("Talks, teachers, series", text);
  await settle(undefined, 1);
  await settle();
}

/** A phone whose server finds one short talk, whatever is typed. */
async function findingShortTalk() {
  const phone = await startPhone();
  const items = [phone.server.addItem({ kind: "short_talk", titleEn: "The second arrow" })];
  const groups = [{ kind: "short_talk", count: 1, items }];
  phone.server.reply("GET /content-search", { groups, nearMatches: [] });
  return phone;
}

const headings = () => screen.getAllByRole("heading").map((heading) => heading.props.children);

test("a search from the Talks tab finds a short talk", async () => {
  await openSearch(await findingShortTalk());
  await search("arrow");
  expect(screen.getByText("The second arrow")).toBeOnTheScreen();
});

test("teachers and series come first", async () => {
  const phone = await findingShortTalk();
  const series = {
    ...phone.server.addSeries({ titleEn: "Forest talks" }),
    speaker: null,
    count: 4,
  };
  replyWithFacets(phone, { teachers: [aTeacher("A forest monk")], series: [series] });
  await openSearch(phone);
  await search("forest");
  expect(headings()).toEqual(["Teachers", "Series", "Short Talks"]);
});

test.each([
  ["teacher", "sumedah", "Ven. Sumedha"],
  ["series", "rains retret", "Rains retreat"],
])("a misspelt %s is a near match", async (_what, query, name) => {
  const phone = await startPhone();
  const series = {
    ...phone.server.addSeries({ titleEn: "Rains retreat" }),
    speaker: null,
    count: 4,
  };
  replyWithFacets(phone, { teachers: [aTeacher("Ven. Sumedha")], series: [series] });
  phone.server.reply("GET /content-search", { groups: [], nearMatches: [] });
  await openSearch(phone);
  await search(query);
  expect(headings()).toEqual(["Near matches"]);
  expect(screen.getByText(name)).toBeOnTheScreen();
});

test("a group's pill lists all its matches", async () => {
  const phone = await findingShortTalk();
  phone.server.addItem({ kind: "short_talk", titleEn: "The poisoned arrow" });
  await openSearch(phone);
  await search("arrow");
  await press(/^Short Talks/, "radio");
  expect(screen.getByText("The poisoned arrow")).toBeOnTheScreen();
});

test("results stay while the next search is on its way", async () => {
  const phone = await findingShortTalk();
  await openSearch(phone);
  await search("arr");
  phone.wire = () => new Promise(() => undefined);
  await search("arrow");
  expect(screen.getByText("The second arrow")).toBeOnTheScreen();
});

describe("offline", () => {
  beforeEach(async () => {
    const { phone, link } = await withDownload({ titleEn: "Foundations", titleSi: "සතිපට්ඨානය" });
    await download(phone, link.publish({ titleEn: "On patience" }));
    phone.setNetwork("none");
    await openSearch(phone);
  });

  test("search finds a download from Sinhala typed in Latin letters", async () => {
    await search("sathipattana");
    expect(screen.getByRole("button", { name: /^Play / })).toHaveAccessibleName("Play Foundations");
  });

  test("the nearest titles are marked as near matches", async () => {
    await search("patiense");
    expect(headings()).toEqual(["Near matches"]);
  });
});

describe("recent searches", () => {
  async function afterSearching(text) {
    await openSearch(await findingShortTalk());
    await search(text);
    await search("");
  }

  test("can be searched again", async () => {
    await afterSearching("arrow");
    await press("arrow");
    expect(await screen.findByText("The second arrow")).toBeOnTheScreen();
  });

  test("can be cleared", async () => {
    await afterSearching("arrow");
    await press("Clear");
    expect(screen.queryByText("arrow")).toBeNull();
  });

  test("keep a word and not its beginnings", async () => {
    const { recentSearches } = (await startPhone()).services;
    for (const query of ["joy", "met", "metta", "me"]) recentSearches.add(query);
    expect(recentSearches.queries.get()).toEqual(["metta", "joy"]);
  });

  test("are gone from the phone after a sign-out", async () => {
    const phone = await startPhone();
    const { email } = await signIn(phone);
    phone.services.recentSearches.add("grief");
    void phone.services.account.signOut();
    await pass(1);
    await signIn(phone, { email });
    expect(phone.services.recentSearches.queries.get()).toEqual([]);
  });
});
