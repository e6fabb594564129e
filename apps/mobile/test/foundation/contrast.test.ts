import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { PALETTES } from "../../src/constants/colors";

const PAGES = ["surface", "grouped", "card", "control"];
const TINTS = ["selected", "soft", "faint", "mint", "blush", "dangerSoft"];

/** Each colour of text, and the grounds that it may be set on. */
const GROUNDS = {
  ink: [...PAGES, ...TINTS],
  muted: [...PAGES, ...TINTS],
  accentText: [...PAGES, ...TINTS],
  done: [...PAGES, ...TINTS],
  danger: [...PAGES, ...TINTS],
  onAccent: ["accent", "progress"],
  surface: ["ink", "danger", "done"],
  onScene: ["scrim", "night", "ember", "emberRaised"],
  emberText: ["night", "ember", "emberRaised", "darkPage"],
  sepiaInk: ["sepiaPage"],
  darkInk: ["darkPage", "night", "ember"],
};

/** As WCAG 2 defines it. */
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const levels = colors.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

describe.each(Object.entries(PALETTES))("in the %s theme", (_theme, colors) => {
  test.each(Object.entries(GROUNDS))(
    "%s text has 4.5:1 on each of its grounds",
    (text, grounds) => {
      expect(grounds.filter((ground) => contrast(colors[text], colors[ground]) < 4.5)).toEqual([]);
    },
  );
});

test("links on the Reader's sepia page have 4.5:1", () => {
  expect(contrast(PALETTES.light.accentText, PALETTES.light.sepiaPage)).toBeGreaterThan(4.5);
});

test("no Text in the app is given a colour outside that table", () => {
  const source = path.join(__dirname, "../../src");
  const tones = readdirSync(source, { recursive: true })
    .filter((file) => file.endsWith(".tsx"))
    .map((file) => readFileSync(path.join(source, file), "utf8"))
    .flatMap((code) => code.match(/(?<=<Text\s[^>]*tone=)("\w+"|{[^}]*})/g) ?? [])
    .flatMap((value) => value.match(/(?<=")\w+(?=")/g) ?? []);
  expect(tones).toContain("muted");
  expect(tones.filter((tone) => tone in PALETTES.light && !(tone in GROUNDS))).toEqual([]);
});
