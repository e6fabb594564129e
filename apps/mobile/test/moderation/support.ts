import type { Post, Target } from "@savana/core";
import type { FakeMember } from "../../../../test/fakeApi";
import type { SeenItem } from "../../src/services/moderation/decisions";
import { signIn } from "../support/signIn";
import { startPhone, type TestPhone } from "../support/testPhone";

export const WORDS = "The mind settled by itself.";

/** A moderator's phone, and a post that someone else wrote. */
export async function moderatorWithPost(
  status: Post["status"],
): Promise<{ phone: TestPhone; writer: FakeMember; post: Post }> {
  const phone = await startPhone();
  const { email } = phone.server.addMember({ role: "moderator", displayName: "A moderator" });
  const writer = phone.server.addMember({ displayName: "A visitor" });
  await signIn(phone, { email });
  return { phone, writer, post: phone.server.addPost(writer, { body: WORDS, status }) };
}

export function targetOf(post: Post): Target {
  return { targetType: "post", targetId: post.id };
}

export function asSeen(post: Post): SeenItem {
  return { ...post, ...targetOf(post), postId: post.id };
}
