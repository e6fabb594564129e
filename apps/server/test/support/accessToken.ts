import { randomUUID } from "node:crypto";
import { AccessTokens } from "../../src/access/accessTokens";
import { TokenRepository } from "../../src/accounts/token.repository";
import type { Sql } from "../../src/database/sql";
import { readSettings } from "../../src/platform/settings";

/** Signs an account in without a mailed code, at a server that runs in another process. */
export async function accessTokenFor(
  { sql, environment }: { sql: Sql; environment: Record<string, string> },
  userId: string,
): Promise<string> {
  const signIn = await new TokenRepository(sql).add(userId, randomUUID());
  return new AccessTokens(readSettings(environment)).issue(signIn);
}
