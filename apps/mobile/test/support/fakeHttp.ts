import axios, {
  AxiosError,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from "axios";
import type { FakeReply, FakeRequest } from "../../../../test/fakeApi";

const API_URL = "https://savana.example.org";

export type WireReply = FakeReply & { headers?: Record<string, string> };

/** Carries a request to the server. Rejecting is a lost connection; never resolving, a timeout. */
export type Wire = (request: FakeRequest) => Promise<WireReply>;

function toRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const url = new URL(axios.getUri(config));
  const headers = Object.entries(config.headers.toJSON()).map(([name, value]) => [
    name.toLowerCase(),
    String(value),
  ]);
  return {
    method: (config.method ?? "get").toUpperCase(),
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers: Object.fromEntries(headers) as Record<string, string>,
    body: typeof config.data === "string" ? JSON.parse(config.data) : undefined,
  };
}

function exchange(config: InternalAxiosRequestConfig, wire: Wire): Promise<WireReply> {
  return new Promise((resolve, reject) => {
    const timeOut = (): void => reject(new AxiosError("Timeout", "ETIMEDOUT", config));
    const timer = config.timeout ? setTimeout(timeOut, config.timeout) : undefined;
    wire(toRequest(config))
      .finally(() => clearTimeout(timer))
      .then(resolve, () => reject(new AxiosError("Network Error", "ERR_NETWORK", config)));
  });
}

/** A real axios client whose requests travel over `wire` in place of a socket. */
export function createFakeHttp(wire: Wire): AxiosInstance {
  async function adapter(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const { status, body, headers = {} } = await exchange(config, wire);
    const data: unknown =
      config.responseType === "arraybuffer" ? body : JSON.parse(JSON.stringify(body ?? ""));
    const response = { status, statusText: "", headers, data, config };
    if (!config.validateStatus?.(status))
      throw new AxiosError("Refused", "ERR_BAD_RESPONSE", config, null, response);
    return response;
  }
  return axios.create({ baseURL: API_URL, adapter });
}
