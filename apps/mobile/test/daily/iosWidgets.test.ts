import { runInNewContext } from "node:vm";
import * as views from "@expo/ui/swift-ui";
import * as modifiers from "@expo/ui/swift-ui/modifiers";
import { APP_LINKS } from "@savana/core";
import { PALETTES } from "../../src/constants/colors";
import { PLAYING_BELIEVED_MS } from "../../src/device/widgets";
import { createIosWidgets } from "../../src/widgets/ios/iosWidgets";
import { startPhone } from "../support/testPhone";
import { MIDNIGHT, playingTalk, scheduledQuotes } from "./support";

const mockStored = {};
jest.mock("expo-widgets", () => ({
  widgetsDirectory: "file:///shared/",
  createWidget: (name, layout) => {
    mockStored[name] = { layout, timeline: [] };
    return { updateTimeline: (timeline) => (mockStored[name].timeline = timeline) };
  },
}));

let lastDrawn;

/** Runs the stored text as the widget extension does, with nothing of the app in reach. */
function drawAt(name, moment = new Date(), environment = {}) {
  const { layout, timeline } = mockStored[name];
  const parts = [];
  const jsx = (view, props) => parts.push({ view, ...props });
  const viewNames = Object.fromEntries(Object.keys(views).map((view) => [view, view]));
  const draw = runInNewContext(`(${layout})`, {
    ...viewNames,
    ...modifiers,
    _jsx: jsx,
    _jsxs: jsx,
  });
  draw(timeline.findLast(({ date }) => date <= moment)?.props ?? {}, environment);
  lastDrawn = parts;
  return {
    words: parts.filter(({ view }) => view === "Text").map(({ children }) => children),
    link: parts.at(-1).modifiers.find(({ $type }) => $type === "widgetURL")?.url,
    buttonLink: parts.find(({ view }) => view === "Link")?.destination,
  };
}

test("acceptance check 12: the iOS quote widget shows today's quote and links Home", async () => {
  await createIosWidgets().showQuotes(await scheduledQuotes());
  expect(drawAt("QuoteWidget")).toEqual({
    words: ["Today’s teaching", "For today", "The Abbot"],
    link: APP_LINKS.home,
  });
});

test("acceptance check 12: it turns to the next quote at local midnight", async () => {
  await createIosWidgets().showQuotes(await scheduledQuotes());
  expect(drawAt("QuoteWidget", MIDNIGHT - 1).words).toContain("For today");
  expect(drawAt("QuoteWidget", MIDNIGHT).words).toContain("For tomorrow");
});

test("a playing talk has a link to the Player and one that pauses", async () => {
  await createIosWidgets().showPlayer(await playingTalk());
  expect(drawAt("PlayerWidget")).toEqual({
    words: ["On patience", "The Abbot"],
    link: APP_LINKS.player,
    buttonLink: APP_LINKS.pause,
  });
});

test("the widget offers Play by itself after the app was killed while playing", async () => {
  await createIosWidgets().showPlayer(await playingTalk());
  expect(drawAt("PlayerWidget", Date.now() + PLAYING_BELIEVED_MS).buttonLink).toBe(APP_LINKS.play);
});

test("empty widgets lead to Home, and store no null", async () => {
  const { quotes, player } = (await startPhone()).widgets;
  const widgets = createIosWidgets();
  await Promise.all([widgets.showQuotes(quotes), widgets.showPlayer(player)]);
  expect(drawAt("QuoteWidget").words).toContain("Open Savana to see today’s teaching.");
  expect(drawAt("PlayerWidget")).toMatchObject({ link: APP_LINKS.home, buttonLink: undefined });
  expect(JSON.stringify(mockStored)).not.toContain(":null");
});

test.each(["QuoteWidget", "PlayerWidget"])("%s draws blank when iOS gives no props", (name) => {
  createIosWidgets();
  expect(drawAt(name)).toEqual({ words: [] });
});

test("a widget takes the dark theme's colours when iOS is dark", async () => {
  await createIosWidgets().showPlayer(await playingTalk());
  drawAt("PlayerWidget", new Date(), { colorScheme: "dark" });
  expect(lastDrawn.at(-1).modifiers).toContainEqual(
    modifiers.containerBackground(PALETTES.dark.faint, "widget"),
  );
});
