import {
  type ContentSummary,
  contentSummarySchema,
  normaliseText,
  type Post,
  type PostChanges,
  type PostContent,
  postContentAfter,
  postFormSchema,
} from "@savana/core";
import { z } from "zod";
import { draftSchema } from "./drafts";

const talkLinkSchema = z.object({ item: contentSummarySchema, positionSec: z.int().nullable() });
export type TalkLink = z.infer<typeof talkLinkSchema>;

export const postDraftSchema = draftSchema.extend({
  title: z.string(),
  /** Null means none. An edit that leaves it out keeps the link that the server has. */
  link: talkLinkSchema.nullish(),
});
export type PostDraft = z.infer<typeof postDraftSchema>;

/** A draft that is ready to send. */
export const finishedPostSchema = postDraftSchema.extend({
  editedAt: draftSchema.shape.editedAt.unwrap(),
  title: postFormSchema.shape.title.unwrap().unwrap(),
  body: postFormSchema.shape.body,
  // A link is picked and not typed, so the form has nothing to check.
  link: z.custom<TalkLink>().nullish(),
});

/** What another screen hands the editor to begin with. */
export type Prefill = { item?: ContentSummary; positionSec?: number; text?: string };

export function linkOf({ linkedItem, linkedPositionSec }: Post): TalkLink | null {
  return linkedItem && { item: linkedItem, positionSec: linkedPositionSec };
}

export function linkTo(item: ContentSummary, positionSec?: number): TalkLink {
  return {
    item: contentSummarySchema.parse(item),
    positionSec: positionSec ? Math.min(Math.floor(positionSec), item.durationSec ?? 0) : null,
  };
}

export function contentOf({ title, body, link }: PostDraft): PostContent {
  return postContentAfter({
    title: normaliseText(title),
    body: normaliseText(body),
    linkedItemId: link?.item.id,
    linkedPositionSec: link?.positionSec,
  });
}

export function changesOf(draft: PostDraft): PostChanges {
  const content = contentOf(draft);
  const { title, body } = content;
  return { ...(draft.link === undefined ? { title, body } : content), editedAt: draft.editedAt };
}

/** The fields of a draft that begins an edit of this post. */
export function editOf(post: Post): Omit<PostDraft, "savedAt"> {
  const { id, title, body, editedAt } = post;
  // A post that shows no link may still have one, to a talk that is unpublished for now.
  const link = linkOf(post) ?? undefined;
  return { id, title: title ?? "", body, link, editedAt, isEdit: true };
}

export function matchesPost(draft: PostDraft, post: Post): boolean {
  const content = contentOf(draft);
  return (Object.keys(content) as (keyof PostContent)[]).every((key) => post[key] === content[key]);
}

export function hasWords({ title, body }: PostDraft): boolean {
  return `${title}${body}`.trim() !== "";
}

/** Whether the draft has the prefill's talk and words already, as when the same note is shared again. */
export function holdsPrefill(draft: PostDraft, { item, text = "" }: Prefill): boolean {
  return draft.body.includes(text) && (!item || item.id === draft.link?.item.id);
}
