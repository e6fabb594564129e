import { shareAsync } from "expo-sharing";
import { captureRef } from "react-native-view-shot";
import type { Pictures } from "../pictures";

export const phonePictures: Pictures = {
  async share(view, title) {
    // On iOS this draws the view's own layers, where the default copies what is on the screen.
    const file = await captureRef(view, { format: "png", useRenderInContext: true });
    // Android gives an address, and iOS a bare path.
    const url = file.startsWith("/") ? `file://${file}` : file;
    await shareAsync(url, { mimeType: "image/png", UTI: "public.png", dialogTitle: title });
  },
};
