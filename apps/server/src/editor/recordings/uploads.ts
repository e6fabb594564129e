import { randomUUID } from "node:crypto";
import { readdir, rm, stat, statfs } from "node:fs/promises";
import path from "node:path";
import { Injectable } from "@nestjs/common";
import { MAX_RECORDING_BYTES } from "@savana/core";
import { FileStore } from "@tus/file-store";
import { Server } from "@tus/server";
import type { FastifyReply } from "fastify";
import { Log } from "../../platform/log";
import { Settings } from "../../platform/settings";

const ABANDONED_AFTER_MS = 14 * 24 * 60 * 60 * 1000;
// Uploads stop short of filling the disk, which the database may share.
const RESERVED_BYTES = 100 * 1024 * 1024;
const DISK_FULL = { status_code: 507, body: "The server's disk is full." };
const SERVER_FAILED = { status_code: 500, body: "The server failed." };

class DiskFullError extends Error {}

/** Resumable uploads (tus.io). They stream into the originals folder, and are kept there. */
@Injectable()
export class Uploads {
  private readonly store: FileStore;
  private readonly server: Server;

  constructor(
    private readonly settings: Settings,
    log: Log,
  ) {
    this.store = new FileStore({ directory: path.join(settings.mediaDirectory, "originals") });
    this.server = new Server({
      path: "/editor/uploads",
      datastore: this.store,
      maxSize: MAX_RECORDING_BYTES,
      namingFunction: () => randomUUID(),
      relativeLocation: true,
      allowedOrigins: [],
      disableTerminationForFinishedUploads: true,
      onUploadCreate: async (_request, { size = 0 }) => {
        if (!(await this.hasRoomFor(size))) throw new DiskFullError();
        return {};
      },
      onResponseError: async (_request, error) => {
        // The protocol's own refusals are plain objects. An Error's message may name our paths.
        if (!(error instanceof Error) && error.status_code < 500) return undefined;
        const isDiskFull = error instanceof DiskFullError || !(await this.hasRoomFor(0));
        log.error("An upload failed", error, { isDiskFull });
        return isDiskFull ? DISK_FULL : SERVER_FAILED;
      },
    });
  }

  async answer(reply: FastifyReply): Promise<void> {
    void reply.hijack();
    await this.server.handle(reply.request.raw, reply.raw);
  }

  pathOf(name: string): string {
    return path.join(this.store.directory, name);
  }

  async isFinished(uploadId: string): Promise<boolean> {
    const upload = await this.store.getUpload(uploadId).catch(() => undefined);
    return upload !== undefined && upload.offset === upload.size;
  }

  /** Deletes what belongs to no recording and has not been touched for two weeks. */
  async removeAbandoned(recordingIds: Set<string>): Promise<void> {
    for (const name of await readdir(this.store.directory)) {
      if (recordingIds.has(path.parse(name).name)) continue;
      const { mtimeMs } = await stat(this.pathOf(name));
      if (Date.now() - mtimeMs > ABANDONED_AFTER_MS) await rm(this.pathOf(name));
    }
  }

  /** True if the disk cannot be asked: the write will then fail with its own error. */
  private hasRoomFor(bytes: number): Promise<boolean> {
    return statfs(this.settings.mediaDirectory).then(
      ({ bavail, bsize }) => bavail * bsize >= bytes + RESERVED_BYTES,
      () => true,
    );
  }
}
