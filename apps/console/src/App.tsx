import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { createBrowserRouter, Navigate, RouterProvider } from "react-router";
import { Frame } from "./components/frame/Frame";
import { SignInAgainDialog } from "./components/signIn/SignInAgainDialog";
import { CrashPage } from "./pages/CrashPage";
import { DaysPage } from "./pages/DaysPage";
import { ItemPage } from "./pages/ItemPage";
import { LibraryPage } from "./pages/LibraryPage";
import { MembersPage } from "./pages/MembersPage";
import { NamesPage } from "./pages/NamesPage";
import { QuotesPage } from "./pages/QuotesPage";
import { SeriesPage } from "./pages/SeriesPage";
import { SignInPage } from "./pages/SignInPage";
import { queryClient } from "./services/queryClient";
import { useSession } from "./stores/session";

// No page is loaded lazily. One that failed to arrive would need a reload, which ends the uploads.
const router = createBrowserRouter(
  [
    {
      Component: Frame,
      ErrorBoundary: CrashPage,
      children: [
        { index: true, Component: LibraryPage },
        { path: "items/:id", Component: ItemPage },
        { path: "quotes", Component: QuotesPage },
        { path: "days", Component: DaysPage },
        { path: "names/series/:id", Component: SeriesPage },
        { path: "names", Component: NamesPage },
        { path: "members", Component: MembersPage },
        { path: "*", element: <Navigate to="/" replace /> },
      ],
    },
  ],
  { basename: "/console" },
);

export function App(): ReactElement {
  const { profile, tokens } = useSession();
  return (
    <QueryClientProvider client={queryClient}>
      {profile ? <RouterProvider key={profile.id} router={router} /> : <SignInPage />}
      {profile && !tokens && <SignInAgainDialog email={profile.email} />}
    </QueryClientProvider>
  );
}
