import {
  accountIdsSchema,
  type CodeRequest,
  type CodeVerify,
  type Profile,
  type ProfileChanges,
  profileSchema,
  type SignInReply,
  signInReplySchema,
  type Tokens,
  tokensSchema,
} from "@savana/core";
import { type ApiClient, noContentSchema } from "./apiClient";

export async function requestCode(api: ApiClient, data: CodeRequest): Promise<void> {
  await api.request({ method: "post", url: "/auth/code/request", data }, noContentSchema);
}

export function verifyCode(api: ApiClient, data: CodeVerify): Promise<SignInReply> {
  return api.request({ method: "post", url: "/auth/code/verify", data }, signInReplySchema);
}

export function refreshTokens(api: ApiClient, refreshToken: string): Promise<Tokens> {
  const data = { refreshToken };
  return api.request({ method: "post", url: "/auth/refresh", data }, tokensSchema);
}

export async function revokeTokens(api: ApiClient, refreshToken: string): Promise<void> {
  const data = { refreshToken };
  await api.request({ method: "post", url: "/auth/sign-out", data }, noContentSchema);
}

export function fetchProfile(api: ApiClient): Promise<Profile> {
  return api.get("/account", profileSchema);
}

export function changeProfile(api: ApiClient, data: ProfileChanges): Promise<Profile> {
  return api.request({ method: "patch", url: "/account", data }, profileSchema);
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.request({ method: "delete", url: "/account" }, noContentSchema);
}

export async function findDeletedAccounts(api: ApiClient, profiles: Profile[]): Promise<string[]> {
  const accounts = profiles.map(({ id, createdAt }) => ({ id, createdAt }));
  const request = { method: "post", url: "/auth/deleted-accounts", data: { accounts } };
  return (await api.request(request, accountIdsSchema)).accountIds;
}
