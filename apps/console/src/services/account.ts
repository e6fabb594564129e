import type { CodeRequest, CodeVerify, SignInReply } from "@savana/core";
import { useSession } from "../stores/session";
import { removeUploads, resumeUploads } from "../stores/uploads";
import { Problem } from "./api/apiError";
import { guestApi } from "./api/client";
import { queryClient } from "./queryClient";

/** The token is removed from this browser even if the server cannot be reached. */
function revoke(refreshToken: string): void {
  guestApi.post("/auth/sign-out", { refreshToken }).catch(() => undefined);
}

export async function requestCode(request: CodeRequest): Promise<void> {
  await guestApi.post("/auth/code/request", request);
}

export async function signIn(attempt: CodeVerify): Promise<void> {
  const { data } = await guestApi.post<SignInReply>("/auth/code/verify", attempt);
  const { profile, accessToken, refreshToken } = data;
  if (profile.role !== "editor") {
    revoke(refreshToken);
    throw new Problem("not_editor");
  }
  useSession.setState({ profile, tokens: { accessToken, refreshToken } });
  resumeUploads();
  void queryClient.invalidateQueries();
}

export function signOut(): void {
  const { tokens } = useSession.getState();
  if (tokens) revoke(tokens.refreshToken);
  removeUploads(() => true);
  useSession.setState({ profile: null, tokens: null });
  queryClient.clear();
}
