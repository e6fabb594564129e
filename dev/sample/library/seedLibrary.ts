import type { Sql } from "../../../apps/server/src/database/sql";

export function seedLibrary(_sql: Sql, _mediaDirectory: string): Promise<void> {
  return Promise.resolve();
}
