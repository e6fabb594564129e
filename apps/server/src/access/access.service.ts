import { Injectable } from "@nestjs/common";
import { roleIncludes } from "@savana/core";
import { Database } from "../database/database";
import { prepared } from "../database/sql";
import { forbidden, unauthorized } from "../http/refusal";
import type { AccessRule, Caller } from "./access";
import { AccessTokens } from "./accessTokens";

const SIGNED_IN_CALLER = prepared(`
  SELECT users.id, sign_in.id AS "signInId", role,
    CASE WHEN suspended_until > now() THEN suspended_until END AS "suspendedUntil"
  FROM users JOIN refresh_tokens sign_in ON sign_in.user_id = users.id
  WHERE users.id = $1 AND sign_in.id = $2`);

@Injectable()
export class AccessService {
  constructor(
    private readonly tokens: AccessTokens,
    private readonly database: Database,
  ) {}

  /** Returns who is calling, or refuses with 401 or 403. */
  async admit(rule: AccessRule, authorization: string | undefined): Promise<Caller | undefined> {
    if (rule === "anyone" || (rule === "guest" && authorization === undefined)) return undefined;

    const caller = await this.identify(authorization ?? "");
    if (!caller) throw unauthorized();
    if (rule !== "guest" && !roleIncludes(caller.role, rule)) throw forbidden();
    return caller;
  }

  private async identify(authorization: string): Promise<Caller | undefined> {
    const signIn = this.tokens.read(authorization.replace(/^Bearer /i, ""));
    if (!signIn) return undefined;
    return this.database.firstRow(SIGNED_IN_CALLER, [signIn.userId, signIn.id]);
  }
}
