import { Injectable } from "@nestjs/common";
import { createSigner, createVerifier } from "fast-jwt";
import { Settings } from "../platform/settings";

const LIFETIME_MS = 60 * 60 * 1000;

/** One signed-in phone or browser: a row of `refresh_tokens`. */
export interface SignIn {
  id: number;
  userId: string;
}

type Claims = { sub: string; sid: number };

/** An access token names a sign-in and nothing else: what it may do is read at each request. */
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
    this.verify = createVerifier({
      key,
      algorithms: ["HS256"],
      requiredClaims: ["sub", "sid", "exp"],
    });
  }

  issue({ id, userId }: SignIn): string {
    return this.sign({ sub: userId, sid: id });
  }

  /** Undefined for a token that is forged or has expired. */
  read(token: string): SignIn | undefined {
    try {
      const { sid, sub } = this.verify(token);
      return { id: sid, userId: sub };
    } catch {
      return undefined;
    }
  }
}
