import { bookSceneFor, type BookSceneName, type ContentSummary, inLanguage } from "@savana/core";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import type { ColorName } from "../../constants/colors";
import { useOpenItem } from "../../hooks/library/useOpenItem";
import { useReadingTime } from "../../hooks/library/useReadingTime";
import { useLanguage } from "../../hooks/useLanguage";
import { ProgressBar } from "../common/ProgressBar";
import { Scene } from "../common/Scene";
import { Text } from "../common/Text";
import { Theme } from "../common/Theme";
import { Touchable } from "../common/Touchable";
import { Cover } from "./Cover";
import { ItemFacts } from "./ItemFacts";

/** Each fill is the colour of its scene's sky. */
const BINDINGS: Record<BookSceneName, { fill: string; tone: ColorName }> = {
  moon: { fill: "bg-night", tone: "sepiaPage" },
  lotus: { fill: "bg-mint", tone: "done" },
  lamp: { fill: "bg-ember", tone: "emberText" },
  dawn: { fill: "bg-selected", tone: "onAccent" },
};

// On a narrower phone, a long word in the title face would break in two.
const LEAST_ROOMY_WIDTH = 360;

function DrawnCover({ id, title }: { id: string; title: string }): ReactNode {
  const scene = bookSceneFor(id);
  const isNarrow = useWindowDimensions().width < LEAST_ROOMY_WIDTH;
  return (
    <Theme name="light" className="flex-1">
      <View className={`flex-1 ${BINDINGS[scene].fill}`}>
        <Scene name={scene} className="absolute bottom-0 h-[56%] w-full" />
        <View className="absolute h-full w-2 bg-scrim/15" />
        <Text
          variant={isNarrow ? "secondary" : "title"}
          strong
          tone={BINDINGS[scene].tone}
          numberOfLines={4}
          allowFontScaling={false}
          className="pl-4 pr-2 pt-3"
        >
          {title}
        </Text>
      </View>
    </Theme>
  );
}

/** An upright cover with its reading time. */
export function BookCard({
  book,
  className,
}: {
  book: ContentSummary;
  className: string;
}): ReactNode {
  const openItem = useOpenItem();
  const title = inLanguage(book, "title", useLanguage());
  const { fraction, isUnderWay } = useReadingTime(book);
  return (
    <Touchable onPress={() => openItem(book)} className={`gap-1.5 py-2 ${className}`}>
      <View className="aspect-[5/7] overflow-hidden rounded-thumbnail">
        {book.coverKey ? (
          <Cover item={book} isLarge className="flex-1" />
        ) : (
          <DrawnCover id={book.id} title={title} />
        )}
      </View>
      {isUnderWay && <ProgressBar fraction={fraction} />}
      {book.coverKey && (
        <Text variant="secondary" strong numberOfLines={3}>
          {title}
        </Text>
      )}
      <ItemFacts item={book} />
    </Touchable>
  );
}
