/* global __dirname */
const { copyFile } = require("node:fs/promises");
const path = require("node:path");
const { IOSConfig, withXcodeProject } = require("expo/config-plugins");

const TARGET = "ExpoWidgetsTarget";
const MANIFEST = "PrivacyInfo.xcprivacy";

/** The widgets read UserDefaults, and the App Store wants each target to declare that itself. */
module.exports = (config) =>
  withXcodeProject(config, async (project) => {
    const xcode = project.modResults;
    await copyFile(
      path.join(__dirname, "widgets.xcprivacy"),
      path.join(project.modRequest.platformProjectRoot, TARGET, MANIFEST),
    );
    const target = xcode.findTargetKey(TARGET);
    if (!target) throw new Error(`The Xcode project has no ${TARGET}.`);
    if (xcode.buildPhase("Resources", target)) return project;

    xcode.addBuildPhase([], "PBXResourcesBuildPhase", "Resources", target);
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project: xcode,
      filepath: MANIFEST,
      groupName: TARGET,
      targetUuid: target,
      isBuildFile: true,
    });
    return project;
  });
