import type { ContentSummary } from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useReflectionsTabLabel } from "../../hooks/community/useFeed";
import { useNotesTabLabel } from "../../hooks/notes/useNotesTabLabel";
import { UnderlineTabs } from "../common/UnderlineTabs";
import { TalkReflections } from "../community/TalkReflections";
import { TalkNotes } from "../notes/TalkNotes";
import { AboutTalk } from "./AboutTalk";

export function TalkTabs({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const [selected, setSelected] = useState("about");
  const tabs = [
    { key: "about", label: t("player.about") },
    { key: "notes", label: useNotesTabLabel(item.id) },
    { key: "reflections", label: useReflectionsTabLabel(item.id) },
  ];
  return (
    <>
      <UnderlineTabs tabs={tabs} selected={selected} onSelect={setSelected} />
      {selected === "about" && <AboutTalk itemId={item.id} />}
      {selected === "notes" && <TalkNotes item={item} />}
      {selected === "reflections" && <TalkReflections item={item} />}
    </>
  );
}
