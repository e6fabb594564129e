import { type AxiosInstance, type AxiosRequestConfig, isAxiosError, isCancel } from "axios";
import type { z } from "zod";
import { Signal } from "../../stores/signal";
import type { Clock } from "../clock";
import { ApiError, toApiError, unreachable } from "./apiError";

const DEFAULTS = { timeout: 15_000, transitional: { clarifyTimeoutError: true } };

/** The one way to our server. It checks every reply against its schema, and fails with `ApiError`. */
export class ApiClient {
  /** After each request: whether our server answered and was able to serve. */
  readonly reached = new Signal<boolean>();

  constructor(
    readonly http: AxiosInstance,
    private readonly clock: Clock,
  ) {}

  urlOf(path: string): string {
    return this.http.getUri({ url: path });
  }

  get<Reply>(path: string, schema: z.ZodType<Reply>, params?: object): Promise<Reply> {
    return this.request({ url: path, params }, schema);
  }

  async request<Reply>(request: AxiosRequestConfig, schema: z.ZodType<Reply>): Promise<Reply> {
    try {
      const response = await this.http.request({ ...DEFAULTS, ...request });
      const reply = schema.safeParse(response.data);
      if (!reply.success) throw unreachable();
      this.clock.correct(String(response.headers.date));
      this.reached.send(true);
      return reply.data;
    } catch (thrown) {
      const error = isAxiosError(thrown) && !isCancel(thrown) ? toApiError(thrown) : thrown;
      if (error instanceof ApiError) {
        this.reached.send(error.status !== null && error.code !== "unavailable");
      }
      throw error;
    }
  }
}
