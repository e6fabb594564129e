import { useNavigation } from "@react-navigation/native";
import type { ContentSummary } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useTalkCheck } from "../../hooks/listening/useTalkCheck";
import { Shelf } from "../common/Shelf";
import { TalkCard } from "./TalkCard";

const CARDS_SHOWN = 8;

function CheckedCard({ item }: { item: ContentSummary }): ReactNode {
  useTalkCheck(item.id);
  return <TalkCard item={item} />;
}

export function ContinueShelf({ talks }: { talks: ContentSummary[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (talks.length === 0) return null;
  return (
    <Shelf
      title={t("home.continueListening")}
      onSeeAll={() => navigation.navigate("ContinueListening")}
    >
      {talks.slice(0, CARDS_SHOWN).map((item) => (
        <CheckedCard key={item.id} item={item} />
      ))}
    </Shelf>
  );
}
