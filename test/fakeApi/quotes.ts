import type { FakeArea } from "./routing";
import type { FakeState } from "./state";

export function quotesArea(_state: FakeState): FakeArea {
  return { routes: [], helpers: {} };
}
