import type { Profile, Role } from "@savana/core";
import type { TestPhone } from "./testPhone";
import { pass } from "./time";

interface Member {
  role?: Role;
  /** Use the same one on a second phone, or after signing out, to reach the same account. */
  email?: string;
}

/** Signs in with a mailed code, and lets the first sync finish. */
export async function signIn(phone: TestPhone, member: Member = {}): Promise<Profile> {
  const { account, owner, settings } = phone.services;
  const { email } =
    phone.server.findMember(member.email) ??
    phone.server.addMember({ language: settings.getState().language, ...member });
  await account.codes.send(email);
  await account.signIn({ email, code: phone.server.lastCodeFor(email) });
  await pass();
  return owner.profile.get() as Profile;
}
