import type { FakeArea } from "./routing";
import type { FakeState } from "./state";

export function communityArea(_state: FakeState): FakeArea {
  return { routes: [], helpers: {} };
}
