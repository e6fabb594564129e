import { existsSync, readFileSync } from "node:fs";
import { cp } from "node:fs/promises";
import path from "node:path";
import { type Finding, MOBILE_DIRECTORY, runExpo, SERVER_HOST } from "./expo";

const CONFIGURATION = ["app.config.ts", "package.json", "plugins", "assets"];
const WIDGETS = ["QuoteWidget", "PlayerWidget"];
const BACKGROUND_AUDIO = ["FOREGROUND_SERVICE", "FOREGROUND_SERVICE_MEDIA_PLAYBACK", "WAKE_LOCK"];

function checkAndroid(directory: string): Finding[] {
  const has = (file: string): boolean => existsSync(path.join(directory, file));
  const read = (file: string): string => readFileSync(path.join(directory, file), "utf8");
  const manifest = read("AndroidManifest.xml");
  const styles = read("res/values/styles.xml");
  const darkColors = read("res/values-night/colors.xml");
  const asksFor = (permission: string): boolean =>
    manifest.includes(`"android.permission.${permission}"/>`);

  return [
    ["android: audio may play in the background", BACKGROUND_AUDIO.every(asksFor)],
    [
      // Gradle merges in each library's permissions, so only an explicit removal is proof.
      "android: the microphone permission is removed",
      manifest.includes('"android.permission.RECORD_AUDIO" tools:node="remove"'),
    ],
    ["android: the reminder may ring on time", asksFor("SCHEDULE_EXACT_ALARM")],
    ["android: a release allows no plain HTTP", !manifest.includes("usesCleartextTraffic")],
    ["android: no phone may force it dark", /forceDarkAllowed"[^>]*>false</.test(styles)],
    [
      "android: text wraps as React Native measured it",
      styles.includes('textViewStyle">@style/AppText<') &&
        /useBoundsForWidth"[^>]*>false</.test(styles),
    ],
    ["android: the splash has a dark form", darkColors.includes("splashscreen_background")],
    ["android: the time picker has a dark dial", darkColors.includes("numbersBackgroundColor")],
    [
      "android: stored records are backed up",
      manifest.includes('android:allowBackup="true"') &&
        ["backup_rules", "data_extraction_rules"].every(
          (name) =>
            manifest.includes(`"@xml/${name}"`) &&
            read(`res/xml/${name}.xml`).includes("RKStorage"),
        ),
    ],
    [
      "android: a talk's https link opens the app",
      manifest.includes('android:autoVerify="true"') &&
        manifest.includes(`android:host="${SERVER_HOST}"`),
    ],
    ["android: savana:// links open the app", manifest.includes('android:scheme="savana"')],
    ...WIDGETS.map((name): Finding => [
      `android: ${name} is declared`,
      manifest.includes(`<receiver android:name=".widget.${name}"`) &&
        has(`java/org/savana/app/widget/${name}.java`) &&
        has(`res/xml/widgetprovider_${name.toLowerCase()}.xml`),
    ]),
    ["android: widgets have a Sinhala font", has("assets/fonts/AbhayaLibre_500Medium.ttf")],
  ];
}

function checkIos(directory: string): Finding[] {
  const read = (file: string): string => readFileSync(path.join(directory, file), "utf8");
  const info = read("Savana/Info.plist");
  const project = read("Savana.xcodeproj/project.pbxproj");

  return [
    [
      "ios: audio may play in the background",
      /<key>UIBackgroundModes<\/key>\s*<array>\s*<string>audio</.test(info),
    ],
    ["ios: the microphone is never asked for", !info.includes("NSMicrophoneUsageDescription")],
    ["ios: the icon font is registered", info.includes("<string>MaterialDesignIcons.ttf</string>")],
    ["ios: savana:// links open the app", info.includes("<string>savana</string>")],
    ...WIDGETS.map((name): Finding => [
      `ios: ${name} is declared`,
      read("ExpoWidgetsTarget/index.swift").includes(`${name}()`) &&
        project.includes(`${name}.swift in Sources`),
    ]),
    ["ios: the privacy manifest is in the app", project.includes("PrivacyInfo.xcprivacy")],
    [
      "ios: the widgets have a privacy manifest of their own",
      read("ExpoWidgetsTarget/PrivacyInfo.xcprivacy").includes("1C8F.1") &&
        project.match(/PrivacyInfo.xcprivacy in Resources \*\/,/g)?.length === 2,
    ],
    [
      "ios: it follows the system's theme",
      /UIUserInterfaceStyle<\/key>\s*<string>Automatic/.test(info),
    ],
    [
      "ios: stored records are backed up",
      /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false/.test(info),
    ],
    [
      "ios: downloads are not backed up",
      read("Savana/AppDelegate.swift").includes("isExcludedFromBackup"),
    ],
    [
      "ios: a talk's https link opens the app",
      read("Savana/Savana.entitlements").includes(`applinks:${SERVER_HOST}`),
    ],
    [
      "ios: the background task may run",
      info.includes("<string>processing</string>") &&
        info.includes("BGTaskSchedulerPermittedIdentifiers"),
    ],
  ];
}

/** Generates both projects from a copy of the configuration, so that yours are left as they are. */
export async function checkNativeProjects(directory: string): Promise<Finding[]> {
  for (const name of CONFIGURATION) {
    await cp(path.join(MOBILE_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  await runExpo("prebuild --no-install", directory);
  return [
    ...checkAndroid(path.join(directory, "android/app/src/main")),
    ...checkIos(path.join(directory, "ios")),
  ];
}
