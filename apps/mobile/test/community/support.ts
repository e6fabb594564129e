import type { Post } from "@savana/core";
import type { FakeMember } from "../../../../test/fakeApi";
import { signIn } from "../support/signIn";
import { startPhone, type TestPhone } from "../support/testPhone";

/** A signed-in phone, and a post that someone else wrote. */
export async function memberWithPost(): Promise<{
  phone: TestPhone;
  writer: FakeMember;
  post: Post;
}> {
  const phone = await startPhone();
  await signIn(phone);
  const writer = phone.server.addMember({ displayName: "A lay follower" });
  return { phone, writer, post: phone.server.addPost(writer, { body: "On the breath." }) };
}
