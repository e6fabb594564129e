import type { HistoryEntry, ModerationItem } from "@savana/core";
import type { Reply } from "./client";
import { everyItem, type Item, report, targetOf } from "./community";
import { type CommunityServer, startCommunityServer } from "./communityServer";
import type { Member } from "./testServer";

interface ModerationServer extends CommunityServer {
  reporters: Member[];
  queue(): Promise<ModerationItem[]>;
  history(): Promise<HistoryEntry[]>;
  actionsOn(item: Item): Promise<string[]>;
  statusOf(item: Item): Promise<string>;
  reportByThree(item: Item): Promise<Reply[]>;
  suspend(account: Member, days: unknown, by?: Member): Promise<Reply>;
}

/** A community server with three reporters, and what its moderator can see and do. */
export async function startModerationServer(): Promise<ModerationServer> {
  const server = await startCommunityServer();
  const { moderator } = server;
  const reporters = await server.members(3);
  const history = (): Promise<HistoryEntry[]> =>
    everyItem(moderator, "/moderation/history?limit=2");

  return {
    ...server,
    reporters,
    history,
    queue: () => everyItem(moderator, "/moderation/queue?limit=2"),
    actionsOn: async (item) =>
      (await history())
        .filter((entry) => entry.target?.targetId === item.id)
        .map((entry) => entry.action),
    statusOf: async (item) =>
      (await moderator.get(`/${targetOf(item).targetType}s/${item.id}`)).body.status,
    reportByThree: (item) => Promise.all(reporters.map((reporter) => report(reporter, item))),
    suspend: (account, days, by = moderator) =>
      by.post("/moderation/suspensions", { userId: account.id, days }),
  };
}
