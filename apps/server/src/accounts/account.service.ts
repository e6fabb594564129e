import { Injectable } from "@nestjs/common";
import type { CodeVerify, Profile, ProfileChanges, SignInReply } from "@savana/core";
import { conflict, unauthorized } from "../http/refusal";
import { Log } from "../platform/log";
import { Settings } from "../platform/settings";
import { AccountRepository } from "./account.repository";
import { CodeService } from "./code.service";
import { markAccountDeleted } from "./deletionMarkers";
import { isReservedName } from "./reservedNames";
import { TokenService } from "./token.service";

/** Another phone may delete the account between the access check and the work. */
function requireProfile(profile: Profile | undefined): Profile {
  if (!profile) throw unauthorized();
  return profile;
}

@Injectable()
export class AccountService {
  constructor(
    private readonly repository: AccountRepository,
    private readonly codes: CodeService,
    private readonly tokens: TokenService,
    private readonly settings: Settings,
    private readonly log: Log,
  ) {}

  async signIn(attempt: CodeVerify, ipAddress: string): Promise<SignInReply> {
    const language = await this.codes.redeem(attempt, ipAddress);
    const created = await this.repository.createIfMissing(attempt.email, language);
    const profile = created ?? requireProfile(await this.repository.findByEmail(attempt.email));
    return { ...(await this.tokens.issue(profile.id)), profile, isNewAccount: Boolean(created) };
  }

  async profile(id: string): Promise<Profile> {
    return requireProfile(await this.repository.findById(id));
  }

  async change(id: string, changes: ProfileChanges): Promise<Profile> {
    const { displayName } = changes;
    if (displayName && isReservedName(displayName, await this.repository.staffNames(id))) {
      throw conflict("name_taken", "That name is reserved. Choose another.");
    }
    return requireProfile(await this.repository.update(id, changes));
  }

  async delete(id: string): Promise<void> {
    await this.erase(await this.profile(id));
  }

  /** For someone who no longer has the app. Returns whether the address had an account. */
  async deleteWithCode(attempt: CodeVerify, ipAddress: string): Promise<boolean> {
    await this.codes.redeem(attempt, ipAddress);
    const profile = await this.repository.findByEmail(attempt.email);
    if (profile) await this.erase(profile);
    return profile !== undefined;
  }

  private async erase(profile: Profile): Promise<void> {
    await this.repository.delete(profile);
    // The account is gone by now, so a full disk must not make its deletion read as a failure.
    await markAccountDeleted(this.settings.mediaDirectory, profile.id).catch((error: unknown) =>
      this.log.error("A deleted account could not be marked", error, { id: profile.id }),
    );
  }
}
