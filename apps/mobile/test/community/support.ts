import type { Post, Role } from "@savana/core";
import type { FakeMember } from "../../../../test/fakeApi";
import { openTab, press, settle } from "../support/screens";
import { signIn } from "../support/signIn";
import { startPhone, type TestPhone } from "../support/testPhone";
import { aDiscussion } from "./builders";

export const WORDS = "On the breath.";

/** A signed-in phone, and a post with no comments that someone else wrote. */
export async function memberWithPost(
  fields: Partial<Post> = {},
  role: Role = "listener",
): Promise<{ phone: TestPhone; writer: FakeMember; post: Post }> {
  const phone = await startPhone();
  await signIn(phone, { role });
  phone.services.community.hasAcceptedGuidelines.set(true);
  phone.server.reply("GET /posts/:id/comments", aDiscussion([]));
  const writer = phone.server.addMember({ displayName: "A lay follower" });
  return { phone, writer, post: phone.server.addPost(writer, { body: WORDS, ...fields }) };
}

export async function openPost(phone: TestPhone): Promise<void> {
  await openTab(phone, "Community");
  await press(new RegExp(WORDS));
}

export async function comeBackLater(phone: TestPhone): Promise<void> {
  await settle(() => phone.setForeground(false), 61);
  await settle(() => phone.setForeground(true));
}

/** The bodies of the requests with this method whose paths end so. */
export function sent(phone: TestPhone, method: string, pathEnd: string): unknown[] {
  return phone.requests
    .filter((request) => request.method === method && request.path.endsWith(pathEnd))
    .map((request) => request.body);
}
