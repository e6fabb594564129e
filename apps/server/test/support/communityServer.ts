import type { Post } from "@savana/core";
import { beforeEach } from "vitest";
import { decide, writePost } from "./community";
import { type Member, startTestServer, type TestServer } from "./testServer";

export interface CommunityServer extends TestServer {
  moderator: Member;
  members(count: number): Promise<Member[]>;
  /** Writes a post and has it approved. */
  publish(author: Member, fields?: Record<string, unknown>): Promise<Post>;
}

/** A test server with a moderator, on which each test starts with no posts. */
export async function startCommunityServer(): Promise<CommunityServer> {
  const server = await startTestServer();
  const moderator = await server.member("moderator");

  beforeEach(async () => {
    await server.database.run("DELETE FROM posts");
    await server.database.run("DELETE FROM moderation_history");
  });

  return {
    ...server,
    moderator,
    members: (count) => Promise.all(Array.from({ length: count }, () => server.member())),
    async publish(author, fields) {
      const post = await writePost(author, fields);
      await decide(moderator, "approve", post);
      return post;
    },
  };
}
