import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import getPort from "get-port";
import { createPool } from "../apps/server/src/database/pool";
import { Sql } from "../apps/server/src/database/sql";
import { type Inbox, startInbox } from "../apps/server/test/support/inbox";
import { createThrowawayDatabase } from "../apps/server/test/support/throwawayDatabase";
import { DATABASE_URL } from "./databaseUrl";
import { seedOnce } from "./sample/seed";
import { serverEnvironment } from "./serverEnvironment";
import { type ServerProcess, startServerProcess } from "./serverProcess";

export interface Stack {
  apiUrl: string;
  mediaDirectory: string;
  /** The server's settings, to start another instance with. */
  environment: Record<string, string>;
  server: ServerProcess;
  inbox: Inbox;
  sql: Sql;
  stop(): Promise<void>;
}

interface StackOptions {
  withSampleContent?: boolean;
  previewUrl?: string;
}

/** The built server on loopback, with its own database, media folder and inbox. */
export async function startThrowawayStack(options: StackOptions = {}): Promise<Stack> {
  const database = await createThrowawayDatabase(DATABASE_URL);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "savana-media-"));
  const inbox = await startInbox();
  const apiUrl = `http://127.0.0.1:${await getPort({ host: "127.0.0.1" })}`;
  const environment = serverEnvironment({
    databaseUrl: database.url,
    smtpUrl: inbox.smtpUrl,
    mediaDirectory,
    tokenSecret: randomUUID(),
    publicUrl: apiUrl,
    previewUrl: options.previewUrl,
  });
  const server = await startServerProcess(environment);
  const pool = createPool(database.url);

  async function stop(): Promise<void> {
    await server.stop();
    await pool.end();
    await inbox.stop();
    await database.drop();
    await rm(mediaDirectory, { recursive: true });
  }

  try {
    if (options.withSampleContent) await seedOnce(database.url, mediaDirectory);
  } catch (error) {
    await stop();
    throw error;
  }
  return { apiUrl, mediaDirectory, environment, server, inbox, sql: new Sql(pool), stop };
}
