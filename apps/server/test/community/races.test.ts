import { expect, test } from "vitest";
import { sendRaw } from "../badInput/rawRequest";
import { setScene } from "../badInput/scene";
import { validRequest } from "../badInput/validRequests";
import { watchRoutes } from "../support/servedRoutes";
import { startTestServer } from "../support/testServer";

const COMMUNITY_PATH = /^\/(posts|comments|reactions|reports|blocks|inbox|moderation)\b/;

const MISCOUNTED_POSTS = `
  SELECT id FROM posts post WHERE status <> 'deleted' AND (comment_count, sadhu_count) <> (
    (SELECT count(*) FROM comments WHERE post_id = post.id AND status = 'visible'),
    (SELECT count(*) FROM reactions WHERE post_id = post.id AND type = 'sadhu'))`;

const served = watchRoutes();
const server = await startTestServer();
const writes = served.filter(
  ({ method, path }) => COMMUNITY_PATH.test(path) && !["GET", "HEAD"].includes(method),
);

test.each(writes)(
  "$method $path, sent twice while its sender's account is deleted, breaks nothing",
  async (route) => {
    const scene = await setScene(server);
    const racing = [route, { method: "DELETE", path: "/account" }, route];
    const replies = await Promise.all(
      racing.map((each) => sendRaw(server.url, validRequest(each, scene))),
    );
    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await server.database.rows(MISCOUNTED_POSTS)).toEqual([]);
  },
);
