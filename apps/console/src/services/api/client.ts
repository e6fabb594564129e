import { tokensSchema } from "@savana/core";
import axios from "axios";
import { useSession } from "../../stores/session";
import { Problem, statusOf } from "./apiError";

/** For a request that may carry a book or a photograph over a slow link. */
export const LONG_TIMEOUT = { timeout: 10 * 60_000 };

export const guestApi = axios.create({ timeout: 15_000 });
export const api = axios.create({ baseURL: "/editor", timeout: 30_000 });

let renewal: Promise<void> | undefined;

export function authorization(): string {
  const { tokens } = useSession.getState();
  if (!tokens) throw new Problem("unauthorized");
  return `Bearer ${tokens.accessToken}`;
}

async function requestNewTokens(): Promise<void> {
  const refreshToken = useSession.getState().tokens?.refreshToken;
  const isStillOurs = (): boolean => useSession.getState().tokens?.refreshToken === refreshToken;
  try {
    const { data } = await guestApi.post("/auth/refresh", { refreshToken });
    if (isStillOurs()) useSession.setState({ tokens: tokensSchema.parse(data) });
  } catch (error) {
    // Only a refusal ends a sign-in. A timeout or a failing server does not.
    if (statusOf(error) !== 401) throw error;
    if (isStillOurs()) useSession.setState({ tokens: null });
  }
}

/** Requests that are refused together share one renewal. */
export function renewTokens(): Promise<void> {
  renewal ??= requestNewTokens().finally(() => (renewal = undefined));
  return renewal;
}

api.interceptors.request.use((request) => {
  request.headers.setAuthorization(authorization());
  return request;
});

api.interceptors.response.use(undefined, async (error: unknown) => {
  if (!axios.isAxiosError(error) || !error.config || statusOf(error) !== 401) throw error;
  await renewTokens();
  error.config.headers.setAuthorization(authorization());
  // `guestApi` has no interceptor, so the request is retried only once.
  return guestApi.request(error.config);
});
