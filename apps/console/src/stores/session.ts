import type { Profile, Tokens } from "@savana/core";
import { create } from "zustand";
import { persist } from "zustand/middleware";

const STORAGE_KEY = "savana-console-session";

/** A profile without tokens is a sign-in that has expired. Its pages stay open behind a dialog. */
interface Session {
  profile: Profile | null;
  tokens: Tokens | null;
}

export const useSession = create<Session>()(
  persist((): Session => ({ profile: null, tokens: null }), { name: STORAGE_KEY }),
);

/** Takes the new tokens when another tab renews them, because the old ones soon stop working. */
export function followOtherTabs(): void {
  window.addEventListener("storage", ({ key }) => {
    if (key === STORAGE_KEY) void useSession.persist.rehydrate();
  });
}
