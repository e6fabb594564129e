import { createHmac, hash, randomBytes } from "node:crypto";
import { Injectable } from "@nestjs/common";
import type { Tokens } from "@savana/core";
import { AccessTokens } from "../access/accessTokens";
import { unauthorized } from "../http/refusal";
import { Settings } from "../platform/settings";
import { TokenRepository } from "./token.repository";

function hashOf(refreshToken: string): string {
  return hash("sha256", refreshToken, "base64url");
}

@Injectable()
export class TokenService {
  constructor(
    private readonly repository: TokenRepository,
    private readonly accessTokens: AccessTokens,
    private readonly settings: Settings,
  ) {}

  async issue(userId: string): Promise<Tokens> {
    const refreshToken = randomBytes(32).toString("base64url");
    const signIn = await this.repository.add(userId, hashOf(refreshToken));
    return { accessToken: this.accessTokens.issue(signIn), refreshToken };
  }

  async refresh(usedToken: string): Promise<Tokens> {
    const refreshToken = this.successorOf(usedToken);
    const signIn = await this.repository.rotate(hashOf(usedToken), hashOf(refreshToken));
    if (!signIn) throw unauthorized();
    return { accessToken: this.accessTokens.issue(signIn), refreshToken };
  }

  revoke(refreshToken: string): Promise<void> {
    return this.repository.delete(hashOf(refreshToken));
  }

  // Derived and not random, so that a repeated refresh gives the same token. Whichever reply
  // reaches the phone, and in whatever order, the token that it keeps is valid.
  private successorOf(refreshToken: string): string {
    const hmac = createHmac("sha256", this.settings.tokenSecret);
    return hmac.update(`successor ${refreshToken}`).digest("base64url");
  }
}
