import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PALETTES } from "../../constants/colors";
import {
  FONT_SIZES,
  READER_THEME_NAMES,
  READER_THEMES,
  type ReaderThemeName,
} from "../../constants/readerLook";
import { useReaderThemeName } from "../../hooks/reader/useReaderLook";
import { useServices } from "../../hooks/useServices";
import { useStoredValue } from "../../hooks/useStored";
import { ProgressBar } from "../common/ProgressBar";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

/** `size` is the one that it sets, and is missing at the end of the scale. */
function SizeButton({ step, size }: { step: "smaller" | "larger"; size?: number }): ReactNode {
  const { t } = useTranslation();
  const { fontSize } = useServices().reading;
  return (
    <Touchable
      aria-label={t(`reader.${step}`)}
      disabled={size === undefined}
      onPress={() => size && fontSize.set(size)}
      className="h-target w-target items-center justify-center rounded-full bg-control"
    >
      <Text variant={step === "smaller" ? "caption" : "figure"} allowFontScaling={false}>
        {t("reader.sampleLetter")}
      </Text>
    </Touchable>
  );
}

function ThemeChoice({ name }: { name: ReaderThemeName }): ReactNode {
  const { t } = useTranslation();
  const { theme } = useServices().reading;
  const isSelected = useReaderThemeName() === name;
  const { page, ink } = READER_THEMES[name];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => theme.set(name)}
      className="min-w-[28%] grow"
    >
      <View
        className={`min-h-button items-center justify-center rounded-control ${isSelected ? "border-[3px] border-progress px-1.5" : "border border-line px-2"}`}
        style={{ backgroundColor: PALETTES.light[page] }}
      >
        <Text strong style={{ color: PALETTES.light[ink] }}>
          {t(`reader.themes.${name}`)}
        </Text>
      </View>
    </Touchable>
  );
}

export function AppearanceSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const fontSize = useStoredValue(useServices().reading.fontSize);
  const smaller = FONT_SIZES.filter((size) => size < fontSize);
  return (
    <Sheet title={t("reader.appearance")} leavesPageClear onClose={onClose}>
      <View className="gap-4 px-gutter">
        <View className="flex-row items-center gap-3">
          <SizeButton step="smaller" size={smaller.at(-1)} />
          <ProgressBar fraction={smaller.length / (FONT_SIZES.length - 1)} className="flex-1" />
          <SizeButton step="larger" size={FONT_SIZES.find((size) => size > fontSize)} />
        </View>
        <View role="radiogroup" className="flex-row flex-wrap gap-2">
          {READER_THEME_NAMES.map((name) => (
            <ThemeChoice key={name} name={name} />
          ))}
        </View>
      </View>
    </Sheet>
  );
}
