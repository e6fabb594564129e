import type { Sql } from "../../../apps/server/src/database/sql";

export function seedCommunity(_sql: Sql): Promise<void> {
  return Promise.resolve();
}
