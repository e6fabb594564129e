import { closeSync, open, read } from "node:fs";
import type { OutgoingHttpHeaders, ServerResponse } from "node:http";
import { promisify } from "node:util";
import type { FastifyReply } from "fastify";
import { DATA_HEADERS } from "../http/securityHeaders";

const READ_BYTES = 256 * 1024;
const MOST_SPARE_BUFFERS = 32;

const openFile = promisify(open);
const readInto = promisify(read);
const spareBuffers: Buffer[] = [];

/** Resolves when the response is done with `bytes`: they have been sent, or the listener has gone. */
function write(response: ServerResponse, bytes: Buffer): Promise<void> {
  const { socket } = response.req;
  return new Promise((resolve) => {
    function finish(): void {
      socket.off("close", finish);
      resolve();
    }
    socket.on("close", finish);
    response.write(bytes, finish);
  });
}

/**
 * Sends the reply's headers and then the bytes from `start` up to `end`, through one reused buffer.
 * A file stream makes a new buffer for every read, and under load their garbage takes 40 MB.
 */
export async function sendFilePart(
  reply: FastifyReply,
  path: string,
  { start, end }: { start: number; end: number },
): Promise<void> {
  const file = await openFile(path, "r");
  const buffer = spareBuffers.pop() ?? Buffer.alloc(READ_BYTES);
  const response = reply.hijack().raw;
  try {
    response.writeHead(
      reply.statusCode,
      reply.headers(DATA_HEADERS).getHeaders() as OutgoingHttpHeaders,
    );
    for (let position = start; position < end && !response.req.socket.destroyed;) {
      const length = Math.min(READ_BYTES, end - position);
      const { bytesRead } = await readInto(file, buffer, 0, length, position);
      if (bytesRead === 0) throw new Error("A media file ended early");
      await write(response, buffer.subarray(0, bytesRead));
      position += bytesRead;
    }
    response.end();
  } catch (error) {
    response.destroy();
    throw error;
  } finally {
    // Closing a file that was only read never waits for the disk.
    closeSync(file);
    if (spareBuffers.length < MOST_SPARE_BUFFERS) spareBuffers.push(buffer);
  }
}
