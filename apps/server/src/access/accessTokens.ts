import { Injectable } from "@nestjs/common";
import { createSigner, createVerifier } from "fast-jwt";
import { Settings } from "../platform/settings";

const LIFETIME_MS = 60 * 60 * 1000;

type Claims = { sub: string };

/** An access token names an account and nothing else: what it may do is read at each request. */
@Injectable()
export class AccessTokens {
  private readonly sign: (claims: Claims) => string;
  private readonly verify: (token: string) => Claims;

  constructor({ tokenSecret: key }: Settings) {
    this.sign = createSigner({
      key,
      algorithm: "HS256",
      expiresIn: LIFETIME_MS,
      noTimestamp: true,
    });
    this.verify = createVerifier({ key, algorithms: ["HS256"], requiredClaims: ["sub", "exp"] });
  }

  issue(userId: string): string {
    return this.sign({ sub: userId });
  }

  /** The account's id, or undefined for a token that is forged or has expired. */
  read(token: string): string | undefined {
    try {
      return this.verify(token).sub;
    } catch {
      return undefined;
    }
  }
}
