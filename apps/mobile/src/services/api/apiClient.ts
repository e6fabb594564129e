import { type AxiosInstance, type AxiosRequestConfig, isAxiosError, isCancel } from "axios";
import { z } from "zod";
import type { Owner } from "../../stores/owner";
import { Emitter } from "../../stores/emitter";
import type { Clock } from "../clock";
import { ApiError, hasStatus, requireSameOwner, toApiError, unreachable } from "./apiError";

const DEFAULTS = { timeout: 15_000, transitional: { clarifyTimeoutError: true } };

// These answer everyone alike, so they are never told who asks.
const PUBLIC_ROUTES = /^\/(about|auth|content|health|media|quotes|series|topics)\b/;

/** The body of a 204. A Wi-Fi login page is not empty, so it is never taken for one. */
export const noContentSchema = z.literal("");

export interface Credentials {
  accessToken(): Promise<string>;
  /** Gives a token in place of one that the server has refused. */
  renew(refused: string): Promise<string>;
}

/** The one way to our server. It checks every reply against its schema, and fails with `ApiError`. */
export class ApiClient {
  /** After each request: null if our server answered and was able to serve, or else why not. */
  readonly settled = new Emitter<ApiError | null>();
  /** Sent for a 403, which means that the account's role or suspension has changed. */
  readonly forbidden = new Emitter();
  /** Null for the guest. */
  credentials: Credentials | null = null;

  constructor(
    readonly http: AxiosInstance,
    private readonly clock: Clock,
    private readonly owner: Owner,
  ) {}

  urlOf(path: string): string {
    return this.http.getUri({ url: path });
  }

  get<Reply>(path: string, schema: z.ZodType<Reply>, params?: object): Promise<Reply> {
    return this.request({ url: path, params }, schema);
  }

  /** A request fails if the owner changes meanwhile, so that no reply reaches the next owner. */
  async request<Reply>(request: AxiosRequestConfig, schema: z.ZodType<Reply>): Promise<Reply> {
    if (PUBLIC_ROUTES.test(request.url ?? "")) return this.send(request, schema);
    const { credentials } = this;
    const { abortSignal } = this.owner;
    const reply = credentials
      ? this.sendAs(credentials, request, schema)
      : this.send(request, schema);
    return reply.finally(() => requireSameOwner(abortSignal));
  }

  private async sendAs<Reply>(
    credentials: Credentials,
    request: AxiosRequestConfig,
    schema: z.ZodType<Reply>,
  ): Promise<Reply> {
    const sendWith = (token: string): Promise<Reply> => {
      const headers = { ...request.headers, authorization: `Bearer ${token}` };
      return this.send({ ...request, headers }, schema);
    };

    const token = await credentials.accessToken();
    try {
      return await sendWith(token);
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      return sendWith(await credentials.renew(token));
    }
  }

  private async send<Reply>(request: AxiosRequestConfig, schema: z.ZodType<Reply>): Promise<Reply> {
    const askedAtMs = Date.now();
    try {
      const response = await this.http.request({ ...DEFAULTS, ...request });
      const reply = schema.safeParse(response.data);
      if (!reply.success) throw unreachable();
      this.clock.correct(String(response.headers.date), askedAtMs);
      this.settled.emit(null);
      return reply.data;
    } catch (thrown) {
      const error = isAxiosError(thrown) && !isCancel(thrown) ? toApiError(thrown) : thrown;
      if (error instanceof ApiError) {
        this.settled.emit(error.status === null || error.code === "unavailable" ? error : null);
        if (error.status === 403) this.forbidden.emit();
      }
      throw error;
    }
  }
}
