// `npm run dev`: the whole product on this computer, with sample content and a local inbox.
import { randomUUID } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { networkInterfaces } from "node:os";
import path from "node:path";
import concurrently from "concurrently";
import getPort from "get-port";
import { migrate } from "../apps/server/src/database/migrate";
import { startInbox } from "../apps/server/test/support/inbox";
import { buildServer } from "./build";
import { DATABASE_URL } from "./databaseUrl";
import { ensureDatabase } from "./ensureDatabase";
import { UNATTENDED_EXPO } from "./expoEnvironment";
import { LOGINS } from "./logins";
import { LOCAL_DIRECTORY, ROOT } from "./paths";
import { seedOnce } from "./sample/seed";
import { serverEnvironment } from "./serverEnvironment";
import { warmPreview } from "./warmPreview";

/** Where a phone on the same Wi-Fi finds this computer. */
function lanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((list) => list ?? []);
  const external = addresses.find(({ family, internal }) => family === "IPv4" && !internal);
  return external?.address ?? "localhost";
}

/** Random, because the API is open to the LAN. Kept, so that sign-ins outlast a restart. */
function tokenSecret(): string {
  const file = path.join(LOCAL_DIRECTORY, "token-secret");
  if (!existsSync(file)) writeFileSync(file, randomUUID());
  return readFileSync(file, "utf8");
}

const mediaDirectory = path.join(LOCAL_DIRECTORY, "media");
mkdirSync(mediaDirectory, { recursive: true });
await ensureDatabase(DATABASE_URL);
await migrate(DATABASE_URL);
await seedOnce(DATABASE_URL, mediaDirectory);
await buildServer();

const ports = {
  api: await getPort({ port: 3000 }),
  inbox: await getPort({ port: 1080 }),
  metro: await getPort({ port: 8081 }),
  preview: await getPort({ port: 8082 }),
};
const apiUrl = `http://localhost:${ports.api}`;
const apiUrlForPhones = `http://${lanAddress()}:${ports.api}`;
const previewUrl = `http://localhost:${ports.preview}`;

const inbox = await startInbox({
  webPort: ports.inbox,
  onMail: (mail) => console.log(`[mail] ${mail.to}: ${mail.subject}`),
});

const settings = serverEnvironment({
  databaseUrl: DATABASE_URL,
  smtpUrl: inbox.smtpUrl,
  mediaDirectory,
  tokenSecret: tokenSecret(),
  publicUrl: apiUrlForPhones,
  previewUrl,
});

const { result } = concurrently(
  [
    {
      name: "api",
      command: "node --watch-path dist --watch-preserve-output --enable-source-maps dist/main.js",
      cwd: path.join(ROOT, "apps/server"),
      env: { ...settings, HOST: "0.0.0.0" },
    },
    {
      name: "api build",
      command: "vite build --watch --no-emptyOutDir --logLevel error",
      cwd: path.join(ROOT, "apps/server"),
    },
    {
      name: "console build",
      command: "vite build --watch --no-emptyOutDir --logLevel error",
      cwd: path.join(ROOT, "apps/console"),
    },
    {
      name: "phone",
      command: `expo start --dev-client --port ${ports.metro}`,
      cwd: path.join(ROOT, "apps/mobile"),
      env: { ...UNATTENDED_EXPO, EXPO_PUBLIC_API_URL: apiUrlForPhones },
    },
    {
      name: "preview",
      command: `expo start --localhost --port ${ports.preview}`,
      cwd: path.join(ROOT, "dev/preview"),
      env: { ...UNATTENDED_EXPO, EXPO_PUBLIC_API_URL: apiUrl },
    },
  ],
  { killOthersOn: ["failure"] },
);

console.log(`
Savana is starting.

  App in a browser   ${previewUrl}
  Editor console     ${apiUrl}/console
  API                ${apiUrl}  (from a phone: ${apiUrlForPhones})
  Mail inbox         http://localhost:${ports.inbox}
  Metro for a phone  http://${lanAddress()}:${ports.metro}

  Test logins        ${Object.values(LOGINS)
    .map((login) => login.email)
    .join(", ")}
  Sign-in codes appear here and in the inbox.
`);

warmPreview(previewUrl).then(
  () => console.log(`The app is ready at ${previewUrl}`),
  (error: unknown) => console.error("The preview will be built when it is opened.", error),
);

try {
  await result;
} catch {
  process.exitCode = 1;
} finally {
  await inbox.stop();
}
