import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";
import { pipeline } from "node:stream";
import getPort from "get-port";

export interface Relay {
  url: string;
  /** Ends every connection and refuses new ones. */
  cut(): void;
  mend(): Promise<void>;
}

/** A way to the database that a test can cut, while PostgreSQL goes on serving the other tests. */
export async function startRelay(databaseUrl: string): Promise<Relay> {
  const target = new URL(databaseUrl);
  const port = await getPort({ host: "127.0.0.1" });
  const sockets: Socket[] = [];
  const server = createServer((socket) => {
    sockets.push(socket);
    const onward = connect(Number(target.port || 5432), target.hostname);
    pipeline(socket, onward, socket, () => undefined);
  });

  const relay: Relay = {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}` }).href,
    cut() {
      server.close();
      for (const socket of sockets.splice(0)) socket.destroy();
    },
    async mend() {
      await once(server.listen(port, "127.0.0.1"), "listening");
    },
  };
  await relay.mend();
  return relay;
}
