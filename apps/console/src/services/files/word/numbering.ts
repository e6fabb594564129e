import type { WordStyles } from "./styles";
import { childNamed, childrenNamed, indexBy, valueOf } from "./xml";

const LEVEL_COUNT = 9;
// Larger numbers are written in digits, whatever their format.
const MAX_SPELLED_NUMBER = 3999;
const ROMAN_NUMERALS = Object.entries({
  m: 1000,
  cm: 900,
  d: 500,
  cd: 400,
  c: 100,
  xc: 90,
  l: 50,
  xl: 40,
  x: 10,
  ix: 9,
  v: 5,
  iv: 4,
  i: 1,
});

interface Level {
  start: number;
  /** Such as "decimal", "lowerRoman" or "bullet". */
  format: string;
  /** Such as "%1.%2)", where %1 stands for the number at the first level. */
  template: string;
  restartsList: boolean;
}

function toRoman(number: number): string {
  const largest = ROMAN_NUMERALS.find(([, value]) => value <= number);
  return largest ? largest[0] + toRoman(number - largest[1]) : "";
}

/** Word counts a to z, and then aa to zz. */
function toLetters(number: number): string {
  return "abcdefghijklmnopqrstuvwxyz".charAt((number - 1) % 26).repeat(Math.ceil(number / 26));
}

function formatNumber(number: number, format: string): string {
  if (format === "none") return "";
  if (number < 1 || number > MAX_SPELLED_NUMBER) return String(number);
  if (format === "lowerLetter") return toLetters(number);
  if (format === "upperLetter") return toLetters(number).toUpperCase();
  if (format === "lowerRoman") return toRoman(number);
  if (format === "upperRoman") return toRoman(number).toUpperCase();
  return String(number).padStart(format === "decimalZero" ? 2 : 1, "0");
}

function atDepth(parent: Element | undefined, name: string, depth: number): Element | undefined {
  return childrenNamed(parent, name).find((node) => Number(node.getAttribute("w:ilvl")) === depth);
}

/** A Word file holds no numbers, only the rules for counting. This counts as Word does. */
export class WordNumbering {
  private readonly lists: Map<unknown, Element>;
  private readonly definitions: Map<unknown, Element>;
  /** The latest number at each level. Lists that share a definition count together. */
  private readonly counters = new Map<Element | undefined, number[]>();
  private readonly startedLevels = new Set<string>();

  constructor(
    numberingXml: Document,
    private readonly styles: WordStyles,
  ) {
    this.lists = indexBy(numberingXml, "w:num", "w:numId");
    this.definitions = indexBy(numberingXml, "w:abstractNum", "w:abstractNumId");
  }

  /** Such as "21." or "(b)", or "" if it is not numbered. Call it once for each paragraph, in order. */
  nextLabel(paragraph: Element): string {
    const listId = this.settingOf(paragraph, "w:numId");
    const depth = Number(this.settingOf(paragraph, "w:ilvl") ?? 0);
    const list = this.lists.get(listId);
    if (!list) return "";
    const definition = this.definitions.get(valueOf(childNamed(list, "w:abstractNumId")));
    const levels = readLevels(list, definition);
    const level = levels[depth];
    if (!level || level.format === "bullet") return "";

    const previous = this.counters.get(definition) ?? [];
    const restarts = level.restartsList && !this.startedLevels.has(`${listId}/${depth}`);
    const last = restarts ? undefined : previous[depth];
    const outerNumbers = levels.slice(0, depth).map(({ start }, outer) => previous[outer] ?? start);
    const numbers = [...outerNumbers, last === undefined ? level.start : last + 1];
    this.counters.set(definition, numbers);
    this.startedLevels.add(`${listId}/${depth}`);

    const parts = numbers.map((number, index) => formatNumber(number, levels[index]?.format ?? ""));
    return level.template.replace(/%(\d)/g, (_match, digit) => parts[digit - 1] ?? "");
  }

  private settingOf(paragraph: Element, name: string): string | undefined {
    const settings = this.styles.paragraphProperties(paragraph, "w:numPr");
    return settings.map((setting) => valueOf(childNamed(setting, name))).find(Boolean);
  }
}

function readLevels(list: Element, definition: Element | undefined): Level[] {
  return Array.from({ length: LEVEL_COUNT }, (_level, depth) => {
    const override = atDepth(list, "w:lvlOverride", depth);
    const level = childNamed(override, "w:lvl") ?? atDepth(definition, "w:lvl", depth);
    const restartAt = valueOf(childNamed(override, "w:startOverride"));
    return {
      start: Number(restartAt ?? valueOf(childNamed(level, "w:start")) ?? 1),
      format: valueOf(childNamed(level, "w:numFmt")) ?? "decimal",
      template: childNamed(level, "w:lvlText")?.getAttribute("w:val") ?? `%${depth + 1}.`,
      restartsList: restartAt !== undefined,
    };
  });
}
