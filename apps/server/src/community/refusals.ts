import type { Caller } from "../access/access";
import { conflict, forbidden, notFound } from "../http/refusal";
import type { DiscussionItem } from "./items.repository";

export function found<Value>(value: Value | undefined): Value {
  if (value === undefined) throw notFound();
  return value;
}

export function requireNotSuspended({ suspendedUntil }: Caller): void {
  if (suspendedUntil) {
    throw forbidden("suspended", `This account is suspended until ${suspendedUntil}.`);
  }
}

export function requireAuthor(item: DiscussionItem, caller: Caller): void {
  if (item.authorId !== caller.id) throw forbidden();
}

/** An author or a moderator can read what others cannot, but nobody can respond to it. */
export function requireVisible(item: Pick<DiscussionItem, "status">): void {
  if (item.status !== "visible") throw conflict("not_visible", "Others cannot see this now.");
}

/** `editedAt` is the item's as the caller last read it. Undefined skips the check. */
export function requireUnchanged(item: DiscussionItem, editedAt: string | null | undefined): void {
  if (editedAt !== undefined && editedAt !== item.editedAt) {
    throw conflict("text_changed", "The text was edited. Read it again and send its editedAt.");
  }
}
