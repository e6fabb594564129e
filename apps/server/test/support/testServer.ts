import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import type { NestFastifyApplication } from "@nestjs/platform-fastify";
import type { Role } from "@savana/core";
import { afterAll } from "vitest";
import { TokenService } from "../../src/accounts/token.service";
import { createServer } from "../../src/createServer";
import { Database } from "../../src/database/database";
import { migrate } from "../../src/database/migrate";
import { Log } from "../../src/platform/log";
import { readSettings, type Settings } from "../../src/platform/settings";
import { insertRow } from "./builders";
import { type Client, createClient } from "./client";
import { type Inbox, startInbox } from "./inbox";
import { createThrowawayDatabase } from "./throwawayDatabase";

export type Member = Client & { id: string; email: string; accessToken: string };

export interface TestServer {
  url: string;
  app: NestFastifyApplication;
  settings: Settings;
  database: Database;
  inbox: Inbox;
  logLines: string[];
  guest: Client;
  /** A new account, signed in already. */
  member(role?: Role, fields?: Record<string, unknown>): Promise<Member>;
}

/** Starts one instance as `npm start` does. The caller closes it. */
export async function startInstance(
  settings: Settings,
  logLines: string[] = [],
): Promise<NestFastifyApplication> {
  await migrate(settings.databaseUrl);
  const app = await createServer(settings, new Log({ write: (line) => logLines.push(line) }));
  await app.listen(0, "127.0.0.1");
  return app;
}

/** The real server on a database of its own. Await it once, at the top of a test file. */
export async function startTestServer(): Promise<TestServer> {
  const throwaway = await createThrowawayDatabase(process.env.DATABASE_URL ?? "");
  const inbox = await startInbox();
  const settings = readSettings({
    DATABASE_URL: throwaway.url,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: "Savana <savana@example.org>",
    TOKEN_SECRET: randomUUID(),
    MEDIA_DIR: await mkdtemp(path.join(tmpdir(), "savana-media-")),
    PUBLIC_URL: "https://savana.example.org",
  });
  const logLines: string[] = [];
  const app = await startInstance(settings, logLines);

  afterAll(async () => {
    await app.close();
    await inbox.stop();
    await throwaway.drop();
    await rm(settings.mediaDirectory, { recursive: true });
  });

  const url = await app.getUrl();
  const database = app.get(Database);

  async function member(role: Role = "listener", fields = {}): Promise<Member> {
    const id = randomUUID();
    const user = { id, email: `${id}@example.org`, displayName: `A ${role}`, role, ...fields };
    await insertRow(database, "users", user);
    const { accessToken } = await app.get(TokenService).issue(id);
    return { ...createClient(url, accessToken), id, email: user.email, accessToken };
  }

  return { url, app, settings, database, inbox, logLines, guest: createClient(url), member };
}
