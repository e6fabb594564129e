const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
} = require("expo/config-plugins");

// AsyncStorage's database and its log. Android leaves out whatever is not included.
const RECORDS = ["RKStorage", "RKStorage-wal"]
  .map((file) => `<include domain="database" path="${file}"/>`)
  .join("");

const ANDROID_RULES = {
  // Android 11 and earlier.
  backup_rules: `<full-backup-content>${RECORDS}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>${RECORDS}</cloud-backup>
  <device-transfer>${RECORDS}</device-transfer>
</data-extraction-rules>`,
};

const LAUNCHED = "    return super.application(application, didFinishLaunchingWithOptions:";

const EXCLUDE_DOWNLOADS = `    var downloads = URL.documentsDirectory.appendingPathComponent("downloads")
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: downloads, withIntermediateDirectories: true)
    try? downloads.setResourceValues(backupValues)

`;

const withAndroidRuleFiles = (config) =>
  withDangerousMod(config, [
    "android",
    async (project) => {
      const folder = path.join(project.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(folder, { recursive: true });
      for (const [name, rules] of Object.entries(ANDROID_RULES)) {
        await writeFile(path.join(folder, `${name}.xml`), rules);
      }
      return project;
    },
  ]);

const withAndroidRules = (config) =>
  withAndroidManifest(config, (project) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults);
    application.$["android:fullBackupContent"] = "@xml/backup_rules";
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return project;
  });

const withIosRecords = (config) =>
  withInfoPlist(config, (project) => {
    project.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return project;
  });

const withoutIosDownloads = (config) =>
  withAppDelegate(config, (project) => {
    const { contents } = project.modResults;
    if (contents.includes(EXCLUDE_DOWNLOADS)) return project;
    if (!contents.includes(LAUNCHED))
      throw new Error("AppDelegate has no launch method to change.");
    project.modResults.contents = contents.replace(LAUNCHED, EXCLUDE_DOWNLOADS + LAUNCHED);
    return project;
  });

/** Stored records move to a new phone with the system's backup. Tokens and downloads do not. */
module.exports = (config) =>
  withPlugins(config, [
    withAndroidRuleFiles,
    withAndroidRules,
    withIosRecords,
    withoutIosDownloads,
  ]);
