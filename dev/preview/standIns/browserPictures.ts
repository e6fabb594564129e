import type { Pictures } from "@savana/mobile/src/device/pictures";
import { captureRef } from "react-native-view-shot";

/** Downloads the picture that a phone would share. */
export function createBrowserPictures(): Pictures {
  return {
    async share(view) {
      const link = document.createElement("a");
      link.href = await captureRef(view, { format: "png", result: "data-uri" });
      link.download = "savana.png";
      link.click();
    },
  };
}
