import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useTalksUnderWay } from "../../hooks/player/useTalksUnderWay";
import { SectionHeading } from "../common/SectionHeading";
import { ContinueCard } from "./ContinueCard";

const CARDS_SHOWN = 8;

export function ContinueListening(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const talks = useTalksUnderWay();
  if (talks.length === 0) return null;
  return (
    <>
      <SectionHeading
        title={t("home.continueListening")}
        onSeeAll={() => navigation.navigate("ContinueListening")}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-3 px-gutter"
      >
        {talks.slice(0, CARDS_SHOWN).map((item) => (
          <ContinueCard key={item.id} item={item} />
        ))}
      </ScrollView>
    </>
  );
}
