import { Injectable } from "@nestjs/common";
import {
  type BulkChange,
  type BulkResult,
  isAudioKind,
  MAX_TOPICS,
  type SkipReason,
} from "@savana/core";
import { Refusal } from "../../http/refusal";
import { ItemsService } from "./items.service";
import { NotPublishable } from "./storedItem";

/** Makes one change to many items. An item that cannot take it is skipped, with the reason. */
@Injectable()
export class BulkChanges {
  constructor(private readonly items: ItemsService) {}

  async apply({ items, ...change }: BulkChange): Promise<BulkResult> {
    const skipped: BulkResult["skipped"] = [];
    for (const item of items) {
      const reasons = await this.applyToOne(item, change);
      if (reasons.length > 0) skipped.push({ id: item.id, reasons });
    }
    return { skipped };
  }

  private async applyToOne(
    { id, version }: BulkChange["items"][number],
    { addTopic, ...change }: Omit<BulkChange, "items">,
  ): Promise<SkipReason[]> {
    try {
      const item = await this.items.item(id);
      const topics = addTopic ? [...new Set([...item.topics, addTopic])] : item.topics;
      if (topics.length > MAX_TOPICS) return ["topics"];
      if (change.kind && isAudioKind(change.kind) !== isAudioKind(item.kind)) return ["kind"];
      if (change.spokenLanguage && !isAudioKind(item.kind)) return ["notAudio"];
      if (change.scheduledFor && item.status === "published") return ["alreadyPublished"];
      // An item that listeners have never seen stays a draft.
      if (change.status === "unpublished" && item.publishedAt === null) change.status = "draft";
      await this.items.update(id, { ...change, topics, version: version ?? item.version });
      return [];
    } catch (error) {
      if (error instanceof NotPublishable) return error.gaps;
      if (error instanceof Refusal && [404, 409].includes(error.status)) return ["changed"];
      throw error;
    }
  }
}
