import { NOTE_LIMITS } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useNoteForm } from "../../hooks/notes/useNoteForm";
import { useCurrentTalk } from "../../hooks/player/usePlayer";
import { useLanguage } from "../../hooks/useLanguage";
import type { NoteAnchor } from "../../services/notes/notes";
import { talkTitleOf } from "../../services/notes/noteText";
import { Button } from "../common/Button";
import { CompactView } from "../common/CompactView";
import { Text } from "../common/Text";
import { TextField } from "../common/TextField";
import { PlayItemButton } from "../library/PlayItemButton";
import { TimePill } from "./TimePill";
import { UnfinishedNote } from "./UnfinishedNote";

/** The moment being noted, the field, and a Save button that stays above the keyboard. */
export function NoteEditor({ anchor }: { anchor: NoteAnchor }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const currentTalk = useCurrentTalk();
  const { control, save } = useNoteForm(anchor);

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled">
        <View className="gap-3 px-gutter">
          <CompactView className="min-h-16 flex-row items-center gap-3 rounded-card bg-faint py-2 pl-3 pr-2">
            <TimePill positionSec={anchor.positionSec} />
            <Text variant="secondary" strong numberOfLines={2} className="flex-1">
              {talkTitleOf(anchor, language)}
            </Text>
            {currentTalk?.id === anchor.itemId && (
              <PlayItemButton item={currentTalk} variant="primary" />
            )}
          </CompactView>
          <TextField
            control={control}
            name="text"
            label={t("notes.field")}
            placeholder={t("notes.placeholder")}
            limits={NOTE_LIMITS}
            multiline
            autoFocus
            className="h-[24vh]"
          />
        </View>
        <UnfinishedNote itemId={anchor.itemId} exceptId={anchor.id} />
      </ScrollView>
      <Button label={t("common.save")} onPress={() => void save()} className="mx-gutter my-2" />
    </>
  );
}
