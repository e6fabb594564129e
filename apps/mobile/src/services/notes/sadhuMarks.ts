import { type ContentSummary, type SadhuMark, sadhuMarkKey } from "@savana/core";
import type { SyncedRecords } from "../../stores/syncedRecords";
import type { Clock } from "../clock";

/** The moments at which this member said Sadhu. */
export class SadhuMarks {
  constructor(
    private readonly marks: SyncedRecords<"sadhuMarks">,
    private readonly clock: Clock,
  ) {}

  /** Returns the mark of that half minute. One that is there already stays where it is. */
  add(talk: ContentSummary, positionSec: number): SadhuMark {
    const moment = { itemId: talk.id, positionSec: Math.floor(positionSec) };
    const previous = this.marks.get(sadhuMarkKey(moment));
    if (previous?.isMarked) return previous;

    const mark = {
      ...moment,
      isMarked: true,
      updatedAt: this.clock.stamp(previous?.updatedAt),
      itemTitleSi: talk.titleSi,
      itemTitleEn: talk.titleEn,
    };
    this.marks.save(mark);
    return mark;
  }

  remove(moment: Pick<SadhuMark, "itemId" | "positionSec">): void {
    const mark = this.marks.get(sadhuMarkKey(moment));
    if (!mark?.isMarked) return;
    this.marks.save({ ...mark, isMarked: false, updatedAt: this.clock.stamp(mark.updatedAt) });
  }
}
