// The API in memory, for tests that have no server. test/contract/ holds it to the real one.
// New routes are not added here: a test gives the reply that it needs with `reply`.
import { aboutArea } from "./about";
import { accountsArea } from "./accounts";
import { communityArea } from "./community";
import { contentArea } from "./content";
import { quotesArea } from "./quotes";
import { answer, type Call, type FakeReply, type FakeRequest, route } from "./routing";
import { createState } from "./state";
import { syncArea } from "./sync";

export type { FakeMember } from "./accounts";
export { type FakeReply, type FakeRequest, refuse } from "./routing";

/** A body, nothing for a 204, or a function that returns either or calls `refuse`. */
type GivenReply = ((call: Call) => unknown) | object | undefined;

export type FakeApi = ReturnType<typeof aboutArea>["helpers"] &
  ReturnType<typeof accountsArea>["helpers"] &
  ReturnType<typeof communityArea>["helpers"] &
  ReturnType<typeof contentArea>["helpers"] &
  ReturnType<typeof syncArea>["helpers"] &
  ReturnType<typeof quotesArea>["helpers"] & {
    handle(request: FakeRequest): Promise<FakeReply>;
    /** Answers a route, such as "GET /posts/:id", from now on. The reply given last is used. */
    reply(address: string, given?: GivenReply, status?: number): void;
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
    ...sync.helpers,
    handle: async (request) => answer(request, routes, state),
    reply(address, given, status) {
      const handler = (call: Call): unknown => (typeof given === "function" ? given(call) : given);
      routes.unshift(route(address, "guest", handler, status));
    },
  };
}
