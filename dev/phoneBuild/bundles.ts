import { readFile, stat } from "node:fs/promises";
import path from "node:path";
import { formatBytes } from "@savana/core";
import { USE_EVERY_CORE } from "../expoEnvironment";
import { type Finding, MOBILE_DIRECTORY, runExpo } from "./expo";
import { describeLicences, LICENCES_FILE } from "./licences";

const MOST_BYTES = 8_000_000;
const DEVELOPMENT_ONLY = /^(?!.*node_modules).*\/(dev|test)\//;

/** Each phone links one widget library, and would crash on loading the other's. */
const WIDGET_LIBRARIES = {
  android: /node_modules\/react-native-android-widget\//,
  ios: /node_modules\/(expo-widgets|@expo\/ui)\//,
};

type Platform = keyof typeof WIDGET_LIBRARIES;

interface SourceMap {
  /** The files that went into a bundle. */
  sources: string[];
  sourcesContent: string[];
}

interface Bundle extends SourceMap {
  platform: Platform;
  file: string;
}

async function readJson<Value>(file: string): Promise<Value> {
  return JSON.parse(await readFile(file, "utf8")) as Value;
}

async function readBundle(directory: string, platform: Platform): Promise<Bundle> {
  const { fileMetadata } = await readJson<{ fileMetadata: Record<Platform, { bundle: string }> }>(
    path.join(directory, "metadata.json"),
  );
  const file = path.join(directory, fileMetadata[platform].bundle);
  const { sources, sourcesContent } = await readJson<SourceMap>(`${file}.map`);
  return { platform, file, sources, sourcesContent };
}

async function checkBundle({
  platform,
  file,
  sources,
  sourcesContent,
}: Bundle): Promise<Finding[]> {
  const { size } = await stat(file);
  const strays = sources.filter((source) => DEVELOPMENT_ONLY.test(source));
  const hasOwnWidgetsOnly = Object.entries(WIDGET_LIBRARIES).every(
    ([owner, library]) => sources.some((source) => library.test(source)) === (owner === platform),
  );
  // Nativewind compiles the classes into this file, and any Metro that starts meanwhile empties it.
  const stylesIndex = sources.findIndex((source) => source.endsWith(`/.cache/${platform}.js`));

  return [
    [`${platform}: the bundle is Hermes bytecode`, file.endsWith(".hbc")],
    [
      `${platform}: its ${formatBytes(size)} is within ${formatBytes(MOST_BYTES)}`,
      size <= MOST_BYTES,
    ],
    [
      [`${platform}: it holds nothing from dev/ or test/`, ...strays].join("\n         "),
      strays.length === 0,
    ],
    [
      `${platform}: it holds the compiled styles`,
      Boolean(sourcesContent[stylesIndex]?.includes("bg-accent")),
    ],
    [`${platform}: it holds its own widget library and not the other`, hasOwnWidgetsOnly],
  ];
}

async function checkLicences(bundles: Bundle[]): Promise<Finding> {
  const expected = describeLicences(bundles.flatMap((bundle) => bundle.sources));
  const isUpToDate = (await readFile(LICENCES_FILE, "utf8")) === expected;
  return ["the licences are those of what ships (`npm run licences` writes them)", isUpToDate];
}

/** Exports the release bundles, and reads from their source maps what went into them. */
export async function exportBundles(directory: string): Promise<Bundle[]> {
  await runExpo(
    `export --source-maps ${USE_EVERY_CORE} --output-dir "${directory}"`,
    MOBILE_DIRECTORY,
  );
  return [await readBundle(directory, "android"), await readBundle(directory, "ios")];
}

async function checkPlainHttp(directory: string): Promise<Finding> {
  const isRefused = await runExpo(
    `export --output-dir "${directory}"`,
    MOBILE_DIRECTORY,
    "http://localhost",
  ).then(
    () => false,
    (error: Error) => error.message.includes("A release needs"),
  );
  return ["a release with no https address fails to build", isRefused];
}

export async function checkBundles(directory: string): Promise<Finding[]> {
  const plainHttp = await checkPlainHttp(directory);
  const bundles = await exportBundles(directory);
  const findings = await Promise.all(bundles.map(checkBundle));
  return [plainHttp, ...findings.flat(), await checkLicences(bundles)];
}
