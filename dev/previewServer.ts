import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";
import sirv from "sirv";
import { run } from "./build";
import { UNATTENDED_EXPO, USE_EVERY_CORE } from "./expoEnvironment";
import { ROOT } from "./paths";

const PREVIEW_DIRECTORY = path.join(ROOT, "dev/preview");

export interface PreviewServer {
  url: string;
  stop(): void;
}

/** Builds and serves the browser preview, unless PREVIEW_URL names one that is running already. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop: () => undefined };

  // Not minified, so that errors and benchmarks can name the components.
  const command = `npx expo export --platform web --no-minify ${USE_EVERY_CORE}`;
  await run(command, PREVIEW_DIRECTORY, UNATTENDED_EXPO);
  const server = createServer(sirv(path.join(PREVIEW_DIRECTORY, "dist"), { single: true }));
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close().closeAllConnections() };
}
