import AsyncStorage from "@react-native-async-storage/async-storage";
import { APP_LINKS } from "@savana/core";
import { AppRegistry, NativeModules, PixelRatio, Platform } from "react-native";
import { PALETTES } from "../../src/constants/colors";
import { pass } from "../support/time";
import { MIDNIGHT, playingTalk, scheduledQuotes } from "./support";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// The library's own JavaScript runs. Only its native side, the launcher, is pretended.
const drawn = {};
const drawnDark = {};
const infoOf = (widgetName) => ({ widgetName, widgetId: 1, width: 320, height: 170 });
NativeModules.AndroidWidget = {
  getWidgetInfo: async (name) => [infoOf(name)],
  drawWidgetById: ({ light, dark }, name) => {
    drawn[name] = light;
    drawnDark[name] = dark;
  },
};
const system = jest.replaceProperty(Platform, "OS", "android");
const { createAndroidWidgets } = jest.requireActual("../../src/widgets/android/androidWidgets");
system.restore();

const registerTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();
jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(1);
beforeEach(() => AsyncStorage.clear());

function runTask(name, event = { widgetAction: "WIDGET_UPDATE" }) {
  const [, provideTask] = registerTask.mock.lastCall;
  return provideTask()({ ...infoOf(name), ...event });
}

/** Android starts a new process for the widget alone: no screen and no services. */
function wakeWithoutApp(name, event) {
  createAndroidWidgets();
  return runTask(name, event);
}

const PAUSE_PRESSED = { widgetAction: "WIDGET_CLICK", clickAction: "PAUSE" };
const opening = (uri) => ({ clickAction: "OPEN_URI", clickActionData: { uri } });
const partsOf = (tree) => [tree.props, ...tree.children.flatMap(partsOf)];
const wordsOf = (tree) => partsOf(tree).flatMap((part) => part.text || []);
const button = (label) =>
  partsOf(drawn.PlayerWidget).find((part) => part.accessibilityLabel === label);

test("acceptance check 12: a quote widget added on Android shows today's quote and links Home", async () => {
  await createAndroidWidgets().showQuotes(await scheduledQuotes());
  await wakeWithoutApp("QuoteWidget", { widgetAction: "WIDGET_ADDED" });
  expect(wordsOf(drawn.QuoteWidget)).toEqual(["Today’s teaching", "For today", "The Abbot"]);
  expect(drawn.QuoteWidget.props).toMatchObject({
    ...opening(APP_LINKS.home),
    accessibilityLabel: expect.stringContaining("For today"),
  });
});

test("acceptance check 12: after midnight it shows the next quote without the app", async () => {
  await createAndroidWidgets().showQuotes(await scheduledQuotes());
  jest.setSystemTime(MIDNIGHT);
  await wakeWithoutApp("QuoteWidget");
  expect(wordsOf(drawn.QuoteWidget)).toContain("For tomorrow");
});

test("a long Sinhala quote is cut at the last whole line, at a size that can be read", async () => {
  const text = "සිත පෙරටු කොට ඇත. ".repeat(50);
  const quotes = [{ showOn: "2027-01-07", text, source: "ධම්මපදය" }];
  await createAndroidWidgets().showQuotes({ ...(await scheduledQuotes()), quotes });
  await pass();
  expect(partsOf(drawn.QuoteWidget).find((part) => part.text === text)).toMatchObject({
    fontFamily: "AbhayaLibre_500Medium",
    fontSize: 17,
    maxLines: 4,
    truncate: "END",
  });
});

test.each([
  ["QuoteWidget", "දවසේ දහම් පදය බැලීමට සවන විවෘත කරන්න."],
  ["PlayerWidget", "සවන විවෘත කරන්න"],
])("a %s added before the app was ever opened leads to it", async (name, invitation) => {
  await wakeWithoutApp(name);
  expect(wordsOf(drawn[name])).toContain(invitation);
  expect(drawn[name].props).toMatchObject(opening(APP_LINKS.home));
});

test("an English title stands out from its speaker in the phone's own face", async () => {
  await createAndroidWidgets().showPlayer(await playingTalk());
  await pass();
  const lines = partsOf(drawn.PlayerWidget).filter((part) => part.text);
  expect(lines).toMatchObject([{ fontWeight: "600" }, { fontWeight: "normal" }]);
});

test("Pause reaches the running app without opening it", async () => {
  const widgets = createAndroidWidgets();
  const talk = await playingTalk();
  widgets.onPausePressed(() => widgets.showPlayer({ ...talk, status: "paused" }));
  await widgets.showPlayer(talk);
  await pass();
  await runTask("PlayerWidget", { ...PAUSE_PRESSED, clickAction: button("Pause").clickAction });
  expect(button("Play")).toMatchObject(opening(APP_LINKS.play));
});

test.each([
  ["its next refresh", undefined],
  ["a tap on Pause", PAUSE_PRESSED],
])("after the app was killed while playing, %s makes the widget offer Play", async (_, event) => {
  await createAndroidWidgets().showPlayer(await playingTalk());
  await pass();
  await wakeWithoutApp("PlayerWidget", event);
  expect(wordsOf(drawn.PlayerWidget)).toContain("On patience");
  expect(drawn.PlayerWidget.props).toMatchObject(opening(APP_LINKS.player));
  expect(button("Play")).toBeDefined();
});

test("a widget whose snapshot is damaged is still drawn", async () => {
  await AsyncStorage.setItem("widgets/quotes", '{"quo');
  await wakeWithoutApp("QuoteWidget");
  expect(wordsOf(drawn.QuoteWidget)).toContain("දවසේ දහම් පදය බැලීමට සවන විවෘත කරන්න.");
});

test("the launcher is also given the widget in the dark theme", async () => {
  await createAndroidWidgets().showQuotes(await scheduledQuotes());
  expect(drawnDark.QuoteWidget.props.backgroundColor).toBe(PALETTES.dark.faint);
});
