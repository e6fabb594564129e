import { AbhayaLibre_500Medium } from "@expo-google-fonts/abhaya-libre/500Medium";
import { AbhayaLibre_700Bold } from "@expo-google-fonts/abhaya-libre/700Bold";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { NotoSansSinhala_400Regular } from "@expo-google-fonts/noto-sans-sinhala/400Regular";
import { NotoSansSinhala_600SemiBold } from "@expo-google-fonts/noto-sans-sinhala/600SemiBold";
import { NotoSerif_400Regular } from "@expo-google-fonts/noto-serif/400Regular";
import { NotoSerif_400Regular_Italic } from "@expo-google-fonts/noto-serif/400Regular_Italic";
import { NotoSerif_600SemiBold } from "@expo-google-fonts/noto-serif/600SemiBold";

/** Each key is a `fontFamily`. A weight is a family of its own, so never set `fontWeight`. */
export const FONT_FILES = {
  AbhayaLibre_500Medium,
  AbhayaLibre_700Bold,
  Inter_400Regular,
  Inter_600SemiBold,
  NotoSansSinhala_400Regular,
  NotoSansSinhala_600SemiBold,
  NotoSerif_400Regular,
  NotoSerif_400Regular_Italic,
  NotoSerif_600SemiBold,
};

export type FontFamily = keyof typeof FONT_FILES;
