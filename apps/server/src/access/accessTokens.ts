import { subtle, type webcrypto } from "node:crypto";
import { Injectable } from "@nestjs/common";
import { jwtVerify, SignJWT } from "jose";
import { Settings } from "../platform/settings";

const LIFETIME = "1h";

/** An access token names an account and nothing else: what it may do is read at each request. */
@Injectable()
export class AccessTokens {
  private readonly key: Promise<webcrypto.CryptoKey>;

  constructor(settings: Settings) {
    const secret = Buffer.from(settings.tokenSecret);
    const algorithm = { name: "HMAC", hash: "SHA-256" };
    this.key = subtle.importKey("raw", secret, algorithm, false, ["sign", "verify"]);
  }

  async issue(userId: string): Promise<string> {
    return new SignJWT()
      .setProtectedHeader({ alg: "HS256" })
      .setSubject(userId)
      .setExpirationTime(LIFETIME)
      .sign(await this.key);
  }

  /** The account's id, or undefined for a token that is forged or has expired. */
  async read(token: string): Promise<string | undefined> {
    try {
      const { payload } = await jwtVerify(token, await this.key, { algorithms: ["HS256"] });
      return payload.sub;
    } catch {
      return undefined;
    }
  }
}
