import { setTimeout } from "node:timers/promises";

async function fetchOnceListening(url: string): Promise<Response> {
  try {
    return await fetch(url);
  } catch {
    await setTimeout(500, undefined, { ref: false });
    return fetchOnceListening(url);
  }
}

/** Metro bundles only when it is asked to, so this asks for the page's script before a browser does. */
export async function warmPreview(previewUrl: string): Promise<void> {
  const page = await (await fetchOnceListening(previewUrl)).text();
  const script = /<script src="([^"]+)"/.exec(page)?.[1];
  if (!script) throw new Error("The preview's page names no script.");
  await (await fetch(new URL(script, previewUrl))).arrayBuffer();
}
