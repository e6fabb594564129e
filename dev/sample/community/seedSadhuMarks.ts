import type { Sql } from "../../../apps/server/src/database/sql";
import { LOGINS } from "../../logins";

/** On each talk that has a reflection, the sample members mark its moment and a scatter of others. */
export async function seedSadhuMarks(sql: Sql): Promise<void> {
  await sql.run(
    `INSERT INTO sadhu_marks (user_id, item_id, position_sec, is_marked, updated_at, version)
     SELECT users.id, item.id, at_sec, true, now(), 0
     FROM users, posts JOIN content_items item ON item.id = posts.linked_item_id,
       generate_series(15, item.duration_sec, 30) at_sec
     WHERE users.id <> ALL ($1) AND abs(hashtext(users.email || at_sec)) % 100 <
       CASE WHEN abs(at_sec - posts.linked_position_sec) < 75 THEN 75 ELSE 10 END
     ON CONFLICT DO NOTHING`,
    [Object.values(LOGINS).map(({ id }) => id)],
  );
}
