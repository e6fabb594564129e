import { once } from "node:events";
import { readdir, readFile } from "node:fs/promises";
import { get } from "node:http";
import path from "node:path";
import { describe, expect, onTestFinished, test } from "vitest";
import { storeMedia } from "../src/media/mediaFiles";
import { insertItem } from "./support/builders";
import { HAS_NGINX, startNginx } from "./support/nginx";
import { startInstance, startTestServer } from "./support/testServer";

const { url, database, settings } = await startTestServer();

async function nginxBefore(instanceUrl, mediaDirectory = settings.mediaDirectory) {
  const nginx = await startNginx({ instanceUrls: [instanceUrl], mediaDirectory });
  onTestFinished(() => nginx.stop());
  return nginx;
}

async function addRecording(bytes) {
  const { key } = await storeMedia(settings.mediaDirectory, "mp3", Buffer.alloc(bytes));
  await insertItem(database, { mediaKey: key });
  return `/media/${key}`;
}

describe.runIf(HAS_NGINX)("the shipped nginx configuration", () => {
  test("goes on sending a recording after the server has stopped", async () => {
    const instance = await startInstance(settings);
    const nginx = await nginxBefore(await instance.getUrl());
    const reply = await fetch(nginx.url + (await addRecording(40_000_000)));
    instance.getHttpServer().closeAllConnections();
    await instance.close();
    expect((await reply.arrayBuffer()).byteLength).toBe(40_000_000);
  });

  test("lets an allowed origin read a recording", async () => {
    const origin = "https://monastery.example.org";
    const instance = await startInstance({ ...settings, corsOrigins: [origin] });
    onTestFinished(() => instance.close());
    const nginx = await nginxBefore(await instance.getUrl());
    const { headers } = await fetch(nginx.url + (await addRecording(10)), { headers: { origin } });
    expect(headers.get("access-control-allow-origin")).toBe(origin);
  });

  test("lets no phone reuse its failure to find a file", async () => {
    const nginx = await nginxBefore(url, path.join(settings.mediaDirectory, "elsewhere"));
    const { status, headers } = await fetch(nginx.url + (await addRecording(10)));
    expect([status, headers.get("cache-control")]).toEqual([404, "private, no-cache"]);
  });

  test("answers while one worker holds 1,000 open requests", async () => {
    const nginx = await nginxBefore(url);
    const waitingForBody = { headers: { expect: "100-continue", "content-length": 1 } };
    for (let count = 0; count < 1000; count += 1) {
      const request = get(`${nginx.url}/health`, waitingForBody).on("error", () => undefined);
      await once(request, "continue");
    }
    expect((await fetch(`${nginx.url}/health`)).status).toBe(200);
  });

  test("logs neither the IP address nor the query of a request that fails", async () => {
    const instance = await startInstance(settings);
    const nginx = await nginxBefore(await instance.getUrl());
    await instance.close();
    await fetch(`${nginx.url}/content?q=grief`);

    const names = (await readdir(nginx.directory)).filter((name) => name.endsWith(".log"));
    const readLogs = async () =>
      (await Promise.all(names.map((name) => readFile(path.join(nginx.directory, name))))).join("");
    await expect.poll(readLogs).toContain('"/content" 503');
    expect(await readLogs()).not.toMatch(/grief|client:/);
  });
});
