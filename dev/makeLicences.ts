// Writes what the app's Licences screen shows. Run it after adding, removing or updating a library.
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { LOCAL_DIRECTORY, ROOT } from "./paths";
import { exportBundles } from "./phoneBuild/bundles";
import { describeLicences, LICENCES_FILE } from "./phoneBuild/licences";

const bundles = await exportBundles(path.join(LOCAL_DIRECTORY, "phone-build/bundles"));
await writeFile(LICENCES_FILE, describeLicences(bundles.flatMap((bundle) => bundle.sources)));
console.log(`Wrote ${path.relative(ROOT, LICENCES_FILE)}`);
