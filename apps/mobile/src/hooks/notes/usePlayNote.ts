import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { errorMessage } from "../../i18n/errorMessage";
import { hasStatus } from "../../services/api/apiError";
import { findPlayableTalk } from "../../services/notes/notedTalk";
import type { Moment } from "../../services/notes/noteGroups";
import { useOpenItem } from "../library/useOpenItem";
import { useServices } from "../useServices";

interface NotePlaying {
  play(note: Moment): void;
  /** The note whose talk is still being fetched. */
  waitingNoteId: string | undefined;
}

/** Opens a note's talk at the note's second, or says why it cannot. Only the last tap counts. */
export function usePlayNote(): NotePlaying {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const openItem = useOpenItem();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (note: Moment) => findPlayableTalk(services, note.itemId),
  });

  function explain(error: Error): string {
    if (hasStatus(error, 404)) return t("notes.talkUnpublished");
    return services.connection.isOnline ? errorMessage(error, i18n) : t("notes.talkNotDownloaded");
  }

  return {
    waitingNoteId: isPending ? variables.id : undefined,
    play: (note) =>
      mutate(note, {
        onSuccess: (talk) => {
          if (!navigation.isFocused()) return;
          services.playback.player.play(talk, note.positionSec);
          openItem(talk);
        },
        onError: (error) => services.overlays.toast(explain(error)),
      }),
  };
}
