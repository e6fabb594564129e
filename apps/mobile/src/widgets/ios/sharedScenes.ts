import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { widgetsDirectory } from "expo-widgets";
import { SCENES } from "../../constants/scenes";

export function sharedScene(name: string): File {
  return new File(widgetsDirectory, `${name}.png`);
}

/** A widget cannot read the app's own files, only those in the folder that the two share. */
export async function shareScenes(): Promise<void> {
  for (const [name, { picture }] of Object.entries(SCENES)) {
    if (sharedScene(name).exists) continue;
    const { localUri } = await Asset.fromModule(picture).downloadAsync();
    if (localUri) await new File(localUri).copy(sharedScene(name));
  }
}
