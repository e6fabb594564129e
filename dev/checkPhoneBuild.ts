// Checks as much of the Android and iOS builds as can be checked with neither SDK.
import { rm } from "node:fs/promises";
import path from "node:path";
import { LOCAL_DIRECTORY } from "./paths";
import { checkBundles } from "./phoneBuild/bundles";
import { checkLibraries } from "./phoneBuild/libraries";
import { checkNativeProjects } from "./phoneBuild/nativeProjects";

const directory = path.join(LOCAL_DIRECTORY, "phone-build");
await rm(directory, { recursive: true, force: true });

const findings = await Promise.all([
  checkLibraries(),
  checkBundles(path.join(directory, "bundles")),
  checkNativeProjects(path.join(directory, "project")),
]);

for (const [claim, holds] of findings.flat()) {
  console.log(`${holds ? "ok    " : "FAILED"} ${claim}`);
  if (!holds) process.exitCode = 1;
}
