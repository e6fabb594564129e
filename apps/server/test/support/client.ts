export interface Reply {
  status: number;
  headers: Headers;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests read whatever JSON came
  body: any;
}

type Send = (path: string, body?: unknown) => Promise<Reply>;
export type Client = Record<"get" | "post" | "put" | "patch" | "delete", Send>;

/** Calls the API over HTTP, as a guest or with a token. It never throws on a status. */
export function createClient(serverUrl: string, accessToken?: string): Client {
  const send =
    (method: string): Send =>
    async (path, body) => {
      const headers = new Headers();
      if (accessToken) headers.set("authorization", `Bearer ${accessToken}`);
      if (body !== undefined) headers.set("content-type", "application/json");
      const reply = await fetch(serverUrl + path, { method, headers, body: JSON.stringify(body) });
      const isJson = reply.headers.get("content-type")?.includes("json");
      return {
        status: reply.status,
        headers: reply.headers,
        body: isJson ? await reply.json() : await reply.text(),
      };
    };
  return {
    get: send("GET"),
    post: send("POST"),
    put: send("PUT"),
    patch: send("PATCH"),
    delete: send("DELETE"),
  };
}
