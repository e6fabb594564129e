import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { ROOT } from "../paths";
import { MOBILE_DIRECTORY } from "./expo";

export const LICENCES_FILE = path.join(MOBILE_DIRECTORY, "src/constants/licences.json");

const PACKAGE_DIRECTORY = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const NOTICE_FILE = /^(licen[cs]e|notice|copying)([.-]|$)/i;
const FONT_SCOPE = "@expo-google-fonts/";

interface Manifest {
  name: string;
  license: string;
  homepage?: string;
  dependencies: Record<string, string>;
}

interface Credit {
  name: string;
  licence: string;
  text: string;
}

function read(directory: string, file: string): string {
  return readFileSync(path.join(directory, file), "utf8");
}

function manifestIn(directory: string): Manifest {
  return JSON.parse(read(directory, "package.json")) as Manifest;
}

function installed(name: string): string {
  const own = path.join(MOBILE_DIRECTORY, "node_modules", name);
  return existsSync(own) ? own : path.join(ROOT, "node_modules", name);
}

function libraryIn(directory: string): Credit {
  const { name, license, homepage = "" } = manifestIn(directory);
  const files = readdirSync(directory).filter((file) => NOTICE_FILE.test(file));
  const text = files.map((file) => read(directory, file)).join("\n\n");
  // A few packages leave their notice in their repository.
  return { name, licence: license, text: text || `${license} License\n\n${homepage}` };
}

function fontIn(packageName: string): Credit {
  const words = packageName.slice(FONT_SCOPE.length).replaceAll("-", " ");
  return {
    name: words.replace(/\b\w/g, (letter) => letter.toUpperCase()),
    licence: "OFL-1.1",
    text: read(installed(packageName), "LICENSE_FONT"),
  };
}

/** Its package carries the font without the font's licence. TypeScript has the same one. */
function iconFont(): Credit {
  const text = read(installed("typescript"), "LICENSE.txt");
  return { name: "Material Design Icons", licence: "Apache-2.0", text };
}

/** Without the line breaks and rules that suit a terminal and not a phone. */
function paragraphsOf({ text }: Credit): string[] {
  const paragraphs = text.replace(/^\s*[-=]{4,}\s*$/gm, "\n").split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, " ").trim()).filter(Boolean);
}

/**
 * What licences.json should hold, given the files in the app's bundles. The app's own dependencies
 * are credited too, because some are only native code.
 */
export function describeLicences(bundledSources: string[]): string {
  const dependencies = Object.keys(manifestIn(MOBILE_DIRECTORY).dependencies);
  const bundled = bundledSources.flatMap((source) => PACKAGE_DIRECTORY.exec(source)?.[0] ?? []);
  const directories = new Set([
    ...dependencies.filter((name) => !name.startsWith("@savana/")).map(installed),
    ...bundled.sort().map((directory) => path.join(ROOT, directory)),
  ]);
  const byName = new Map([...directories].map(libraryIn).map((credit) => [credit.name, credit]));
  const libraries = [...byName.values()].sort((one, other) => (one.name < other.name ? -1 : 1));
  const fonts = [
    ...dependencies.filter((name) => name.startsWith(FONT_SCOPE)).map(fontIn),
    iconFont(),
  ];

  const paragraphs = [...new Set([...fonts, ...libraries].flatMap(paragraphsOf))];
  const pack = (credit: Credit): object => ({
    name: credit.name,
    licence: credit.licence,
    notice: paragraphsOf(credit).map((paragraph) => paragraphs.indexOf(paragraph)),
  });
  return `${JSON.stringify({ fonts: fonts.map(pack), libraries: libraries.map(pack), paragraphs })}\n`;
}
