import type { ContentSummary } from "@savana/core";
import type { ReactNode } from "react";
import { isNote, type Moment } from "../../services/notes/noteGroups";
import { SadhuRow } from "../sadhu/SadhuRow";
import { NoteRow } from "./NoteRow";

interface MomentRowProps {
  moment: Moment;
  talk?: ContentSummary;
  isBusy?: boolean;
  onPlay(): void;
}

export function MomentRow({ moment, talk, ...props }: MomentRowProps): ReactNode {
  if (isNote(moment)) return <NoteRow note={moment} talk={talk} {...props} />;
  return <SadhuRow mark={moment} {...props} />;
}
