import { type Tokens, tokensSchema } from "@savana/core";
import { z } from "zod";
import type { Secrets } from "../../device/device";
import { parseJson } from "../../stores/storage/cachedStorage";
import { refreshTokens, revokeTokens } from "../api/accountApi";
import type { ApiClient, Credentials } from "../api/apiClient";
import { hasStatus, requireSameOwner, signInEnded } from "../api/apiError";

const KEY = "tokens";
const storedSchema = tokensSchema.extend({ accountId: z.string() });

export function storeTokens(secrets: Secrets, accountId: string, tokens: Tokens): Promise<void> {
  return secrets.set(KEY, JSON.stringify(storedSchema.parse({ ...tokens, accountId })));
}

/** One that cannot be removed does no harm: only the phone's own storage says who is signed in. */
export async function forgetTokens(secrets: Secrets): Promise<void> {
  await secrets.remove(KEY).catch(() => undefined);
}

interface Dependencies {
  accountId: string;
  abortSignal: AbortSignal;
  api: ApiClient;
  secrets: Secrets;
  /** The server refused the refresh token, or the phone no longer has one. */
  onLost(): void;
}

/** One account's tokens, from signing in or starting the app until it leaves. */
export class Session implements Credentials {
  private tokens: Tokens | null = null;
  private refreshing: Promise<Tokens> | null = null;

  constructor(private readonly deps: Dependencies) {}

  async accessToken(): Promise<string> {
    return (await this.currentTokens()).accessToken;
  }

  /** Requests refused together share one refresh, and one refused late takes its result. */
  async renew(refused: string): Promise<string> {
    const { accessToken, refreshToken } = await this.currentTokens();
    if (accessToken !== refused) return accessToken;
    this.refreshing ??= this.refresh(refreshToken).finally(() => (this.refreshing = null));
    return (await this.refreshing).accessToken;
  }

  /** The server is told if it can be reached. If not, it holds a token that nobody has any more. */
  end(): void {
    if (this.tokens) revokeTokens(this.deps.api, this.tokens.refreshToken).catch(() => undefined);
    this.tokens = null;
  }

  /** A keychain that fails to answer signs nobody out. The next request asks it again. */
  private async currentTokens(): Promise<Tokens> {
    if (this.tokens) return this.tokens;
    const json = await this.deps.secrets.get(KEY);
    requireSameOwner(this.deps.abortSignal);
    const stored = storedSchema.safeParse(parseJson(json)).data;
    if (stored?.accountId !== this.deps.accountId) return this.lose();
    return (this.tokens ??= stored);
  }

  /** The new token is stored before it is used, since using it ends the old one. */
  private async refresh(refreshToken: string): Promise<Tokens> {
    const { accountId, api, secrets } = this.deps;
    const tokens = await refreshTokens(api, refreshToken).catch((error: unknown) => {
      requireSameOwner(this.deps.abortSignal);
      if (hasStatus(error, 401)) return this.lose();
      throw error;
    });
    requireSameOwner(this.deps.abortSignal);
    await storeTokens(secrets, accountId, tokens);
    requireSameOwner(this.deps.abortSignal);
    return (this.tokens = tokens);
  }

  private lose(): never {
    this.tokens = null;
    this.deps.onLost();
    throw signInEnded();
  }
}
