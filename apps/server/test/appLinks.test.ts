import { afterAll, expect, test } from "vitest";
import { createClient } from "./support/client";
import { startInstance, startTestServer } from "./support/testServer";

const FINGERPRINT = Array(32).fill("6D").join(":");

const { guest, settings } = await startTestServer();
const released = await startInstance({
  ...settings,
  androidCertificates: [FINGERPRINT],
  iosAppIds: ["ABCDE12345.org.savana.app"],
});
const phone = createClient(await released.getUrl());
afterAll(() => released.close());

test("Android is told which app may open our links", async () => {
  const { body } = await phone.get("/.well-known/assetlinks.json");
  expect(body).toMatchObject([
    { target: { package_name: "org.savana.app", sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});

test("iOS is told that only a talk's page opens the app", async () => {
  const { body } = await phone.get("/.well-known/apple-app-site-association");
  expect(body.applinks.details).toEqual([
    { appIDs: ["ABCDE12345.org.savana.app"], components: [{ "/": "/talk/*" }] },
  ]);
});

test("without the settings no app is named", async () => {
  expect((await guest.get("/.well-known/assetlinks.json")).body).toEqual([]);
});
