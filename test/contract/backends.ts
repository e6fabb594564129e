import { randomUUID } from "node:crypto";
import type { ContentItem, Language, Role } from "@savana/core";
import { insertItem, insertRow } from "../../apps/server/test/support/builders";
import { type Client, createClient } from "../../apps/server/test/support/client";
import { mailedCode } from "../../apps/server/test/support/mailedCode";
import {
  type Member,
  startTestServer,
  type TestServer,
} from "../../apps/server/test/support/testServer";
import { createFakeApi, type FakeApi } from "../fakeApi";

/** One implementation of the API, with the means to arrange its state. */
interface Backend {
  name: string;
  guest: Client;
  withToken(accessToken: string): Client;
  /** A new account, signed in already. */
  member(role?: Role, fields?: { displayName?: string; suspendedUntil?: string }): Promise<Member>;
  /** A published hour-long talk, unless `fields` say otherwise. */
  addItem(fields?: Partial<ContentItem>): Promise<{ id: string }>;
  unpublish(id: string): Promise<unknown>;
  addSeries(titleEn: string): Promise<{ id: string }>;
  /** Asks for a sign-in code, and reads it from the mail. */
  requestCode(email: string, language?: Language): Promise<string>;
}

function realBackend(server: TestServer): Backend {
  const { database, guest, inbox } = server;
  return {
    name: "the server",
    guest,
    withToken: (accessToken) => createClient(server.url, accessToken),
    member: server.member,
    addItem: (fields) => insertItem(database, fields),
    unpublish: (id) =>
      database.run("UPDATE content_items SET status = 'unpublished' WHERE id = $1", [id]),
    async addSeries(titleEn) {
      const series = { id: randomUUID(), titleEn };
      await insertRow(database, "series", series);
      return series;
    },
    requestCode: (email, language) =>
      mailedCode(inbox, email, () => guest.post("/auth/code/request", { email, language })),
  };
}

function fakeClient(fake: FakeApi, accessToken?: string): Client {
  const headers = accessToken ? { authorization: `Bearer ${accessToken}` } : {};
  const sender = (method: string): [string, Client["get"]] => [
    method,
    async (address, body) => {
      const [path = "", search] = address.split("?");
      const query = Object.fromEntries(new URLSearchParams(search));
      return {
        ...(await fake.handle({ method, path, query, headers, body })),
        headers: new Headers(),
      };
    },
  ];
  return Object.fromEntries(["get", "post", "put", "patch", "delete"].map(sender)) as Client;
}

function fakeBackend(fake: FakeApi): Backend {
  const guest = fakeClient(fake);
  return {
    name: "the fake",
    guest,
    withToken: (accessToken) => fakeClient(fake, accessToken),
    async member(role = "listener", fields = {}) {
      const { id, email, accessToken } = fake.addMember({ role, ...fields });
      return { ...fakeClient(fake, accessToken), id, email, accessToken };
    },
    addItem: async (fields) => fake.addItem(fields),
    unpublish: async (id) => fake.unpublish(id),
    addSeries: async (titleEn) => fake.addSeries({ titleEn }),
    async requestCode(email, language) {
      await guest.post("/auth/code/request", { email, language });
      return fake.lastCodeFor(email);
    },
  };
}

interface Backends {
  /** Give these to `describe.each`. */
  backends: Backend[];
  /** For an area that arranges state in ways of its own. */
  server: TestServer;
  fake: FakeApi;
}

/** Await it once, at the top of a contract file. */
export async function startBackends(): Promise<Backends> {
  const server = await startTestServer();
  const fake = createFakeApi();
  return { backends: [realBackend(server), fakeBackend(fake)], server, fake };
}
