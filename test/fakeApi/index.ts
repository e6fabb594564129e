// The API in memory, for tests that have no server. test/contract/ holds it to the real one.
// To add an area, write a function that returns a `FakeArea` and list it in `createFakeApi`.
import { aboutArea } from "./about";
import { accountsArea } from "./accounts";
import { communityArea } from "./community";
import { contentArea } from "./content";
import { quotesArea } from "./quotes";
import { answer, type FakeReply, type FakeRequest } from "./routing";
import { createState } from "./state";
import { syncArea } from "./sync";

export type { FakeMember } from "./accounts";
export type { FakeReply, FakeRequest } from "./routing";

export type FakeApi = ReturnType<typeof aboutArea>["helpers"] &
  ReturnType<typeof accountsArea>["helpers"] &
  ReturnType<typeof communityArea>["helpers"] &
  ReturnType<typeof contentArea>["helpers"] &
  ReturnType<typeof quotesArea>["helpers"] & {
    handle(request: FakeRequest): Promise<FakeReply>;
  };

/** `clock` is the server's own, for tests in which a phone's clock is wrong. */
export function createFakeApi(clock = (): number => Date.now()): FakeApi {
  const state = createState(clock);
  const about = aboutArea();
  const accounts = accountsArea(state);
  const community = communityArea(state);
  const content = contentArea(state);
  const quotes = quotesArea(state);
  const sync = syncArea(state);
  const routes = [about, accounts, community, content, quotes, sync].flatMap((area) => area.routes);

  return {
    ...about.helpers,
    ...accounts.helpers,
    ...community.helpers,
    ...content.helpers,
    ...quotes.helpers,
    handle: async (request) => answer(request, routes, state),
  };
}
