import { readFile, stat } from "node:fs/promises";
import { availableParallelism } from "node:os";
import path from "node:path";
import { formatBytes } from "@savana/core";
import { type Finding, MOBILE_DIRECTORY, runExpo } from "./expo";

const MOST_BYTES = 8_000_000;
const DEVELOPMENT_ONLY = /^(?!.*node_modules).*\/(dev|test)\//;

/** Each phone links one widget library, and would crash on loading the other's. */
const WIDGET_LIBRARIES = {
  android: /node_modules\/react-native-android-widget\//,
  ios: /node_modules\/(expo-widgets|@expo\/ui)\//,
};

type Platform = keyof typeof WIDGET_LIBRARIES;

async function readJson<Value>(file: string): Promise<Value> {
  return JSON.parse(await readFile(file, "utf8")) as Value;
}

async function checkBundle(directory: string, platform: Platform): Promise<Finding[]> {
  const { fileMetadata } = await readJson<{ fileMetadata: Record<Platform, { bundle: string }> }>(
    path.join(directory, "metadata.json"),
  );
  const bundle = path.join(directory, fileMetadata[platform].bundle);
  const { size } = await stat(bundle);
  const { sources } = await readJson<{ sources: string[] }>(`${bundle}.map`);
  const strays = sources.filter((source) => DEVELOPMENT_ONLY.test(source));
  const hasOwnWidgetsOnly = Object.entries(WIDGET_LIBRARIES).every(
    ([owner, library]) => sources.some((source) => library.test(source)) === (owner === platform),
  );

  return [
    [`${platform}: the bundle is Hermes bytecode`, bundle.endsWith(".hbc")],
    [
      `${platform}: its ${formatBytes(size)} is within ${formatBytes(MOST_BYTES)}`,
      size <= MOST_BYTES,
    ],
    [
      [`${platform}: it holds nothing from dev/ or test/`, ...strays].join("\n         "),
      strays.length === 0,
    ],
    [`${platform}: it holds its own widget library and not the other`, hasOwnWidgetsOnly],
  ];
}

/** Exports the release bundles, and reads from their source maps what went into them. */
export async function checkBundles(directory: string): Promise<Finding[]> {
  // Left to itself, Metro uses one core of two.
  const options = `--source-maps --max-workers ${availableParallelism()}`;
  await runExpo(`export ${options} --output-dir "${directory}"`, MOBILE_DIRECTORY);
  return [...(await checkBundle(directory, "android")), ...(await checkBundle(directory, "ios"))];
}
