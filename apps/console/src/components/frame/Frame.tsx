import type { ReactElement } from "react";
import { Outlet, ScrollRestoration } from "react-router";
import { useSession } from "../../stores/session";
import { ConsoleLanguage } from "../common/LanguageChoice";
import { Scene } from "../common/Scene";
import { Brand } from "./Brand";
import { Navigation } from "./Navigation";
import { SignOutButton } from "./SignOutButton";
import { Toast } from "./Toast";

function Account(): ReactElement {
  const { profile } = useSession();
  return (
    <div className="space-y-3">
      <ConsoleLanguage />
      <div className="flex items-center justify-between">
        <div className="min-w-0">
          <p className="truncate text-secondary font-semibold">{profile?.displayName}</p>
          <p className="truncate text-caption text-muted">{profile?.email}</p>
        </div>
        <SignOutButton />
      </div>
    </div>
  );
}

/** What surrounds every page: a side bar on a laptop, a top bar and a foot on a narrow screen. */
export function Frame(): ReactElement {
  return (
    <div className="flex min-h-dvh flex-col lg:flex-row">
      <aside className="flex shrink-0 flex-col gap-3 rounded-b-sheet bg-surface p-3 shadow-card lg:sticky lg:top-0 lg:h-dvh lg:w-60 lg:gap-6 lg:overflow-y-auto lg:rounded-none lg:p-gutter">
        <Brand />
        <Navigation />
        <div className="mt-auto hidden space-y-4 lg:block">
          <Scene
            name="dawn"
            className="h-40 w-full rounded-card [@media(max-height:660px)]:hidden"
          />
          <Account />
        </div>
      </aside>
      <main className="mx-auto w-full min-w-0 max-w-[1400px] grow space-y-3 p-3 pt-gutter sm:p-gutter lg:px-8 lg:pt-7">
        <Outlet />
      </main>
      <footer className="rounded-t-sheet bg-surface p-gutter shadow-card lg:hidden">
        <Account />
      </footer>
      <Toast />
      <ScrollRestoration />
    </div>
  );
}
